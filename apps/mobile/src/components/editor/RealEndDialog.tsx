import { formatDate, formatDuration, formatTime } from '@hourwick/core/calendar';
import { lengthProblem } from '@hourwick/core/entries';
import { categoryOf, HOUR, toInstant } from '@hourwick/core/model';
import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Txt } from '@/components/ui/Txt';
import { useLedger } from '@/providers/tracker';
import type { RealEndQuestion } from '@/stores/prompts';

import { MomentField } from './MomentField';

export interface RealEndDialogProps {
  question: RealEndQuestion;
  onAnswer: (end: number | null) => void;
}

export function RealEndDialog({ question: { entry }, onAnswer }: RealEndDialogProps) {
  const { data, locale, today } = useLedger();
  const start = toInstant(entry.start);
  const [end, setEnd] = useState(start + HOUR);
  const problem = lengthProblem({ start, end });
  const since = `${formatDate(locale.calendar.dayOf(start), today)}, ${formatTime(start, locale)}`;
  return (
    <Dialog
      title="When did it really end?"
      buttons={[
        { label: 'Cancel', tone: 'quiet', onPress: () => onAnswer(null) },
        { label: 'Save', disabled: !!problem, onPress: () => onAnswer(end) },
      ]}
    >
      <Txt>
        {entry.title ?? categoryOf(data.categories, entry.categoryId).name} has run for more than 24 hours,
        since {since}.
      </Txt>
      <MomentField label="End" value={end} problem={problem} onChange={setEnd} />
      {!problem && <Txt tabular>That makes {formatDuration(end - start)}.</Txt>}
    </Dialog>
  );
}
