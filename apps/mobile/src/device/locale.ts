import type { DeviceLocale } from '@hourwick/core/ports';
import { getCalendars } from 'expo-localization';

/** Asks the system, as Hermes keeps the zone that it saw at launch. */
export function readLocale(): DeviceLocale {
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  // The library counts weekdays from 1, for Sunday.
  return {
    zone: timeZone ?? 'UTC',
    firstWeekday: (firstWeekday ?? 2) - 1,
    uses24Hours: uses24hourClock ?? true,
  };
}
