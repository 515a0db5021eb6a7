import { DAY, HOUR, MINUTE, SECOND } from '../../model';

/** A cell taken apart. `date` is whatever stands beside the time; the day and month order decides it later. */
export interface Moment {
  date: string;
  /** Milliseconds past 00:00. */
  time?: number;
  /** Milliseconds ahead of UTC. */
  offset?: number;
}

const OFFSET = String.raw`z|(?:utc|gmt)?\s*[+-]\d{1,2}(?::?\d\d)?|utc|gmt`;
const HALF = String.raw`([ap])\.?\s?m\b\.?`;
const CLOCK = new RegExp(
  String.raw`(?:^|[\sT,])(\d{1,2})(?:[:.h](\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:${HALF})?|\s*${HALF})\s*(${OFFSET})?$`,
  'i',
);
const WHOLE_OFFSET = new RegExp(`^(?:${OFFSET})$`, 'i');

const decimal = (text = '0') => Number(text.replace(',', '.'));
const clockLength = (hours?: string, minutes?: string, seconds?: string) =>
  Math.round(decimal(hours) * HOUR + decimal(minutes) * MINUTE + decimal(seconds) * SECOND);

export function parseOffset(text = ''): number | undefined {
  if (!WHOLE_OFFSET.test(text)) return undefined;
  const [, sign, hours, minutes] = /([+-])(\d{1,2}?)(?::?(\d\d))?$/.exec(text) ?? [];
  const size = clockLength(hours, minutes);
  return size > 14 * HOUR ? undefined : sign === '-' ? -size : size;
}

export function parseMoment(text: string): Moment {
  const match = CLOCK.exec(text);
  if (!match) return { date: text };
  const [, hours, minutes, seconds, halfAfterMinutes, halfAfterHour, offsetText] = match;
  const half = (halfAfterMinutes ?? halfAfterHour)?.toLowerCase();
  const onClock = clockLength(hours, minutes, seconds);
  const date = text.slice(0, match.index).trim();
  const offset = parseOffset(offsetText);
  const isTime =
    decimal(minutes) < 60 && decimal(seconds) < 60 && (half ? onClock < 13 * HOUR : onClock <= DAY);
  // "9:00-10:00" is a range of times, not a time and an offset.
  const isRange = offsetText?.startsWith('-') && seconds === undefined && !/^T/i.test(match[0]);
  if (!isTime || isRange || (offsetText && offset === undefined)) return { date: text };
  return { date, offset, time: half ? (onClock % (12 * HOUR)) + (half === 'p' ? 12 * HOUR : 0) : onClock };
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const BARE = new RegExp(`^${NUMBER}$`);
const COLONS = new RegExp(String.raw`^(\d+):(\d\d?)(?::${NUMBER})?$`);
const WORDS = new RegExp(
  String.raw`^(?:pt)?(?=\d)(?:${NUMBER}\s*h[a-z]*\s*)?(?:${NUMBER}\s*m(?:in[a-z]*)?\s*)?(?:${NUMBER}\s*s[a-z]*)?$`,
  'i',
);

export const isBareNumber = (text: string): boolean => BARE.test(text);

/** Reads "1:30", "1:30:00" and "1 h 30 m", and a bare number when its `unit` is known. */
export function parseDuration(text: string, unit?: number): number | undefined {
  if (isBareNumber(text)) return unit && Math.round(decimal(text) * unit);
  const match = COLONS.exec(text) ?? WORDS.exec(text);
  return match ? clockLength(match[1], match[2], match[3]) : undefined;
}
