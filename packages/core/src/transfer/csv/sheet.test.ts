import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { importFile, readFixture } from '../../../test/files';
import { Scenario } from '../../../test/scenario';
import { categoryOf, lengthOf, MINUTE, spanOf } from '../../model';

const EXPECTED_BY_FILE = JSON.parse(readFixture('csv/expected.json'));

/** Each serializer writes parsed rows as a spreadsheet or text editor might. */
const SERIALIZERS = {
  'semicolons and CRLF': (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'CR line endings': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'a byte order mark and every cell quoted': (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  'padded upper-case headers': ([header, ...rows]) =>
    Papa.unparse([header.map((name) => ` ${name.toUpperCase()} `), ...rows]),
  'a title above the header': (rows) => Papa.unparse([['Time report'], [''], ...rows]),
  'a total below the data': (rows) => Papa.unparse([...rows, ['Total', '12:30']]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [row, ['', '', '']])),
  'trailing empty columns': (rows) => Papa.unparse(rows.map((row) => [...row, '', ''])),
};

function sumMinutesByCategory({ entries, categories }) {
  const minutesByCategory = {};
  for (const entry of entries.all()) {
    const { name } = categoryOf(categories, entry.categoryId);
    minutesByCategory[name] = (minutesByCategory[name] ?? 0) + lengthOf(spanOf(entry)) / MINUTE;
  }
  return minutesByCategory;
}

describe.each(Object.entries(EXPECTED_BY_FILE))(
  '%s',
  (fileName, { minutesByCategory, skippedRows, asks }) => {
    const originalText = readFixture(`csv/${fileName}`);
    const choices = asks ? { order: 'dayFirst' } : {};

    async function importAndSummarize(text) {
      const scenario = new Scenario();
      const { report } = await importFile(scenario, text, choices);
      return {
        minutesByCategory: sumMinutesByCategory(scenario.data),
        skippedRows: report.tooShort + report.breaks + report.unreadable.length,
      };
    }

    it('gives the expected result', async () => {
      expect(await importAndSummarize(originalText)).toEqual({ minutesByCategory, skippedRows });
    });

    it.each(Object.entries(SERIALIZERS))(
      'gives the same result when saved with %s',
      async (_, serializeRows) => {
        const rows = Papa.parse(originalText, { skipEmptyLines: true }).data;
        expect(await importAndSummarize(serializeRows(rows))).toEqual({ minutesByCategory, skippedRows });
      },
    );

    it('adds nothing on a second import', async () => {
      const scenario = new Scenario();
      await importFile(scenario, originalText, choices);
      const { summary } = await importFile(scenario, originalText, choices);
      expect(summary).toMatchObject({ entries: { added: 0, updated: 0 }, newCategories: [] });
    });
  },
);
