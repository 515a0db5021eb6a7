import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space, tint } from '@/theme';

import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

const TONES = {
  accent: { fill: colors.accent, ink: colors.onAccent },
  quiet: { fill: colors.hairline, ink: colors.text },
  danger: { fill: tint(colors.danger, 0.14), ink: colors.danger },
};

export interface ActionButtonProps extends TapProps {
  label: string;
  glyph?: GlyphName;
  tone?: keyof typeof TONES;
  /** Limits large text, for a button in a bar. */
  inBar?: boolean;
}

export function ActionButton({ label, glyph, tone = 'accent', inBar, style, ...rest }: ActionButtonProps) {
  const { fill, ink } = TONES[tone];
  return (
    <Tap {...rest} style={[layout.tightRow, styles.button, { backgroundColor: fill }, style]}>
      {glyph && <Glyph name={glyph} size={17} color={ink} />}
      <Txt kind="strong" color={ink} centred style={layout.shrink} maxFontSizeMultiplier={inBar ? 1.3 : 2}>
        {label}
      </Txt>
    </Tap>
  );
}

/** Buttons side by side, or one above the other where their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={layout.wrap}>
      {Children.map(children, (button) => button && <View style={styles.slot}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  button: {
    justifyContent: 'center',
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
