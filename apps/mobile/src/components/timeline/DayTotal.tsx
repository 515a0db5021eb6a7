import { type Day, formatDuration } from '@hourwick/core/calendar';
import { blocksIn } from '@hourwick/core/entries';
import { categoryOf, lengthOf } from '@hourwick/core/model';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useLedger } from '@/providers/tracker';
import { colors, layout, radius } from '@/theme';

/** The day's total, over a band that shows its hours from midnight to midnight. */
export function DayTotal({ day }: { day: Day }) {
  const ledger = useLedger();
  if (!ledger.reaches(day)) return null;
  const { data, now, today } = ledger;
  const whole = ledger.locale.calendar.spanOf(day);
  const share = (length: number) => `${(100 * length) / lengthOf(whole)}%` as const;

  return (
    <View style={styles.total}>
      <View accessible style={layout.spread}>
        <Txt kind="eyebrow">{day === today ? 'Tracked today' : 'Tracked'}</Txt>
        <Txt kind="strong" tabular testID="day-total">
          {formatDuration(ledger.day(day).tracked)}
        </Txt>
      </View>
      <View testID="day-band" style={styles.band}>
        {blocksIn(data, whole, now).map((block, index) => (
          <View
            key={index}
            style={[
              styles.block,
              {
                left: share(block.start - whole.start),
                width: share(lengthOf(block)),
                backgroundColor: categoryOf(data.categories, block.entry.categoryId).color,
              },
            ]}
          />
        ))}
        {day === today && <View style={[styles.block, styles.now, { left: share(now - whole.start) }]} />}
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
