import type { Action, Change } from '../change';
import { lengthOf, LONGEST_ENTRY, SHORTEST_ENTRY } from '../model';
import { liveBlock, liveLimit } from './queries';
import { addEntry, finishedOver, removeEntry } from './records';

export const stopLive: Action = (change) => {
  const live = liveBlock(change.data, change.now);
  if (!live) return;
  removeEntry(change, live.entry);
  if (lengthOf(live) >= SHORTEST_ENTRY) addEntry(change, finishedOver(change, live.entry, live));
  else change.notices.push('That entry ran under 1 minute, so it was not kept.');
};

/** Ends the live entry once the clock reaches a later entry. Past 24 hours it waits for its real end. */
export function settleLive(change: Change): void {
  const live = liveBlock(change.data, change.now);
  if (!live || change.now < liveLimit(change.data) || lengthOf(live) > LONGEST_ENTRY) return;
  change.notices.push('Tracking stopped where your next entry begins.');
  stopLive(change);
}
