export { TimerSettingsScreen as default } from '@/components/focus/TimerSettingsScreen';
