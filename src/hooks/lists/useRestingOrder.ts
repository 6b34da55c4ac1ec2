import {useCallback, useEffect, useMemo, useState} from 'react';
import type {ChecklistItem} from '../../types/checklists';

const REST_MS = 1000;
const NONE: ReadonlyMap<string, boolean> = new Map();

/**
 * A list's open items, then its done ones. Call `rest` as one is tapped: no row
 * moves until the taps have stopped, so each lands on the row that it was aimed at.
 */
export const useRestingOrder = (items: ChecklistItem[]) => {
  // Whether each tapped item was done before the taps began.
  const [wasDone, setWasDone] = useState(NONE);

  useEffect(() => {
    if (wasDone.size > 0) {
      const timer = setTimeout(() => setWasDone(NONE), REST_MS);
      return () => clearTimeout(timer);
    }
  }, [wasDone]);

  const ordered = useMemo(() => {
    const isSunk = ({id, done}: ChecklistItem) => wasDone.get(id) ?? done;
    return [...items.filter(item => !isSunk(item)), ...items.filter(isSunk)];
  }, [items, wasDone]);

  const rest = useCallback(
    ({id, done}: ChecklistItem) =>
      setWasDone(earlier => new Map([[id, done], ...earlier])),
    [],
  );

  return {ordered, rest};
};
