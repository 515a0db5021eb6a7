import { categoryOf, type TimeEntry } from '@hourwick/core/model';
import { PHASE_NAMES, sendTimer } from '@hourwick/core/timer';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { categoryGlyph, type GlyphName } from '@/components/ui/glyphs';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useStopTracking, useTapAction } from '@/hooks/use-tap-action';
import { useTimerView } from '@/hooks/use-timer-view';
import { useData } from '@/providers/tracker';
import { colors, layout, radius, space, tint } from '@/theme';

import { SmallCountdown, Stopwatch } from './Clocks';

interface BarProps {
  glyph: GlyphName;
  color: string;
  text: string;
  href: Href;
  clock: ReactNode;
  control: { label: string; glyph: GlyphName; onPress: () => void };
}

function Bar({ glyph, color, text, href, clock, control }: BarProps) {
  return (
    <View style={styles.base}>
      <View
        style={[
          layout.frosted,
          styles.bar,
          { borderColor: tint(color, 0.45), backgroundColor: tint(color, 0.14) },
        ]}
      >
        <Tap onPress={() => router.navigate(href)} style={[layout.fill, layout.row, styles.link]}>
          <Glyph name={glyph} size={16} color={color} />
          <Txt kind="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={layout.fill}>
            {text}
          </Txt>
          {clock}
        </Tap>
        <Tap aria-label={control.label} onPress={control.onPress} style={layout.centre}>
          <Glyph name={control.glyph} size={14} filled />
        </Tap>
      </View>
    </View>
  );
}

export function LiveBar({ entry }: { entry: TimeEntry }) {
  const stopTracking = useStopTracking();
  const category = categoryOf(useData('categories'), entry.categoryId);
  return (
    <Bar
      glyph={categoryGlyph(category.icon)}
      color={category.color}
      text={entry.title ?? category.name}
      href="/"
      clock={<Stopwatch since={entry.start} kind="strong" />}
      control={{ label: `Stop ${category.name}`, glyph: 'square', onPress: stopTracking }}
    />
  );
}

export function TimerBar() {
  const tap = useTapAction();
  const { status, phase, title, category } = useTimerView();
  const subject = phase === 'work' ? (title ?? category.name) : PHASE_NAMES[phase];
  return (
    <Bar
      glyph="timer"
      color={colors.accent}
      text={status === 'paused' ? `Paused · ${subject}` : subject}
      href="/focus"
      clock={<SmallCountdown />}
      control={
        status === 'paused'
          ? { label: 'Resume', glyph: 'play', onPress: () => tap(sendTimer('resume')) }
          : { label: 'Pause', glyph: 'pause', onPress: () => tap(sendTimer('pause')) }
      }
    />
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radius.card, backgroundColor: colors.ground },
  bar: { flexDirection: 'row' },
  link: { paddingLeft: space.lg },
});
