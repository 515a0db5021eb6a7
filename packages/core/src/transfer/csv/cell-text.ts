// What a spreadsheet would run as a formula, or turn into a number, a date or a truth value.
const NOT_TEXT = /^'*(?:\s*[=+\-@]|[\t\r]|\d[\d\s.,:/%e+-]*$|(?:true|false)$)/i;

/** Puts an apostrophe before text that a spreadsheet would not leave as text. */
export const toCell = (text: string): string => (NOT_TEXT.test(text) ? `'${text}` : text);

/** Undoes `toCell`. A lone dash is how some trackers write an empty cell. */
export function fromCell(cell: string): string {
  const text = cell.trim();
  if (text === '-') return '';
  return text.startsWith("'") && NOT_TEXT.test(text) ? text.slice(1) : text;
}
