import {
  dateOf,
  type Day,
  formatDate,
  formatDay,
  formatDuration,
  holdsDay,
  SUPPORTED_DAYS,
} from '@hourwick/core/calendar';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useToday, useTracked, useTracker } from '@/providers/tracker';
import { colors, layout, radius, space, tint } from '@/theme';

export interface DayButtonProps {
  day: Day;
  isShown: boolean;
  withWeekday?: boolean;
  onPicked?: () => void;
}

/** A day to show on the Timeline. It has a dot when it holds time, and a ring when it is today. */
export const DayButton = memo(function DayButton({ day, isShown, withWeekday, onPicked }: DayButtonProps) {
  const tracker = useTracker();
  const today = useToday();
  const tracked = useTracked(({ ledger }) => (ledger.reaches(day) ? ledger.day(day).tracked : null));
  const ink = isShown ? colors.onAccent : undefined;
  return (
    <Tap
      role="radio"
      aria-checked={isShown}
      aria-label={formatDate(day, today, 'EEEE d MMMM')}
      accessibilityHint={tracked ? `${formatDuration(tracked)} tracked` : undefined}
      disabled={!holdsDay(SUPPORTED_DAYS, day)}
      onPress={() => {
        tracker.showDay(day);
        onPicked?.();
      }}
      style={[
        layout.centre,
        styles.day,
        withWeekday && styles.tall,
        day === today && styles.today,
        isShown && styles.shown,
      ]}
    >
      {withWeekday && (
        <Txt kind="caption" color={ink} maxFontSizeMultiplier={1.3}>
          {formatDay(day, 'EEE')}
        </Txt>
      )}
      <Txt kind="strong" color={ink} tabular maxFontSizeMultiplier={1.4}>
        {dateOf(day).date}
      </Txt>
      <View style={[styles.dot, tracked ? { backgroundColor: ink ?? colors.accent } : null]} />
    </Tap>
  );
});

/** Seven 44 pt targets need more than the column has on the narrowest phones, so they may reach past it. */
export const weekRow = { flexDirection: 'row', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  day: {
    flex: 1,
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  tall: { paddingTop: space.sm, paddingBottom: space.sm },
  today: { borderColor: tint(colors.accent, 0.5) },
  shown: { backgroundColor: colors.accent },
  dot: { width: 4, height: 4, marginTop: space.xxs, borderRadius: 2 },
});
