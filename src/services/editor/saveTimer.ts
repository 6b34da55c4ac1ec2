const PAUSE_MS = 1000;
const UNBROKEN_MS = 2000;

/** Calls `save` after a pause in the edits, or regularly when there is none. */
export const createSaveTimer = (save: () => void) => {
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: typeof pause;
  const cancel = () => {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
  };
  const fire = () => {
    cancel();
    save();
  };
  return {
    cancel,
    noteEdit: () => {
      clearTimeout(pause);
      pause = setTimeout(fire, PAUSE_MS);
      deadline ??= setTimeout(fire, UNBROKEN_MS);
    },
  };
};
