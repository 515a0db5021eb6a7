import { beforeEach, expect, it } from 'vitest';

import { Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { runJob } from '../jobs';
import { MINUTE } from '../model';
import { searchEntries } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
  scenario.addEntry(WORK_ID, '2020-03-02 09:00', '2020-03-02 10:00', { title: 'Café menu' });
  scenario.addEntry(STUDY_ID, '08:00', '08:30', { title: 'Straße', note: 'At the CAFE (a.k.a. office)' });
});

const runSearch = (text, categoryId = null) =>
  runJob(searchEntries(scenario.data, { text, categoryId }, scenario.now));
const listTitles = ({ matches }) => matches.map(({ entry }) => entry.title);

it.each([
  ['ignores case and accents in titles and notes, newest first', 'cafÉ', ['Straße', 'Café menu']],
  ['folds letters that have no Unicode decomposition', 'strasse', ['Straße']],
  ['requires every word, in any order', 'menu cafe', ['Café menu']],
  ['treats regular expression syntax as text', '(a.k', ['Straße']],
])('%s', async (_, query, expectedTitles) => {
  expect(listTitles(await runSearch(query))).toEqual(expectedTitles);
});

it('filters by category', async () => {
  expect(listTitles(await runSearch('cafe', WORK_ID))).toEqual(['Café menu']);
});

it('sums the matches, including the running entry', async () => {
  scenario.addEntry(WORK_ID, '11:45', null, { title: 'Cafe visit' });
  expect((await runSearch('cafe')).total).toBe(105 * MINUTE);
});
