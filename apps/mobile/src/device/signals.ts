import type { Haptics } from '@hourwick/core/ports';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// A phone with no motor, or an Android app with no activity, refuses these. The timer goes on without them.
const ignore = () => undefined;

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  celebrate: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};

const AWAKE_TAG = 'work-phase';

export function keepAwake(): () => void {
  const held = activateKeepAwakeAsync(AWAKE_TAG).catch(ignore);
  return () => void held.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore);
}
