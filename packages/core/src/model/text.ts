import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { NAME_LIMIT } from './limits';

// The longest emoji has 15 code units. Without this bound, one "character" could fill a storage key.
const UNITS_PER_CHARACTER = 16;

/** The first `limit` characters, as a reader counts them: an emoji is never cut in half. */
export function clipText(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let units = 0;
  let characters = 0;
  for (const character of splitGraphemes(text)) {
    characters += Math.ceil(character.length / UNITS_PER_CHARACTER);
    if (characters > limit) break;
    units += character.length;
  }
  return text.slice(0, units);
}

export const fitsText = (text: string, limit: number): boolean =>
  clipText(text, limit).length === text.length;

/** Two category names are the same name when their keys are equal. */
export const nameKey = (name: string): string => name.trim().normalize('NFC').toLowerCase();

/** `name`, with a number after it if one of `others` has it already. */
export function freeName(name: string, others: readonly { name: string }[]): string {
  const taken = new Set(others.map((other) => nameKey(other.name)));
  let free = name;
  for (let number = 2; taken.has(nameKey(free)); number++)
    free = `${clipText(name, NAME_LIMIT - 4)} ${number}`;
  return free;
}

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
