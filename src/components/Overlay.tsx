import {
  Fragment,
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import type {Dispatch, ReactNode, SetStateAction} from 'react';
import Coverable from '../native/Coverable';
import TapShield from './TapShield';
import ToastHost from './ToastHost';

type Layers = Record<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('An Overlay needs an OverlayHost above it.');
});

interface OverlayProps {
  children: ReactNode;
}

/**
 * Draws dialogs and menus over the navigator, and toasts over those. They are
 * plain views: iOS can't present a Modal while another is leaving, and a Modal
 * would hide the toast of a write that failed under it.
 */
export const OverlayHost = ({children}: OverlayProps) => {
  const [layers, setLayers] = useState<Layers>({});
  const shown = Object.entries(layers);
  return (
    <SetLayersContext.Provider value={setLayers}>
      <TapShield>
        <ToastHost isAtTop={shown.length > 0}>
          <Coverable isCovered={shown.length > 0}>{children}</Coverable>
          {shown.map(([id, layer]) => (
            <Fragment key={id}>{layer}</Fragment>
          ))}
        </ToastHost>
      </TapShield>
    </SetLayersContext.Provider>
  );
};

/** Shows its children in the OverlayHost, outside the screen's navigation context. */
const Overlay = ({children}: OverlayProps) => {
  const id = useId();
  const setLayers = useContext(SetLayersContext);

  useLayoutEffect(() => {
    setLayers(layers => ({...layers, [id]: children}));
  }, [children, id, setLayers]);

  useLayoutEffect(
    () => () => setLayers(({[id]: _closed, ...others}) => others),
    [id, setLayers],
  );

  return null;
};

export default Overlay;
