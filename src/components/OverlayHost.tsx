import {Fragment, createContext, useState} from 'react';
import type {Dispatch, ReactNode, SetStateAction} from 'react';
import Coverable from '../native/Coverable';
import ToastHost from './ToastHost';

type Layers = Record<string, ReactNode>;

export const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(
  () => {
    throw new Error('An Overlay needs an OverlayHost above it.');
  },
);

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws dialogs and menus over the navigator, and toasts over those. They are
 * plain views: iOS can't present a Modal while another is leaving, and a Modal
 * would hide the toast of a write that failed under it.
 */
const OverlayHost = ({children}: OverlayHostProps) => {
  const [layers, setLayers] = useState<Layers>({});
  const shown = Object.entries(layers);
  return (
    <SetLayersContext.Provider value={setLayers}>
      <Coverable isCovered={shown.length > 0}>{children}</Coverable>
      {shown.map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
      <ToastHost isAtTop={shown.length > 0} />
    </SetLayersContext.Provider>
  );
};

export default OverlayHost;
