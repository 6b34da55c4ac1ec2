import {useCallback, useEffect, useRef} from 'react';
import {announce} from '../../native/announce';
import type {Outcome} from '../../store/api';
import type {CardPlace, Column} from '../../types/boards';
import {stepCard} from '../../utils/cardSteps';
import type {CardStep} from '../../utils/cardSteps';

/** Moves a card by one step for a screen reader, and says where it went. */
export const useCardSteps = (
  columns: Column[],
  onMove: (cardId: string, place: CardPlace) => Promise<Outcome>,
) => {
  // Read through a ref, so that a move gives no tile a new handler.
  const latest = useRef(columns);
  useEffect(() => {
    latest.current = columns;
  });

  return useCallback(
    async (cardId: string, step: CardStep) => {
      const to = stepCard(latest.current, cardId, step);
      if (!to) {
        announce("The card can't move further that way.");
        return;
      }
      const {column, index} = to;
      if (!(await onMove(cardId, {columnId: column.id, index})).error) {
        announce(`Moved to ${column.name}, position ${index + 1}`);
      }
    },
    [onMove],
  );
};
