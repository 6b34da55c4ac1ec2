import {cancelAlert, scheduleAlert} from '../../native/alerts';
import {announce} from '../../native/announce';
import {playChime} from '../../native/chime';
import {PHASE_LABELS} from '../../types/focus';
import type {PhaseAlert, Timer, TimerSettings} from '../../types/focus';
import type {ServiceContext} from '../ServiceContext';
import {completeDuePhase, readTimer} from '../TimerService';
import {readTimerSettings} from '../TimerSettingsService';
import {afterCompleting} from './timerRules';

// Android sounds a notification in the foreground too, and an inexact one comes
// late. So an open app withdraws it this long before the end and chimes itself.
const TAKEOVER_MS = 3000;
// Timers ignore changes to the device's clock, so none is trusted for long.
const LONGEST_WAIT_MS = 15_000;

interface Listener {
  onCompleted(): void;
  onSaveFailed(): void;
}

const alertFor = (
  timer: Extract<Timer, {status: 'running'}>,
  settings: TimerSettings,
): PhaseAlert => {
  const next = afterCompleting(timer, settings).phase;
  return {
    at: Date.parse(timer.endsAt),
    title: `${PHASE_LABELS[timer.phase]} finished`,
    body:
      next === 'focus'
        ? 'Start the next focus session when you are ready.'
        : `Time for a ${PHASE_LABELS[next].toLowerCase()}.`,
    isAudible: settings.chimeOn,
  };
};

/** Ends each phase on time, with one chime: the system's or the app's. */
export class TimerWatch {
  private queue = Promise.resolve();
  private wakeUp?: ReturnType<typeof setTimeout>;
  private listener?: Listener;
  private activeSince: number | null = null;
  private isAlertSet = false;
  private lastEnd?: number;

  constructor(private readonly context: ServiceContext) {}

  start(listener: Listener, isActive: boolean) {
    this.listener = listener;
    return this.setActive(isActive);
  }

  stop() {
    this.listener = undefined;
    clearTimeout(this.wakeUp);
  }

  setActive(isActive: boolean) {
    this.activeSince = isActive
      ? (this.activeSince ?? this.context.now())
      : null;
    return this.refresh();
  }

  /** Call when the timer, its settings or the permission may have changed. */
  refresh() {
    return this.enqueue(true);
  }

  private enqueue(hasChanged: boolean) {
    this.queue = this.queue.then(async () => {
      clearTimeout(this.wakeUp);
      if (!this.listener) {
        return;
      }
      // After a failure the stored timer is unchanged, so all of it is retried.
      const waitMs = await this.check(hasChanged).catch(() => undefined);
      if (waitMs !== null && this.listener) {
        this.wakeUp = setTimeout(
          () => this.enqueue(waitMs === undefined),
          Math.min(waitMs ?? Infinity, LONGEST_WAIT_MS),
        );
      }
    });
    return this.queue;
  }

  /** Resolves to the milliseconds until the next check, or null for none. */
  private async check(hasChanged: boolean) {
    const timer = await readTimer(this.context);
    const isActive = this.activeSince !== null;
    if (timer.status !== 'running') {
      // In the background, the alert of a phase that just ended has to stay.
      if (isActive || this.isAlertSet) {
        await this.setAlert(null);
      }
      return null;
    }
    const alert = alertFor(timer, await readTimerSettings(this.context));
    const untilEnd = () => alert.at - this.context.now();
    if (untilEnd() <= 0) {
      await this.complete(alert);
      return null;
    }
    if (untilEnd() > TAKEOVER_MS) {
      if (hasChanged) {
        await this.setAlert(alert);
      }
      return untilEnd() - TAKEOVER_MS;
    }
    await this.setAlert(isActive && alert.isAudible ? null : alert);
    return untilEnd();
  }

  // Without the system's alert the phase still ends, and chimes in the foreground.
  private async setAlert(alert: PhaseAlert | null) {
    this.isAlertSet = await (
      alert ? scheduleAlert(alert) : cancelAlert().then(() => false)
    ).catch(() => false);
  }

  private async complete(alert: PhaseAlert) {
    const isRetry = this.lastEnd === alert.at;
    this.lastEnd = alert.at;
    if (!isRetry && this.activeSince !== null) {
      if (this.activeSince >= alert.at) {
        // An inexact alert may still be on its way, and would chime late.
        await this.setAlert(null);
      } else if (!this.isAlertSet) {
        announce(`${alert.title}. ${alert.body}`);
        if (alert.isAudible) {
          playChime();
        }
      }
    }
    this.isAlertSet = false;
    try {
      await completeDuePhase(this.context);
    } catch (error) {
      if (!isRetry) {
        this.listener?.onSaveFailed();
      }
      throw error;
    }
    this.listener?.onCompleted();
  }
}

const watches = new WeakMap<ServiceContext, TimerWatch>();

export const timerWatchOf = (context: ServiceContext) => {
  const watch = watches.get(context) ?? new TimerWatch(context);
  watches.set(context, watch);
  return watch;
};
