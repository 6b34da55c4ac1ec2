const LONGEST_WAIT_MS = 8000;

export interface Repeater {
  /** Starts again from the shortest wait. */
  restart(): void;
  /** Does nothing if it is already running. */
  start(): void;
  stop(): void;
}

/** Runs a task after `firstWaitMs`, then at doubling intervals until stopped. */
export const createRepeater = (
  firstWaitMs: number,
  task: () => void,
): Repeater => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const runAfter = (waitMs: number) => {
    timer = setTimeout(() => {
      runAfter(Math.min(waitMs * 2, LONGEST_WAIT_MS));
      task();
    }, waitMs);
  };
  const stop = () => {
    clearTimeout(timer);
    timer = undefined;
  };
  return {
    restart: () => {
      stop();
      runAfter(firstWaitMs);
    },
    start: () => {
      if (timer === undefined) {
        runAfter(firstWaitMs);
      }
    },
    stop,
  };
};
