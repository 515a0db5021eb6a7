import { requireActive, requireCategory } from '../categories';
import { type Action, type EntryEdits, Refusal, refuseProblems } from '../change';
import { type Data, MINUTE, type Span, type TimeEntry, toIso } from '../model';
import { draftOf, draftProblems, type EntryDraft } from './draft';
import { placeEntry, snapToNeighbours } from './overlaps';
import { findEntry } from './queries';
import { logFreeTime, newEntry, removeEntry } from './records';

/** A new draft can only have been saved by an earlier tap on Save, so only its own minute is searched. */
function storedEntry(data: Data, draft: EntryDraft): TimeEntry | null | undefined {
  if (!draft.isNew) return findEntry(data, draft.id);
  const nearby = [data.running, ...data.entries.startingIn(draft.start, draft.start + MINUTE)];
  return nearby.find((entry) => entry?.id === draft.id);
}

export const saveEntry =
  (draft: EntryDraft): Action =>
  (change) => {
    const { running } = change.data;
    refuseProblems(draftProblems(draft, running, change.now));
    const categoryId = requireCategory(change.data, draft.categoryId).id;
    const stored = storedEntry(change.data, draft);
    if (stored) removeEntry(change, stored);

    const entry = snapToNeighbours(change, {
      ...(stored ?? newEntry(change, { id: draft.id, categoryId, source: draft.end ? 'manual' : 'live' })),
      categoryId,
      title: draft.title.trim() || null,
      start: toIso(draft.start),
      end: draft.end === null ? null : toIso(draft.end),
      note: draft.note.trim() || null,
      deepWork: draft.deepWork,
      updatedAt: toIso(change.now),
    });
    refuseProblems(draftProblems(draftOf(entry), running, change.now));
    placeEntry(change, entry);
  };

export const deleteEntry =
  (id: string): Action =>
  (change) => {
    const entry = findEntry(change.data, id);
    if (entry) removeEntry(change, entry);
  };

export const fillGap =
  (gap: Span, categoryId: string): Action =>
  (change) => {
    logFreeTime(change, gap, { categoryId: requireActive(change.data, categoryId).id, source: 'manual' });
  };

/** Reverses an action's edits. What comes back goes through the overlap check again. */
export const undoEdits =
  ({ added, removed }: EntryEdits): Action =>
  (change) => {
    const isStored = (entry: TimeEntry) => findEntry(change.data, entry.id) === entry;
    const created = added.filter((entry) => !removed.some(({ id }) => id === entry.id));
    const alreadyUndone = removed.every(isStored) && !created.some(({ id }) => findEntry(change.data, id));
    if (alreadyUndone) return;
    const changedSince = new Refusal('That entry has changed since, so this cannot be undone.');
    for (const entry of added) {
      if (!isStored(entry)) throw changedSince;
      removeEntry(change, entry);
    }
    for (const entry of removed) {
      if (findEntry(change.data, entry.id)) throw changedSince;
      requireCategory(change.data, entry.categoryId);
      placeEntry(change, entry);
    }
  };
