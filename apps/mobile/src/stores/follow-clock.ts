import { applyAction } from '@hourwick/core/actions';
import type { Ledger } from '@hourwick/core/analytics';
import { clamp, HistoryNotLoaded, MINUTE, SECOND } from '@hourwick/core/model';
import { currentRun, settleAwayWork } from '@hourwick/core/timer';
import { AppState } from 'react-native';

import { askAboutAwayWork } from './questions';
import type { Tracker } from './tracker';

const RETRY_AFTER = 5 * SECOND;

/** Figures show whole minutes: they change on the minute, and when the live entry rounds to its next. */
function isStale({ now: then, live }: Ledger, now: number): boolean {
  const liveMinutes = (at: number) => (live ? Math.round((at - live.start) / MINUTE) : 0);
  return Math.floor(now / MINUTE) !== Math.floor(then / MINUTE) || liveMinutes(now) !== liveMinutes(then);
}

/** Returns whether a tick at the current time may change the stored data. */
function isUpdateDue(tracker: Tracker): boolean {
  const { data } = tracker.database;
  try {
    return applyAction(data, tracker.context()).data !== data;
  } catch (error) {
    // Database.update loads the missing pages and retries.
    if (error instanceof HistoryNotLoaded) return true;
    throw error;
  }
}

/**
 * Keeps the data up with the clock: at launch, on each return, and every second while in sight.
 * A second in which nothing is due writes nothing and renders nothing. Gives a function that stops it.
 */
export function followClock(tracker: Tracker): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isAwake = false;
  let mayAskAboutAway = false;

  async function askAboutAway() {
    if (!mayAskAboutAway || tracker.ledger.data.timerRuntime.away.length === 0) return;
    if (tracker.prompts.state.getState().dialogs.length > 0) return;
    mayAskAboutAway = false;
    const keep = await askAboutAwayWork(tracker.prompts, tracker.ledger);
    // Left unanswered, the question comes back on the next return.
    mayAskAboutAway = keep !== null && (await tracker.run(settleAwayWork(keep)));
  }

  async function runTick() {
    const isCaughtUp = !isUpdateDue(tracker) || (await tracker.run());
    if (isStale(tracker.ledger, Date.now())) tracker.publish();
    void askAboutAway();

    const untilPhaseEnd = (currentRun(tracker.database.data.timerRuntime)?.end ?? Infinity) - Date.now();
    clearTimeout(timeout);
    if (isAwake) timeout = setTimeout(runTick, isCaughtUp ? clamp(untilPhaseEnd, 1, SECOND) : RETRY_AFTER);
  }

  function wake() {
    if (!isAwake) {
      isAwake = true;
      mayAskAboutAway = true;
      tracker.state.setState({ inSightSince: Date.now() });
    }
    void tracker.syncAlerts();
    void runTick();
  }

  function sleep() {
    isAwake = false;
    clearTimeout(timeout);
  }

  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      tracker.publish();
      wake();
    } else if (status === 'background') {
      sleep();
      tracker.state.setState({ inSightSince: Infinity });
    }
  });
  wake();
  return () => {
    subscription.remove();
    sleep();
  };
}
