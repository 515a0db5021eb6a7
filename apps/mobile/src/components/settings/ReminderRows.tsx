import { saveAppSettings } from '@hourwick/core/actions';
import { RUNNING_REMINDER_AFTER, STREAK_REMINDER_HOUR } from '@hourwick/core/alerts';
import { formatDuration, formatHour } from '@hourwick/core/calendar';

import { AlertsBanner } from '@/components/focus/AlertsBanner';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useData, useLocale, useTracker } from '@/providers/tracker';

export function ReminderRows() {
  const tracker = useTracker();
  const locale = useLocale();
  const settings = useData('appSettings');
  const reminder = (key: 'remindRunning' | 'remindStreak') => ({
    value: settings[key],
    async onChange(isOn: boolean) {
      if ((await tracker.run(saveAppSettings({ [key]: isOn }))) && isOn) await tracker.askForAlertsOnce();
    },
  });
  return (
    <>
      <RowGroup title="Reminders">
        <SwitchRow
          label="Entry left running"
          detail={`After ${formatDuration(RUNNING_REMINDER_AFTER)}`}
          glyph="bell"
          {...reminder('remindRunning')}
        />
        <SwitchRow
          label="Streak at risk"
          detail={`At ${formatHour(STREAK_REMINDER_HOUR, locale)}, if today does not count yet`}
          glyph="flame"
          {...reminder('remindStreak')}
        />
      </RowGroup>
      {(settings.remindRunning || settings.remindStreak) && (
        <AlertsBanner isNeeded text="Allow notifications to get reminders" />
      )}
    </>
  );
}
