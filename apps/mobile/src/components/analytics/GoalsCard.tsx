import { describeGoal, describeProgress, goalProgress } from '@hourwick/core/analytics';
import { type Day, formatDate, formatDuration } from '@hourwick/core/calendar';
import { activeCategories } from '@hourwick/core/model';
import { View } from 'react-native';

import { Frost } from '@/components/ui/Frost';
import { Meter } from '@/components/ui/Meter';
import { Txt } from '@/components/ui/Txt';
import { useLedger } from '@/providers/tracker';
import { colors, layout, space } from '@/theme';

const STATUS_COLORS = { open: colors.muted, within: colors.muted, met: colors.good, over: colors.danger };

/** Each goal's progress over the day or week that holds `day`. */
export function GoalsCard({ day }: { day: Day }) {
  const ledger = useLedger();
  const goals = activeCategories(ledger.data.categories).flatMap(
    (category) => goalProgress(ledger, category, day) ?? [],
  );
  if (goals.length === 0) return null;
  return (
    <Frost title={day === ledger.today ? 'Goals' : `Goals · ${formatDate(day, ledger.today)}`}>
      {goals.map((progress) => (
        <View key={progress.category.id} accessible testID="goal-row" style={{ gap: space.xs }}>
          <View style={layout.spread}>
            <Txt kind="strong" style={layout.shrink}>
              {progress.category.name}
            </Txt>
            <Txt kind="strong" tabular>
              {formatDuration(progress.done)}
            </Txt>
          </View>
          <Meter fraction={progress.done / progress.target} color={progress.category.color} />
          <View style={layout.spread}>
            <Txt kind="caption" style={layout.shrink}>
              {describeGoal(progress.goal)}
            </Txt>
            <Txt kind="caption" color={STATUS_COLORS[progress.status]}>
              {describeProgress(progress)}
            </Txt>
          </View>
        </View>
      ))}
    </Frost>
  );
}
