import { runJob } from '@hourwick/core/jobs';
import type { PickedFile } from '@hourwick/core/ports';
import {
  type OpenedFile,
  openFile,
  type Preview,
  previewImport,
  type Sheet,
  type SheetChoices,
  type SheetQuestion,
  UnrecognisedFile,
} from '@hourwick/core/transfer';
import { useEffect, useRef, useState } from 'react';

import { useTracker } from '@/providers/tracker';

type Outcome = Preview | { question: SheetQuestion } | { cause: string };

const causeOf = (error: unknown): string =>
  error instanceof UnrecognisedFile ? error.message : 'It could not be read. Pick it again.';

/** Reads the file once, and works out the preview again for each new choice. Stores nothing. */
export function useImport(file: PickedFile, choices: SheetChoices, onProgress: (fraction: number) => void) {
  const tracker = useTracker();
  const opening = useRef<Promise<OpenedFile>>(null);
  const [sheet, setSheet] = useState<Sheet>();
  const [result, setResult] = useState<{ choices: SheetChoices; outcome: Outcome }>();

  useEffect(() => {
    const signal = { aborted: false };
    async function work(): Promise<Outcome> {
      opening.current ??= openFile(file, { onProgress: (done) => onProgress(0.35 * done) });
      const opened = await opening.current;
      if ('sheet' in opened) setSheet(opened.sheet);
      const job = previewImport(await tracker.load(), opened, choices, tracker.context());
      return runJob(job, { signal, onProgress: (done) => onProgress(0.35 + 0.65 * done) });
    }
    void work()
      .catch((error: unknown) => ({ cause: causeOf(error) }))
      .then((outcome) => signal.aborted || setResult({ choices, outcome }));
    return () => {
      signal.aborted = true;
    };
  }, [tracker, file, choices, onProgress]);

  return { sheet, outcome: result?.choices === choices ? result.outcome : undefined };
}
