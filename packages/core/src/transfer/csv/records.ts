import { eachOf, type Job, stage } from '../../jobs';
import {
  type Category,
  CATEGORY_LIMIT,
  clipText,
  type FinishedEntry,
  isoSpan,
  lengthOf,
  NAME_LIMIT,
  nameKey,
  newCategory,
  NOTE_LIMIT,
  type Span,
  TITLE_LIMIT,
  toIso,
  totalLength,
} from '../../model';
import type { Incoming } from '../incoming';
import { tooManyCategories } from '../merge-categories';
import type { MergeContext } from '../merge-entries';
import { resolveParallel } from './parallel';
import type { RowFields } from './row-fields';

export interface TimedRow extends Span {
  fields: RowFields;
}

export interface Adjustments {
  /** Rows that lost time to a row that started later. */
  parallel: number;
  parallelTime: number;
  longTitles: number;
  cutNotes: number;
  cutNames: number;
}

const oneLine = (text: string) => text.replace(/\s*\n\s*/g, ' ');

/** Turns readable rows into records that keep the app's limits. */
export function* recordsOf(
  rows: readonly TimedRow[],
  existing: readonly Category[],
  { now, newId }: MergeContext,
): Job<{ incoming: Incoming; adjustments: Adjustments }> {
  const adjustments = { parallel: 0, parallelTime: 0, longTitles: 0, cutNotes: 0, cutNames: 0 };
  const categories = [...existing];
  const idsByText = new Map<string, string>();

  function categoryIdOf({ category: text, productive }: RowFields): string {
    const known = idsByText.get(text);
    if (known) return known;
    const fullName = oneLine(text) || 'Uncategorised';
    const name = clipText(fullName, NAME_LIMIT).trim();
    if (name !== fullName) adjustments.cutNames++;
    let category = categories.find((other) => nameKey(other.name) === nameKey(name));
    if (!category) {
      category = { ...newCategory(categories, newId(), name, now), productive };
      if (categories.push(category) > CATEGORY_LIMIT) throw tooManyCategories();
    }
    idsByText.set(text, category.id);
    return category.id;
  }

  function textsOf(fields: RowFields) {
    const fullTitle = oneLine(fields.title);
    const title = clipText(fullTitle, TITLE_LIMIT);
    const fullNote = `${fullTitle.slice(title.length)}\n${fields.note}`.trim();
    const note = clipText(fullNote, NOTE_LIMIT);
    if (title !== fullTitle) adjustments.longTitles++;
    if (note !== fullNote) adjustments.cutNotes++;
    return { title: title.trim() || null, note: note || null };
  }

  const kept = yield* stage(resolveParallel(rows), 0, 0.5);
  const entries: FinishedEntry[] = [];
  const build = eachOf(rows, (row) => {
    const pieces = kept.get(row)!;
    const lost = lengthOf(row) - totalLength(pieces);
    if (lost > 0) adjustments.parallel++;
    adjustments.parallelTime += lost;
    if (pieces.length === 0) return;
    const { title, note } = textsOf(row.fields);
    const createdAt = toIso(Math.min(row.end, now));
    for (const piece of pieces) {
      const { start, end } = isoSpan(piece);
      entries.push({
        // Made from its times, so the same file again is known even after the entry has been edited here.
        id: `csv-${piece.start.toString(36)}-${piece.end.toString(36)}`,
        categoryId: categoryIdOf(row.fields),
        title,
        start,
        end,
        note,
        deepWork: row.fields.deepWork,
        source: 'manual',
        focusSessionId: null,
        createdAt,
        updatedAt: createdAt,
      });
    }
  });
  yield* stage(build, 0.5, 1);

  const added = categories.slice(existing.length);
  return {
    incoming: { kind: 'sheet', categories: added, entries, sessions: [], deletedSeedIds: [] },
    adjustments,
  };
}
