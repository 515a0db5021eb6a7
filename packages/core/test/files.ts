import { readFileSync } from 'node:fs';

import { runJob } from '../src/jobs';
import {
  mergeIncoming,
  openFile,
  previewImport,
  type SheetChoices,
  writeBackup,
  writeCsv,
} from '../src/transfer';
import { createPickedFile } from './picked-file';
import type { Scenario } from './scenario';

export const readFixture = (name: string) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

/** Returns the import preview for `content`, or the question that blocks it. */
export async function previewFile(
  scenario: Scenario,
  content: string | Uint8Array,
  choices: SheetChoices = {},
) {
  const file = await openFile(createPickedFile(content));
  return runJob(previewImport(scenario.data, file, choices, scenario.createContext()));
}

/** Merges `content` into `scenario.data` and returns the preview. */
export async function importFile(scenario: Scenario, content: string | Uint8Array, choices?: SheetChoices) {
  const preview = await previewFile(scenario, content, choices);
  if ('question' in preview)
    throw new Error(`choices has no answer for the ${preview.question.kind} question.`);
  scenario.data = (
    await runJob(mergeIncoming(scenario.data, preview.incoming, scenario.createContext()))
  ).data;
  return preview;
}

export const exportBackup = async ({ data, calendar, now }: Scenario) =>
  (await runJob(writeBackup(data, calendar, now))).parts.join('');

export const exportCsv = async ({ data, calendar, now }: Scenario) =>
  (await runJob(writeCsv(data, calendar, now))).parts.join('');
