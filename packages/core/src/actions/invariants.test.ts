import fc from 'fast-check';
import { expect, it } from 'vitest';

import { exportBackup, importFile } from '../../test/files';
import { assertInvariants } from '../../test/invariants';
import { MemoryStore } from '../../test/memory-store';
import { Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { flattenData } from '../../test/stored-data';
import { deleteCategory, setArchived } from '../categories';
import { NeedsAnswer, Refusal } from '../change';
import {
  dayRows,
  deleteEntry,
  draftOf,
  fillGap,
  moveStartBack,
  saveEntry,
  startLive,
  stopLive,
  undoEdits,
} from '../entries';
import { HOUR, MINUTE, SECOND, spanOf, toInstant, toIso, totalLength } from '../model';
import { Database } from '../storage';
import { saveTimerSettings, sendTimer, settleAwayWork } from '../timer';
import { focusLink, startLink, stopLink } from '.';

const categoryIdArbitrary = fc.constantFrom(WORK_ID, STUDY_ID);
const offsetArbitrary = fc.noBias(
  fc.oneof(
    fc.integer({ min: -2 * MINUTE, max: 2 * MINUTE }),
    fc.integer({ min: -3 * HOUR, max: HOUR }),
    fc.integer({ min: -60, max: 30 }).map((minutes) => minutes * MINUTE),
  ),
);
const clockDeltaArbitrary = fc.noBias(
  fc.oneof(
    { weight: 3, arbitrary: fc.constant(0) },
    { weight: 6, arbitrary: fc.nat(2 * MINUTE) },
    { weight: 10, arbitrary: fc.nat(40 * MINUTE) },
    { weight: 1, arbitrary: fc.nat(30 * HOUR) },
    { weight: 1, arbitrary: fc.integer({ min: -2 * HOUR, max: 0 }) },
  ),
);

/** Each factory builds an action from the scenario, a generated step and the previous edits. */
const ACTION_FACTORIES = {
  tick: () => undefined,
  addEntry: (scenario, { categoryId, offset, minutes }) => {
    const start = scenario.now + offset;
    return saveEntry(scenario.createDraft(categoryId, toIso(start), toIso(start + minutes * MINUTE)));
  },
  addOngoingEntry: (scenario, { categoryId, offset }) =>
    saveEntry(scenario.createDraft(categoryId, toIso(scenario.now + offset), null)),
  editEntry: (scenario, { index, offset }) => {
    const entry = selectEntry(scenario, index);
    return entry && saveEntry({ ...draftOf(entry), start: toInstant(entry.start) + offset });
  },
  deleteEntry: (scenario, { index }) => deleteEntry(selectEntry(scenario, index)?.id),
  continueEntry: (scenario, { index, categoryId }) =>
    startLive(selectEntry(scenario, index) ?? { categoryId }),
  fillGap: ({ data, calendar, now }, { categoryId }) => {
    const gap = dayRows(data, calendar, calendar.dayOf(now), now).findLast(({ kind }) => kind === 'gap');
    return gap && fillGap(gap, categoryId);
  },
  undo: (_scenario, _step, previousEdits) => undoEdits(previousEdits),
  startLive: (_, { categoryId }) => startLive({ categoryId }),
  stopLive: () => stopLive,
  moveStartBack: (_, { minutes }) => moveStartBack(minutes),
  startLink: () => startLink({ category: 'study' }),
  stopLink: () => stopLink(),
  focusLink: () => focusLink({ category: 'study' }),
  startTimer: () => sendTimer('start'),
  pauseTimer: () => sendTimer('pause'),
  resumeTimer: () => sendTimer('resume'),
  skipPhase: () => sendTimer('skip'),
  stopTimer: () => sendTimer('stop'),
  extendPhase: () => sendTimer('extend'),
  settleAwayWork: (_, { flag }) => settleAwayWork(flag),
  changeTimerSettings: (_, { minutes, flag }) => saveTimerSettings({ workMin: minutes, autoStartWork: flag }),
  archiveCategory: (_, { categoryId, flag }) => setArchived(categoryId, flag),
  deleteCategory: (_, { categoryId }) => deleteCategory(categoryId),
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTION_FACTORIES)),
    clockDelta: clockDeltaArbitrary,
    restartsFirst: fc.boolean(),
    categoryId: categoryIdArbitrary,
    offset: offsetArbitrary,
    minutes: fc.integer({ min: 1, max: 90 }),
    index: fc.nat(5),
    flag: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 400 };

function selectEntry({ data }, index) {
  return [data.running, ...data.entries.newest(index + 1)].filter(Boolean)[index];
}

/** Runs `steps` against a database and calls `afterStep` with the stored data after each one. */
async function runSteps(steps, afterStep = undefined) {
  const scenario = new Scenario();
  const store = new MemoryStore();
  let database = await Database.open(store, scenario.now);
  let previousEdits = { added: [], removed: [] };
  for (const step of steps) {
    scenario.now += step.clockDelta;
    if (step.restartsFirst) {
      database = await Database.open(store, scenario.now);
      scenario.foregroundSince = scenario.now;
    }
    scenario.data = database.data;
    const { running } = scenario.data;
    const answers = {
      trim: true,
      dropWork: true,
      realEnd: running ? toInstant(running.start) + HOUR : undefined,
    };
    const action = ACTION_FACTORIES[step.actionName](scenario, step, previousEdits);
    try {
      const { edits } = await database.update(() => scenario.runAction(action, answers));
      if (step.flag) previousEdits = edits;
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof NeedsAnswer)) throw error;
    }
    afterStep?.(database.data);
  }
  return scenario;
}

it('keeps the data invariants under random actions, clock jumps and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await runSteps(steps, assertInvariants);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('never logs more time for a new session than its actualSeconds', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await runSteps(steps.filter(({ actionName }) => actionName !== 'editEntry'));
    for (const { id, actualSeconds } of scenario.data.sessions.all()) {
      const entries = scenario.data.entries.all().filter(({ focusSessionId }) => focusSessionId === id);
      expect(totalLength(entries.map(spanOf))).toBeLessThanOrEqual(actualSeconds * SECOND);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('restores the same data from a backup of any reachable state', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const source = await runSteps([...steps, { actionName: 'stopLive', clockDelta: 0 }]);
    const target = new Scenario();
    await importFile(target, await exportBackup(source));
    expect(flattenData(target.data)).toEqual({
      ...flattenData(source.data),
      timerRuntime: target.data.timerRuntime,
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
