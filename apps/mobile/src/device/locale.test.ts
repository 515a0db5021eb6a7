import { getCalendars } from 'expo-localization';

import { readLocale } from './locale';

jest.mock('expo-localization');

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('converts the 1-based firstWeekday %i to %i', (firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ timeZone: 'Africa/Cairo', firstWeekday, uses24hourClock: false }]);
  expect(readLocale()).toEqual({ zone: 'Africa/Cairo', firstWeekday: expectedWeekday, uses24Hours: false });
});

it('uses defaults for null fields', () => {
  getCalendars.mockReturnValue([{ timeZone: null, firstWeekday: null, uses24hourClock: null }]);
  expect(readLocale()).toEqual({ zone: 'UTC', firstWeekday: 1, uses24Hours: true });
});
