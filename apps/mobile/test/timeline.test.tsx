import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceMinutes,
  advanceTime,
  launchApp,
  listEntryRows,
  openTab,
  pickTime,
  pressButton,
  pressElement,
  setAppState,
  submitEntry,
} from './support/app';

let services;
beforeEach(async () => {
  services = await launchApp();
});

it('shows the empty state on first launch', () => {
  expect(screen.getByText('Nothing logged yet — tap + to add an activity.')).toBeVisible();
});

describe('with one entry', () => {
  beforeEach(() => submitEntry('Work', '09:00', '10:30'));

  async function deleteRowWithScreenReader() {
    fireEvent(screen.getByTestId('entry-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime(0);
  }

  it('shows the row and the day total', () => {
    expect(listEntryRows()).toEqual(['Work, 09:00–10:30, 1 h 30 m']);
    expect(screen.getByTestId('day-total')).toHaveTextContent('1 h 30 m');
  });

  it('shows the row after a restart', async () => {
    screen.unmount();
    await launchApp({ services });
    expect(listEntryRows()).toEqual(['Work, 09:00–10:30, 1 h 30 m']);
  });

  it('restores a deleted row on Undo', async () => {
    await deleteRowWithScreenReader();
    expect(listEntryRows()).toEqual([]);
    await pressButton('Undo');
    expect(listEntryRows()).toHaveLength(1);
  });

  it('offers Undo for 5 seconds', async () => {
    await deleteRowWithScreenReader();
    await advanceTime(4999);
    expect(screen.getByText('Undo')).toBeVisible();
    await advanceTime(1);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('fills a gap from the sheet', async () => {
    await pressElement(screen.getByTestId('gap-row'));
    await pressButton('Study');
    expect(listEntryRows()).toContain('Study, 10:30–12:00, 1 h 30 m');
  });

  it('opens the editor over a gap to log part of it', async () => {
    await submitEntry('Work', '11:30', '12:00');
    await pressElement(screen.getByTestId('gap-row'));
    await pressButton('Log only part of it');
    expect(screen.getByLabelText('Start time')).toHaveAccessibilityValue({ text: '10:30' });
    expect(screen.getByLabelText('End time')).toHaveAccessibilityValue({ text: '11:30' });
  });

  it('applies a time zone change on return to the foreground', async () => {
    await setAppState('background');
    services.readLocale.mockReturnValue({ zone: 'Europe/Istanbul', firstWeekday: 1, uses24Hours: true });
    await setAppState('active');
    expect(listEntryRows()).toEqual(['Work, 11:00–12:30, 1 h 30 m']);
  });

  it('shows the next day after midnight', async () => {
    jest.setSystemTime(Date.parse('2027-01-07T23:59:30+01:00'));
    await advanceMinutes(1);
    expect(screen.getByRole('radio', { name: 'Friday 8 January' })).toBeChecked();
  });
});

describe('with a live entry', () => {
  beforeEach(async () => {
    await pressButton('Start Work');
    await advanceMinutes(2);
  });

  it('shows the elapsed time', () => {
    expect(screen.getByTestId('running-time')).toHaveTextContent('02:00');
    expect(screen.getByTestId('day-total')).toHaveTextContent('2 m');
  });

  it('stops it from the bar on another tab', async () => {
    await openTab('Insights');
    await pressButton('Stop Work');
    await openTab('Timeline');
    expect(listEntryRows()).toEqual(['Work, 12:00–12:02, 2 m']);
  });

  it('resumes from the original start when Stop is undone', async () => {
    await pressButton('Stop');
    await pressButton('Undo');
    expect(screen.getByTestId('running-time')).toHaveTextContent('02:00');
    expect(listEntryRows()).toEqual([]);
  });

  it('asks for the real end after 24 hours', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T14:00:00+01:00'));
    await pressButton('Stop');
    pickTime('End time', '17:00');
    await pressButton('Save');
    expect(JSON.parse(services.storage.values.get('entries'))).toMatchObject([
      { end: '2027-01-07T16:00:00.000Z' },
    ]);
  });

  it('shows an error and keeps running when the write fails', async () => {
    services.storage.before = () => Promise.reject(new Error('Disk full'));
    await pressButton('Stop');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByTestId('running-card')).toBeVisible();
  });
});
