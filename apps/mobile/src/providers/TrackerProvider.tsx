import { DAY } from '@hourwick/core/model';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { followClock } from '@/stores/follow-clock';
import type { Tracker } from '@/stores/tracker';

import { StillnessContext } from './motion';
import { TrackerContext, TrackerStateContext } from './tracker';

/** Enough for this month and the last, which Analytics opens on. */
const READ_FIRST = 70 * DAY;

export interface TrackerProviderProps {
  tracker: Tracker;
  onUnreadable: (error: unknown) => void;
  children: ReactNode;
}

export function TrackerProvider({ tracker, onUnreadable, children }: TrackerProviderProps) {
  const appIsStill = useStore(tracker.state, (state) => state.ledger.data.appSettings.reduceMotion);
  const [systemIsStill, setSystemIsStill] = useState(false);

  useEffect(() => followClock(tracker), [tracker]);

  useEffect(() => {
    tracker
      .load(Date.now() - READ_FIRST)
      .then(() => tracker.load())
      .catch(onUnreadable);
  }, [tracker, onUnreadable]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setSystemIsStill);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setSystemIsStill);
    return () => subscription.remove();
  }, []);

  return (
    <TrackerContext value={tracker}>
      <TrackerStateContext value={tracker.state}>
        <StillnessContext value={appIsStill || systemIsStill}>{children}</StillnessContext>
      </TrackerStateContext>
    </TrackerContext>
  );
}
