export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** A tile's frame, which includes the gap around it. */
export interface TileFrame extends Frame {
  index: number;
}

const EDGE = 48;
const TOP_SPEED = 0.8;

const clamp = (value: number, low: number, high: number) =>
  Math.max(low, Math.min(value, high));

export const contains = (frame: Frame, {x, y}: Point) =>
  x >= frame.x &&
  x < frame.x + frame.width &&
  y >= frame.y &&
  y < frame.y + frame.height;

/** Height plays no part, so the whole of a column takes a drop. */
export const nearestColumn = (columns: readonly Frame[], x: number) => {
  const distances = columns.map(frame =>
    Math.abs(frame.x + frame.width / 2 - x),
  );
  return distances.indexOf(Math.min(...distances));
};

/**
 * Where a card held at `y` lands among a column's mounted tiles, and the height
 * of the gap that stands for it. `heldIndex` is -1 in any column but its own.
 */
export const findLanding = (
  list: Frame,
  tiles: readonly TileFrame[],
  y: number,
  heldIndex: number,
) => {
  const withinList = (value: number) =>
    clamp(value, list.y, list.y + list.height);
  const above = tiles
    .filter(tile => tile.y + tile.height / 2 < withinList(y))
    .pop();
  const gap = above ? above.index + 1 : (tiles[0]?.index ?? 0);
  return {
    index: heldIndex >= 0 && heldIndex < gap ? gap - 1 : gap,
    y: withinList(above ? above.y + above.height : list.y),
  };
};

/** Points a millisecond: negative near a span's start, positive near its end. */
export const edgeSpeed = (at: number, start: number, length: number) =>
  TOP_SPEED *
  (clamp((at - (start + length - EDGE)) / EDGE, 0, 1) -
    clamp((start + EDGE - at) / EDGE, 0, 1));
