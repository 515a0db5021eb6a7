import type { LinkParams } from '@hourwick/core/actions';
import type { Action } from '@hourwick/core/change';
import { type Href, router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useTracker } from '@/providers/tracker';

export interface LinkActionProps {
  action: (params: LinkParams) => Action;
  /** The tab that shows the result. */
  targetTab: Href;
}

const getFirstValue = (param?: string | string[]) => (Array.isArray(param) ? param[0] : param);

/** A route that runs `action` once and pops itself, so that going back cannot repeat it. */
export function LinkAction({ action, targetTab }: LinkActionProps) {
  const tracker = useTracker();
  const navigation = useNavigation();
  const { category, title } = useLocalSearchParams();
  const hasRun = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasRun.current) return;
      hasRun.current = true;
      void tracker.run(action({ category: getFirstValue(category), title: getFirstValue(title) }));
      tracker.showDay(tracker.ledger.today);

      const previousRouteName = navigation.getState()?.routes.at(-2)?.name;
      // Popped separately, because an edited form lower in the stack can block dismissTo.
      router.back();
      // The tab navigator ignores dismissTo.
      if (previousRouteName === '(tabs)') router.navigate(targetTab);
      else router.dismissTo(targetTab);
    }, [tracker, navigation, action, category, title, targetTab]),
  );
  return null;
}
