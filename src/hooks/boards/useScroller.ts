import {useEffect, useState} from 'react';
import type {BoardGeometry} from './BoardGeometry';
import {Scroller} from './Scroller';
import type {Axis} from './Scroller';

/** The scroller of a board or column, which a drag finds by that id. */
export const useScroller = (
  geometry: BoardGeometry,
  id: string,
  axis: Axis,
  scrollTo: (offset: number) => void,
) => {
  const [scroller] = useState(() => new Scroller(axis, scrollTo));
  useEffect(() => {
    geometry.scrollers.set(id, scroller);
    return () => {
      geometry.scrollers.delete(id);
    };
  }, [geometry, id, scroller]);
  return scroller;
};
