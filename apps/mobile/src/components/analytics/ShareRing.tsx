import type { Share } from '@hourwick/core/analytics';
import { formatDuration } from '@hourwick/core/calendar';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { Txt } from '@/components/ui/Txt';
import { colors, layout } from '@/theme';

import { Chart } from './Chart';

const SIZE = 140;
const CENTRE = SIZE / 2;
const RADIUS = 59;
const THICKNESS = 16;
/** Between slices, in turns. */
const GAP = 0.006;

const pointAt = (turn: number) =>
  `${CENTRE + RADIUS * Math.sin(2 * Math.PI * turn)} ${CENTRE - RADIUS * Math.cos(2 * Math.PI * turn)}`;

/** In two halves, as one arc cannot draw a whole circle. */
function arc(from: number, to: number): string {
  const gap = to - from < 1 ? Math.min(GAP, (to - from) / 2) / 2 : 0;
  const curveTo = (turn: number) => `A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(turn)}`;
  return `M${pointAt(from + gap)}${curveTo((from + to) / 2)}${curveTo(to - gap)}`;
}

export const describeShare = ({ category, length, percent }: Share) =>
  `${category.name}, ${formatDuration(length)}, ${percent}%`;

export interface ShareRingProps {
  shares: Share[];
  total: number;
  chosen?: Share;
  onChoose: (share?: Share) => void;
}

export function ShareRing({ shares, total, chosen, onChoose }: ShareRingProps) {
  const slices: { share: Share; from: number; to: number }[] = [];
  for (const share of shares) {
    const from = slices.at(-1)?.to ?? 0;
    slices.push({ share, from, to: from + share.length / total });
  }

  function tap(x: number, y: number) {
    const turn = (Math.atan2(x - CENTRE, CENTRE - y) / (2 * Math.PI) + 1) % 1;
    const isOnRing = Math.hypot(x - CENTRE, y - CENTRE) > RADIUS - 1.5 * THICKNESS;
    onChoose(isOnRing ? slices.find((slice) => turn < slice.to)?.share : undefined);
  }

  const figure = formatDuration(chosen?.length ?? total);
  return (
    <View>
      <Chart
        width={SIZE}
        height={SIZE}
        testID="pie-chart"
        summary={`Time by category. ${shares.map(describeShare).join('. ')}`}
        onTap={tap}
      >
        {slices.length === 0 && (
          <Circle
            cx={CENTRE}
            cy={CENTRE}
            r={RADIUS}
            fill="none"
            stroke={colors.frost}
            strokeWidth={THICKNESS}
          />
        )}
        {slices.map(({ share, from, to }) => (
          <Path
            key={share.category.id}
            d={arc(from, to)}
            fill="none"
            stroke={share.category.color}
            strokeWidth={share === chosen ? THICKNESS + 6 : THICKNESS}
            opacity={chosen && share !== chosen ? 0.45 : 1}
          />
        ))}
      </Chart>
      <View style={[layout.overlay, layout.centre]}>
        <Txt
          kind="strong"
          testID={chosen ? 'slice-time' : 'range-total'}
          maxFontSizeMultiplier={1}
          style={figure.length < 10 && styles.large}
        >
          {figure}
        </Txt>
        <Txt kind="caption" testID={chosen && 'slice-percent'} maxFontSizeMultiplier={1.3}>
          {chosen ? `${chosen.percent}%` : 'tracked'}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ large: { fontSize: 17 } });
