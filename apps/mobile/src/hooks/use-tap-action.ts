import type { Action } from '@hourwick/core/change';
import { stopLive } from '@hourwick/core/entries';

import { useTracker } from '@/providers/tracker';
import type { RunOptions } from '@/stores/tracker';

/** Runs an action that starts or stops a clock, with a light pulse once it is stored. */
export function useTapAction() {
  const tracker = useTracker();
  return async (action: Action, options?: RunOptions) => {
    if ((await tracker.run(action, options)) && tracker.ledger.data.timerSettings.haptics)
      tracker.ports.haptics.tap();
  };
}

/** Returns a press handler that stops the running entry and offers Undo. */
export function useStopTracking() {
  const runAction = useTapAction();
  return () => runAction(stopLive, { undo: 'Tracking stopped.' });
}
