import { type Day, formatDuration } from '@hourwick/core/calendar';
import { blocksIn } from '@hourwick/core/entries';
import { categoryOf, lengthOf } from '@hourwick/core/model';
import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useLedger } from '@/providers/tracker';
import { colors, layout, radius } from '@/theme';

const BandSegment = memo(function BandSegment(style: Pick<ViewStyle, 'left' | 'width' | 'backgroundColor'>) {
  return <View style={[styles.block, style]} />;
});

/** The day's total, over a band that shows its hours from midnight to midnight. */
export function DayTotal({ day }: { day: Day }) {
  const ledger = useLedger();
  if (!ledger.reaches(day)) return null;
  const { data, now, today } = ledger;
  const daySpan = ledger.locale.calendar.spanOf(day);
  const toPercentage = (length: number) => `${(100 * length) / lengthOf(daySpan)}%` as const;

  return (
    <View style={styles.total}>
      <View accessible style={layout.spread}>
        <Txt kind="eyebrow">{day === today ? 'Tracked today' : 'Tracked'}</Txt>
        <Txt kind="strong" tabular testID="day-total">
          {formatDuration(ledger.day(day).tracked)}
        </Txt>
      </View>
      <View testID="day-band" style={styles.band}>
        {blocksIn(data, daySpan, now).map((block, index) => (
          <BandSegment
            key={index}
            left={toPercentage(block.start - daySpan.start)}
            width={toPercentage(lengthOf(block))}
            backgroundColor={categoryOf(data.categories, block.entry.categoryId).color}
          />
        ))}
        {day === today && (
          <View style={[styles.block, styles.now, { left: toPercentage(now - daySpan.start) }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: 6 },
  band: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.frost },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: 2 },
  now: { backgroundColor: colors.muted },
});
