import {useCallback, useEffect, useRef} from 'react';
import type {Board} from '../../types/boards';
import type {BoardGeometry} from './BoardGeometry';

/** Gives a function to call with a card or column about to move. It is scrolled to once it has. */
export const useKeepInView = (board: Board, geometry: BoardGeometry) => {
  const movingId = useRef<string>(undefined);

  useEffect(() => {
    const id = movingId.current;
    movingId.current = undefined;
    if (!id) {
      return;
    }
    const column = board.columns.find(({cards}) =>
      cards.some(card => card.id === id),
    );
    if (column && column.cards[column.cards.length - 1].id === id) {
      // A long column draws its last tile a little later.
      geometry.scrollers.get(column.id)?.followEnd();
    } else {
      requestAnimationFrame(() => geometry.reveal(id, (column ?? board).id));
    }
  }, [board, geometry]);

  return useCallback((id: string) => {
    movingId.current = id;
  }, []);
};
