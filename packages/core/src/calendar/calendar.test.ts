import { afterEach, describe, expect, it, vi } from 'vitest';

import { parseDay } from '../../test/scenario';
import { DAY, HOUR, lengthOf, MINUTE } from '../model';
import { Calendar, dayKey, formatDay, formatWallTime } from '.';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'America/St_Johns',
];
const HOST_ZONES = ['UTC', 'Europe/Berlin', 'America/Santiago', 'America/Los_Angeles'];
const YEAR_START = Date.parse('2026-01-01');
const YEAR_END = Date.parse('2027-01-01');

/** The formatter's output has the form "2026-01-31 23:59". */
const createIntlFormatter = (timeZone) =>
  new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(HOST_ZONES)('with host zone %s', (hostZone) => {
  it.each(ZONES)('converts instants to the same wall time as Intl in %s', (zone) => {
    vi.stubEnv('TZ', hostZone);
    const calendar = new Calendar(zone);
    const formatter = createIntlFormatter(zone);
    const mismatches = [];
    for (let instant = YEAR_START; instant < YEAR_END; instant += 30 * MINUTE) {
      const actual = `${dayKey(calendar.dayOf(instant))} ${formatWallTime(calendar.timeOf(instant), true)}`;
      if (actual !== formatter.format(instant)) mismatches.push(instant);
    }
    expect(mismatches).toEqual([]);
  });

  it.each(ZONES)('starts each day at its first instant according to Intl in %s', (zone) => {
    vi.stubEnv('TZ', hostZone);
    const calendar = new Calendar(zone);
    const formatter = createIntlFormatter(zone);
    for (let day = YEAR_START / DAY; day < YEAR_END / DAY; day++) {
      expect(formatter.format(calendar.startOf(day))).toContain(formatDay(day, 'yyyy-MM-dd'));
      expect(formatter.format(calendar.startOf(day) - 1)).toContain(formatDay(day - 1, 'yyyy-MM-dd'));
    }
  });
});

it('changes the host zone through TZ, which the tests above depend on', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(new Date(YEAR_START).getTimezoneOffset()).toBe(480);
});

it.each([
  ['Europe/Berlin', '2026-03-29', 23],
  ['Europe/Berlin', '2026-10-25', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['Australia/Lord_Howe', '2026-04-05', 24.5],
])('gives %s on %s a length of %f hours', (zone, date, expectedHours) => {
  expect(lengthOf(new Calendar(zone).spanOf(parseDay(date)))).toBe(expectedHours * HOUR);
});

describe('instantAt', () => {
  const calendar = new Calendar('Europe/Berlin');

  it('returns the first occurrence of a repeated time by default', () => {
    expect(calendar.instantAt(parseDay('2026-10-25'), 2.5 * HOUR)).toBe(Date.parse('2026-10-25T02:30+02:00'));
  });

  it('returns the occurrence of a repeated time that is closest to `near`', () => {
    const near = Date.parse('2026-10-25T02:45+01:00');
    expect(calendar.instantAt(parseDay('2026-10-25'), 2.5 * HOUR, near)).toBe(
      Date.parse('2026-10-25T02:30+01:00'),
    );
  });

  it('moves a skipped time forward', () => {
    expect(calendar.instantAt(parseDay('2026-03-29'), 2.5 * HOUR)).toBe(Date.parse('2026-03-29T03:30+02:00'));
  });
});
