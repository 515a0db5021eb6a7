import { type Data, entryList, freshData, HOUR, isoSpan, MINUTE } from '../src/model';

/** Returns fresh data with one 30-minute entry in each of the `entryCount` hours before `now`. */
export function createHourlyHistory(now: number, entryCount: number, note: string | null = null): Data {
  const data = freshData(now);
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const startInstant = now - (entryCount - index) * HOUR;
    const { start, end } = isoSpan({ start: startInstant, end: startInstant + 30 * MINUTE });
    return {
      id: `entry-${index}`,
      categoryId: data.categories[0].id,
      title: `Entry ${index}`,
      start,
      end,
      note,
      deepWork: true,
      source: 'manual' as const,
      focusSessionId: null,
      createdAt: end,
      updatedAt: end,
    };
  });
  return { ...data, entries: entryList(entries) };
}
