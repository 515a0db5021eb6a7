import { formatDuration } from '@hourwick/core/calendar';
import type { EntryDraft } from '@hourwick/core/entries';
import { MINUTE } from '@hourwick/core/model';

import { Labelled } from '@/components/ui/Labelled';
import { Pill } from '@/components/ui/Pill';
import { PillStrip } from '@/components/ui/PillStrip';

import { MomentField } from './MomentField';

const LENGTHS = [15, 30, 45, 60, 90, 120].map((minutes) => minutes * MINUTE);

export interface TimeFieldsProps {
  draft: EntryDraft;
  problems: { start?: string; end?: string };
  onChange: (changes: Partial<EntryDraft>) => void;
}

export function TimeFields({ draft: { start, end }, problems, onChange }: TimeFieldsProps) {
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
