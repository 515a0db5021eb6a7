import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Database } from '@hourwick/core/storage';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Confetti } from '@/components/focus/Confetti';
import { TimerEffects } from '@/components/focus/TimerEffects';
import { RecoveryScreen } from '@/components/transfer/RecoveryScreen';
import { PromptsContext } from '@/providers/prompts';
import { useServices } from '@/providers/services';
import { TrackerProvider } from '@/providers/TrackerProvider';
import { createPrompts } from '@/stores/prompts';
import { Tracker } from '@/stores/tracker';
import { colors } from '@/theme';

import { Overlays } from './Overlays';
import { Screens } from './Screens';

void SplashScreen.preventAutoHideAsync();

type Launch = { tracker: Tracker } | { error: unknown };

/** Opens the data and loads the fonts behind the splash, then shows the app or the recovery screen. */
export function AppShell() {
  const services = useServices();
  const [prompts] = useState(createPrompts);
  const [launch, setLaunch] = useState<Launch>();
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });

  const fail = useCallback((error: unknown) => setLaunch({ error }), []);
  const open = useCallback(
    () =>
      Database.open(services.storage, Date.now())
        .then((database) => setLaunch({ tracker: new Tracker(database, services, prompts) }))
        .catch(fail),
    [services, prompts, fail],
  );
  useEffect(() => void open(), [open]);

  const shown = hasFonts || fontError ? launch : undefined;
  useEffect(() => {
    if (shown) void SplashScreen.hideAsync();
  }, [shown]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <PromptsContext value={prompts}>
        {shown && 'tracker' in shown && (
          <TrackerProvider tracker={shown.tracker} onUnreadable={fail}>
            <Overlays>
              <Screens />
              <TimerEffects />
              <Confetti />
            </Overlays>
          </TrackerProvider>
        )}
        {shown && 'error' in shown && (
          <Overlays>
            <RecoveryScreen error={shown.error} onRetry={open} />
          </Overlays>
        )}
      </PromptsContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground } });
