import { beforeEach, describe, expect, it } from 'vitest';

import { importFile, previewFile, readFixture } from '../../../test/files';
import { parseDay, Scenario } from '../../../test/scenario';
import { describePreview } from '..';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario({ now: '2026-11-16 23:00' });
});

const importLines = (...lines) => importFile(scenario, lines.join('\n'));

it.each([
  ['2026-11-16T14:00:00', '2026-11-16T15:30:00'],
  ['2026-11-16T13:00:00Z', '2026-11-16T09:30:00-05:00'],
  ['16.11.2026 14:00', '16.11.2026 15:30'],
  ['11/16/26 2:00 PM', '11/16/26 3:30 pm'],
  ['"Nov 16, 2026 2:00:00 PM"', '"Nov 16, 2026 3:30:00 PM"'],
  ['"Monday, 16th November 2026 14:00"', '15:30'],
])('reads start %s and end %s', async (start, end) => {
  await importLines('Category,Start,End', `work,${start},${end}`);
  expect(scenario.listEntries()).toEqual(['Work 14:00-15:30']);
});

it.each([
  ['Duration', '1:30'],
  ['Duration', '01:30:00'],
  ['Duration', '1h 30m'],
  ['Hours', '"1,5"'],
  ['Duration (minutes)', '90'],
])('reads the column %s with the value %s', async (header, value) => {
  await importLines(`Start,${header}`, `2026-11-16 14:00,${value}`);
  expect(scenario.listEntries()).toEqual(['Uncategorised 14:00-15:30']);
});

it('moves an end time before the start time to the next day', async () => {
  await importLines('Date,Start,End', '2026-11-16,23:00,01:00');
  expect(scenario.listEntries()).toEqual(['Uncategorised 23:00-2026-11-17 01:00']);
});

it('resolves a repeated hour from the duration', async () => {
  await importLines('Start,End,Duration', '2026-10-25 02:15,2026-10-25 02:45,1:30');
  expect(scenario.getTrackedMinutes('2026-10-25')).toBe(90);
});

describe('questions', () => {
  it('asks for the date order when both orders are valid', async () => {
    const { question } = await previewFile(scenario, readFixture('csv/clockify-ambiguous.csv'));
    expect(question.options).toEqual([
      { order: 'dayFirst', day: parseDay('2026-11-03') },
      { order: 'monthFirst', day: parseDay('2026-03-11') },
    ]);
  });

  it('applies the order of one unambiguous date to every row', async () => {
    await importFile(scenario, readFixture('csv/clockify-day-first.csv'));
    expect(scenario.getTrackedMinutes('2026-11-03')).toBe(50);
  });

  it('asks for the unit of a plain number', async () => {
    const { question } = await previewFile(scenario, 'Start,Duration\n2026-11-16 14:00,90');
    expect(question).toEqual({ kind: 'unit', sample: '90' });
  });

  it('asks for the columns when the headers are unknown', async () => {
    const { question } = await previewFile(
      scenario,
      'Projekt;Von;Bis\nArbeit;16.11.2026 09:00;16.11.2026 10:00',
    );
    expect(question).toEqual({ kind: 'columns' });
  });
});

it.each([
  ['no start or end times', ['Date,Project,Description,Time (hours)', '2026-11-16,Work,Review,1.5']],
  ['has no year', ['Activity type,From,To', 'Work,16 Nov 09:00,16 Nov 10:00']],
  ['day and month in different orders', ['Start,End', '16/11/2026 09:00,10:00', '11/17/2026 09:00,10:00']],
  ['Line 2 has a quotation mark', ['Title,Start,End', '"Open,2026-11-16 09:00,10:00']],
])('rejects a file with the cause "%s"', async (expectedCause, lines) => {
  await expect(importLines(...lines)).rejects.toThrow(expectedCause);
});

describe('adjustments', () => {
  it('splits a row around a parallel row that starts later', async () => {
    const preview = await importLines(
      'Category,Start,End',
      'Work,2026-11-16 09:00,12:00',
      'Study,2026-11-16 10:00,10:20',
    );
    expect(scenario.listEntries()).toEqual(['Work 09:00-10:00', 'Study 10:00-10:20', 'Work 10:20-12:00']);
    expect(describePreview(preview).adjust).toEqual(['1 row trimmed by a parallel timer (20 m in all)']);
  });

  it('splits a row over 24 hours', async () => {
    const preview = await importLines('Category,Start,End', 'Work,2026-11-15 09:00,2026-11-16 11:00');
    expect(scenario.listEntries()).toEqual(['Work 2026-11-15 09:00-09:00', 'Work 09:00-11:00']);
    expect(describePreview(preview).adjust).toEqual(['1 entry over 24 hours, split']);
  });

  it('continues a title over 80 characters in the note', async () => {
    const preview = await importLines('Title,Start,End', `${'🎉'.repeat(82)},2026-11-16 09:00,10:00`);
    expect(scenario.data.entries.all()).toMatchObject([{ title: '🎉'.repeat(80), note: '🎉🎉' }]);
    expect(describePreview(preview).adjust).toEqual(['1 title over 80 characters, continued in the note']);
  });

  it('reports a truncated note', async () => {
    const preview = await importLines('Note,Start,End', `${'x'.repeat(501)},2026-11-16 09:00,10:00`);
    expect(describePreview(preview).adjust).toEqual(['1 note cut at 500 characters']);
  });

  it('reports an unreadable row by its line in the file', async () => {
    const { report } = await importLines(
      'Note,Start,End',
      '"Two\nlines",2026-11-16 09:00,10:00',
      '',
      ',2026-11-16 11:00,soon',
    );
    expect(report.unreadable).toEqual([{ line: 5, reason: '“soon” has no time of day that can be read' }]);
  });
});
