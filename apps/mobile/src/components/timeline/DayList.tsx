import type { Day } from '@hourwick/core/calendar';
import { type DayRow, dayRows } from '@hourwick/core/entries';
import type { Span } from '@hourwick/core/model';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Blank, ReadingHistory } from '@/components/ui/Blank';
import { useLedger } from '@/providers/tracker';
import { layout } from '@/theme';

import { DayHeader } from './DayHeader';
import { GapRow } from './GapRow';
import { GapSheet } from './GapSheet';
import { SwipeRow } from './SwipeRow';

export interface DayListProps {
  day: Day;
  bottomSpace: number;
}

const keyOf = (row: DayRow) => (row.kind === 'entry' ? row.entry.id : `gap ${row.start}`);
const kindOf = (row: DayRow) => row.kind;
// Changing the day replaces every mounted row, so few rows are mounted off screen.
const DRAW_DISTANCE = 120;
const NO_ANCHORING = { disabled: true };
const NOTHING_LOGGED = (
  <View style={layout.column}>
    <Blank glyph="flame" title="Nothing logged yet — tap + to add an activity." />
  </View>
);

export function DayList({ day, bottomSpace }: DayListProps) {
  const ledger = useLedger();
  const list = useRef<FlashListRef<DayRow>>(null);
  const [gap, setGap] = useState<Span | null>(null);
  const rows = useMemo(
    () => (ledger.reaches(day) ? dayRows(ledger.data, ledger.locale.calendar, day, ledger.now) : null),
    [ledger, day],
  );
  const header = useMemo(() => <DayHeader day={day} />, [day]);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [day]);

  const renderRow = useCallback(
    ({ item: { start, end, ...row } }: { item: DayRow }) =>
      row.kind === 'entry' ? (
        <SwipeRow entry={row.entry} start={start} end={end} day={day} />
      ) : (
        <GapRow start={start} end={end} onPress={setGap} />
      ),
    [day],
  );
  const holdsLive = rows && ledger.live && (day === ledger.today || ledger.day(day).tracked > 0);

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_ANCHORING}
        ListHeaderComponent={header}
        ListEmptyComponent={rows ? holdsLive ? null : NOTHING_LOGGED : <ReadingHistory />}
        contentContainerStyle={{ paddingBottom: bottomSpace }}
      />
      {gap && <GapSheet gap={gap} onClose={() => setGap(null)} />}
    </>
  );
}
