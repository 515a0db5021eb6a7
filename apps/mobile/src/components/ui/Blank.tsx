import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, layout, radius, space, tint } from '@/theme';

import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Txt } from './Txt';

export interface BlankProps {
  glyph: GlyphName;
  color?: string;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** What a screen shows in place of content: why there is none, and what to do next. */
export function Blank({ glyph, color = colors.accent, title, detail, children }: BlankProps) {
  return (
    <View style={styles.blank}>
      <View
        style={[
          layout.centre,
          styles.halo,
          { borderColor: tint(color, 0.2), backgroundColor: tint(color, 0.1) },
        ]}
      >
        <Glyph name={glyph} size={28} color={color} />
      </View>
      <Txt kind="heading" centred>
        {title}
      </Txt>
      {detail && <Txt centred>{detail}</Txt>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ReadingHistory() {
  return (
    <View style={styles.blank}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
      <Txt centred>Reading your history…</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignSelf: 'center', width: '100%', maxWidth: 300, gap: space.md, paddingVertical: space.xxxl },
  actions: { gap: space.md, marginTop: space.md },
  halo: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    marginBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
