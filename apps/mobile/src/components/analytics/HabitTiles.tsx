import type { AllTime, Habits } from '@hourwick/core/analytics';
import { formatHourWindow, weekdayName } from '@hourwick/core/calendar';

import { Tile, Tiles } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { useLocale } from '@/providers/tracker';

export interface HabitTilesProps {
  habits: Habits | null;
  allTime: AllTime | null;
}

const NONE = '—';
const daysWord = (count?: number) => (count === 1 ? 'day' : 'days');

export function HabitTiles({ habits, allTime }: HabitTilesProps) {
  const locale = useLocale();
  return (
    <Tiles>
      <Tile
        label="Peak hour"
        value={habits && (habits.peakHour === null ? NONE : formatHourWindow(habits.peakHour, locale))}
        testID="peak-hour"
      >
        <Txt kind="caption">last 28 days</Txt>
      </Tile>
      <Tile
        label="Best day"
        value={habits && (habits.bestDay ? weekdayName(habits.bestDay.weekday) : NONE)}
        testID="best-day"
      >
        <Txt kind="caption">last 4 weeks</Txt>
      </Tile>
      <Tile label="Focus streak" glyph="flame" value={allTime?.currentStreak} testID="streak-current">
        <Txt kind="caption">{daysWord(allTime?.currentStreak)} in a row</Txt>
      </Tile>
      <Tile label="Longest" glyph="trophy" value={allTime?.longestStreak} testID="streak-longest">
        <Txt kind="caption">{daysWord(allTime?.longestStreak)} in a row</Txt>
      </Tile>
    </Tiles>
  );
}
