import { formatDuration } from '../calendar';
import { NAME_LIMIT, NOTE_LIMIT, plural, TITLE_LIMIT } from '../model';
import type { Preview } from './preview';

export type PreviewLines = Record<'add' | 'update' | 'adjust' | 'skip', string[]>;

const counted =
  (one: string, many?: string) =>
  (count = 0, rest = '') =>
    count > 0 ? [`${plural(count, one, many)} ${rest}`.trim()] : [];
const entries = counted('entry', 'entries');
const sessions = counted('focus session');
const categories = counted('category', 'categories');
const rows = counted('row');

/** Everything that an import adds, changes or leaves out, in words. */
export function describePreview({ summary, report }: Preview): PreviewLines {
  const { entries: counts } = summary;
  const held = `(${formatDuration(counts.timeHeld)} in all)`;
  return {
    add: [
      ...entries(counts.added),
      ...sessions(summary.sessions.added),
      ...categories(summary.newCategories.length),
    ],
    update: [
      ...entries(counts.updated),
      ...sessions(summary.sessions.updated),
      ...categories(summary.updatedCategories),
      ...(summary.changesSettings ? ['Your settings'] : []),
    ],
    adjust: [
      ...entries(counts.trimmed, `trimmed where other entries hold the time ${held}`),
      ...rows(
        report?.parallel,
        `trimmed by a parallel timer (${formatDuration(report?.parallelTime ?? 0)} in all)`,
      ),
      ...entries(counts.split, 'over 24 hours, split'),
      ...counted('title')(report?.longTitles, `over ${TITLE_LIMIT} characters, continued in the note`),
      ...counted('note')(report?.cutNotes, `cut at ${NOTE_LIMIT} characters`),
      ...counted('category name')(report?.cutNames, `cut at ${NAME_LIMIT} characters`),
    ],
    skip: [
      ...entries(counts.known, 'already here'),
      ...sessions(summary.sessions.known, 'already here'),
      ...entries(counts.covered, `whose time other entries hold ${counts.trimmed > 0 ? '' : held}`),
      ...entries(counts.tooShort, 'under 1 minute'),
      ...rows(report?.tooShort, 'under 1 minute'),
      ...counted('break')(report?.breaks),
      ...counted('line')(
        report?.summaryLines.length,
        `with no date below the data, from line ${report?.summaryLines[0]}`,
      ),
      ...rows(report?.unreadable.length, 'that cannot be read'),
    ],
  };
}
