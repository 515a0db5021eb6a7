import type { Habits } from '@hourwick/core/analytics';
import { formatHour, weekdayName } from '@hourwick/core/calendar';
import { memo } from 'react';

import { Frost } from '@/components/ui/Frost';
import { useCardWidth } from '@/hooks/use-room';
import { useLocale } from '@/providers/tracker';
import { colors } from '@/theme';

import { AxisLabel, Chart } from './Chart';
import { HeatCells, HeatKey, hottest } from './Heat';

const LEFT = 30;
const ROW = 17;

/** Productive time by weekday and hour of the day. */
export const HourMap = memo(function HourMap({ habits: { rows } }: { habits: Habits }) {
  const locale = useLocale();
  const width = useCardWidth();
  const step = (width - LEFT) / 24;
  const cells = rows.flatMap(({ hours }, row) =>
    hours.map((length, hour) => ({ x: LEFT + step * hour, y: ROW * row, length })),
  );
  const spoken = rows.map(({ weekday, hours }) => {
    const most = Math.max(...hours);
    return `${weekdayName(weekday)}: ${most > 0 ? `most at ${formatHour(hours.indexOf(most), locale)}` : 'none'}`;
  });

  return (
    <Frost title="Productive hours">
      <Chart
        width={width}
        height={7 * ROW + 16}
        testID="hour-map"
        summary={`Productive time by hour. ${spoken.join('. ')}`}
      >
        {rows.map(({ weekday }, row) => (
          <AxisLabel key={weekday} x={0} y={ROW * row + 11}>
            {weekdayName(weekday, 'EEE')}
          </AxisLabel>
        ))}
        <HeatCells cells={cells} width={Math.round(step - 2)} height={ROW - 2} color={colors.calm} />
        {[0, 6, 12, 18].map((hour) => (
          <AxisLabel key={hour} x={LEFT + step * hour} y={7 * ROW + 13}>
            {formatHour(hour, locale)}
          </AxisLabel>
        ))}
      </Chart>
      <HeatKey caption="Last 28 days" most={hottest(cells)} color={colors.calm} />
    </Frost>
  );
});
