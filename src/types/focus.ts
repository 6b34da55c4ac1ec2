import {z} from 'zod';

export type Phase = 'focus' | 'short_break' | 'long_break';

export const PHASE_LABELS: Record<Phase, string> = {
  focus: 'Focus',
  short_break: 'Short break',
  long_break: 'Long break',
};

/** Fixed at Start, so that pauses and changed settings can't falsify a session. */
interface Begun {
  startedAt: string;
  plannedMinutes: number;
}

export type Timer = {phase: Phase; focusCountInCycle: number} & (
  | {status: 'idle'}
  | ({status: 'running'; endsAt: string} & Begun)
  | ({status: 'paused'; remainingSec: number} & Begun)
);

export const timerCommandSchema = z.enum(['start', 'pause', 'skip', 'reset']);
export type TimerCommand = z.infer<typeof timerCommandSchema>;

export interface FocusSession extends Begun {
  id: string;
  phase: Phase;
  endedAt: string;
  completed: boolean;
}

export type CompletedSession = Omit<FocusSession, 'completed'>;

export interface FocusDay {
  /** A local YYYY-MM-DD. */
  day: string;
  sessions: CompletedSession[];
  focusCount: number;
  focusMinutes: number;
}

export interface HistoryPage {
  days: FocusDay[];
  /** The day to read on from, if anything is older. */
  earlierDay: string | null;
}

/** Whether the system will alert at the end of a phase, and how punctually. */
export type AlertAccess = 'exact' | 'inexact' | 'denied';
export type AlertLimit = Exclude<AlertAccess, 'exact'>;

export interface PhaseAlert {
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  isAudible: boolean;
}

// Number pads type full-width, Arabic or Persian digits in some languages. In
// each of those sets the last four bits are the digit's value.
const withPlainDigits = (text: string) =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );

const wholeNumber = (min: number, max: number) => {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.preprocess(
    input => {
      const text = withPlainDigits(String(input)).trim();
      return /^\d+$/.test(text) ? Number(text) : NaN;
    },
    z.number({error}).min(min, {error}).max(max, {error}),
  );
};

/** Takes each number as a number or as typed. */
export const timerSettingsSchema = z.object({
  focusMin: wholeNumber(1, 90),
  shortBreakMin: wholeNumber(1, 60),
  longBreakMin: wholeNumber(1, 60),
  longBreakEvery: wholeNumber(2, 12),
  chimeOn: z.boolean(),
});

export type TimerSettings = z.output<typeof timerSettingsSchema>;
