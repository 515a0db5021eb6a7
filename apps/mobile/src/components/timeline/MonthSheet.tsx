import {
  dateOf,
  type Day,
  dayFromDate,
  daysIn,
  formatDay,
  holdsDay,
  rangeAround,
  weekdayName,
  weekdaysFrom,
  weeksOver,
} from '@hourwick/core/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTracker } from '@/providers/tracker';
import { layout, TOUCH_TARGET } from '@/theme';

import { DayButton, weekRow } from './DayButton';

export interface MonthSheetProps {
  day: Day;
  onClose: () => void;
}

export function MonthSheet({ day, onClose }: MonthSheetProps) {
  const tracker = useTracker();
  const { firstWeekday } = useLocale();
  const [monthsAway, setMonthsAway] = useState(0);
  const { year, month } = dateOf(day);
  const shown = rangeAround('month', dayFromDate(year, month + monthsAway, 1), firstWeekday);
  // Always six weeks, so the buttons stay under the finger from one month to the next.
  const weeks = weeksOver({ first: shown.first, last: shown.first + 35 }, firstWeekday);
  const step = (months: number) => () => setMonthsAway(monthsAway + months);

  return (
    <Sheet title="Go to date" onClose={onClose}>
      <View>
        <View style={[weekRow, layout.centre]}>
          <RoundButton bare label="Previous year" glyph="chevrons-left" onPress={step(-12)} />
          <RoundButton bare label="Previous month" glyph="chevron-left" onPress={step(-1)} />
          <Txt kind="strong" centred maxFontSizeMultiplier={1.3} style={layout.fill}>
            {formatDay(shown.first, 'MMM yyyy')}
          </Txt>
          <RoundButton bare label="Next month" glyph="chevron-right" onPress={step(1)} />
          <RoundButton bare label="Next year" glyph="chevrons-right" onPress={step(12)} />
        </View>
        <View aria-hidden style={weekRow}>
          {weekdaysFrom(firstWeekday).map((weekday) => (
            <Txt key={weekday} kind="caption" centred maxFontSizeMultiplier={1.3} style={styles.cell}>
              {weekdayName(weekday, 'EEE')}
            </Txt>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week.first} style={[weekRow, styles.week]}>
            {daysIn(week).map((each) =>
              holdsDay(shown, each) ? (
                <DayButton key={each} day={each} isShown={each === day} onPicked={onClose} />
              ) : (
                <View key={each} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      <ActionButton
        label="Today"
        tone="quiet"
        onPress={() => {
          tracker.showDay(tracker.ledger.today);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  week: { minHeight: TOUCH_TARGET },
  cell: { flex: 1, minWidth: TOUCH_TARGET, padding: 1, paddingBottom: 6 },
});
