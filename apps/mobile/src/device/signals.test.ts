import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { haptics, keepAwake } from './signals';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

it('plays the success pattern on completion', () => {
  notificationAsync.mockResolvedValue(undefined);
  haptics.celebrate();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('releases the wake lock only after it is acquired', async () => {
  let finishActivation;
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => (finishActivation = resolve)));
  const releaseWakeLock = keepAwake();
  releaseWakeLock();
  await flushPromises();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  finishActivation();
  await flushPromises();
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});
