import { type Calendar, dayKey } from '../calendar';
import { inBatches, type Job, stage } from '../jobs';
import { type Data, SCHEMA_VERSION, seededCategories, type TimeEntry, toIso } from '../model';
import type { OutgoingFile } from '../ports';

/** One record a line, so that a text editor can open the file. */
function* listParts<T>(name: string, records: readonly T[], shape: (record: T) => unknown = (same) => same) {
  const lines = yield* inBatches(
    records,
    (batch, from) =>
      (from > 0 ? ',\n' : '') + batch.map((record) => JSON.stringify(shape(record))).join(',\n'),
  );
  return [`,\n"${name}":[\n`, ...lines, '\n]'];
}

/** Needs the whole history. The timer's own state is left out. */
export function* writeBackup(data: Data, calendar: Calendar, now: number): Job<OutgoingFile> {
  const deletedSeedIds = seededCategories(now)
    .map((seed) => seed.id)
    .filter((id) => !data.categories.some((category) => category.id === id));
  const head = JSON.stringify({
    app: 'hourwick',
    schemaVersion: SCHEMA_VERSION,
    exportedAt: toIso(now),
    timerSettings: data.timerSettings,
    appSettings: { ...data.appSettings, lastExportAt: undefined },
    ...(deletedSeedIds.length > 0 && { deletedSeedIds }),
  });

  const sessions = data.sessions.all();
  const sessionIds = new Set<string | null>(sessions.map((session) => session.id));
  const entries: TimeEntry[] = data.entries.all();
  if (data.running) entries.push(data.running);
  // Import works `deepSession` out again, wherever the session is there to tell.
  const portable = (entry: TimeEntry) =>
    sessionIds.has(entry.focusSessionId) ? { ...entry, deepSession: undefined } : entry;

  return {
    name: `hourwick-backup-${dayKey(calendar.dayOf(now))}.json`,
    type: 'application/json',
    parts: [
      head.slice(0, -1),
      ...(yield* stage(listParts('categories', data.categories), 0, 0)),
      ...(yield* stage(listParts('entries', entries, portable), 0, 0.8)),
      ...(yield* stage(listParts('sessions', sessions), 0.8, 1)),
      '}\n',
    ],
  };
}
