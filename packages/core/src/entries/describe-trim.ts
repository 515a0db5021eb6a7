import { formatSpan, formatTime, type Locale } from '../calendar';
import type { Trim } from '../change';
import { type Category, categoryOf, isFinished } from '../model';

/** One sentence on what "Trim other" will do to an entry. */
export function describeTrim(trim: Trim, categories: readonly Category[], locale: Locale): string {
  const { entry, span, head, tail } = trim;
  const time = (instant: number) => formatTime(instant, locale);
  const when = isFinished(entry) ? formatSpan(span, locale) : `running since ${time(span.start)}`;
  const subject = `${entry.title ?? categoryOf(categories, entry.categoryId).name} (${when})`;

  if (head && tail) return `${subject} will be split: up to ${time(head.end)}, and from ${time(tail.start)}.`;
  if (head) return `${subject} will end at ${time(head.end)}.`;
  if (tail) return `${subject} will start at ${time(tail.start)}.`;
  return `${subject} will be removed.`;
}
