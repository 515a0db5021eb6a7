import type { DeviceLocale } from '@hourwick/core/ports';

const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
  new Intl.DateTimeFormat().resolvedOptions().locale,
);
const firstWeekday = (locale.getWeekInfo?.().firstDay ?? 1) % 7;

export function readLocale(): DeviceLocale {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return { zone: timeZone, firstWeekday, uses24Hours: !hour12 };
}
