import { eachOf, type Job, sortedBy, stage } from '../jobs';
import {
  appSettingsSchema,
  type Category,
  type Data,
  entryList,
  type FinishedEntry,
  type FocusSession,
  isDeepSession,
  sessionList,
  sessionSchema,
  timerSettingsSchema,
} from '../model';
import { type Incoming, UnrecognisedFile } from './incoming';
import { isSame, mergeCategories } from './merge-categories';
import { type EntryCounts, type MergeContext, mergeEntries } from './merge-entries';

export interface MergeSummary {
  entries: EntryCounts;
  sessions: { added: number; updated: number; known: number };
  newCategories: Category[];
  updatedCategories: number;
  changesSettings: boolean;
}

/** What `data`, which must be wholly loaded, becomes with a file merged in. Stores nothing. */
export function* mergeIncoming(
  data: Data,
  incoming: Incoming,
  context: MergeContext,
): Job<{ data: Data; summary: MergeSummary }> {
  const { categories, ids, added, updated } = mergeCategories(data, incoming);
  const used = new Set<string>();
  function withLocalCategory<T extends { categoryId: string }>(record: T, noun: string): T {
    const categoryId = ids.get(record.categoryId);
    if (!categoryId) throw new UnrecognisedFile(`${noun} belongs to a category that the file does not hold.`);
    used.add(categoryId);
    return categoryId === record.categoryId ? record : { ...record, categoryId };
  }

  const sessions = new Map<string | null, FocusSession>();
  const sessionCounts = { added: 0, updated: 0, known: 0 };
  const remember = eachOf(data.sessions.all(), (session) => sessions.set(session.id, session));
  yield* stage(remember, 0, 0.02);
  const mergeSessions = eachOf(incoming.sessions, (theirs) => {
    const session = withLocalCategory(theirs, 'A session');
    const mine = sessions.get(session.id);
    sessionCounts[!mine ? 'added' : isSame(sessionSchema, mine, session) ? 'known' : 'updated']++;
    sessions.set(session.id, session);
  });
  yield* stage(mergeSessions, 0.02, 0.1);
  const orderedSessions = yield* stage(sortedBy([...sessions.values()], data.sessions.sortKey), 0.1, 0.15);

  function withSession(entry: FinishedEntry): FinishedEntry {
    const session = sessions.get(entry.focusSessionId);
    if (!session) return entry.focusSessionId ? { ...entry, focusSessionId: null } : entry;
    const deepSession = isDeepSession(session) || undefined;
    return deepSession === entry.deepSession ? entry : { ...entry, deepSession };
  }
  const { entries, counts } = yield* stage(mergeEntries(data, incoming, context), 0.15, 0.9);
  const link = eachOf(
    entries,
    (entry, at) => (entries[at] = withSession(withLocalCategory(entry, 'An entry'))),
  );
  yield* stage(link, 0.9, 1);

  // A sheet has no list of categories: they come only with the rows that get in.
  const isWanted = (category: Category) =>
    incoming.kind === 'backup' || used.has(category.id) || !added.includes(category);
  const timerSettings = incoming.timerSettings ?? data.timerSettings;
  const appSettings = {
    ...(incoming.appSettings ?? data.appSettings),
    lastExportAt: data.appSettings.lastExportAt,
  };
  return {
    data: {
      ...data,
      categories: categories.filter(isWanted),
      entries: entryList(entries),
      sessions: sessionList(orderedSessions),
      timerSettings,
      appSettings,
    },
    summary: {
      entries: counts,
      sessions: sessionCounts,
      newCategories: added.filter(isWanted),
      updatedCategories: updated,
      changesSettings:
        !isSame(timerSettingsSchema, timerSettings, data.timerSettings) ||
        !isSame(appSettingsSchema, appSettings, data.appSettings),
    },
  };
}
