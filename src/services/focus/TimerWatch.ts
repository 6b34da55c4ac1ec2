import {cancelAlert, scheduleAlert} from '../../native/alerts';
import {playChime} from '../../native/chime';
import {signalEnd} from '../../native/haptics';
import {PHASE_LABELS} from '../../types/focus';
import type {PhaseAlert, Timer, TimerSettings} from '../../types/focus';
import {reportError} from '../../utils/reportError';
import type {ServiceContext} from '../ServiceContext';
import {explainFailure} from '../write';
import {afterCompleting, remainingMs} from './timerRules';
import {completeDuePhase, readTimer} from './TimerService';
import {readTimerSettings} from './TimerSettingsService';

// Android sounds a notification in the foreground too, and an inexact one comes
// late. So an open app withdraws it this long before the end and chimes itself.
const TAKEOVER_MS = 3000;
// Timers ignore changes to the device's clock, so none is trusted for long.
const LONGEST_WAIT_MS = 15_000;

interface Listener {
  /** The stored timer, and perhaps the sessions, have changed. */
  onChanged(): void;
  onNotice(message: string): void;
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

/**
 * Ends each phase on time, with one signal. In the background that is the system's
 * notification. In the foreground it is a toast, a haptic and the chime, since a
 * silenced phone plays no chime.
 */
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
      const waitMs = await this.check(hasChanged).catch(error =>
        reportError('Checking the timer', error),
      );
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
  private async check(hasChanged: boolean): Promise<number | null> {
    const timer = await readTimer(this.context);
    const isActive = this.activeSince !== null;
    if (timer.status !== 'running') {
      // In the background, the alert of a phase that just ended has to stay.
      if (isActive || this.isAlertSet) {
        await this.setAlert(null);
      }
      return null;
    }
    const settings = await readTimerSettings(this.context);
    const alert = alertFor(timer, settings);
    const untilEnd = () => alert.at - this.context.now();
    if (untilEnd() <= 0) {
      await this.complete(alert);
      return null;
    }
    const now = this.context.now();
    if (alert.at > now + remainingMs(timer, settings, now)) {
      // The clock was put back, so the end and its alert have to move.
      await completeDuePhase(this.context);
      this.listener?.onChanged();
      return this.check(true);
    }
    if (untilEnd() > TAKEOVER_MS) {
      if (hasChanged) {
        await this.setAlert(alert);
      }
      return untilEnd() - TAKEOVER_MS;
    }
    await this.setAlert(isActive ? null : alert);
    return untilEnd();
  }

  // Without the system's alert the phase still ends, and chimes in the foreground.
  private async setAlert(alert: PhaseAlert | null) {
    this.isAlertSet = await (
      alert ? scheduleAlert(alert) : cancelAlert().then(() => false)
    ).catch(error => {
      reportError("Setting the timer's alert", error);
      return false;
    });
  }

  private async complete(alert: PhaseAlert) {
    const isRetry = this.lastEnd === alert.at;
    this.lastEnd = alert.at;
    if (!isRetry && this.activeSince !== null) {
      if (this.activeSince >= alert.at) {
        // An inexact alert may still be on its way, and would chime late.
        await this.setAlert(null);
      } else {
        this.listener?.onNotice(`${alert.title}. ${alert.body}`);
        signalEnd();
        if (alert.isAudible && !this.isAlertSet) {
          playChime();
        }
      }
    }
    this.isAlertSet = false;
    try {
      await completeDuePhase(this.context);
    } catch (error) {
      if (!isRetry) {
        this.listener?.onNotice(explainFailure('Ending a phase', error));
      }
      throw error;
    }
    this.listener?.onChanged();
  }
}
