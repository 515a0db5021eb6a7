import type { TimerView } from '@hourwick/core/timer';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, tint, TOUCH_TARGET } from '@/theme';

/** One pip for each work phase of the cycle. The header says the same in words. */
export function CyclePips({ timer: { cycleLength, completed, phase } }: { timer: TimerView }) {
  return (
    <View style={[layout.tightRow, layout.centre, styles.pips]}>
      {Array.from({ length: cycleLength }, (_, index) => (
        <View
          key={index}
          style={[
            styles.pip,
            index < completed && styles.done,
            index === completed && phase === 'work' && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the presets that it replaces, so the controls stay put.
  pips: { height: TOUCH_TARGET },
  pip: {
    flexShrink: 1,
    width: 32,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.frostStrong,
  },
  done: { backgroundColor: colors.accent },
  current: { backgroundColor: tint(colors.accent, 0.45) },
});
