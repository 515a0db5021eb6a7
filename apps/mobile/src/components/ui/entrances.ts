import { css } from 'react-native-reanimated';

import { duration } from '@/theme';

/** Slides up a little as it appears. */
export const RISE = {
  animationName: css.keyframes({
    from: { transform: [{ translateY: 16 }] },
    to: { transform: [{ translateY: 0 }] },
  }),
  animationDuration: duration.normal,
  animationTimingFunction: 'ease-out',
} as const;
