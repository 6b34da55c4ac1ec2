import {useState} from 'react';
import {createPace} from '../utils/pace';
import type {Pace} from '../utils/pace';

/** Work that ends sooner than this shows no dialog, which would only flash. */
const QUIET_MS = 150;

export interface TaskProgress {
  title: string;
  fraction: number;
  onCancel(): void;
}

/**
 * Runs work that may be long, and gives ProgressModal's props while it lasts.
 * After Cancel, the task's pace rejects with Cancelled, and so does `run`.
 */
export const useLongTask = () => {
  const [progress, setProgress] = useState<TaskProgress>();

  const run = async <Result>(
    title: string,
    task: (pace: Pace) => Promise<Result>,
  ): Promise<Result> => {
    const controller = new AbortController();
    const onCancel = () => controller.abort();
    const timer = setTimeout(
      () => setProgress({title, fraction: 0, onCancel}),
      QUIET_MS,
    );
    // Whole percents, so that most steps render nothing.
    const onProgress = (exact: number) => {
      const fraction = Math.floor(100 * exact) / 100;
      setProgress(shown =>
        shown && shown.fraction !== fraction ? {...shown, fraction} : shown,
      );
    };
    try {
      return await task(createPace({onProgress, signal: controller.signal}));
    } finally {
      clearTimeout(timer);
      setProgress(undefined);
    }
  };

  return {progress, run};
};
