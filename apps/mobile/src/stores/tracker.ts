import { applyAction } from '@hourwick/core/actions';
import { type AlertAccess, AlertScheduler, plannedAlerts } from '@hourwick/core/alerts';
import { Ledger, needsIndexing } from '@hourwick/core/analytics';
import { type Day, resolveLocale } from '@hourwick/core/calendar';
import { type Action, type Answers, type Change, type Context, NeedsAnswer } from '@hourwick/core/change';
import { undoEdits } from '@hourwick/core/entries';
import { runJob } from '@hourwick/core/jobs';
import type { Data } from '@hourwick/core/model';
import type { PickedFile, Ports } from '@hourwick/core/ports';
import type { Database } from '@hourwick/core/storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Prompts } from './prompts';
import { askUser } from './questions';

export interface TrackerState {
  /** Renewed after each change, and whenever the clock changes a figure. */
  ledger: Ledger;
  /** Infinity while the app is in the background. */
  inSightSince: number;
  alertAccess: AlertAccess;
  /** When a work phase was last completed in sight, until its confetti has fallen. */
  celebratedAt: number | null;
  /** The Timeline's day; null follows today. */
  pickedDay: Day | null;
  /** Waiting for the import screen. */
  pickedFile: PickedFile | null;
}

export interface RunOptions {
  /** Shown, with Undo, once the action has changed entries. */
  undo?: string;
}

/** Runs actions: the core works out the change, storage commits it, the state publishes it, effects follow. */
export class Tracker {
  readonly state: StoreApi<TrackerState>;
  private readonly alerts: AlertScheduler;
  private isAsking = false;
  private isIndexing = false;
  private hasAskedForAlerts = false;

  constructor(
    readonly database: Database,
    readonly ports: Ports,
    readonly prompts: Prompts,
  ) {
    const { data } = database;
    this.alerts = new AlertScheduler(ports);
    this.state = createStore<TrackerState>(() => ({
      ledger: new Ledger(data, resolveLocale(ports.readLocale(), data.appSettings), Date.now()),
      inSightSince: Date.now(),
      alertAccess: 'allowed',
      celebratedAt: null,
      pickedDay: null,
      pickedFile: null,
    }));
  }

  get ledger(): Ledger {
    return this.state.getState().ledger;
  }

  context(answers: Answers = {}): Context {
    const { ledger, inSightSince } = this.state.getState();
    return {
      now: Date.now(),
      calendar: ledger.locale.calendar,
      newId: this.ports.newId,
      inSightSince,
      answers,
    };
  }

  /** Whether the action was stored. It never rejects: the user has been told of any failure. */
  async run(action?: Action, options: RunOptions = {}, answers: Answers = {}): Promise<boolean> {
    const context = this.context(answers);
    let change: Change;
    try {
      change = await this.database.update((data) => applyAction(data, context, action));
    } catch (error) {
      const answer = await this.answerOrReport(error);
      return answer !== null && this.run(action, options, { ...answers, ...answer });
    }
    this.publish();
    this.announce(change, options.undo ?? (answers.trim ? 'Saved, and the overlap trimmed.' : undefined));
    void this.syncAlerts(action !== undefined);
    return true;
  }

  showDay(day: Day): void {
    this.state.setState({ pickedDay: day === this.ledger.today ? null : day });
  }

  /** Reads the history back to `instant`; by default, all of it. */
  async load(instant?: number): Promise<Data> {
    await this.database.load(instant);
    if (this.database.data !== this.ledger.data) this.publish();
    return this.database.data;
  }

  /** Shows the stored data as of now, in the device's present zone. */
  publish(): void {
    const { data } = this.database;
    const locale = resolveLocale(this.ports.readLocale(), data.appSettings, this.ledger.locale);
    const ledger = new Ledger(data, locale, Date.now(), this.ledger);
    this.state.setState({ ledger });
    if (this.isIndexing || !needsIndexing(ledger)) return;
    this.isIndexing = true;
    void runJob(ledger.index.fill(() => this.ledger.data, ledger.now)).then(() => {
      this.isIndexing = false;
      this.publish();
    });
  }

  /** `mayAsk` lets the system's permission prompt show, when there is first something to ring for. */
  async syncAlerts(mayAsk = false): Promise<void> {
    const plan = plannedAlerts(this.ledger);
    const alertAccess = await this.alerts.sync(plan, this.ledger.now);
    this.state.setState({ alertAccess });
    if (mayAsk && plan.length > 0) await this.askForAlertsOnce();
  }

  async askForAlertsOnce(): Promise<void> {
    if (this.hasAskedForAlerts || this.state.getState().alertAccess !== 'unasked') return;
    this.hasAskedForAlerts = true;
    await this.allowAlerts();
  }

  /** Shows the system's prompt while it can, and its settings after that. */
  async allowAlerts(): Promise<void> {
    const { notifications } = this.ports;
    try {
      await ((await notifications.canAsk()) ? notifications.ask() : notifications.openSettings());
    } catch (error) {
      this.prompts.fail(error, 'Allow notifications for Hourwick in your system settings.');
    }
    await this.syncAlerts();
  }

  private async answerOrReport(error: unknown): Promise<Answers | null> {
    if (!(error instanceof NeedsAnswer)) {
      this.prompts.fail(error);
      return null;
    }
    // A double tap must not ask twice.
    if (this.isAsking) return null;
    this.isAsking = true;
    const answer = await askUser(error.question, this.prompts, this.ledger);
    this.isAsking = false;
    return answer;
  }

  private announce({ notices, edits, celebrate, data, now }: Change, undoText?: string): void {
    if (undoText && edits.added.length + edits.removed.length > 0) {
      this.prompts.notify({
        text: [undoText, ...notices].join(' '),
        undo: () => void this.run(undoEdits(edits)),
      });
    } else if (notices.length > 0) {
      this.prompts.notify({ text: notices.join(' ') });
    }
    if (!celebrate) return;
    this.state.setState({ celebratedAt: now });
    if (data.timerSettings.haptics) this.ports.haptics.celebrate();
  }
}
