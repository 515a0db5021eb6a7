import { useIsFocused } from 'expo-router';

import { useTracked } from '@/providers/tracker';

/** Whether this screen is on top and the app is in the foreground. */
export function useInSight(): boolean {
  const isInForeground = useTracked((state) => state.inSightSince !== Infinity);
  return useIsFocused() && isInForeground;
}
