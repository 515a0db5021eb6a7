import type { Ledger } from '@hourwick/core/analytics';
import { dateOf, type Day, daysIn, formatDay, formatDuration, rangeAround } from '@hourwick/core/calendar';
import { plural } from '@hourwick/core/model';
import { memo, useState } from 'react';
import { Path } from 'react-native-svg';

import { ReadingHistory } from '@/components/ui/Blank';
import { Frost } from '@/components/ui/Frost';
import { useCardWidth } from '@/hooks/use-room';
import { colors } from '@/theme';

import { AxisLabel, box, Chart } from './Chart';
import { DayLink } from './DayLink';
import { HeatCells, HeatKey, hottest } from './Heat';

// Two bands of half a year, as one band of 53 weeks is too fine to read on a phone.
const WEEKS = 53;
const WEEKS_PER_BAND = 27;
const LABEL_HEIGHT = 22;

/** A year of days, a column for each week. */
export const YearMap = memo(function YearMap({ ledger }: { ledger: Ledger }) {
  const width = useCardWidth();
  const [chosenDay, setChosenDay] = useState<Day>();
  const first = rangeAround('week', ledger.today, ledger.locale.firstWeekday).first - 7 * (WEEKS - 1);
  if (!ledger.reaches(first)) return <ReadingHistory />;

  const step = width / WEEKS_PER_BAND;
  const size = Math.round(step - 2);
  const bandHeight = LABEL_HEIGHT + 7 * step;
  const cells = daysIn({ first, last: ledger.today }).map((day, index) => {
    const week = Math.floor(index / 7);
    const x = step * (week % WEEKS_PER_BAND);
    const y = bandHeight * Math.floor(week / WEEKS_PER_BAND) + LABEL_HEIGHT - 8 + step * (index % 7);
    return { day, x, y, length: ledger.day(day).tracked };
  });
  // A month is labelled at its first week, or at its second where that starts a band.
  const months = cells.filter(
    ({ day, x }, index) => index % 7 === 0 && dateOf(day).date <= (x === 0 ? 14 : 7) && x < width - 22,
  );
  const chosen = cells.find((cell) => cell.day === chosenDay);
  const tracked = `${plural(cells.filter((cell) => cell.length > 0).length, 'day')} tracked`;
  const total = formatDuration(cells.reduce((sum, cell) => sum + cell.length, 0));

  function tap(x: number, y: number) {
    const distance = (cell: (typeof cells)[number]) =>
      Math.hypot(cell.x + size / 2 - x, cell.y + size / 2 - y);
    setChosenDay(cells.reduce((nearest, cell) => (distance(cell) < distance(nearest) ? cell : nearest)).day);
  }

  return (
    <Frost title="The last year">
      <Chart
        width={width}
        height={2 * bandHeight - 8}
        testID="year-map"
        summary={`The last year: ${tracked}, ${total} in all.`}
        onTap={tap}
      >
        {months.map(({ day, x, y }) => (
          <AxisLabel key={day} x={x} y={y - 5}>
            {formatDay(day, 'MMM')}
          </AxisLabel>
        ))}
        <HeatCells cells={cells} width={size} height={size} color={colors.accent} />
        {chosen && (
          <Path
            d={box(chosen.x, chosen.y, size, size, 2.5)}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
      </Chart>
      <HeatKey caption={tracked} most={hottest(cells)} color={colors.accent} />
      {chosen && <DayLink day={chosen.day} />}
    </Frost>
  );
});
