import { categoryNamed } from '../categories';
import { type Action, Refusal } from '../change';
import { startLive, stopLive } from '../entries';
import { nextCategory, sendTimer, setFocusSubject, startFocus } from '../timer';

export interface LinkParams {
  category?: string;
  title?: string;
}

export const startLink =
  ({ category, title }: LinkParams): Action =>
  (change) => {
    if (!category?.trim()) throw new Refusal('That link names no category.');
    startLive({ categoryId: categoryNamed(change.data, category).id, title: title?.trim() || null })(change);
  };

/** Stops the live entry or, when there is none, the focus timer. */
export const stopLink = (): Action => (change) => {
  if (change.data.running) stopLive(change);
  else if (change.data.timerRuntime.phase !== 'idle') sendTimer('stop')(change);
  else change.notices.push('Nothing is running.');
};

export const focusLink =
  ({ category, title }: LinkParams): Action =>
  (change) => {
    const named = category?.trim() ? categoryNamed(change.data, category) : null;
    // Time already worked is never relabelled by a link.
    if (change.data.timerRuntime.sessionId) {
      if (named || title)
        change.notices.push('A focus session is already under way, so it goes on as it was.');
    } else if (named || title) {
      setFocusSubject((named ?? nextCategory(change.data)).id, title ?? '')(change);
    }
    startFocus(change);
  };
