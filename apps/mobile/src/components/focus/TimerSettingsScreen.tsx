import { problemWith, TIMER_RANGES, type TimerSettings, timerSettingsSchema } from '@hourwick/core/model';
import { saveTimerSettings } from '@hourwick/core/timer';
import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { Page, PageScroll } from '@/components/shell/Page';
import { Labelled } from '@/components/ui/Labelled';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { typedNumber } from '@/components/ui/TextBox';
import { useFormExit } from '@/hooks/use-form-exit';
import { useData } from '@/providers/tracker';

import { NumberRow } from './NumberRow';
import { Presets } from './Presets';

type NumberKey = keyof typeof TIMER_RANGES;
type SwitchKey = Exclude<keyof TimerSettings, NumberKey>;
/** The numbers are kept as they were typed, which may not be a number yet. */
type Form = Record<NumberKey, string | number> & Record<SwitchKey, boolean>;

const NUMBERS: { key: NumberKey; label: string; unit?: string }[] = [
  { key: 'workMin', label: 'Work length', unit: 'Minutes' },
  { key: 'shortBreakMin', label: 'Short break', unit: 'Minutes' },
  { key: 'longBreakMin', label: 'Long break', unit: 'Minutes' },
  { key: 'sessionsBeforeLong', label: 'Sessions before a long break' },
];

export function TimerSettingsScreen() {
  const stored = useData('timerSettings');
  const [form, setForm] = useState<Form>(stored);
  const edit = (changes: Partial<Form>) => setForm((current) => ({ ...current, ...changes }));
  const toggle = (key: SwitchKey) => ({
    value: form[key],
    onChange: (value: boolean) => edit({ [key]: value }),
  });

  const settings = { ...form } as TimerSettings;
  const problems: Partial<Record<NumberKey, string>> = {};
  for (const { key } of NUMBERS) {
    settings[key] = typedNumber(String(form[key]));
    problems[key] = problemWith(timerSettingsSchema.shape[key], settings[key]);
  }
  const exit = useFormExit(!shallow(settings, stored), problems);

  return (
    <Page
      title="Timer settings"
      action={{ label: 'Save', onPress: () => exit.save(saveTimerSettings(settings)) }}
    >
      <PageScroll>
        <Labelled label="Presets">
          <Presets current={settings} onPick={edit} />
        </Labelled>
        <RowGroup title="Lengths" footnote="A change applies from the next phase.">
          {NUMBERS.map(({ key, ...words }) => (
            <NumberRow
              key={key}
              {...words}
              {...TIMER_RANGES[key]}
              text={String(form[key])}
              problem={problems[key]}
              onChange={(text) => edit({ [key]: text })}
            />
          ))}
        </RowGroup>
        <RowGroup title="Flow">
          <SwitchRow label="Auto-start breaks" {...toggle('autoStartBreaks')} />
          <SwitchRow label="Auto-start work" {...toggle('autoStartWork')} />
          <SwitchRow label="Keep screen awake" detail="While a work phase runs" {...toggle('keepAwake')} />
        </RowGroup>
        <RowGroup title="Signals">
          <SwitchRow label="Haptics" {...toggle('haptics')} />
          <SwitchRow label="Sound" detail="With the notification when a phase ends" {...toggle('sound')} />
        </RowGroup>
      </PageScroll>
    </Page>
  );
}
