import { type AllTime, habitsOf, type Ledger } from '@hourwick/core/analytics';
import type { Day } from '@hourwick/core/calendar';
import { memo, useDeferredValue, useMemo } from 'react';

import { useLedger } from '@/providers/tracker';

import { GoalsCard } from './GoalsCard';
import { HabitTiles } from './HabitTiles';
import { HourMap } from './HourMap';
import { YearMap } from './YearMap';

export interface HabitCardsProps {
  /** Selects the day and week of the goals. */
  day: Day;
  allTime: AllTime | null;
}

const CardList = memo(function CardList({ ledger, day, allTime }: HabitCardsProps & { ledger: Ledger }) {
  const habits = useMemo(() => habitsOf(ledger), [ledger]);
  return (
    <>
      <HabitTiles habits={habits} allTime={allTime} />
      <GoalsCard day={day} />
      <YearMap ledger={ledger} />
      {habits && <HourMap habits={habits} />}
    </>
  );
});

/** The cards below the initial viewport. They render after the rest of the screen has painted. */
export function HabitCards({ day, allTime }: HabitCardsProps) {
  const ledger = useDeferredValue(useLedger(), null);
  const deferredAllTime = useDeferredValue(allTime);
  return ledger && <CardList ledger={ledger} day={day} allTime={deferredAllTime} />;
}
