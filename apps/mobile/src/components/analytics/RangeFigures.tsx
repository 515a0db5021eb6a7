import { type AllTime, rangeBefore, rangeChange, rangeReport } from '@hourwick/core/analytics';
import { type Day, dayCount, formatDuration, rangeAround, type RangeKind } from '@hourwick/core/calendar';
import { useState } from 'react';

import { ReadingHistory } from '@/components/ui/Blank';
import { Tile, Tiles } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { useLedger } from '@/providers/tracker';

import { DayBars } from './DayBars';
import { CountDelta, TimeDelta } from './Delta';
import { ScoreSheet } from './ScoreSheet';
import { SharesCard } from './SharesCard';

export interface RangeFiguresProps {
  kind: RangeKind;
  day: Day;
  allTime: AllTime | null;
}

const LAST = { day: 'yesterday', week: 'last week', month: 'last month' };

/** Everything that depends on the chosen day, week or month. */
export function RangeFigures({ kind, day, allTime }: RangeFiguresProps) {
  const ledger = useLedger();
  const [explains, setExplains] = useState(false);
  const range = rangeAround(kind, day, ledger.locale.firstWeekday);
  const week = rangeAround('week', day, ledger.locale.firstWeekday);
  if (!ledger.reaches(Math.min(week.first, rangeBefore(ledger, kind, range).first)))
    return <ReadingHistory />;

  const { totals, shares, score, bars } = rangeReport(ledger, range);
  const change = rangeChange(ledger, kind, range);
  const versus = change?.partial ? `vs ${LAST[kind]}` : `vs prior ${kind}`;
  const rangeKey = `${kind} ${day}`;

  return (
    <>
      <SharesCard key={`shares ${rangeKey}`} shares={shares} total={totals.tracked}>
        {change && (
          <TimeDelta
            length={change.tracked}
            versus={change.partial ? `vs this time ${LAST[kind]}` : versus}
          />
        )}
      </SharesCard>
      <Tiles>
        <Tile label="Focus score" value={score.value} testID="focus-score" onPress={() => setExplains(true)}>
          <Txt kind="caption">out of 100</Txt>
          {change && <CountDelta count={change.score} versus={versus} />}
        </Tile>
        <Tile label="Deep work" value={formatDuration(totals.deep)} testID="deep-work-range">
          <Txt kind="caption">
            {allTime ? (
              <>
                <Txt kind="caption" testID="deep-work-all-time">
                  {formatDuration(allTime.deep)}
                </Txt>{' '}
                all time
              </>
            ) : (
              'Loading all time…'
            )}
          </Txt>
          {change && <TimeDelta length={change.deep} versus={versus} />}
        </Tile>
      </Tiles>
      <DayBars
        key={`bars ${rangeKey}`}
        bars={kind === 'day' ? rangeReport(ledger, week).bars : bars}
        day={day}
      />
      <Tiles>
        <Tile label="Sessions" value={totals.sessions} testID="sessions-range">
          {change ? (
            <CountDelta count={change.sessions} versus={versus} />
          ) : (
            <Txt kind="caption">completed</Txt>
          )}
        </Tile>
        <Tile label="All sessions" value={allTime?.sessions} testID="sessions-all-time">
          <Txt kind="caption">completed</Txt>
        </Tile>
      </Tiles>
      {explains && (
        <ScoreSheet score={score} totals={totals} days={dayCount(range)} onClose={() => setExplains(false)} />
      )}
    </>
  );
}
