import type { Insight } from '@hourwick/core/insights';
import { categoryOf } from '@hourwick/core/model';
import { startFocus } from '@hourwick/core/timer';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Frost } from '@/components/ui/Frost';
import { GlyphTile } from '@/components/ui/Glyph';
import type { GlyphName } from '@/components/ui/glyphs';
import { Txt } from '@/components/ui/Txt';
import { useTapAction } from '@/hooks/use-tap-action';
import { useData } from '@/providers/tracker';
import { colors, layout } from '@/theme';

const LOOKS: Record<Exclude<Insight['kind'], 'categoryShift'>, { name: GlyphName; color: string }> = {
  streakRisk: { name: 'flame', color: colors.accent },
  peakHour: { name: 'sun', color: colors.calm },
  bestDay: { name: 'trophy', color: colors.good },
  lowFocusDay: { name: 'target', color: colors.accent },
  deepWorkTrend: { name: 'brain', color: colors.dusk },
};

export function InsightCard({ insight }: { insight: Insight }) {
  const { kind, title, body, value, figure, categoryId, action } = insight;
  const tap = useTapAction();
  const category = categoryOf(useData('categories'), categoryId ?? null);
  const trend = value > 0 ? 'trending-up' : 'trending-down';
  const look = kind === 'categoryShift' ? ({ name: trend, color: category.color } as const) : LOOKS[kind];

  function focusNow() {
    router.navigate('/focus');
    void tap(startFocus);
  }

  return (
    <Frost testID="insight-card">
      <View accessible style={layout.tightStack}>
        <View style={layout.row}>
          <GlyphTile {...look} />
          <View style={[layout.fill, layout.spread]}>
            <Txt kind="strong" style={layout.shrink}>
              {title}
            </Txt>
            <Txt kind="figure" color={look.color} maxFontSizeMultiplier={1.6}>
              {figure}
            </Txt>
          </View>
        </View>
        <Txt>{body}</Txt>
      </View>
      {action === 'startFocus' && <ActionButton label="Start focus" onPress={focusNow} />}
      {action === 'setGoal' && (
        <ActionButton
          label="Set a goal"
          tone="quiet"
          onPress={() => router.navigate({ pathname: '/category', params: { id: category.id } })}
        />
      )}
    </Frost>
  );
}
