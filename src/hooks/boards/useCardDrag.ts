import {useEffect, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import type {Board, CardPlace, CardSummary, Column} from '../../types/boards';
import {
  contains,
  edgeSpeed,
  findLanding,
  nearestColumn,
} from '../../utils/cardDrop';
import type {Point} from '../../utils/cardDrop';
import type {BoardGeometry} from './BoardGeometry';

const HOLD_MS = 300;
const SLOP = 12;
const LONGEST_FRAME_MS = 50;
const CLICK_AFTER_DROP_MS = 250;
// The bands at the board's head and foot that hold its buttons, and never a card.
// On a phone, a hold that began there would cancel a slow press.
const BUTTON_BANDS = {top: -62, bottom: -62};

export interface HeldCard {
  card: CardSummary;
  column: Column;
  index: number;
  width: number;
  /** From the tile's corner to the finger. */
  grip: Point;
}

/** What lies under a point of the board, in the window's coordinates. */
const survey = async (geometry: BoardGeometry, board: Board, at: Point) => {
  const [frame, ...lists] = await Promise.all(
    [board, ...board.columns].map(({id}) => geometry.measure(id)),
  );
  const point = {x: frame.x + at.x, y: frame.y + at.y};
  const nearest = nearestColumn(lists, point.x);
  const column = board.columns[nearest];
  const tiles = await geometry.measureTiles(column);
  return {frame, point, column, list: lists[nearest], tiles};
};

/**
 * Hold a card, carry it and let go. The gesture belongs to the board, since a
 * tile is unmounted when its column scrolls far enough.
 */
export const useCardDrag = (
  board: Board,
  geometry: BoardGeometry,
  isEnabled: boolean,
  onMove: (cardId: string, place: CardPlace) => void,
) => {
  const [held, setHeld] = useState<HeldCard>();
  const finger = useSharedValue<Point>({x: 0, y: 0});
  const marker = useSharedValue<Point | null>(null);
  const latest = useRef({board, onMove});
  useEffect(() => {
    latest.current = {board, onMove};
  });

  const drag = useMemo(() => {
    let at: Point = {x: 0, y: 0};
    let state: 'held' | 'dropped' | 'cancelled' = 'cancelled';
    let endedAt = 0;
    const look = () => survey(geometry, latest.current.board, at);

    const carry = async (lifted: HeldCard) => {
      const start = at;
      let isCarried = false;
      for (let before = Date.now(); state !== 'cancelled';) {
        const isDropped = state === 'dropped';
        const {frame, point, column, list, tiles} = await look();
        const heldIndex = column.id === lifted.column.id ? lifted.index : -1;
        const {index, y} = findLanding(list, tiles, point.y, heldIndex);
        // A card that is only held stays put, even at an edge.
        isCarried ||= Math.hypot(at.x - start.x, at.y - start.y) > SLOP;
        if (isDropped) {
          if (isCarried && index !== heldIndex) {
            latest.current.onMove(lifted.card.id, {columnId: column.id, index});
          }
          return;
        }
        const elapsed = Math.min(Date.now() - before, LONGEST_FRAME_MS);
        before = Date.now();
        if (isCarried) {
          marker.set({x: list.x - frame.x, y: y - frame.y});
          geometry.scrollers
            .get(latest.current.board.id)
            ?.push(elapsed * edgeSpeed(point.x, frame.x, frame.width));
          geometry.scrollers
            .get(column.id)
            ?.push(elapsed * edgeSpeed(point.y, list.y, list.height));
        }
        await new Promise(requestAnimationFrame);
      }
    };

    const lift = async () => {
      const {point, column, list, tiles} = await look();
      const tile = tiles.find(frame => contains(frame, point));
      if (tile && contains(list, point)) {
        const {index, width} = tile;
        const grip = {x: point.x - tile.x, y: point.y - tile.y};
        const lifted = {card: column.cards[index], column, index, width, grip};
        marker.set(null);
        setHeld(lifted);
        await carry(lifted);
        setHeld(undefined);
      }
    };

    // Babel would make worklets of plain callbacks, each with a copy of `state`.
    const touch = {
      follow: ({x, y}: Point) => {
        at = {x, y};
        finger.set(at);
      },
      start: (point: Point) => {
        state = 'held';
        touch.follow(point);
        lift();
      },
      end: (_point: Point, isReleased: boolean) => {
        state = isReleased ? 'dropped' : 'cancelled';
        endedAt = Date.now();
      },
    };

    return {
      gesture: Gesture.Pan()
        .enabled(isEnabled)
        .runOnJS(true)
        .maxPointers(1)
        .hitSlop(BUTTON_BANDS)
        .activateAfterLongPress(HOLD_MS)
        .onStart(touch.start)
        .onUpdate(touch.follow)
        .onEnd(touch.end),
      cancel: () => {
        state = 'cancelled';
      },
      /** A browser follows a mouse's drop with a click on the tile. */
      isJustDropped: () =>
        state === 'held' ||
        Math.abs(Date.now() - endedAt) < CLICK_AFTER_DROP_MS,
    };
  }, [finger, geometry, isEnabled, marker]);

  useEffect(() => drag.cancel, [drag]);

  return {...drag, held, finger, marker};
};
