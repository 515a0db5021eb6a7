import { formatDuration } from '@hourwick/core/calendar';
import type { EntryDraft } from '@hourwick/core/entries';
import { MINUTE } from '@hourwick/core/model';

import { ActionButton } from '@/components/ui/ActionButton';
import { Labelled } from '@/components/ui/Labelled';
import { Pill } from '@/components/ui/Pill';
import { PillStrip } from '@/components/ui/PillStrip';
import { useLocale } from '@/providers/tracker';

import { MomentField } from './MomentField';

const LENGTHS = [15, 30, 45, 60, 90, 120].map((minutes) => minutes * MINUTE);

export interface TimeFieldsProps {
  draft: EntryDraft;
  problems: { start?: string; end?: string };
  onChange: (changes: Partial<EntryDraft>) => void;
}

export function TimeFields({ draft: { start, end }, problems, onChange }: TimeFieldsProps) {
  const { calendar } = useLocale();
  return (
    <>
      <MomentField
        label="Start"
        value={start}
        problem={problems.start}
        onChange={(picked) => onChange({ start: picked })}
      />
      {end !== null && (
        <>
          <MomentField
            label="End"
            value={end}
            problem={problems.end}
            onChange={(picked) => onChange({ end: picked })}
          />
          {end < start && calendar.dayOf(end) === calendar.dayOf(start) && (
            <ActionButton
              label="End on the next day"
              tone="quiet"
              onPress={() =>
                onChange({ end: calendar.instantAt(calendar.dayOf(end) + 1, calendar.timeOf(end)) })
              }
            />
          )}
          <Labelled label="Duration" aside={problems.end ? undefined : formatDuration(end - start)}>
            <PillStrip role="radiogroup" aria-label="Duration">
              {LENGTHS.map((length) => (
                <Pill
                  key={length}
                  label={formatDuration(length)}
                  chosen={end - start === length}
                  onPress={() => onChange({ end: start + length })}
                />
              ))}
            </PillStrip>
          </Labelled>
        </>
      )}
    </>
  );
}
