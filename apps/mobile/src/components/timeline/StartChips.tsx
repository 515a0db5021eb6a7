import { describeProgress, goalProgress } from '@hourwick/core/analytics';
import { startLive } from '@hourwick/core/entries';
import { activeCategories, type Category } from '@hourwick/core/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { categoryGlyph } from '@/components/ui/glyphs';
import { PillStrip } from '@/components/ui/PillStrip';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useTapAction } from '@/hooks/use-tap-action';
import { useData, useTracked, useTracker } from '@/providers/tracker';
import { layout, radius, space, tint } from '@/theme';

function StartChip({ category }: { category: Category }) {
  const { id, name, color } = category;
  const tracker = useTracker();
  const tap = useTapAction();
  const isRunning = useTracked((state) => state.ledger.data.running?.categoryId === id);
  const ledger = useTracked((state) => category.goal && state.ledger);
  const progress = ledger && goalProgress(ledger, category, ledger.today);

  return (
    <Tap
      aria-label={`Start ${name}`}
      accessibilityHint={progress ? describeProgress(progress) : undefined}
      onPress={() => {
        tracker.showDay(tracker.ledger.today);
        void tap(startLive({ categoryId: id }));
      }}
      style={[layout.frosted, layout.tightRow, styles.chip, isRunning && { borderColor: tint(color, 0.6) }]}
    >
      {progress && (
        <View
          style={[
            layout.overlay,
            {
              right: `${Math.max(0, 100 - (100 * progress.done) / progress.target)}%`,
              backgroundColor: tint(color, 0.12),
            },
          ]}
        />
      )}
      <Glyph name={categoryGlyph(category.icon)} size={16} color={color} />
      <View>
        <Txt kind="label">{name}</Txt>
        {progress && (
          <Txt kind="caption" tabular style={styles.goal}>
            {describeProgress(progress)}
          </Txt>
        )}
      </View>
      <View style={[layout.centre, styles.play, { backgroundColor: tint(color, 0.18) }]}>
        <Glyph name={isRunning ? 'check' : 'play'} size={13} color={color} filled={!isRunning} />
      </View>
    </Tap>
  );
}

/** The chips keep their places whatever runs, so a second tap never lands on another category. */
export const StartChips = memo(function StartChips() {
  return (
    <PillStrip>
      {activeCategories(useData('categories')).map((category) => (
        <StartChip key={category.id} category={category} />
      ))}
    </PillStrip>
  );
});

const styles = StyleSheet.create({
  chip: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    paddingLeft: space.md,
    paddingRight: 6,
    paddingVertical: space.xxs,
  },
  goal: { marginTop: -3 },
  play: { width: 30, height: 30, borderRadius: radius.pill },
});
