import { applyAction } from '../src/actions';
import { Ledger } from '../src/analytics';
import { Calendar, dayKey } from '../src/calendar';
import { type Action, type Answers, type Change, type Context, NeedsAnswer } from '../src/change';
import { type EntryDraft, saveEntry } from '../src/entries';
import { categoryOf, type Data, DAY, freshData, MINUTE, seededCategories, toIso } from '../src/model';

export const [WORK_ID, STUDY_ID, EXERCISE_ID, ENTERTAINMENT_ID] = seededCategories(0).map(({ id }) => id);

/** Converts `date`, such as "2027-01-07", to days since the epoch. */
export const parseDay = (date: string) => Date.parse(date) / DAY;

// Shared by all scenarios, so that records moved between them never collide.
let idCount = 0;

interface ScenarioOptions {
  zone?: string;
  /** A local date and time, or an ISO timestamp. */
  now?: string;
  firstWeekday?: number;
}

/** Applies actions to in-memory data on a manual clock. The default time is a Thursday noon in Berlin. */
export class Scenario {
  data: Data;
  now: number;
  calendar: Calendar;
  /** The value of `Context.inSightSince`. */
  foregroundSince = -Infinity;
  private readonly firstWeekday: number;
  private readonly defaultDate: string;

  constructor({ zone = 'Europe/Berlin', now = '2027-01-07 12:00', firstWeekday = 1 }: ScenarioOptions = {}) {
    this.calendar = new Calendar(zone);
    this.firstWeekday = firstWeekday;
    this.defaultDate = now.slice(0, 10);
    this.now = this.parseTime(now);
    this.data = freshData(this.now);
  }

  readonly createId = () => `test-id-${++idCount}`;

  /** Accepts an ISO timestamp, a local "2027-01-06 23:00", or a local "09:00" on the initial date. */
  parseTime(text: string): number {
    if (text.includes('T')) return Date.parse(text);
    const [time, date = this.defaultDate] = text.split(' ').reverse();
    return this.calendar.instantAt(parseDay(date), Date.parse(`1970-01-01T${time}Z`));
  }

  /** The inverse of `parseTime`. Omits the initial date and zero seconds. */
  formatTime(timestamp: string | number): string {
    const instant = new Date(timestamp).getTime();
    const date = dayKey(this.calendar.dayOf(instant));
    const time = toIso(this.calendar.timeOf(instant)).slice(11, 19).replace(/:00$/, '');
    return date === this.defaultDate ? time : `${date} ${time}`;
  }

  createContext(answers: Answers = {}): Context {
    const { now, calendar } = this;
    return { now, calendar, newId: this.createId, inSightSince: this.foregroundSince, answers };
  }

  createLedger(previous?: Ledger): Ledger {
    const locale = { calendar: this.calendar, firstWeekday: this.firstWeekday, uses24Hours: true };
    return new Ledger(this.data, locale, this.now, previous);
  }

  /** Sets the clock without running a timer tick. */
  setTime(time: string): void {
    this.now = this.parseTime(time);
  }

  runAction(action?: Action, answers?: Answers): Change {
    const change = applyAction(this.data, this.createContext(answers), action);
    this.data = change.data;
    return change;
  }

  runActionAt(time: string, action?: Action, answers?: Answers): Change {
    this.setTime(time);
    return this.runAction(action, answers);
  }

  runTickAt(time: string): Change {
    return this.runActionAt(time);
  }

  /** Simulates a launch at `time` after the process was killed. */
  restartAppAt(time: string): Change {
    this.foregroundSince = this.parseTime(time);
    return this.runTickAt(time);
  }

  /** Returns the question that `action` raises. Throws if it raises none. */
  getQuestion(action: Action, answers?: Answers) {
    try {
      applyAction(this.data, this.createContext(answers), action);
    } catch (error) {
      if (error instanceof NeedsAnswer) return error.question;
      throw error;
    }
    throw new Error('Expected the action to throw NeedsAnswer.');
  }

  createDraft(
    categoryId: string,
    start: string,
    end: string | null,
    fields: Partial<EntryDraft> = {},
  ): EntryDraft {
    return {
      id: this.createId(),
      isNew: true,
      categoryId,
      title: '',
      note: '',
      deepWork: false,
      start: this.parseTime(start),
      end: end === null ? null : this.parseTime(end),
      ...fields,
    };
  }

  addEntry(categoryId: string, start: string, end: string | null, fields?: Partial<EntryDraft>): Change {
    return this.runAction(saveEntry(this.createDraft(categoryId, start, end, fields)));
  }

  /** Returns each entry in the form "Work 09:00-10:30", with the running entry last. */
  listEntries(): string[] {
    const { entries, running, categories } = this.data;
    return [...entries.all(), ...(running ? [running] : [])].map(({ categoryId, start, end }) => {
      const endText = end === null ? 'running' : this.formatTime(end);
      return `${categoryOf(categories, categoryId).name} ${this.formatTime(start)}-${endText}`;
    });
  }

  getTrackedMinutes(date = this.defaultDate): number {
    return this.createLedger().day(parseDay(date)).tracked / MINUTE;
  }
}
