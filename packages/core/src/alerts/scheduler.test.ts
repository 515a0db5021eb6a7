import { beforeEach, expect, it } from 'vitest';

import { RecordingNotifier } from '../../test/recording-notifier';
import { AlertScheduler } from '.';

const ALERT = { id: 'work-60000', at: 60_000, phase: 'work', style: { sound: true, vibrate: true } } as const;

let notifier: RecordingNotifier;
let scheduler: AlertScheduler;
const createScheduler = () => new AlertScheduler({ notifier, notifications: notifier });

beforeEach(() => {
  notifier = new RecordingNotifier();
  scheduler = createScheduler();
});

it('schedules an unchanged alert once', async () => {
  await scheduler.sync([ALERT], 0);
  await scheduler.sync([ALERT], 1000);
  expect(notifier.calls).toEqual([['schedule', ALERT.id]]);
});

it('cancels an alert that leaves the plan before it is due', async () => {
  await scheduler.sync([ALERT], 0);
  await scheduler.sync([], 1000);
  expect(notifier.fire(ALERT.at)).toEqual([]);
});

it('does not cancel an alert that is due', async () => {
  await scheduler.sync([ALERT], 0);
  await scheduler.sync([], ALERT.at);
  expect(notifier.fire(ALERT.at)).toEqual([ALERT]);
});

it('reschedules an alert whose style changed', async () => {
  const silentAlert = { ...ALERT, style: { sound: false, vibrate: true } };
  await scheduler.sync([ALERT], 0);
  await scheduler.sync([silentAlert], 0);
  expect(notifier.fire(ALERT.at)).toEqual([silentAlert]);
});

it('reschedules pending alerts after a restart', async () => {
  await scheduler.sync([ALERT], 0);
  notifier.calls = [];
  await createScheduler().sync([ALERT], 0);
  expect(notifier.calls).toEqual([['schedule', ALERT.id]]);
});

it('cancels unplanned alerts from a previous launch', async () => {
  await scheduler.sync([ALERT], 0);
  await createScheduler().sync([], 0);
  expect(notifier.fire(ALERT.at)).toEqual([]);
});

it.each([
  ['granted', 'allowed'],
  ['denied', 'denied'],
  ['unasked', 'unasked'],
] as const)('maps permission %s to access %s', async (permission, expectedAccess) => {
  notifier.state = permission;
  expect(await scheduler.sync([ALERT], 0)).toBe(expectedAccess);
});

it('treats a scheduling failure as denied and does not retry', async () => {
  notifier.failing = true;
  await scheduler.sync([ALERT], 0);
  expect(await scheduler.sync([ALERT], 0)).toBe('denied');
  expect(notifier.calls).toHaveLength(1);
});
