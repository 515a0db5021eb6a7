import type { Action } from '@hourwick/core/change';

import { useTracker } from '@/providers/tracker';

/** Runs an action that starts or stops a clock, with a light pulse once it is stored. */
export function useTapAction() {
  const tracker = useTracker();
  return async (action: Action) => {
    if ((await tracker.run(action)) && tracker.ledger.data.timerSettings.haptics) tracker.ports.haptics.tap();
  };
}
