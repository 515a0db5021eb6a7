import { dayKey, formatWallTime, holdsDay, SUPPORTED_DAYS } from '@hourwick/core/calendar';
import { DAY, MINUTE } from '@hourwick/core/model';
import { useState } from 'react';

import type { DateFieldProps, TimeFieldProps } from '@/providers/services';
import { colors, fonts, radius, space } from '@/theme';

interface InputProps {
  type: 'date' | 'time';
  label: string;
  value: string;
  invalid?: boolean;
  onPick: (milliseconds: number) => void;
}

function Input({ type, label, value, invalid, onPick }: InputProps) {
  // Half-typed text is no value yet, and must not be replaced while it is being typed.
  const [typing, setTyping] = useState<string>();
  return (
    <input
      type={type}
      aria-label={label}
      aria-invalid={invalid}
      value={typing ?? value}
      onChange={({ target }) => {
        setTyping(target.value);
        if (target.value) onPick(target.valueAsNumber);
      }}
      onBlur={() => setTyping(undefined)}
      style={{
        flex: type === 'date' ? '1 1 9.3em' : '1 1 8em',
        minWidth: 0,
        minHeight: 48,
        boxSizing: 'border-box',
        padding: `0 ${space.sm}px 0 ${space.md}px`,
        border: `1px solid ${invalid ? colors.danger : colors.frostStrong}`,
        borderRadius: radius.control,
        background: colors.frost,
        color: colors.text,
        font: `15px ${fonts.medium}`,
      }}
    />
  );
}

export function DateField({ label, invalid, day, onChange }: DateFieldProps) {
  const pick = (picked: number) => holdsDay(SUPPORTED_DAYS, picked / DAY) && onChange(picked / DAY);
  return <Input type="date" label={label} invalid={invalid} value={dayKey(day)} onPick={pick} />;
}

export function TimeField({ label, invalid, minutes, onChange }: TimeFieldProps) {
  const pick = (picked: number) => onChange(Math.floor(picked / MINUTE));
  return (
    <Input
      type="time"
      label={label}
      invalid={invalid}
      value={formatWallTime(minutes * MINUTE, true)}
      onPick={pick}
    />
  );
}
