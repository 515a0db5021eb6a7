import { type Job, type JobOptions, runJob, stage } from '../jobs';
import type { PickedFile } from '../ports';
import { readBackup } from './backup-read';
import { readSheet, type Sheet } from './csv/sheet';
import { type Incoming, UnrecognisedFile } from './incoming';

const LARGEST_FILE = 100 * 1024 * 1024;
const DECODED_AT_ONCE = 32 * 1024;

export type OpenedFile = { backup: Incoming } | { sheet: Sheet };

function* decode(bytes: Uint8Array): Job<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let from = 0; from < bytes.length; from += DECODED_AT_ONCE) {
    const to = from + DECODED_AT_ONCE;
    try {
      pieces.push(decoder.decode(bytes.subarray(from, to), { stream: to < bytes.length }));
    } catch {
      throw new UnrecognisedFile(
        'It is not UTF-8 text. Save it again as UTF-8; in a spreadsheet, choose “CSV UTF-8”.',
      );
    }
    yield from / bytes.length;
  }
  return pieces.join('');
}

/** Judges by content: phones label JSON and CSV files unpredictably. */
function* readContent(bytes: Uint8Array): Job<OpenedFile> {
  const text = yield* stage(decode(bytes), 0, 0.2);
  if (!/\S/.test(text)) throw new UnrecognisedFile('It is empty.');
  yield 0.2;
  return /^\s*(?:\{|\[\s*[[\]{"\d])/.test(text)
    ? { backup: yield* stage(readBackup(text), 0.2, 1) }
    : { sheet: yield* stage(readSheet(text), 0.2, 1) };
}

/** Reads a picked file, then lets go of the app's copy. */
export async function openFile(file: PickedFile, options?: JobOptions): Promise<OpenedFile> {
  try {
    if (file.size > LARGEST_FILE) throw new UnrecognisedFile('It is larger than 100 MB.');
    return await runJob(readContent(await file.bytes()), options);
  } finally {
    file.release();
  }
}
