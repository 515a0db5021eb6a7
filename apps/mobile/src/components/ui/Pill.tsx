import { StyleSheet } from 'react-native';

import { colors, layout, radius, space, tint } from '@/theme';

import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

export interface PillProps extends TapProps {
  label: string;
  glyph?: GlyphName;
  color?: string;
  /** Makes the pill one of a set of choices. */
  chosen?: boolean;
}

export function Pill({ label, glyph, color = colors.accent, chosen, ...rest }: PillProps) {
  return (
    <Tap
      {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })}
      {...rest}
      style={[
        layout.frosted,
        layout.tightRow,
        styles.pill,
        chosen && { borderColor: color, backgroundColor: tint(color, 0.18) },
      ]}
    >
      {glyph && <Glyph name={chosen ? 'check' : glyph} size={16} color={color} />}
      <Txt kind="label" numberOfLines={1} style={layout.shrink}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
    paddingHorizontal: space.md + 2,
  },
});
