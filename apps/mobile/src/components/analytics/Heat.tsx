import { formatDuration } from '@hourwick/core/calendar';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Txt } from '@/components/ui/Txt';
import { colors, layout, space, tint } from '@/theme';

import { box } from './Chart';

const shadesOf = (color: string) => [
  colors.frost,
  ...[0.22, 0.45, 0.7, 1].map((share) => tint(color, share)),
];

export interface HeatCell {
  x: number;
  y: number;
  length: number;
}

export const hottest = (cells: HeatCell[]) => Math.max(0, ...cells.map((cell) => cell.length));

export interface HeatCellsProps {
  cells: HeatCell[];
  width: number;
  height: number;
  color: string;
}

/** Cells that are brighter the more time they hold, as one path for each shade. */
export function HeatCells({ cells, width, height, color }: HeatCellsProps) {
  const shades = shadesOf(color);
  const most = hottest(cells) || 1;
  const paths = shades.map(() => '');
  for (const { x, y, length } of cells) {
    paths[Math.ceil(((shades.length - 1) * length) / most)] += box(x, y, width, height, 2.5);
  }
  return shades.map((shade, level) =>
    paths[level] ? <Path key={shade} d={paths[level]} fill={shade} /> : null,
  );
}

export function HeatKey({ caption, most, color }: { caption: string; most: number; color: string }) {
  return (
    <View style={layout.spread}>
      <Txt kind="caption" style={layout.shrink}>
        {caption}
      </Txt>
      <View aria-hidden style={styles.key}>
        <Txt kind="caption">0</Txt>
        {shadesOf(color).map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <Txt kind="caption">{formatDuration(most)}</Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 9, height: 9, borderRadius: 2.5 },
});
