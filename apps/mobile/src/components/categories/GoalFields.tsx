import type { Goal } from '@hourwick/core/model';
import { useState } from 'react';
import { View } from 'react-native';

import { Labelled } from '@/components/ui/Labelled';
import { Segments } from '@/components/ui/Segments';
import { TextBox, typedNumber } from '@/components/ui/TextBox';
import { layout } from '@/theme';

const KINDS = { none: 'None', atLeast: 'At least', atMost: 'At most' };
const PERIODS = { day: 'A day', week: 'A week' };

interface Form {
  kind: keyof typeof KINDS;
  period: Goal['period'];
  hours: string;
  minutes: string;
}

export interface GoalFieldsProps {
  initial: Goal | null;
  problem?: string;
  onChange: (goal: Goal | null) => void;
}

export function GoalFields({ initial, problem, onChange }: GoalFieldsProps) {
  const total = initial?.minutes ?? 60;
  const [form, setForm] = useState<Form>({
    kind: initial?.kind ?? 'none',
    period: initial?.period ?? 'day',
    hours: String(Math.floor(total / 60)),
    minutes: String(total % 60),
  });

  function edit(changes: Partial<Form>) {
    const { kind, period, hours, minutes } = { ...form, ...changes };
    setForm({ kind, period, hours, minutes });
    onChange(
      kind === 'none'
        ? null
        : { kind, minutes: 60 * typedNumber(hours || '0') + typedNumber(minutes || '0'), period },
    );
  }

  const amount = (key: 'hours' | 'minutes', label: string) => (
    <View style={layout.fill}>
      <TextBox
        label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={form[key]}
        onChangeText={(text) => edit({ [key]: text })}
      />
    </View>
  );

  return (
    <Labelled label="Goal" problem={problem}>
      <Segments label="Goal" options={KINDS} value={form.kind} onChange={(kind) => edit({ kind })} />
      {form.kind !== 'none' && (
        <>
          <View style={layout.tightRow}>
            {amount('hours', 'Hours')}
            {amount('minutes', 'Minutes')}
          </View>
          <Segments
            label="Period"
            options={PERIODS}
            value={form.period}
            onChange={(period) => edit({ period })}
          />
        </>
      )}
    </Labelled>
  );
}
