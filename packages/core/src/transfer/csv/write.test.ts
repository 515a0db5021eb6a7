import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { exportCsv, importFile } from '../../../test/files';
import { createHourlyHistory } from '../../../test/history';
import { Scenario, STUDY_ID, WORK_ID } from '../../../test/scenario';
import { SECOND, toIso } from '../../model';

const listExportedFields = ({ data }) =>
  data.entries.all().map(({ categoryId, title, start, end, note, deepWork }) => ({
    categoryId,
    title,
    start,
    end,
    note,
    deepWork,
  }));

async function expectRoundTrip(source) {
  const target = new Scenario({ zone: 'Asia/Tokyo' });
  await importFile(target, await exportCsv(source));
  expect(listExportedFields(target)).toEqual(listExportedFields(source));
}

it('writes a byte order mark, local times and CRLF line endings', async () => {
  const scenario = new Scenario();
  scenario.addEntry(WORK_ID, '09:00', '10:30', { title: 'Café; plan' });
  expect(await exportCsv(scenario)).toBe(
    '\uFEFFCategory,Title,Start,End,Duration,Deep work,Productive,Note,Start offset,End offset\r\n' +
      'Work,"Café; plan",2027-01-07 09:00:00,2027-01-07 10:30:00,1:30:00,No,Yes,,UTC+01:00,UTC+01:00\r\n',
  );
});

it.each(['=1+1', '+49 30', '-draft', '@home', '007', '1/2', 'TRUE'])(
  'escapes the title %s as text',
  async (title) => {
    const scenario = new Scenario();
    scenario.addEntry(WORK_ID, '09:00', '10:00', { title });
    const [row] = Papa.parse(await exportCsv(scenario), { header: true }).data;
    expect(row.Title).toBe(`'${title}`);
  },
);

it('round-trips multi-line notes in a file larger than the parse window', async () => {
  const source = new Scenario();
  source.data = createHourlyHistory(source.now, 3000, 'Première ligne,\n"deuxième" 🎉');
  await expectRoundTrip(source);
});

it('round-trips random entries into another time zone', async () => {
  const specialTokens = ['=', '-', '+', "'", '"', ',', ';', '\t', ' ', '1', 'true', '👩‍👩‍👧', 'é', '09:00'];
  const createTextArbitrary = (tokens) =>
    fc.string({ unit: fc.oneof(fc.constantFrom(...tokens), fc.string({ unit: 'grapheme', maxLength: 3 })) });
  const activityArbitrary = fc.record({
    gapSeconds: fc.nat(7200),
    seconds: fc.integer({ min: 60, max: 86_400 }),
    categoryId: fc.constantFrom(WORK_ID, STUDY_ID),
    title: createTextArbitrary(specialTokens),
    note: createTextArbitrary([...specialTokens, '\n']),
    deepWork: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu'),
    fc.array(activityArbitrary, { minLength: 1 }),
    async (zone, activities) => {
      const source = new Scenario({ zone, now: '2026-10-25T00:00Z' });
      for (const { gapSeconds, seconds, categoryId, ...fields } of activities) {
        const start = source.now + gapSeconds * SECOND;
        source.now = start + seconds * SECOND;
        source.addEntry(categoryId, toIso(start), toIso(source.now), fields);
      }
      await expectRoundTrip(source);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
