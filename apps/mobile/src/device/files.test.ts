import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

// expo-file-system is not mocked here: jest-expo backs it with the library's in-memory file system.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const CSV_FILE = { name: 'hourwick.csv', type: 'text/csv', parts: ['Title\r\n', 'Café\r\n'] };

async function shareCsvFile() {
  await deviceFiles.share(CSV_FILE);
  return new File(shareAsync.mock.lastCall[0]);
}

/** Makes the picker return a cached copy that contains `text`, and returns that copy. */
function mockPickedDocument(text) {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  cachedCopy.create({ intermediates: true, overwrite: true });
  cachedCopy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: cachedCopy.uri }],
  });
  return cachedCopy;
}

it('shares a file that contains every part', async () => {
  expect(await (await shareCsvFile()).text()).toBe('Title\r\nCafé\r\n');
});

it('passes the file type for both platforms', async () => {
  await shareCsvFile();
  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('replaces an earlier export of the same name', async () => {
  await shareCsvFile();
  expect(await (await shareCsvFile()).text()).toBe('Title\r\nCafé\r\n');
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});

it('reads the size and bytes from the cached copy', async () => {
  mockPickedDocument('{}');
  const file = await deviceFiles.pick();
  expect(file).toMatchObject({ name: 'backup.json', size: 2 });
  expect(Buffer.from(await file.bytes()).toString()).toBe('{}');
});

it('deletes the cached copy on release', async () => {
  const cachedCopy = mockPickedDocument('{}');
  (await deviceFiles.pick()).release();
  expect(cachedCopy.exists).toBe(false);
});

it('deletes cached exports and imports on clearCache', async () => {
  const cachedFiles = [await shareCsvFile(), mockPickedDocument('{}')];
  await deviceFiles.clearCache();
  expect(cachedFiles.map((file) => file.exists)).toEqual([false, false]);
});
