const HOLD_MS = 300;
const SLOP_PX = 8;

interface Rest {
  control: Element;
  x: number;
  y: number;
  since: number;
}

/**
 * A browser takes any moving finger for a scroll and cancels the gesture. As on
 * a phone, a finger that first rests on a control is left to the app instead.
 */
export const holdTouchesForDragging = () => {
  let rest: Rest | undefined;

  const handleStart = ({touches, target, timeStamp: since}: TouchEvent) => {
    const control = (target as Element).closest(
      '[role="button"], [role="checkbox"]',
    );
    rest =
      control && touches.length === 1
        ? {control, x: touches[0].clientX, y: touches[0].clientY, since}
        : undefined;
    // A touch stays with its first target, even once a list has unmounted that row.
    (target as HTMLElement).addEventListener('touchmove', handleMove, {
      passive: false,
    });
    (target as HTMLElement).addEventListener('touchend', handleEnd);
  };

  const handleMove = (event: TouchEvent) => {
    if (!rest) {
      return;
    }
    const {clientX, clientY} = event.touches[0];
    if (event.timeStamp - rest.since >= HOLD_MS) {
      event.preventDefault();
    } else if (Math.hypot(clientX - rest.x, clientY - rest.y) > SLOP_PX) {
      rest = undefined;
    }
  };

  const handleEnd = (event: TouchEvent) => {
    // Lifting the finger would click the menu that its long press opened.
    if (
      rest &&
      (!rest.control.isConnected || rest.control.closest('[inert]'))
    ) {
      event.preventDefault();
    }
    rest = undefined;
  };

  addEventListener('touchstart', handleStart, {capture: true, passive: true});
  addEventListener('touchmove', handleMove, {capture: true, passive: false});
  addEventListener('touchend', handleEnd, true);
  addEventListener('touchcancel', () => (rest = undefined), true);
  // A long press would otherwise open the browser's own menu.
  addEventListener('contextmenu', event => rest && event.preventDefault());
};
