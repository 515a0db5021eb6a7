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
  iconSize?: number;
}

export function RoundButton({
  label,
  glyph,
  bare,
  solid,
  size = TOUCH_TARGET,
  iconSize = solid ? Math.round(size * 0.38) : undefined,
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
      <Glyph name={glyph} size={iconSize} color={solid ? colors.onAccent : colors.text} filled={!!solid} />
    </Tap>
  );
}
