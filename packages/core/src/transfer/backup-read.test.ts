import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { importFile, readFixture } from '../../test/files';
import { assertInvariants } from '../../test/invariants';
import { Scenario } from '../../test/scenario';
import { flattenData } from '../../test/stored-data';
import { openFile, UnrecognisedFile } from '.';

const BACKUP_TEXT = readFixture('version-1/backup.json');
const BACKUP = JSON.parse(BACKUP_TEXT);

async function importIntoFreshData(text) {
  const scenario = new Scenario();
  await importFile(scenario, text);
  return scenario.data;
}

/** Returns the backup's JSON with `value` at `path`, an array of keys. */
function replaceValue(path, value) {
  const backup = structuredClone(BACKUP);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], backup);
  parent[path.at(-1)] = value;
  return JSON.stringify(backup);
}

function listPaths(node, prefix = []) {
  if (node === null || typeof node !== 'object') return [];
  return Object.entries(node).flatMap(([key, child]) => [
    [...prefix, key],
    ...listPaths(child, [...prefix, key]),
  ]);
}

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

it.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['reordered keys', JSON.stringify(BACKUP, reverseKeys)],
  ['null fields omitted', JSON.stringify(BACKUP, (_key, value) => value ?? undefined)],
  [
    'a timestamp with a UTC offset',
    BACKUP_TEXT.replace('2027-01-06T08:00:00.000Z', '2027-01-06T09:00:00+01:00'),
  ],
])('imports the same data from a backup with %s', async (_, text) => {
  expect(text).not.toBe(BACKUP_TEXT);
  expect(flattenData(await importIntoFreshData(text))).toEqual(
    flattenData(await importIntoFreshData(BACKUP_TEXT)),
  );
});

describe('an invalid file', () => {
  it.each([
    ['is empty', ' \n'],
    ['is not valid JSON', BACKUP_TEXT.slice(0, -20)],
    ['is not UTF-8 text', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le')],
    ['not a Hourwick backup', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['newer version of Hourwick', replaceValue(['schemaVersion'], 2)],
    ['Entry 2 has a missing or invalid “start”', replaceValue(['entries', 1, 'start'], 5)],
    ['Entry 2 repeats the id', replaceValue(['entries', 1, 'id'], BACKUP.entries[0].id)],
    ['ends before it starts', replaceValue(['entries', 1, 'end'], BACKUP.entries[0].end)],
    ['a category that the file does not hold', replaceValue(['entries', 1, 'categoryId'], 'missing')],
  ])('is rejected with the cause "%s"', async (expectedCause, content) => {
    await expect(importIntoFreshData(content)).rejects.toThrow(expectedCause);
  });

  it('is not read when it exceeds 100 MB', async () => {
    const file = { name: 'large.json', size: 100 * 1024 * 1024 + 1, bytes: vi.fn(), release: vi.fn() };
    await expect(openFile(file)).rejects.toThrow('larger than 100 MB');
    expect(file.bytes).not.toHaveBeenCalled();
  });
});

it('either imports a mutated backup as valid data or rejects it with UnrecognisedFile', async () => {
  const deeplyNestedValue = JSON.parse('['.repeat(2000) + ']'.repeat(2000));
  const existingValues = listPaths(BACKUP).map((path) => path.reduce((node, key) => node[key], BACKUP));
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(...existingValues),
    fc.constantFrom(undefined, deeplyNestedValue),
  );
  const textArbitrary = fc.oneof(
    { weight: 1, arbitrary: fc.nat(BACKUP_TEXT.length).map((length) => BACKUP_TEXT.slice(0, length)) },
    {
      weight: 9,
      arbitrary: fc
        .tuple(fc.constantFrom(...listPaths(BACKUP)), valueArbitrary)
        .map(([path, value]) => replaceValue(path, value)),
    },
  );
  const property = fc.asyncProperty(textArbitrary, async (text) => {
    await importIntoFreshData(text).then(assertInvariants, (error) =>
      expect(error).toBeInstanceOf(UnrecognisedFile),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 3000 });
});
