import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  advanceTime,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  submitEntry,
} from './support/app';

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(1000);
}

beforeEach(() => launchApp());

it('closes a sheet without leaving its tab', async () => {
  await submitEntry('Work', '09:00', '10:00');
  await openTab('Analytics');
  await pressElement(screen.getByTestId('focus-score'));
  expect(screen.getByText('Productive share')).toBeOnTheScreen();
  await pressHardwareBack();
  expect(screen.queryByText('Productive share')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Analytics' })).toBeSelected();
});

it('closes an unedited form', async () => {
  await pressButton('Add activity');
  await pressHardwareBack();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

it('asks before closing an edited form', async () => {
  await pressButton('Add activity');
  fillField('Title', 'Draft');
  await pressHardwareBack();
  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

it('closes a dialog without closing the form under it', async () => {
  await pressButton('Add activity');
  fillField('Title', 'Draft');
  await pressButton('Close');
  // Android delivers the back press to an open Modal as onRequestClose.
  fireEvent(screen.getByText('Leave without saving?'), 'requestClose');
  await advanceTime(0);
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
});
