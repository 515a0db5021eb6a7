import { useRef } from 'react';

/** Runs a task unless an earlier one is still going. A second share sheet or file picker would throw. */
export function useOneAtATime() {
  const isBusy = useRef(false);
  return async (task: () => Promise<void>) => {
    if (isBusy.current) return;
    isBusy.current = true;
    await task().finally(() => {
      isBusy.current = false;
    });
  };
}
