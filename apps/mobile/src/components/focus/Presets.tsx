import { saveTimerSettings, TIMER_PRESETS } from '@hourwick/core/timer';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useData, useTracker } from '@/providers/tracker';
import { layout } from '@/theme';

type Lengths = (typeof TIMER_PRESETS)[number];

export interface PresetsProps {
  current: Lengths;
  centred?: boolean;
  onPick: (preset: Lengths) => void;
}

export function Presets({ current, centred, onPick }: PresetsProps) {
  return (
    <View role="radiogroup" aria-label="Presets" style={[layout.wrap, centred && layout.centre]}>
      {TIMER_PRESETS.map((preset) => (
        <Pill
          key={preset.workMin}
          label={`${preset.workMin}/${preset.shortBreakMin}`}
          accessibilityHint={`${preset.workMin} minutes of work, then a break of ${preset.shortBreakMin}`}
          chosen={preset.workMin === current.workMin && preset.shortBreakMin === current.shortBreakMin}
          onPress={() => onPick(preset)}
        />
      ))}
    </View>
  );
}

/** Presets that take effect at once. */
export function QuickPresets() {
  const tracker = useTracker();
  return (
    <Presets
      centred
      current={useData('timerSettings')}
      onPick={(preset) => tracker.run(saveTimerSettings(preset))}
    />
  );
}
