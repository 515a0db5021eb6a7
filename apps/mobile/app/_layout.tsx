export { AppShell as default } from '@/components/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/components/shell/DeadEnds';

// A screen opened by a link has the tabs under it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
