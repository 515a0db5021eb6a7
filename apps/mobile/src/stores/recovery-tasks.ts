import { runJob } from '@hourwick/core/jobs';
import { type Data, plural } from '@hourwick/core/model';
import type { Ports } from '@hourwick/core/ports';
import { exportRaw, type Salvage, salvage } from '@hourwick/core/storage';
import { mergeIncoming, openFile, UnrecognisedFile } from '@hourwick/core/transfer';

import type { Prompts } from './prompts';

/** A way out of unreadable data. It gives whether the store is worth opening again. */
export type RecoveryTask = (ports: Ports, prompts: Prompts) => Promise<boolean>;

async function commitIfConfirmed(rescue: Salvage, data: Data, prompts: Prompts, confirm: string) {
  const entries = plural(data.entries.all().length, 'entry', 'entries');
  const sessions = plural(data.sessions.all().length, 'focus session');
  const confirmed = await prompts.confirm({
    title: `${confirm} with ${entries}?`,
    lines: [
      `You will have ${entries} and ${sessions}. Everything that can still be read is kept, and the damaged part is set aside.`,
    ],
    confirm,
  });
  if (confirmed) await rescue.commit(data);
  return confirmed === true;
}

export const shareRawData: RecoveryTask = async ({ files, storage }) => {
  await files.share(await exportRaw(storage, Date.now()));
  return false;
};

export const keepWhatIsReadable: RecoveryTask = async ({ storage }, prompts) => {
  const rescue = await salvage(storage, Date.now());
  return commitIfConfirmed(rescue, rescue.data, prompts, 'Continue');
};

export const restoreFromBackup: RecoveryTask = async ({ files, storage, newId }, prompts) => {
  const file = await files.pick();
  if (!file) return false;
  const opened = await openFile(file);
  if (!('backup' in opened)) throw new UnrecognisedFile('It is a table, not a Hourwick backup.');
  const rescue = await salvage(storage, Date.now());
  const { data } = await runJob(mergeIncoming(rescue.data, opened.backup, { now: Date.now(), newId }));
  return commitIfConfirmed(rescue, data, prompts, 'Restore');
};
