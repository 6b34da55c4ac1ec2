// A browser has only a buzz, which is too strong to stand in for a light tap.
export const tapLightly = () => {};

// Only phones' browsers vibrate.
export const signalEnd = () => {
  navigator.vibrate?.(200);
};
