import { saveAppSettings } from '@hourwick/core/actions';
import { runJob } from '@hourwick/core/jobs';
import { toIso } from '@hourwick/core/model';
import { type Incoming, mergeIncoming, writeBackup, writeCsv } from '@hourwick/core/transfer';

import type { Tracker } from './tracker';

type OnProgress = (fraction: number) => void;

export async function exportData(tracker: Tracker, format: 'backup' | 'csv', onProgress: OnProgress) {
  try {
    const data = await tracker.load();
    const { calendar, now } = tracker.context();
    const write = format === 'backup' ? writeBackup : writeCsv;
    await tracker.ports.files.share(await runJob(write(data, calendar, now), { onProgress }));
    if (format === 'backup') await tracker.run(saveAppSettings({ lastExportAt: toIso(now) }));
  } catch (error) {
    tracker.prompts.fail(error, 'Could not export. Your phone may be out of space.');
  }
}

/** Opens the file picker and stores its result in `pickedFile`. Returns false on cancellation or failure. */
export async function pickImportFile(tracker: Tracker): Promise<boolean> {
  try {
    const pickedFile = await tracker.ports.files.pick();
    if (pickedFile) tracker.state.setState({ pickedFile });
    return pickedFile !== null;
  } catch (error) {
    tracker.prompts.fail(error, 'Could not open that file.');
    return false;
  }
}

/** Merges afresh inside the write queue, so that nothing logged since the preview is lost. */
export async function importData(tracker: Tracker, incoming: Incoming, onProgress: OnProgress) {
  try {
    await tracker.load();
    await tracker.database.update(
      (data) =>
        runJob(mergeIncoming(data, incoming, tracker.context()), {
          onProgress: (done) => onProgress(done / 2),
        }),
      { onProgress: (done) => onProgress(0.5 + done / 2) },
    );
  } catch (error) {
    tracker.prompts.fail(error);
    return false;
  }
  tracker.publish();
  tracker.prompts.notify({ text: 'Import complete.' });
  void tracker.syncAlerts();
  return true;
}

export async function eraseData(tracker: Tracker) {
  try {
    await tracker.ports.files.clearCache();
    await tracker.database.erase(Date.now());
  } catch (error) {
    tracker.prompts.fail(error, 'Could not erase, so your data is as it was. Try again.');
    return false;
  }
  tracker.state.setState({ pickedDay: null, pickedFile: null });
  tracker.publish();
  tracker.prompts.notify({ text: 'All data erased.' });
  await tracker.syncAlerts();
  return true;
}
