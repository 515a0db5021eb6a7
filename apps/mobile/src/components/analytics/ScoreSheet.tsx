import { type FocusScore, SCORE_WEIGHTS, type Totals } from '@hourwick/core/analytics';
import { formatDuration } from '@hourwick/core/calendar';
import { View } from 'react-native';

import { Frost } from '@/components/ui/Frost';
import { Meter } from '@/components/ui/Meter';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { layout } from '@/theme';

export interface ScoreSheetProps {
  score: FocusScore;
  totals: Totals;
  days: number;
  onClose: () => void;
}

export function ScoreSheet({ score, totals, days, onClose }: ScoreSheetProps) {
  const parts = [
    {
      name: 'Productive share',
      points: score.productivePoints,
      weight: SCORE_WEIGHTS.productive,
      why: `${formatDuration(score.productive)} of your ${formatDuration(totals.tracked)} was in productive categories.`,
    },
    {
      name: 'Deep work',
      points: score.deepPoints,
      weight: SCORE_WEIGHTS.deep,
      why: `You did ${formatDuration(totals.deep)}. Full points take ${formatDuration(score.deepTarget)}${days > 1 ? ', an hour for each day' : ''}.`,
    },
  ];
  return (
    <Sheet title={`Focus score: ${score.value}`} subtitle="It is the sum of two parts." onClose={onClose}>
      {parts.map(({ name, points, weight, why }) => (
        <Frost key={name} accessible style={layout.tightStack}>
          <View style={layout.spread}>
            <Txt kind="strong">{name}</Txt>
            <Txt kind="strong">{`${points} of ${weight}`}</Txt>
          </View>
          <Meter fraction={points / weight} />
          <Txt>{why}</Txt>
        </Frost>
      ))}
    </Sheet>
  );
}
