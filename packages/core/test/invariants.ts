import assert from 'node:assert/strict';

import { liveLimit } from '../src/entries';
import {
  activeCategories,
  type Data,
  entrySchema,
  lengthOf,
  LONGEST_ENTRY,
  nameKey,
  sessionSchema,
  SHORTEST_ENTRY,
  spanOf,
  timerRuntimeSchema,
} from '../src/model';

function assertUnique(values: string[], description: string) {
  assert.equal(new Set(values).size, values.length, `${description} are not unique.`);
}

/** Throws if `data` violates a rule that must hold for all stored data. */
export function assertInvariants(data: Data): void {
  const finishedEntries = data.entries.all();
  const entries = data.running ? [...finishedEntries, data.running] : finishedEntries;
  const sessions = data.sessions.all();

  for (const entry of entries) entrySchema.parse(entry);
  for (const session of sessions) sessionSchema.parse(session);
  timerRuntimeSchema.parse(data.timerRuntime);

  for (const [index, entry] of finishedEntries.entries()) {
    const duration = lengthOf(spanOf(entry));
    assert(
      duration >= SHORTEST_ENTRY && duration <= LONGEST_ENTRY,
      `Entry ${entry.id} lasts ${duration} ms.`,
    );
    assert(
      index === 0 || finishedEntries[index - 1].end <= entry.start,
      `Entry ${entry.id} overlaps the previous entry.`,
    );
    const containsRunningStart =
      data.running && entry.start <= data.running.start && data.running.start < entry.end;
    assert(!containsRunningStart, `Entry ${entry.id} overlaps the running entry.`);
  }
  const { phase, runningSince } = data.timerRuntime;
  assert(
    phase !== 'work' || liveLimit(data) <= Date.parse(runningSince),
    'The running entry overlaps the work phase.',
  );

  assertUnique(
    entries.map(({ id }) => id),
    'Entry ids',
  );
  assertUnique(
    sessions.map(({ id }) => id),
    'Session ids',
  );
  assertUnique(
    data.categories.map(({ name }) => nameKey(name)),
    'Category names',
  );

  const categoryIds = new Set(data.categories.map(({ id }) => id));
  for (const { id, categoryId } of [...entries, ...sessions]) {
    assert(categoryIds.has(categoryId), `Record ${id} references the missing category ${categoryId}.`);
  }
  assert(activeCategories(data.categories).length > 0, 'No category is active.');
}
