import { type Calendar, weekdayOf } from '@hourwick/core/calendar';
import { type Category, type Data, freshData, HOUR, MINUTE } from '@hourwick/core/model';

import { type Activity, HistoryBuilder } from './history';

const PROJECTS = ['Quarterly plan', 'Checkout redesign', 'Pricing research', 'Release notes'];
const MEETINGS = ['Design review', 'Team sync', 'Customer call', 'Code review'];
const SUBJECTS = ['Linear algebra', 'Spanish', 'Statistics'];
const PASTIMES = ['Film night', 'Board games', 'Series', null];

/** Three months of office weeks and free weekends, with a holiday that broke the streak. */
export function threeMonths(calendar: Calendar, now: number): Data {
  const base = freshData(now);
  const [work, study, exercise, leisure] = base.categories as [Category, Category, Category, Category];
  const history = new HistoryBuilder(7);
  const today = calendar.dayOf(now);

  for (let day = today - 91; day <= today; day++) {
    const daysAgo = today - day;
    const weekday = weekdayOf(day);
    let at = 0;
    const notBefore = (hour: number) => {
      at = Math.max(at, calendar.instantAt(day, hour * HOUR + 5 * history.between(0, 3) * MINUTE));
    };
    const log = (minutes: number, activity: Activity) => {
      const span = { start: at, end: at + minutes * MINUTE };
      if (span.end <= now) history.add(span, activity);
      at = span.end;
    };
    const some = (low: number, high: number) => 5 * history.between(low / 5, high / 5);
    const focus = (count: number, category: Category, title: string) => {
      for (let session = 0; session < count; session++) {
        log(history.random() < 0.06 ? history.between(6, 18) : 25, { category, title, plannedMinutes: 25 });
        at += 4 * MINUTE;
      }
    };

    const isHoliday = daysAgo >= 13 && daysAgo <= 16;
    if (isHoliday || weekday === 0 || weekday === 6) {
      notBefore(9.5);
      if (history.random() < 0.7)
        log(some(45, 110), { category: exercise, title: history.oneOf(['Long run', 'Bike ride', 'Swim']) });
      notBefore(14);
      if (!isHoliday && (daysAgo < 13 || history.random() < 0.8)) focus(2, study, history.oneOf(SUBJECTS));
    } else {
      notBefore(7);
      if (weekday % 2 === 0) log(some(30, 50), { category: exercise, title: 'Morning run' });
      notBefore(8.8);
      if (weekday === 5) log(some(40, 60), { category: work, title: 'Weekly report' });
      else
        log(some(70, weekday === 2 ? 150 : 100), {
          category: work,
          title: history.oneOf(PROJECTS),
          deepWork: true,
        });
      notBefore(10.75);
      log(some(30, 60), {
        category: work,
        title: history.oneOf(MEETINGS),
        note: history.oneOf([null, null, 'Agreed the next steps at the café.']),
      });
      notBefore(13.25);
      focus(weekday === 5 ? 1 : history.between(2, 4), work, history.oneOf(PROJECTS));
      log(some(20, 70), { category: work, title: 'Email' });
      notBefore(18.25);
      if (weekday !== 5 && history.random() < 0.6)
        focus(history.between(1, 2), study, history.oneOf(SUBJECTS));
    }
    notBefore(20);
    if (daysAgo < 7 || history.random() < 0.7)
      log(some(45, daysAgo < 7 ? 160 : 110), { category: leisure, title: history.oneOf(PASTIMES) });
  }

  return history.onto({
    ...base,
    categories: [
      work,
      study,
      { ...exercise, goal: { kind: 'atLeast', minutes: 180, period: 'week' } },
      { ...leisure, goal: { kind: 'atMost', minutes: 120, period: 'day' } },
    ],
  });
}
