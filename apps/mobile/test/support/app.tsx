import { MINUTE } from '@hourwick/core/model';
import { MemoryStore } from '@hourwick/core/test/memory-store';
import { RecordingNotifier } from '@hourwick/core/test/recording-notifier';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, View } from 'react-native';

import { ServicesContext } from '@/providers/services';

/** Thursday noon in Berlin, the default time of `Scenario`. */
export const NOW = Date.parse('2027-01-07T12:00:00+01:00');

const appStateListeners = new Set();

function FakePickerField({ label, text, onChange }) {
  return <View accessible aria-label={label} aria-valuetext={text} onChange={onChange} />;
}

export function createServices(overrides = {}) {
  const notifier = new RecordingNotifier();
  return {
    storage: new MemoryStore(),
    notifier,
    notifications: notifier,
    files: { share: jest.fn(), pick: jest.fn(), clearCache: jest.fn() },
    haptics: { tap: jest.fn(), celebrate: jest.fn() },
    readLocale: jest.fn(() => ({ zone: 'Europe/Berlin', firstWeekday: 1, uses24Hours: true })),
    keepAwake: jest.fn(),
    newId: () => crypto.randomUUID(),
    DateField: FakePickerField,
    TimeField: FakePickerField,
    ...overrides,
  };
}

/** Advances the fake clock, running every timer and promise that becomes due. */
export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const advanceMinutes = (minutes) => advanceTime(minutes * MINUTE);

export async function launchApp({ services = createServices(), url = '/', now = NOW } = {}) {
  jest.useFakeTimers({ now });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return services;
}

export const setAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
export const openTab = (name) => pressElement(screen.getByRole('tab', { name }));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));
export const toggleSwitch = (name) => pressElement(screen.getByRole('switch', { name }));
export const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Sets the time field named `label` to `time`, such as "09:30". */
export function pickTime(label, time) {
  const [hours, minutes] = time.split(':').map(Number);
  fireEvent(screen.getByLabelText(label), 'change', hours * 60 + minutes);
}

/** Opens the editor, fills it in and presses Save. */
export async function submitEntry(categoryName, start, end) {
  await pressButton('Add activity');
  await selectOption(categoryName);
  pickTime('Start time', start);
  pickTime('End time', end);
  await pressButton('Save');
}

/** Returns the accessible name of each Timeline row. */
export const listEntryRows = () =>
  screen.queryAllByTestId('entry-row').map((row) => row.props.accessibilityLabel);
