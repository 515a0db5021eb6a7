import { formatTime } from '@hourwick/core/calendar';
import { moveStartBack } from '@hourwick/core/entries';
import { MINUTE } from '@hourwick/core/model';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTracker } from '@/providers/tracker';
import { layout, space } from '@/theme';

const STEPS = [5, 10, 15, 30, 45, 60];

export interface EarlierSheetProps {
  start: number;
  onClose: () => void;
}

export function EarlierSheet({ start, onClose }: EarlierSheetProps) {
  const tracker = useTracker();
  const locale = useLocale();
  return (
    <Sheet title="How much earlier?" subtitle="The entry before ends when this one starts." onClose={onClose}>
      <View style={layout.wrap}>
        {STEPS.map((minutes) => {
          const time = formatTime(start - minutes * MINUTE, locale);
          const move = () => {
            onClose();
            void tracker.run(moveStartBack(minutes), { undo: `Start moved to ${time}.` });
          };
          return (
            <Tap
              key={minutes}
              aria-label={`${minutes} minutes earlier, at ${time}`}
              onPress={move}
              style={[layout.frosted, layout.centre, styles.step]}
            >
              <Txt kind="strong">{minutes} min</Txt>
              <Txt kind="caption" tabular>
                {time}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, minWidth: '31%', padding: space.sm, paddingVertical: space.md },
});
