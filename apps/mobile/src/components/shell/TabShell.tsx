import { BlurTargetView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePrompts } from '@/providers/prompts';
import { useData } from '@/providers/tracker';
import { WhileFocused } from '@/providers/WhileFocused';
import { layout, space } from '@/theme';

import { LiveBar, TimerBar } from './RunningBars';
import { TabBar } from './TabBar';
import { ADD_BUTTON_HEIGHT, RUNNING_BAR_HEIGHT, TAB_BAR_HEIGHT, TABS } from './tabs';

const TabScreens = memo(function TabScreens({ onTabChange }: { onTabChange: (route: string) => void }) {
  return (
    <Tabs
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      // Unlike `focus`, the `state` event also fires for the initial tab.
      screenListeners={{ state: ({ data: { state } }) => onTabChange(state.routes[state.index]!.name) }}
      screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
});

/** Whatever is running and not already shown by the current tab. */
function useRunningBar(current: string) {
  const running = useData('running');
  const timer = useData('timerRuntime');
  if (current === 'index') return null;
  if (running) return <LiveBar entry={running} />;
  return timer.phase !== 'idle' && current !== 'focus' ? <TimerBar /> : null;
}

export function TabShell() {
  const blurTarget = useRef<View>(null);
  const [current, setCurrent] = useState('index');
  const bar = useRunningBar(current);
  const { state } = usePrompts();

  const aboveTabs = current === 'index' ? ADD_BUTTON_HEIGHT : bar ? RUNNING_BAR_HEIGHT : 0;
  const noticeLift = useIsFocused() ? TAB_BAR_HEIGHT + aboveTabs : 0;
  useEffect(() => state.setState({ noticeLift }), [state, noticeLift]);

  return (
    <View style={layout.fill}>
      <BlurTargetView ref={blurTarget} style={layout.fill}>
        <TabScreens onTabChange={setCurrent} />
      </BlurTargetView>
      <View style={styles.dock}>
        {bar && <View style={[layout.column, styles.bar]}>{bar}</View>}
        <TabBar current={current} blurTarget={blurTarget} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  bar: { height: RUNNING_BAR_HEIGHT, paddingHorizontal: space.md },
});
