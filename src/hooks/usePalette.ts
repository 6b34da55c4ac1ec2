import {createContext, useContext} from 'react';
import {PALETTES} from '../theme/palettes';

export const IsDarkContext = createContext(false);

/** The colours in use, for what a class can't reach. */
export const usePalette = () => {
  const isDark = useContext(IsDarkContext);
  return {palette: PALETTES[isDark ? 'dark' : 'light'], isDark};
};
