import { describe, expect, it } from 'vitest';

import { freshData, HOUR, MINUTE } from '../model';
import { formatDuration, formatWallTime, resolveLocale } from '.';

it.each([
  [90, '1 h 30 m'],
  [120, '2 h'],
  [45, '45 m'],
  [0, '0 m'],
  [59.5, '1 h'],
])('formats %f minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE)).toBe(expected);
});

it.each([
  [0.25, '12:15 AM'],
  [12.25, '12:15 PM'],
  [14, '2:00 PM'],
])('formats hour %f as %s on a 12-hour clock', (hour, expected) => {
  expect(formatWallTime(hour * HOUR, false)).toBe(expected);
});

describe('resolveLocale', () => {
  const deviceLocale = { zone: 'Africa/Cairo', firstWeekday: 6, uses24Hours: false };
  const { appSettings } = freshData(0);

  it('follows the device by default', () => {
    expect(resolveLocale(deviceLocale, appSettings)).toMatchObject({ firstWeekday: 6, uses24Hours: false });
  });

  it('prefers the app settings', () => {
    const settings = { ...appSettings, weekStart: 'mon', clock: 'h24' } as const;
    expect(resolveLocale(deviceLocale, settings)).toMatchObject({ firstWeekday: 1, uses24Hours: true });
  });
});
