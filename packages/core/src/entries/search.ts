import { eachOf, type Job } from '../jobs';
import { type Data, lengthOf, spanOf, type TimeEntry } from '../model';
import { type Block, liveBlock } from './queries';

// Letters that Unicode does not take apart into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const ACCENTS = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]/;

/** Text with its letter case and accents taken away. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower.normalize('NFD').replace(ACCENTS, (letter) => PLAIN_LETTERS[letter] ?? '');
}

export interface SearchQuery {
  text: string;
  categoryId: string | null;
}

export interface SearchResult {
  /** Newest first. */
  matches: Block[];
  total: number;
}

/** Entries whose title and note hold every word of the query. */
export function* searchEntries(data: Data, query: SearchQuery, now: number): Job<SearchResult> {
  const words = foldText(query.text).split(/\s+/).filter(Boolean);
  const isMatch = (entry: TimeEntry) => {
    if (query.categoryId && entry.categoryId !== query.categoryId) return false;
    const text = words.length > 0 ? foldText(`${entry.title ?? ''}\n${entry.note ?? ''}`) : '';
    return words.every((word) => text.includes(word));
  };

  const matches: Block[] = [];
  yield* eachOf(data.entries.all(), (entry) => {
    if (isMatch(entry)) matches.push({ entry, ...spanOf(entry) });
  });
  const live = liveBlock(data, now);
  if (live && isMatch(live.entry)) matches.push(live);
  return { matches: matches.reverse(), total: matches.reduce((sum, block) => sum + lengthOf(block), 0) };
}
