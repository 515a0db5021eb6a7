import { parseDay } from '@hourwick/core/test/scenario';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField, TimeField } from './pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
const timeField = (
  <TimeField label="Field" text="09:30" minutes={570} uses24Hours={false} onChange={onChange} />
);
const dateField = (
  <DateField
    label="Field"
    text="Thu 7 Jan"
    day={parseDay('2027-01-07')}
    firstWeekday={1}
    onChange={onChange}
  />
);

/** Renders `field` and returns the options that it passes to the platform's picker. */
function openPicker(field) {
  render(field);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Field' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('passes the wall-clock time as UTC', () => {
  const { value, timeZoneName } = openPicker(timeField);
  expect(timeZoneName).toBe('UTC');
  expect(value.toISOString()).toContain('T09:30:00');
});

it('drops the seconds, so that 13:00:41 to 14:00:07 is exactly 1 hour', () => {
  const { onValueChange } = openPicker(timeField);
  onValueChange({}, new Date('2001-01-01T13:00:41Z'));
  onValueChange({}, new Date('2001-01-01T14:00:07Z'));
  expect(onChange.mock.calls).toEqual([[13 * 60], [14 * 60]]);
});

it('requests a 12-hour clock', () => {
  expect(openPicker(timeField)).toMatchObject(
    Platform.select({ ios: { locale: 'en_US' }, android: { is24Hour: false } }),
  );
});

it('returns the picked calendar date', () => {
  openPicker(dateField).onValueChange({}, new Date('2026-10-25T12:00:00Z'));
  expect(onChange).toHaveBeenCalledWith(parseDay('2026-10-25'));
});
