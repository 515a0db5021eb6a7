import type { DayBar } from '@hourwick/core/analytics';
import { dateOf, type Day, formatDay, formatDuration } from '@hourwick/core/calendar';
import { clamp, HOUR } from '@hourwick/core/model';
import { useState } from 'react';
import { Path } from 'react-native-svg';

import { Frost } from '@/components/ui/Frost';
import { useCardWidth } from '@/hooks/use-room';
import { useData } from '@/providers/tracker';
import { colors } from '@/theme';

import { AxisLabel, box, Chart } from './Chart';
import { DayLink } from './DayLink';

const LEFT = 30;
const TOP = 8;
const FLOOR = 112;
const HEIGHT = FLOOR + 22;

export interface DayBarsProps {
  bars: DayBar[];
  /** The day chosen at first. */
  day: Day;
}

/** Hours per day, stacked by category. */
export function DayBars({ bars, day }: DayBarsProps) {
  const categories = useData('categories');
  const width = useCardWidth();
  const [tapped, setTapped] = useState<number>();
  const chosen = tapped ?? bars.findIndex((bar) => bar.day === day);

  const topHours = Math.max(
    2,
    2 * Math.ceil(Math.max(...bars.map((bar) => bar.totals.tracked)) / (2 * HOUR)),
  );
  const heightOf = (length: number) => ((FLOOR - TOP) * length) / (topHours * HOUR);
  const slot = (width - LEFT) / bars.length;
  const thickness = Math.min(22, slot * 0.64);
  const middleOf = (index: number) => LEFT + slot * (index + 0.5);
  const isWeek = bars.length === 7;

  const paths = new Map<string, string>();
  bars.forEach(({ totals }, index) => {
    let top = FLOOR;
    for (const { id, color } of categories) {
      const height = heightOf(totals.byCategory.get(id) ?? 0);
      if (height === 0) continue;
      top -= height;
      const piece = box(
        middleOf(index) - thickness / 2,
        top,
        thickness,
        Math.max(height - 1, 0.75),
        isWeek ? 3 : 1.5,
      );
      paths.set(color, (paths.get(color) ?? '') + piece);
    }
  });
  const ticks = [0, topHours / 2, topHours].map((hours) => ({ hours, y: FLOOR - heightOf(hours * HOUR) }));
  const spoken = bars.map((bar) => `${formatDay(bar.day, 'EEEE d')}: ${formatDuration(bar.totals.tracked)}`);

  return (
    <Frost title="Hours per day">
      <Chart
        width={width}
        height={HEIGHT}
        testID="bar-chart"
        summary={`Hours per day. ${spoken.join('. ')}`}
        onTap={(x) => setTapped(clamp(Math.floor((x - LEFT) / slot), 0, bars.length - 1))}
      >
        <Path d={box(LEFT + slot * chosen, 0, slot, isWeek ? HEIGHT : FLOOR + 2, 8)} fill={colors.frost} />
        <Path
          d={ticks.map(({ y }) => `M${LEFT} ${y}H${width}`).join('')}
          stroke={colors.hairline}
          strokeDasharray="3 4"
        />
        {ticks.map(({ hours, y }) => (
          <AxisLabel key={hours} x={0} y={y + 4}>{`${hours} h`}</AxisLabel>
        ))}
        {[...paths].map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
        {bars.map(
          (bar, index) =>
            (isWeek || index % 7 === 0) && (
              <AxisLabel
                key={bar.day}
                x={middleOf(index)}
                y={HEIGHT - 6}
                textAnchor="middle"
                fill={index === chosen ? colors.accent : colors.muted}
              >
                {isWeek ? formatDay(bar.day, 'EEEEE') : dateOf(bar.day).date}
              </AxisLabel>
            ),
        )}
      </Chart>
      <DayLink day={bars[chosen]?.day ?? day} />
    </Frost>
  );
}
