import { SECOND } from '@hourwick/core/model';
import { useCallback, useSyncExternalStore } from 'react';

import { useInSight } from './use-in-sight';

const lastBeat = (anchor: number) => anchor + Math.floor((Date.now() - anchor) / SECOND) * SECOND;

/**
 * The time, moving on at each whole second from `anchor`. It rests with no anchor, or out of sight.
 * Only clocks call this, so nothing else renders each second.
 */
export function useSecondHand(anchor: number | null): number {
  const inSight = useInSight();
  const subscribe = useCallback(
    (onBeat: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function beat(from: number) {
        timeout = setTimeout(() => beat(from), lastBeat(from) + SECOND - Date.now());
        onBeat();
      }
      if (inSight && anchor !== null) beat(anchor);
      return () => clearTimeout(timeout);
    },
    [anchor, inSight],
  );
  return useSyncExternalStore(subscribe, () => (anchor === null ? 0 : lastBeat(anchor)));
}
