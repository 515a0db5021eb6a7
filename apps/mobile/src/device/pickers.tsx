import { DAY, HOUR, MINUTE } from '@hourwick/core/model';
import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { DateFieldProps, TimeFieldProps } from '@/providers/services';
import { colors, layout, TOUCH_TARGET } from '@/theme';

// The pickers work in UTC, which has no clock changes, and so deal in plain wall-clock values.
const ANY_DAY = Date.UTC(2001, 0, 1);

interface PickerProps extends Pick<DateFieldProps, 'label' | 'text' | 'invalid'> {
  mode: 'date' | 'time';
  value: number;
  onPick: (value: number) => void;
  android: Pick<AndroidNativeProps, 'is24Hour' | 'firstDayOfWeek'>;
  iosLocale?: string;
}

function Picker({ label, text, invalid, mode, value, onPick, android, iosLocale }: PickerProps) {
  const shared = {
    mode,
    value: new Date(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) => onPick(picked.getTime()),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...shared}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={iosLocale}
        style={styles.compact}
      />
    );
  }
  return (
    <Tap
      aria-label={label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open({ ...shared, ...android })}
      style={[layout.field, styles.field, invalid && layout.invalid]}
    >
      <Txt kind="strong" tabular>
        {text}
      </Txt>
    </Tap>
  );
}

export function DateField({ day, firstWeekday, onChange, ...field }: DateFieldProps) {
  return (
    <Picker
      {...field}
      mode="date"
      value={day * DAY + 12 * HOUR}
      android={{ firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'] }}
      onPick={(picked) => onChange(Math.floor(picked / DAY))}
    />
  );
}

export function TimeField({ minutes, uses24Hours, onChange, ...field }: TimeFieldProps) {
  return (
    <Picker
      {...field}
      mode="time"
      value={ANY_DAY + minutes * MINUTE}
      android={{ is24Hour: uses24Hours }}
      // iOS has no `is24Hour`: its picker takes the clock from a locale.
      iosLocale={uses24Hours ? 'en_GB' : 'en_US'}
      onPick={(picked) => onChange(Math.floor((picked % DAY) / MINUTE))}
    />
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: TOUCH_TARGET },
  field: { flexGrow: 1, justifyContent: 'center' },
});
