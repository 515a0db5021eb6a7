import type { Action, Change, Context } from '../change';
import { settleLive } from '../entries';
import type { Data } from '../model';
import { sendTimer } from '../timer';

/**
 * Works out what `action` makes of `data`, after catching up with the clock.
 * With no action and nothing due, the change holds the very same `data`.
 */
export function applyAction(data: Data, context: Context, action?: Action): Change {
  const change: Change = {
    ...context,
    data,
    notices: [],
    edits: { added: [], removed: [] },
    celebrate: false,
  };
  sendTimer('tick')(change);
  settleLive(change);
  // Undo reverses what the user did, not what the clock did.
  change.edits = { added: [], removed: [] };
  if (action) {
    action(change);
    settleLive(change);
  }
  return change;
}
