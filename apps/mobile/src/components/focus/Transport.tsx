import { sendTimer, type TimerEvent, type TimerView } from '@hourwick/core/timer';
import { StyleSheet, View } from 'react-native';

import { RoundButton, type RoundButtonProps } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { useTapAction } from '@/hooks/use-tap-action';
import { layout, phaseColors, space, tint } from '@/theme';

const MAIN_SIZE = 72;

const MAIN = {
  idle: { label: 'Start', glyph: 'play', event: 'start' },
  running: { label: 'Pause', glyph: 'pause', event: 'pause' },
  paused: { label: 'Resume', glyph: 'play', event: 'resume' },
} as const;

function Control({ event, ...button }: RoundButtonProps & { event: TimerEvent }) {
  const tap = useTapAction();
  return (
    <View style={styles.control}>
      <View style={[layout.centre, styles.slot]}>
        <RoundButton size={52} {...button} onPress={() => tap(sendTimer(event))} />
      </View>
      <Txt kind="caption" aria-hidden centred maxFontSizeMultiplier={1.3}>
        {button.label}
      </Txt>
    </View>
  );
}

export function Transport({ timer }: { timer: TimerView }) {
  const color = phaseColors[timer.phase];
  return (
    <View style={styles.controls}>
      <Control label="Stop" glyph="square" event="stop" disabled={!timer.canStop} />
      <Control
        {...MAIN[timer.status]}
        size={MAIN_SIZE}
        solid={color}
        style={{ boxShadow: `0 4px 28px ${tint(color, 0.35)}` }}
      />
      <Control label="Skip phase" glyph="skip-forward" event="skip" />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', marginVertical: space.xs },
  control: { flex: 1, maxWidth: 100, gap: space.sm },
  slot: { height: MAIN_SIZE },
});
