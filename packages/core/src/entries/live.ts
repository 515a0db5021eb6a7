import { requireActive } from '../categories';
import { type Action, refuseProblems } from '../change';
import { MINUTE, type TimeEntry, toInstant, toIso } from '../model';
import { draftOf, draftProblems } from './draft';
import { placeEntry, trimsFor } from './overlaps';
import { newEntry, removeEntry } from './records';

type Activity = Pick<TimeEntry, 'categoryId'> & Partial<Pick<TimeEntry, 'title' | 'deepWork'>>;

/** Starts tracking now; given a past entry, continues it. Starting what already runs changes nothing. */
export const startLive =
  ({ categoryId, title = null, deepWork = false }: Activity): Action =>
  (change) => {
    const { running } = change.data;
    if (running?.categoryId === categoryId && running.title === title) return;
    requireActive(change.data, categoryId);
    const entry = newEntry(change, { categoryId, title, deepWork, source: 'live' });
    refuseProblems(draftProblems(draftOf(entry), null, change.now));
    placeEntry(change, entry);
  };

/** Moves the live entry's start back, and the previous entry's end with it. Asks only if an entry would go. */
export const moveStartBack =
  (minutes: number): Action =>
  (change) => {
    const { running } = change.data;
    if (!running) return;
    const start = toIso(toInstant(running.start) - minutes * MINUTE);
    const moved = { ...running, start, updatedAt: toIso(change.now) };
    refuseProblems(draftProblems(draftOf(moved), running, change.now));
    removeEntry(change, running);
    const onlyShortens = trimsFor(change, moved).every((trim) => trim.head);
    placeEntry(change, moved, onlyShortens);
  };
