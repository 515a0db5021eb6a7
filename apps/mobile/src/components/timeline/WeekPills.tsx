import { type Day, daysIn, rangeAround, SUPPORTED_DAYS } from '@hourwick/core/calendar';
import { clamp } from '@hourwick/core/model';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLocale, useTracker } from '@/providers/tracker';
import { layout, space } from '@/theme';

import { DayButton, weekRow } from './DayButton';

const SWIPE = 40;

/** The week that holds `day`. A sideways swipe moves a week. */
export function WeekPills({ day }: { day: Day }) {
  const tracker = useTracker();
  const week = rangeAround('week', day, useLocale().firstWeekday);
  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE, SWIPE])
    .runOnJS(true)
    .onEnd(({ translationX }) =>
      tracker.showDay(clamp(day - 7 * Math.sign(translationX), SUPPORTED_DAYS.first, SUPPORTED_DAYS.last)),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View
        role="radiogroup"
        aria-label="Date"
        collapsable={false}
        style={[layout.column, weekRow, { paddingBottom: space.sm }]}
      >
        {daysIn(week).map((each) => (
          <DayButton key={each} day={each} isShown={each === day} withWeekday />
        ))}
      </View>
    </GestureDetector>
  );
}
