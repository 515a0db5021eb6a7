import * as z from 'zod/mini';

import { eachOf, type Job, stage } from '../jobs';
import {
  appSettingsSchema,
  categorySchema,
  entrySchema,
  instantSchema,
  isFinished,
  type Schema,
  SCHEMA_VERSION,
  sessionSchema,
  timerSettingsSchema,
} from '../model';
import { type Incoming, UnrecognisedFile } from './incoming';

// The lists are checked a record at a time, so that a large file does not hold up the screen.
const list = z.custom<unknown[]>(Array.isArray);
const markSchema = z.object({ app: z.literal('hourwick'), schemaVersion: z.optional(z.unknown()) });
const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: instantSchema,
  categories: list,
  entries: list,
  sessions: list,
  timerSettings: timerSettingsSchema,
  appSettings: appSettingsSchema,
  deletedSeedIds: z.nullish(z.array(z.string())),
});

const BACKWARDS = 'It ends before it starts.';
const orderedEntry = entrySchema.check(z.refine(({ start, end }) => end === null || end >= start, BACKWARDS));
const orderedSession = sessionSchema.check(
  z.refine(({ startedAt, endedAt }) => endedAt >= startedAt, BACKWARDS),
);

function checked<T>(schema: Schema<T>, value: unknown, subject: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const fault = path.length > 0 ? `has a missing or invalid “${path.join('.')}”` : 'is not valid';
  // Our own messages are sentences; the library's are not worth showing.
  throw new UnrecognisedFile(`${subject} ${fault}.${message.endsWith('.') ? ` ${message}` : ''}`);
}

function* records<T extends { id: string }>(values: unknown[], schema: Schema<T>, noun: string): Job<T[]> {
  const byId = new Map<string, T>();
  yield* eachOf(values, (value, index) => {
    const record = checked(schema, value, `${noun} ${index + 1}`);
    if (byId.has(record.id))
      throw new UnrecognisedFile(`${noun} ${index + 1} repeats the id of an earlier one.`);
    byId.set(record.id, record);
  });
  return [...byId.values()];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnrecognisedFile('It is not valid JSON. It may have been cut short or edited.');
  }
}

export function* readBackup(text: string): Job<Incoming> {
  const json = parseJson(text);
  yield 0.1;
  const mark = markSchema.safeParse(json).data;
  if (!mark) throw new UnrecognisedFile('It is JSON, but not a Hourwick backup.');
  if (typeof mark.schemaVersion === 'number' && mark.schemaVersion > SCHEMA_VERSION) {
    throw new UnrecognisedFile('It was made by a newer version of Hourwick. Update the app, then try again.');
  }
  const backup = checked(backupSchema, json, 'The backup');
  const categories = yield* stage(records(backup.categories, categorySchema, 'Category'), 0.1, 0.1);
  const entries = yield* stage(records(backup.entries, orderedEntry, 'Entry'), 0.1, 0.8);
  const sessions = yield* stage(records(backup.sessions, orderedSession, 'Session'), 0.8, 1);
  return {
    kind: 'backup',
    categories,
    entries: entries.map((entry) => (isFinished(entry) ? entry : { ...entry, end: backup.exportedAt })),
    sessions,
    deletedSeedIds: backup.deletedSeedIds ?? [],
    timerSettings: backup.timerSettings,
    appSettings: backup.appSettings,
  };
}
