import { allTime } from '@hourwick/core/analytics';
import { type Day, holdsDay, rangeAround, type RangeKind } from '@hourwick/core/calendar';
import { hasEntries } from '@hourwick/core/entries';
import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';

import { TabPage, TabScroll } from '@/components/shell/TabPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { Blank } from '@/components/ui/Blank';
import { Segments } from '@/components/ui/Segments';
import { useLedger, useTracked } from '@/providers/tracker';

import { HabitCards } from './HabitCards';
import { RangeFigures } from './RangeFigures';
import { RangeStepper } from './RangeStepper';

const KINDS = { day: 'Day', week: 'Week', month: 'Month' };

function Figures() {
  const ledger = useLedger();
  const [kind, setKind] = useState<RangeKind>('week');
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked ?? ledger.today;
  const around = (anchor: Day) => rangeAround(kind, anchor, ledger.locale.firstWeekday);
  const totals = useMemo(() => allTime(ledger), [ledger]);

  return (
    <>
      <Segments label="Range" options={KINDS} value={kind} onChange={setKind} />
      <RangeStepper
        kind={kind}
        range={around(day)}
        onStep={(to) => setPicked(holdsDay(around(to), ledger.today) ? null : to)}
      />
      <RangeFigures kind={kind} day={day} allTime={totals} />
      <HabitCards day={day} allTime={totals} />
    </>
  );
}

export const AnalyticsScreen = memo(function AnalyticsScreen() {
  const hasHistory = useTracked(
    ({ ledger: { data } }) => hasEntries(data) || data.sessions.newest(1)[0]?.status === 'completed',
  );
  return (
    <TabPage title="Analytics" eyebrow="Where your hours go" mood="analytics">
      <TabScroll>
        {hasHistory ? (
          <Figures />
        ) : (
          <Blank glyph="chart-pie" title="Track at least one activity to see analytics.">
            <ActionButton label="Log your first" onPress={() => router.navigate('/entry')} />
          </Blank>
        )}
      </TabScroll>
    </TabPage>
  );
});
