import {useContext, useId, useLayoutEffect} from 'react';
import type {ReactNode} from 'react';
import {SetLayersContext} from './OverlayHost';

interface OverlayProps {
  children: ReactNode;
}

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
