import { HOUR } from '@hourwick/core/model';
import { createPickedFile } from '@hourwick/core/test/picked-file';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchApp,
  listEntryRows,
  NOW,
  openTab,
  pressButton,
  selectOption,
  submitEntry,
} from './support/app';

let services;
beforeEach(async () => {
  services = await launchApp();
  await submitEntry('Work', '09:00', '10:30');
  await pressButton('Settings');
});

async function eraseAllData() {
  await pressButton('Erase all data');
  fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Erase');
}

it('applies the time format to the Timeline', async () => {
  await selectOption('12-hour');
  await pressButton('Back');
  expect(listEntryRows()).toEqual(['Work, 9:00 AM–10:30 AM, 1 h 30 m']);
});

it('applies the week start to the Timeline', async () => {
  await selectOption('Sunday');
  await pressButton('Back');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sunday 3 January');
});

it('adds a category that can be started from the Timeline', async () => {
  await pressButton('Categories');
  await pressButton('Add category');
  fillField('Name', 'Guitar');
  for (const buttonName of ['Save', 'Back', 'Back']) await pressButton(buttonName);
  expect(screen.getByRole('button', { name: 'Start Guitar' })).toBeVisible();
});

describe('Erase all data', () => {
  it('is disabled until DELETE is typed', async () => {
    await pressButton('Erase all data');
    fillField('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  it('removes entries and cached files', async () => {
    await eraseAllData();
    expect(screen.getByText(/^Nothing logged yet/)).toBeVisible();
    expect(services.files.clearCache).toHaveBeenCalled();
  });

  it('cancels scheduled notifications', async () => {
    await pressButton('Back');
    await openTab('Focus');
    await pressButton('Start');
    await pressButton('Settings');
    await eraseAllData();
    expect(services.notifier.fire(NOW + HOUR)).toEqual([]);
  });
});

describe('Export backup', () => {
  it('records the export time', async () => {
    await pressButton('Export backup');
    expect(screen.getByText('Last export Thu 7 Jan, 12:00')).toBeVisible();
  });

  it('does not record a failed export', async () => {
    services.files.share.mockRejectedValue(new Error('Disk full'));
    await pressButton('Export backup');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not export/);
    expect(screen.getByText('Never exported')).toBeVisible();
  });
});

describe('Import a file', () => {
  it('restores an exported backup after an erase', async () => {
    await pressButton('Export backup');
    const [{ parts }] = services.files.share.mock.lastCall;
    await eraseAllData();
    services.files.pick.mockResolvedValue(createPickedFile(parts.join('')));
    for (const buttonName of ['Settings', 'Import a file', 'Import']) await pressButton(buttonName);
    expect(listEntryRows()).toEqual(['Work, 09:00–10:30, 1 h 30 m']);
  });

  it('writes nothing before Import is pressed', async () => {
    services.storage.writes = [];
    services.files.pick.mockResolvedValue(
      createPickedFile('\uFEFFCategory,Start,End\nÉtudes,2027-01-06 09:00,10:00'),
    );
    await pressButton('Import a file');
    expect(screen.getByRole('switch', { name: 'Études' })).toBeVisible();
    expect(services.storage.writes).toEqual([]);
  });

  it('shows the cause for an invalid file', async () => {
    services.files.pick.mockResolvedValue(createPickedFile('{"app":'));
    await pressButton('Import a file');
    expect(screen.getByText('File not recognised')).toBeVisible();
    expect(screen.getByText(/not valid JSON/)).toBeVisible();
  });

  it('previews another file after an invalid one', async () => {
    services.files.pick.mockResolvedValue(createPickedFile('{"app":'));
    await pressButton('Import a file');
    services.files.pick.mockResolvedValue(createPickedFile('Start,End\n2027-01-06 09:00,10:00'));
    await pressButton('Pick another file');
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });
});
