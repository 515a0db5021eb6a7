import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { TrackerStateContext, useTracker } from './tracker';

/** Gives its screen a copy of the state that stands still while the screen is hidden, so it costs no renders. */
export function WhileFocused({ children }: { children: ReactNode }) {
  const { state } = useTracker();
  const isFocused = useIsFocused();
  const [copy] = useState(() => createStore(() => state.getState()));

  useLayoutEffect(() => {
    if (!isFocused) return;
    const follow = () => copy.setState(state.getState(), true);
    follow();
    return state.subscribe(follow);
  }, [isFocused, state, copy]);

  return <TrackerStateContext value={copy}>{children}</TrackerStateContext>;
}
