import { Scenario, WORK_ID } from '@hourwick/core/test/scenario';
import { createStoreWith, readAllData } from '@hourwick/core/test/stored-data';
import { screen } from '@testing-library/react-native';

import {
  createServices,
  fillField,
  launchApp,
  listEntryRows,
  pickTime,
  pressButton,
  pressElement,
  submitEntry,
} from './support/app';

it('shows an inline error and saves nothing when the end is before the start', async () => {
  const { storage } = await launchApp();
  await submitEntry('Work', '09:00', '08:00');
  expect(screen.getByText('End must be after start.')).toBeVisible();
  expect(storage.values.get('entries')).toBe('[]');
});

it('moves an end before the start to the next day on request', async () => {
  await launchApp();
  await submitEntry('Work', '22:00', '00:30');
  await pressButton('End on the next day');
  await pressButton('Save');
  expect(listEntryRows()).toEqual([expect.stringContaining('22:00–00:30, 2 h 30 m')]);
});

it('finishes a running entry at an earlier time with "Set end"', async () => {
  await launchApp();
  await pressButton('Start Work');
  jest.setSystemTime(Date.parse('2027-01-07T18:00+01:00'));
  await pressElement(screen.getByTestId('running-time'));
  await pressButton('Set end');
  pickTime('End time', '13:00');
  await pressButton('Save');
  expect(listEntryRows()).toEqual(['Work, 12:00–13:00, 1 h']);
});

it('trims the other entry on "Trim other"', async () => {
  await launchApp();
  await submitEntry('Work', '09:00', '10:30');
  await submitEntry('Study', '10:00', '11:00');
  await pressButton('Trim other');
  expect(listEntryRows()).toEqual(['Work, 09:00–10:00, 1 h', 'Study, 10:00–11:00, 1 h']);
});

it('keeps the exact start in a repeated hour when only the end is edited', async () => {
  const scenario = new Scenario({ now: '2026-10-25 12:00' });
  scenario.addEntry(WORK_ID, '2026-10-25T02:05:41+01:00', '05:00');
  const storage = await createStoreWith(scenario.data, scenario.now);
  await launchApp({ services: createServices({ storage }), now: scenario.now });

  await pressElement(screen.getByTestId('entry-row'));
  pickTime('End time', '06:00');
  await pressButton('Save');
  const { entries } = await readAllData(storage, scenario.now);
  expect(entries).toMatchObject([{ start: '2026-10-25T01:05:41.000Z', end: '2026-10-25T05:00:00.000Z' }]);
});

describe('with a typed title', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp();
    await pressButton('Add activity');
    fillField('Title', 'Quarterly plan');
  });

  it('keeps the text on Close and "Keep editing"', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Quarterly plan');
  });

  it('closes on Close and "Discard"', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps the text when the write fails', async () => {
    services.storage.before = () => Promise.reject(new Error('Disk full'));
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Quarterly plan');
  });
});
