import { type Day, type DayRange, formatRange, type RangeKind } from '@hourwick/core/calendar';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { useToday } from '@/providers/tracker';
import { layout, space } from '@/theme';

export interface RangeStepperProps {
  kind: RangeKind;
  range: DayRange;
  /** Given a day of the range to show. */
  onStep: (day: Day) => void;
}

export function RangeStepper({ kind, range, onStep }: RangeStepperProps) {
  const today = useToday();
  return (
    <View style={[layout.tightRow, styles.stepper]}>
      <RoundButton bare label="Earlier" glyph="chevron-left" onPress={() => onStep(range.first - 1)} />
      <Txt kind="strong" testID="range-name" centred style={layout.fill}>
        {formatRange(kind, range, today)}
      </Txt>
      <RoundButton
        bare
        label="Later"
        glyph="chevron-right"
        disabled={range.last >= today}
        onPress={() => onStep(range.last + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { marginVertical: -space.sm } });
