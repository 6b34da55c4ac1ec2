import {useRef} from 'react';

/** Ignores calls while one is under way, so that a double tap acts once. */
export const useSingleFlight = (task: () => unknown) => {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
};
