import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { useStillness } from '@/providers/motion';
import { colors } from '@/theme';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, card: colors.ground },
};
const MODALS = ['entry', 'category', 'timer-settings', 'focus-subject', 'import'];
const LINKS = ['start', 'stop', 'start-focus'];

export function Screens() {
  const isStill = useStillness();
  // Modals stay in the one native stack: a system sheet on iOS would cover the app's dialogs and notices.
  const modal = { animation: isStill ? 'none' : 'slide_from_bottom', gestureEnabled: false } as const;
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}>
        <Stack.Screen name="(tabs)" />
        {MODALS.map((name) => (
          <Stack.Screen key={name} name={name} options={modal} />
        ))}
        {LINKS.map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: 'none' }} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
