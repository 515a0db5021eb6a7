import type { Day } from '@hourwick/core/calendar';
import type { Ports } from '@hourwick/core/ports';
import type { ComponentType } from 'react';

import { requiredContext } from './required-context';

interface PickerFieldProps {
  /** The accessible name, as "Start date". */
  label: string;
  /** The value as the app words it. */
  text: string;
  invalid?: boolean;
}

export interface DateFieldProps extends PickerFieldProps {
  day: Day;
  /** 0 is Sunday. */
  firstWeekday: number;
  onChange: (day: Day) => void;
}

export interface TimeFieldProps extends PickerFieldProps {
  /** Whole minutes past 00:00 on the wall clock. Pickers know no zone. */
  minutes: number;
  uses24Hours: boolean;
  onChange: (minutes: number) => void;
}

/** Everything that differs between a phone, a browser and a test. The entry point builds it. */
export interface Services extends Ports {
  DateField: ComponentType<DateFieldProps>;
  TimeField: ComponentType<TimeFieldProps>;
}

export const [ServicesContext, useServices] = requiredContext<Services>('services');
