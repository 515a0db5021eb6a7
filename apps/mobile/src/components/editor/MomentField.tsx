import { formatDate, formatTime } from '@hourwick/core/calendar';
import { MINUTE } from '@hourwick/core/model';
import { View } from 'react-native';

import { Labelled } from '@/components/ui/Labelled';
import { useServices } from '@/providers/services';
import { useLocale, useToday } from '@/providers/tracker';
import { layout } from '@/theme';

export interface MomentFieldProps {
  label: string;
  value: number;
  problem?: string;
  onChange: (value: number) => void;
}

/** A date and a time, picked on the wall clock. Picking what is already shown keeps the exact instant. */
export function MomentField({ label, value, problem, onChange }: MomentFieldProps) {
  const { DateField, TimeField } = useServices();
  const locale = useLocale();
  const today = useToday();
  const { calendar } = locale;
  const day = calendar.dayOf(value);
  const minutes = Math.floor(calendar.timeOf(value) / MINUTE);

  function pick(pickedDay: number, pickedMinutes: number) {
    if (pickedDay === day && pickedMinutes === minutes) return;
    onChange(calendar.instantAt(pickedDay, pickedMinutes * MINUTE, value));
  }

  return (
    <Labelled label={label} problem={problem}>
      <View style={layout.wrap}>
        <DateField
          label={`${label} date`}
          text={formatDate(day, today)}
          invalid={!!problem}
          day={day}
          firstWeekday={locale.firstWeekday}
          onChange={(picked) => pick(picked, minutes)}
        />
        <TimeField
          label={`${label} time`}
          text={formatTime(value, locale)}
          invalid={!!problem}
          minutes={minutes}
          uses24Hours={locale.uses24Hours}
          onChange={(picked) => pick(day, picked)}
        />
      </View>
    </Labelled>
  );
}
