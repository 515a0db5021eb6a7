import { colors, layout, radius, TOUCH_TARGET } from '@/theme';

import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Tap, type TapProps } from './Tap';

export interface RoundButtonProps extends TapProps {
  label: string;
  glyph: GlyphName;
  /** No disc behind the icon. */
  bare?: boolean;
  /** A solid disc of this colour, with a solid dark icon. */
  solid?: string;
  size?: number;
}

export function RoundButton({
  label,
  glyph,
  bare,
  solid,
  size = TOUCH_TARGET,
  style,
  ...rest
}: RoundButtonProps) {
  const backgroundColor = solid ?? (bare ? undefined : colors.hairline);
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: radius.pill, backgroundColor },
        style,
      ]}
    >
      {solid ? (
        <Glyph name={glyph} size={Math.round(size * 0.38)} color={colors.onAccent} filled />
      ) : (
        <Glyph name={glyph} />
      )}
    </Tap>
  );
}
