const HOLD_MS = 300;
const SLOP_PX = 8;

/**
 * A browser takes any moving finger for a scroll and cancels the gesture. As on
 * a phone, a finger that first rests on a control is left to the app instead.
 */
export const holdTouchesForDragging = () => {
  let resting: {x: number; y: number; since: number} | undefined;

  const handleStart = ({touches, target, timeStamp}: TouchEvent) => {
    const isOnControl = (target as Element).closest('[role="button"]');
    resting =
      isOnControl && touches.length === 1
        ? {x: touches[0].clientX, y: touches[0].clientY, since: timeStamp}
        : undefined;
  };

  const handleMove = (event: TouchEvent) => {
    if (!resting) {
      return;
    }
    const {clientX, clientY} = event.touches[0];
    if (event.timeStamp - resting.since >= HOLD_MS) {
      if (event.cancelable) {
        event.preventDefault();
      }
    } else if (Math.hypot(clientX - resting.x, clientY - resting.y) > SLOP_PX) {
      resting = undefined;
    }
  };

  addEventListener('touchstart', handleStart, {capture: true, passive: true});
  addEventListener('touchmove', handleMove, {capture: true, passive: false});
  // A long press would otherwise open the browser's own menu.
  addEventListener('contextmenu', event => resting && event.preventDefault());
  addEventListener('touchend', () => (resting = undefined), true);
};
