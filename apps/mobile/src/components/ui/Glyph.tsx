import { memo } from 'react';
import { View } from 'react-native';

import { colors, layout, radius, tint } from '@/theme';

import { type GlyphName, GLYPHS } from './glyphs';

export interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
  filled?: boolean;
}

/** An icon. It is decoration: the control around it carries the name. */
export const Glyph = memo(function Glyph({ name, size = 20, color = colors.text, filled }: GlyphProps) {
  const Drawing = GLYPHS[name];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
});

/** An icon on a tile of its own colour. */
export function GlyphTile({ name, color }: { name: GlyphName; color: string }) {
  return (
    <View
      style={[
        layout.centre,
        { width: 36, height: 36, borderRadius: radius.control, backgroundColor: tint(color, 0.16) },
      ]}
    >
      <Glyph name={name} size={18} color={color} />
    </View>
  );
}
