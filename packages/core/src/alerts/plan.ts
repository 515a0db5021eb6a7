import { blockTotals, type Ledger, qualifies, sumTotals } from '../analytics';
import { type Day, formatDuration } from '../calendar';
import { liveBlock, liveLimit } from '../entries';
import { categoryOf, HOUR, type Phase, toIso } from '../model';
import { type AlertStyle, phaseAlertId, type Reminder } from '../ports';
import { advance, currentPhase, currentRun, timerWorld, workedStretches } from '../timer';

export const RUNNING_REMINDER_AFTER = 3 * HOUR;
export const STREAK_REMINDER_HOUR = 20;

interface PhaseAlert {
  id: string;
  at: number;
  phase: Phase;
  style: AlertStyle;
}

export type Alert = PhaseAlert | Reminder;

/** The end of the running phase, and of each one that would follow by itself on a locked phone. */
function phaseAlerts({ data, locale, now }: Ledger): PhaseAlert[] {
  const world = timerWorld(data, { now, calendar: locale.calendar, inSightSince: Infinity, newId: () => '' });
  const style = { sound: data.timerSettings.sound, vibrate: data.timerSettings.haptics };
  const alerts: PhaseAlert[] = [];
  let timer = data.timerRuntime;
  for (let run = currentRun(timer); run; run = currentRun(timer)) {
    const phase = currentPhase(timer);
    alerts.push({ id: phaseAlertId(toIso(run.end), phase), at: run.end, phase, style });
    timer = advance(timer, { at: run.end, completed: true, inSight: false }, world);
  }
  return alerts;
}

function runningReminder({ data, live }: Ledger): Reminder[] {
  if (!data.appSettings.remindRunning || !live) return [];
  const at = live.start + RUNNING_REMINDER_AFTER;
  if (at >= liveLimit(data)) return [];
  const title = `Still tracking ${categoryOf(data.categories, live.entry.categoryId).name}?`;
  return [
    {
      id: `running-${at}`,
      at,
      title,
      body: `It has been running for ${formatDuration(RUNNING_REMINDER_AFTER)}.`,
    },
  ];
}

/** Tomorrow's is planned too, as the app may not be opened before then. */
function streakReminders({ data, index, locale: { calendar }, now, today }: Ledger): Reminder[] {
  if (!data.appSettings.remindStreak) return [];
  const timer = data.timerRuntime;
  const work = timer.phase === 'work' ? currentRun(timer) : null;
  const workDay = calendar.dayOf(workedStretches(timer, now)[0]?.start ?? now);

  return [today, today + 1].flatMap((day) => {
    const at = calendar.instantAt(day, STREAK_REMINDER_HOUR * HOUR);
    const live = liveBlock(data, at);
    // What is running now goes on counting while the app is closed and cannot withdraw the reminder.
    const willQualify = (which: Day) =>
      (work !== null && which === workDay) ||
      qualifies(sumTotals([index.day(data, which), blockTotals(live ? [live] : [], calendar.spanOf(which))]));
    if (willQualify(day) || !willQualify(day - 1)) return [];
    return [
      {
        id: `streak-${at}`,
        at,
        title: 'Your streak is at risk',
        body: 'One focus session today keeps it going.',
      },
    ];
  });
}

/** Everything that should be scheduled with the system, given the data. */
export const plannedAlerts = (ledger: Ledger): Alert[] =>
  [...phaseAlerts(ledger), ...runningReminder(ledger), ...streakReminders(ledger)].filter(
    (alert) => alert.at > ledger.now,
  );
