import type { Ledger } from '@hourwick/core/analytics';
import { formatDuration, formatSpan } from '@hourwick/core/calendar';
import type { Answers, Question } from '@hourwick/core/change';
import { describeTrim } from '@hourwick/core/entries';
import { plural, spanOf } from '@hourwick/core/model';

import type { Prompts } from './prompts';

/** Puts an action's question to the user. Null when they back out. */
export async function askUser(question: Question, prompts: Prompts, ledger: Ledger): Promise<Answers | null> {
  switch (question.kind) {
    case 'overlap': {
      const { trims } = question;
      const trim = await prompts.confirm({
        title: trims.length === 1 ? 'This overlaps another entry' : `This overlaps ${trims.length} entries`,
        lines: trims.map((each) => describeTrim(each, ledger.data.categories, ledger.locale)),
        confirm: 'Trim other',
      });
      return trim ? { trim } : null;
    }
    case 'dropWork': {
      const dropWork = await prompts.confirm({
        title: 'Skip this session?',
        lines: [
          `The ${formatDuration(question.worked)} you have worked will not be saved. Stop keeps that time.`,
        ],
        confirm: 'Skip anyway',
        destructive: true,
      });
      return dropWork ? { dropWork } : null;
    }
    case 'realEnd': {
      const realEnd = await prompts.askRealEnd(question);
      return realEnd === null ? null : { realEnd };
    }
  }
}

export function askAboutAwayWork(prompts: Prompts, { data, locale }: Ledger): Promise<boolean | null> {
  const { away } = data.timerRuntime;
  const times = away.flatMap((work) => work.stretches.map((stretch) => formatSpan(spanOf(stretch), locale)));
  return prompts.confirm({
    title: `${plural(away.length, 'more focus session')} ran while you were away`,
    lines: [times.join('\n'), 'That time counts only if you say you were working.'],
    confirm: 'Keep',
    decline: 'Discard',
  });
}
