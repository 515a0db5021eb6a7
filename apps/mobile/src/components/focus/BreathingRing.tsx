import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { useInSight } from '@/hooks/use-in-sight';
import { useStillness } from '@/providers/motion';
import { colors, radius, tint } from '@/theme';

/** The ring's size at the top of a breath, as a multiple of the dial's. */
export const BREATH_REACH = 1.24;

// Four seconds out, four seconds back.
const BREATH = {
  animationName: css.keyframes({
    from: { opacity: 0.7, transform: [{ scale: 0.9 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  }),
  animationDuration: '4s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export function BreathingRing({ size }: { size: number }) {
  const inSight = useInSight();
  if (useStillness() || !inSight) return null;
  const reach = size * BREATH_REACH;
  return (
    <Animated.View testID="breathing-ring" style={[styles.halo, { width: reach, height: reach }, BREATH]}>
      <View style={styles.ring} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: tint(colors.accent, 0.04),
    pointerEvents: 'none',
  },
  ring: {
    flex: 1,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: tint(colors.accent, 0.36),
    backgroundColor: tint(colors.accent, 0.04),
  },
});
