import type { Action } from '@hourwick/core/change';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useTracker } from '@/providers/tracker';

/** Asks before an edited form is left, by any route. `finish` runs an action and leaves if it was stored. */
export function useFormExit(isEdited: boolean, problems: Record<string, string | undefined>) {
  const tracker = useTracker();
  const navigation = useNavigation();
  const isDone = useRef(false);

  const mayDiscard = async () =>
    !isEdited ||
    tracker.prompts.confirm({
      title: 'Leave without saving?',
      lines: ['Your changes will be lost.'],
      confirm: 'Discard',
      decline: 'Keep editing',
      destructive: true,
    });

  // Forms disable the native dismiss gesture, so this event is enough. usePreventRemove would render
  // the form and the whole stack a second time on mount.
  useEffect(() =>
    navigation.addListener('beforeRemove', async (event) => {
      if (!isEdited || isDone.current) return;
      event.preventDefault();
      if (await mayDiscard()) navigation.dispatch(event.data.action);
    }),
  );

  async function finish(action: Action, undo?: string): Promise<boolean> {
    if (isDone.current || !(await tracker.run(action, { undo })) || isDone.current) return false;
    isDone.current = true;
    router.back();
    return true;
  }

  async function save(action: Action): Promise<boolean> {
    if (!Object.values(problems).some(Boolean)) return finish(action);
    tracker.prompts.notify({ text: 'Not saved. Check the marked field.', isError: true });
    return false;
  }

  return { save, finish, mayDiscard };
}
