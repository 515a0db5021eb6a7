import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnWidth, useTextScale } from '@/hooks/use-room';
import { colors, layout, space } from '@/theme';

import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Tap } from './Tap';
import { Txt } from './Txt';

const NARROWEST = 125;
const PADDING = 14;
const FIGURE_SIZE = 21;
/** Of the font size. */
const DIGIT_WIDTH = 0.58;

export interface TileProps {
  label: string;
  /** Null or undefined while the history that it needs is being read. */
  value: string | number | null | undefined;
  testID?: string;
  glyph?: GlyphName;
  onPress?: () => void;
  children?: ReactNode;
}

/** One figure, with its name above and any captions below. */
export function Tile({ label, value, testID, glyph, onPress, children }: TileProps) {
  const Frame = onPress ? Tap : View;
  const scale = useTextScale();
  const column = useColumnWidth();
  const half = Math.floor((column - space.md) / 2);
  const width = half / scale >= NARROWEST ? half : column;
  // A long value, such as "09:00–10:00" on a small phone, shrinks to stay on one line.
  const room = (width - 2 * PADDING) / scale / (String(value ?? '').length * DIGIT_WIDTH);
  const fontSize = Math.min(FIGURE_SIZE, Math.floor(room));
  return (
    <Frame
      accessible
      {...(onPress && { onPress })}
      style={[layout.frosted, styles.tile, { flexBasis: width === half ? '40%' : '100%' }]}
    >
      <View style={styles.heading}>
        <Txt kind="eyebrow">{label}</Txt>
        {onPress && <Glyph name="chevron-right" size={14} color={colors.muted} />}
      </View>
      <View style={styles.value}>
        {glyph && <Glyph name={glyph} size={19} color={colors.accent} />}
        {value == null ? (
          <Txt kind="figure" color={colors.muted}>
            Loading…
          </Txt>
        ) : (
          <Txt kind="figure" testID={testID} style={{ fontSize }}>
            {value}
          </Txt>
        )}
      </View>
      {children}
    </Frame>
  );
}

/** Two tiles a line, or one where their text needs the room. */
export const Tiles = ({ children }: { children: ReactNode }) => <View style={styles.tiles}>{children}</View>;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, gap: space.xxs, padding: PADDING },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
