/** How long work may hold the thread before taps and drawing get a turn. */
const STRETCH_MS = 30;

/** The user stopped the work. This is no failure, so nothing is said or logged. */
export class Cancelled extends Error {}

/** Long work awaits this between its steps, with the share done, from 0 to 1. */
export type Pace = (fraction: number) => Promise<void>;

export interface PaceOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
  /** Less than the usual, for work that runs while the user types. */
  stretchMs?: number;
}

/** The pace reports progress, lets the screen run, and rejects with Cancelled. */
export const createPace = ({
  onProgress,
  signal,
  stretchMs = STRETCH_MS,
}: PaceOptions = {}): Pace => {
  let restedAt = Date.now();
  return async fraction => {
    if (Math.abs(Date.now() - restedAt) >= stretchMs) {
      onProgress?.(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      restedAt = Date.now();
    }
    if (signal?.aborted) {
      throw new Cancelled();
    }
  };
};

/** The pace of one stage of some work, which moves the whole from `from` to `to`. */
export const stageOf =
  (pace: Pace, from: number, to: number): Pace =>
  fraction =>
    pace(from + fraction * (to - from));
