import {
  type AllTime,
  focusScore,
  habitDays,
  type Habits,
  type Ledger,
  qualifies,
  sharesOf,
  sumTotals,
} from '../analytics';
import {
  daysEnding,
  daysIn,
  formatDuration,
  formatHour,
  weekdayName,
  weekdayOf,
  weekdaysFrom,
} from '../calendar';
import { HOUR, MINUTE, plural } from '../model';

const EVENING = 18 * HOUR;
const SHIFT_PERCENT = 20;

export interface Insight {
  kind: 'streakRisk' | 'peakHour' | 'bestDay' | 'categoryShift' | 'lowFocusDay' | 'deepWorkTrend';
  title: string;
  body: string;
  /** Days, an hour of the day, minutes (a change has a sign) or a score, by kind. */
  value: number;
  /** The supporting number, as shown. */
  figure: string;
  categoryId?: string;
  action?: 'startFocus' | 'setGoal';
}

export interface Evidence {
  ledger: Ledger;
  habits: Habits;
  allTime: AllTime | null;
}

type Rule = (evidence: Evidence) => Insight | null;

const minutesIn = (length: number) => Math.round(length / MINUTE);

const lastTwoWeeks = (ledger: Ledger) => ({
  recent: ledger.days(daysEnding(ledger.today, 7)),
  earlier: ledger.days(daysEnding(ledger.today - 7, 7)),
});

function weekOnWeek(subject: string, recent: number, earlier: number) {
  const value = minutesIn(recent - earlier);
  const lead = `${formatDuration(recent)} in the last 7 days`;
  if (earlier === 0) {
    const body = `${lead}, and none the week before.`;
    return { title: `${subject} is new`, body, value, figure: formatDuration(recent) };
  }
  const percent = Math.round((100 * Math.abs(recent - earlier)) / earlier);
  const [word, sign] = percent === 0 ? ['steady', ''] : recent > earlier ? ['up', '+'] : ['down', '−'];
  const body = `${lead}, against ${formatDuration(earlier)} the week before.`;
  return { title: `${subject} is ${word}`, body, value, figure: `${sign}${percent}%` };
}

const streakRisk: Rule = ({ ledger, allTime }) => {
  const isEvening = ledger.locale.calendar.timeOf(ledger.now) >= EVENING;
  if (!isEvening || !allTime?.currentStreak || qualifies(ledger.day(ledger.today))) return null;
  return {
    kind: 'streakRisk',
    title: 'Streak at risk',
    body: 'One focus session before midnight keeps your streak going.',
    value: allTime.currentStreak,
    figure: plural(allTime.currentStreak, 'day'),
    action: 'startFocus',
  };
};

const peakHour: Rule = ({ ledger, habits: { peakHour: hour } }) => {
  if (hour === null) return null;
  const [from, to] = [formatHour(hour, ledger.locale), formatHour(hour + 1, ledger.locale)];
  const body = `You get most done from ${from} to ${to}, so keep it for your hardest work.`;
  return { kind: 'peakHour', title: 'Your peak hour', body, value: hour, figure: from };
};

const bestDay: Rule = ({ habits: { bestDay: best } }) =>
  best && {
    kind: 'bestDay',
    title: `${weekdayName(best.weekday)} is best`,
    body: `Your average productive time on ${weekdayName(best.weekday)}s, over the last 4 weeks.`,
    value: minutesIn(best.average),
    figure: formatDuration(best.average),
  };

const categoryShift: Rule = ({ ledger }) => {
  const { recent, earlier } = lastTwoWeeks(ledger);
  const [shift] = ledger.data.categories
    .map((category) => {
      const now = recent.byCategory.get(category.id) ?? 0;
      const then = earlier.byCategory.get(category.id) ?? 0;
      return { category, now, then, size: Math.abs(now - then) };
    })
    .filter(({ size, then }) => size >= MINUTE && 100 * size >= SHIFT_PERCENT * then)
    .sort((a, b) => b.size - a.size);
  if (!shift) return null;
  const { category, now, then } = shift;
  const isUnwelcome = category.productive === now < then;
  return {
    kind: 'categoryShift',
    ...weekOnWeek(category.name, now, then),
    categoryId: category.id,
    action: isUnwelcome && !category.goal && !category.archived ? 'setGoal' : undefined,
  };
};

const lowFocusDay: Rule = ({ ledger }) => {
  const { categories } = ledger.data;
  const weekdays = weekdaysFrom(ledger.locale.firstWeekday)
    .map((weekday) => {
      const days = daysIn(habitDays(ledger))
        .filter((day) => weekdayOf(day) === weekday)
        .map((day) => ledger.day(day))
        .filter((totals) => totals.tracked > 0);
      const points = days.reduce((sum, totals) => sum + focusScore(totals, categories, 1).value, 0);
      return { weekday, days, score: points / days.length };
    })
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => a.score - b.score);
  const [lowest] = weekdays;
  if (!lowest || lowest.score === weekdays.at(-1)?.score) return null;

  const totals = sumTotals(lowest.days);
  const hasDeepHour = totals.deep >= lowest.days.length * HOUR;
  const drain = hasDeepHour ? sharesOf(totals, categories).find((share) => !share.category.productive) : null;
  const advice = drain
    ? `trading some ${drain.category.name} for a focus session`
    : 'starting it with one focus session';
  const name = weekdayName(lowest.weekday);
  const value = Math.round(lowest.score);
  return {
    kind: 'lowFocusDay',
    title: `Improve ${name}s`,
    body: `${name} has your lowest average focus score, so try ${advice}.`,
    value,
    figure: `${value}/100`,
  };
};

const deepWorkTrend: Rule = ({ ledger }) => {
  const { recent, earlier } = lastTwoWeeks(ledger);
  if (recent.deep + earlier.deep === 0) return null;
  return { kind: 'deepWorkTrend', ...weekOnWeek('Deep work', recent.deep, earlier.deep) };
};

export const RULES = [streakRisk, peakHour, bestDay, categoryShift, lowFocusDay, deepWorkTrend];
