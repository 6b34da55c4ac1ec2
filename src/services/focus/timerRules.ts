import type {
  FocusSession,
  Phase,
  Timer,
  TimerCommand,
  TimerSettings,
} from '../../types/focus';

const MINUTE_MS = 60_000;

const DURATION_SETTINGS = {
  focus: 'focusMin',
  short_break: 'shortBreakMin',
  long_break: 'longBreakMin',
} as const;

export interface Step {
  timer: Timer;
  session?: Omit<FocusSession, 'id'>;
}

const iso = (time: number) => new Date(time).toISOString();

const idle = (phase: Phase, focusCountInCycle: number): Timer => ({
  status: 'idle',
  phase,
  focusCountInCycle,
});

const minutesOf = (timer: Timer, settings: TimerSettings) =>
  timer.status === 'idle'
    ? settings[DURATION_SETTINGS[timer.phase]]
    : timer.plannedMinutes;

/** From 0 to the phase's length, whatever is done to the clock. */
export const remainingMs = (
  timer: Timer,
  settings: TimerSettings,
  now: number,
) => {
  const length = minutesOf(timer, settings) * MINUTE_MS;
  switch (timer.status) {
    case 'idle':
      return length;
    case 'paused':
      return Math.min(timer.remainingSec * 1000, length);
    case 'running':
      return Math.min(Math.max(0, Date.parse(timer.endsAt) - now), length);
  }
};

/** Which focus session of the cycle this is. In a break, how many of them are done. */
export const placeInCycle = (
  {phase, focusCountInCycle}: Timer,
  {longBreakEvery}: TimerSettings,
) =>
  phase === 'long_break'
    ? longBreakEvery
    : Math.min(focusCountInCycle + (phase === 'focus' ? 1 : 0), longBreakEvery);

/** What is proposed once this phase has run to its end. */
export const afterCompleting = (timer: Timer, settings: TimerSettings) => {
  if (timer.phase !== 'focus') {
    return idle('focus', timer.focusCountInCycle);
  }
  const count = timer.focusCountInCycle + 1;
  return count >= settings.longBreakEvery
    ? idle('long_break', 0)
    : idle('short_break', count);
};

const sessionOf = (
  {phase, plannedMinutes, startedAt}: Exclude<Timer, {status: 'idle'}>,
  endedAt: string,
  completed: boolean,
) => ({phase, plannedMinutes, startedAt, endedAt, completed});

/**
 * The timer after a command, or after none. A phase whose time is up completes
 * instead: the command was aimed at it, not at the phase that follows.
 */
export const stepTimer = (
  timer: Timer,
  settings: TimerSettings,
  now: number,
  command?: TimerCommand,
): Step => {
  const left = remainingMs(timer, settings, now);
  if (timer.status === 'running' && left === 0) {
    return {
      timer: afterCompleting(timer, settings),
      session: sessionOf(timer, timer.endsAt, true),
    };
  }
  const plannedMinutes = minutesOf(timer, settings);
  const begun = {
    phase: timer.phase,
    focusCountInCycle: timer.focusCountInCycle,
    plannedMinutes,
    startedAt: timer.status === 'idle' ? iso(now) : timer.startedAt,
  };
  const abandonFor = (phase: Phase): Step => ({
    timer: idle(phase, timer.focusCountInCycle),
    session:
      timer.status !== 'idle' && plannedMinutes * MINUTE_MS - left > MINUTE_MS
        ? sessionOf(timer, iso(now), false)
        : undefined,
  });

  if (command === 'start' && timer.status !== 'running') {
    return {timer: {...begun, status: 'running', endsAt: iso(now + left)}};
  }
  if (command === 'pause' && timer.status === 'running') {
    const remainingSec = Math.ceil(left / 1000);
    return {timer: {...begun, status: 'paused', remainingSec}};
  }
  if (command === 'skip') {
    return abandonFor(timer.phase === 'focus' ? 'short_break' : 'focus');
  }
  if (command === 'reset') {
    return abandonFor(timer.phase);
  }
  // The clock was put back past the start, so the phase runs again from now.
  if (timer.status === 'running' && Date.parse(timer.endsAt) > now + left) {
    return {timer: {...timer, startedAt: iso(now), endsAt: iso(now + left)}};
  }
  return {timer};
};
