import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { colors, fonts } from '@/theme';

export interface ChartProps {
  width: number;
  height: number;
  /** What a screen reader says in place of the picture. */
  summary: string;
  testID?: string;
  onTap?: (x: number, y: number) => void;
  children: ReactNode;
}

/** A drawing that is one touch target: its marks are too small to be one each. */
export function Chart({ width, height, summary, testID, onTap, children }: ChartProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID={testID}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={({ nativeEvent }) => onTap?.(nativeEvent.locationX, nativeEvent.locationY)}
      style={styles.surface}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

export const AxisLabel = (props: TextProps) => (
  <Text fill={colors.muted} fontFamily={fonts.regular} fontSize={11} {...props} />
);

/** A rounded rectangle as path data. Many in one path draw far quicker than an element each. */
export function box(x: number, y: number, width: number, height: number, corner: number): string {
  const r = Math.min(corner, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const turn = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
}

const styles = StyleSheet.create({ surface: { pointerEvents: 'box-only' } });
