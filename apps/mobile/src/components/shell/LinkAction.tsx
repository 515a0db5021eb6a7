import type { LinkParams } from '@hourwick/core/actions';
import type { Action } from '@hourwick/core/change';
import { type Href, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useTracker } from '@/providers/tracker';

export interface LinkActionProps {
  action: (params: LinkParams) => Action;
  /** The tab that shows the result. */
  leadsTo: Href;
}

const first = (value?: string | string[]) => (Array.isArray(value) ? value[0] : value);

/** A route that acts once and leaves the history, so going back cannot repeat it. */
export function LinkAction({ action, leadsTo }: LinkActionProps) {
  const tracker = useTracker();
  const { category, title } = useLocalSearchParams();
  const hasRun = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasRun.current) return;
      hasRun.current = true;
      void tracker.run(action({ category: first(category), title: first(title) }));
      tracker.showDay(tracker.ledger.today);
      // Back first: an edited form further down may refuse to be dismissed.
      router.back();
      router.dismissTo(leadsTo);
    }, [tracker, action, category, title, leadsTo]),
  );
  return null;
}
