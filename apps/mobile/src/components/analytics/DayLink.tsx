import { type Day, formatDate, formatDuration } from '@hourwick/core/calendar';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useLedger, useTracker } from '@/providers/tracker';
import { colors, layout, radius, space } from '@/theme';

/** The day chosen in a chart, with its total. It leads to that day's Timeline. */
export function DayLink({ day }: { day: Day }) {
  const tracker = useTracker();
  const ledger = useLedger();
  return (
    <Tap
      testID="day-link"
      accessibilityHint="Opens this day on the Timeline"
      onPress={() => {
        tracker.showDay(day);
        router.navigate('/');
      }}
      style={[layout.tightRow, styles.link]}
    >
      <View style={[layout.fill, layout.spread]}>
        <Txt color={colors.text}>{formatDate(day, ledger.today)}</Txt>
        <Txt kind="strong" tabular>
          {formatDuration(ledger.day(day).tracked)}
        </Txt>
      </View>
      <Glyph name="chevron-right" size={16} color={colors.muted} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: space.md, borderRadius: radius.control, backgroundColor: colors.frost },
});
