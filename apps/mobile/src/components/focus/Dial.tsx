import { formatCountdown, formatTime } from '@hourwick/core/calendar';
import { clamp } from '@hourwick/core/model';
import { EXTENSION_MINUTES, PHASE_NAMES, sendTimer, type TimerView } from '@hourwick/core/timer';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';

import { useSecondsLeft } from '@/components/shell/Clocks';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useColumnWidth } from '@/hooks/use-room';
import { useTapAction } from '@/hooks/use-tap-action';
import { useLocale } from '@/providers/tracker';
import { colors, layout, phaseColors, radius, space, tint, TOUCH_TARGET } from '@/theme';

import { BREATH_REACH, BreathingRing } from './BreathingRing';

interface FaceProps {
  timer: TimerView;
  size: number;
}

function useShownSeconds({ status, totalSeconds }: TimerView) {
  const left = useSecondsLeft();
  return status === 'idle' ? totalSeconds : left;
}

function Arc({ timer, size }: FaceProps) {
  const color = phaseColors[timer.phase];
  return (
    <View aria-hidden style={[styles.arc, { backgroundColor: tint(color, 0.05) }]}>
      <ProgressCircle
        size={size}
        progress={useShownSeconds(timer) / timer.totalSeconds}
        thickness={10}
        borderWidth={0}
        strokeCap="round"
        color={timer.status === 'paused' ? colors.muted : color}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}

function Digits({ timer, size }: FaceProps) {
  const text = formatCountdown(useShownSeconds(timer));
  const fontSize = Math.round(size * (text.length > 5 ? 0.21 : 0.245));
  return (
    <Txt
      kind="display"
      tabular
      testID="countdown"
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: Math.round(size * 0.29) }}
    >
      {text}
    </Txt>
  );
}

export function Dial({ timer }: { timer: TimerView }) {
  const tap = useTapAction();
  const locale = useLocale();
  const { height } = useWindowDimensions();
  const size = Math.round(Math.min(useColumnWidth() / BREATH_REACH, clamp(height * 0.32, 196, 380)));
  const resting = timer.status === 'paused' ? 'Paused' : 'Ready';

  return (
    <View style={[layout.centre, { height: size * BREATH_REACH, marginVertical: -space.sm }]}>
      {timer.phase === 'work' && timer.status === 'running' && <BreathingRing size={size} />}
      <Arc timer={timer} size={size} />
      <Txt
        kind="eyebrow"
        testID="phase"
        color={phaseColors[timer.phase]}
        maxFontSizeMultiplier={1.3}
        style={styles.phase}
      >
        {PHASE_NAMES[timer.phase]}
      </Txt>
      <Digits timer={timer} size={size} />
      <Txt kind="caption" tabular maxFontSizeMultiplier={1.3}>
        {timer.endsAt ? `Ends at ${formatTime(timer.endsAt, locale)}` : resting}
      </Txt>
      <View style={styles.extra}>
        {timer.canExtend && (
          <Tap onPress={() => tap(sendTimer('extend'))} style={layout.centre}>
            <Txt kind="caption" color={colors.text} maxFontSizeMultiplier={1.3} style={styles.extend}>
              +{EXTENSION_MINUTES} min
            </Txt>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', borderRadius: radius.pill },
  phase: { marginTop: space.xxxl, fontSize: 12 },
  extra: { height: TOUCH_TARGET },
  extend: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
  },
});
