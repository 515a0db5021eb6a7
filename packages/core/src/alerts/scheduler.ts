import { toIso } from '../model';
import type { Ports } from '../ports';
import type { Alert } from './plan';

/** `unasked`: not allowed, but the system would still prompt. */
export type AlertAccess = 'allowed' | 'unasked' | 'denied';

/** Keeps what the system has scheduled equal to the plan. */
export class AlertScheduler {
  /** By id. Null stands for one left by an earlier launch, which a force-stop may have disarmed. */
  private held?: Map<string, Alert | null>;
  private failed = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: Pick<Ports, 'notifier' | 'notifications'>) {}

  /** Never rejects: a failure reads as denied. */
  sync(plan: readonly Alert[], now: number): Promise<AlertAccess> {
    const done = this.queue.then(() => this.apply(plan, now)).catch(() => 'denied' as const);
    this.queue = done;
    return done;
  }

  private async apply(plan: readonly Alert[], now: number): Promise<AlertAccess> {
    const { notifier, notifications } = this.ports;
    this.held ??= new Map((await notifications.pending()).map((id) => [id, null]));

    for (const [id, alert] of [...this.held]) {
      if (plan.some((planned) => planned.id === id)) continue;
      // One that has come due is left to ring: cancelling would race its delivery.
      if (!alert || alert.at > now) await notifier.cancel(id);
      this.held.delete(id);
    }
    if ((await notifier.permission()) === 'denied')
      return (await notifications.canAsk()) ? 'unasked' : 'denied';

    const fresh = plan.filter((alert) => JSON.stringify(this.held?.get(alert.id)) !== JSON.stringify(alert));
    if (fresh.length > 0) this.failed = false;
    for (const alert of fresh) {
      // Held even if it fails, so that it is not tried again.
      this.held.set(alert.id, alert);
      try {
        if ('phase' in alert) await notifier.schedule(toIso(alert.at), alert.phase, alert.style);
        else await notifications.remind(alert);
      } catch {
        this.failed = true;
      }
    }
    return this.failed ? 'denied' : 'allowed';
  }
}
