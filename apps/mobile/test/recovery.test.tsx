import { exportBackup } from '@hourwick/core/test/files';
import { createPickedFile } from '@hourwick/core/test/picked-file';
import { Scenario, WORK_ID } from '@hourwick/core/test/scenario';
import { createStoreWith } from '@hourwick/core/test/stored-data';
import { screen } from '@testing-library/react-native';

import { createServices, launchApp, listEntryRows, NOW, pressButton } from './support/app';

const scenario = new Scenario();
scenario.addEntry(WORK_ID, '09:00', '10:00');

async function launchWithValue(key, value) {
  const storage = await createStoreWith(scenario.data, NOW);
  storage.values.set(key, value);
  return launchApp({ services: createServices({ storage }) });
}

it('shows the recovery screen and writes nothing when a key is damaged', async () => {
  const { storage } = await launchWithValue('entries', '[{"id":');
  expect(screen.getByText('Your data could not be read')).toBeVisible();
  expect(storage.writes).toEqual([]);
});

it('opens the app on Retry once the key is readable', async () => {
  const { storage } = await launchWithValue('sessions', '');
  storage.values.set('sessions', '[]');
  await pressButton('Retry');
  expect(listEntryRows()).toHaveLength(1);
});

it('shares the damaged value on "Export raw data"', async () => {
  const { files } = await launchWithValue('entries', '[{"id":');
  await pressButton('Export raw data');
  const [{ parts }] = files.share.mock.lastCall;
  expect(JSON.parse(parts.join('')).keys.entries).toBe('[{"id":');
});

it('restores lost entries from a backup', async () => {
  const backupText = await exportBackup(scenario);
  const { files } = await launchWithValue('entries', '[{"id":');
  files.pick.mockResolvedValue(createPickedFile(backupText));
  await pressButton('Restore from a backup');
  await pressButton('Restore');
  expect(listEntryRows()).toHaveLength(1);
});

it('keeps the entries when only the sessions are damaged', async () => {
  await launchWithValue('sessions', '[{"id":');
  await pressButton('Keep what can be read');
  await pressButton('Continue');
  expect(listEntryRows()).toHaveLength(1);
});

it('offers no action that writes when the data is from a newer version', async () => {
  await launchWithValue('appSettings', '{"schemaVersion":2}');
  expect(screen.getByText('Update Hourwick to open your data')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Restore|Keep/ })).toBeNull();
});
