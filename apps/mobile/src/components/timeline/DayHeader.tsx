import type { Day } from '@hourwick/core/calendar';
import { StyleSheet, View } from 'react-native';

import { TimerBar } from '@/components/shell/RunningBars';
import { useData, useTracked } from '@/providers/tracker';
import { layout, space } from '@/theme';

import { DayTotal } from './DayTotal';
import { RunningCard } from './RunningCard';
import { StartChips } from './StartChips';

export function DayHeader({ day }: { day: Day }) {
  const running = useData('running');
  const timerIsOn = useTracked((state) => state.ledger.data.timerRuntime.phase !== 'idle');
  return (
    <View style={[layout.column, layout.stack, styles.header]}>
      <StartChips />
      {running && <RunningCard entry={running} />}
      {timerIsOn && <TimerBar />}
      <DayTotal day={day} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.xs, paddingBottom: space.sm } });
