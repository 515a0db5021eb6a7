import { type Job, stage } from '../jobs';
import type { Data } from '../model';
import {
  interpretSheet,
  type SheetChoices,
  type SheetContext,
  type SheetQuestion,
  type SheetReport,
} from './csv/interpret';
import type { Incoming } from './incoming';
import { mergeIncoming, type MergeSummary } from './merge';
import type { OpenedFile } from './open-file';

export interface Preview {
  incoming: Incoming;
  summary: MergeSummary;
  report?: SheetReport;
}

/** What importing a file would do to `data`, or the question that comes first. */
export function* previewImport(
  data: Data,
  file: OpenedFile,
  choices: SheetChoices,
  context: SheetContext,
): Job<Preview | { question: SheetQuestion }> {
  const read =
    'backup' in file
      ? { incoming: file.backup }
      : yield* stage(interpretSheet(file.sheet, choices, data.categories, context), 0, 0.6);
  if ('question' in read) return read;
  const { summary } = yield* stage(
    mergeIncoming(data, read.incoming, context),
    'backup' in file ? 0 : 0.6,
    1,
  );
  return { ...read, summary };
}
