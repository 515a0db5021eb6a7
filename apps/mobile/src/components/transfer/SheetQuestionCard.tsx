import { formatDay } from '@hourwick/core/calendar';
import {
  DURATION_UNITS,
  type DurationUnit,
  type SheetChoices,
  type SheetQuestion,
} from '@hourwick/core/transfer';

import { ActionButton } from '@/components/ui/ActionButton';
import { Frost } from '@/components/ui/Frost';
import { Txt } from '@/components/ui/Txt';

export interface SheetQuestionCardProps {
  question: Exclude<SheetQuestion, { kind: 'columns' }>;
  onChoose: (choices: SheetChoices) => void;
}

export function SheetQuestionCard({ question, onChoose }: SheetQuestionCardProps) {
  const { sample } = question;
  const answers: [string, SheetChoices][] =
    question.kind === 'dateOrder'
      ? question.options.map(({ order, day }) => [formatDay(day, 'd MMMM yyyy'), { order }])
      : (Object.keys(DURATION_UNITS) as DurationUnit[]).map((unit) => [`${sample} ${unit}`, { unit }]);
  return (
    <Frost>
      <Txt kind="heading" role="heading">
        {question.kind === 'dateOrder'
          ? `${question.options.map(({ day }) => formatDay(day, 'd MMMM')).join(' or ')}?`
          : 'Hours, minutes or seconds?'}
      </Txt>
      <Txt>The file does not say what “{sample}” means. Your answer applies to every row.</Txt>
      {answers.map(([label, choices], index) => (
        <ActionButton key={index} label={label} onPress={() => onChoose(choices)} />
      ))}
    </Frost>
  );
}
