import {useEffectEvent, useLayoutEffect} from 'react';
import type {SlidingLayerProps} from './SlidingLayer';

/** In a browser no screen slides, so this one doesn't either. */
const SlidingLayer = ({
  isShown,
  under,
  onHidden,
  children,
}: SlidingLayerProps) => {
  const handleHidden = useEffectEvent(onHidden);
  useLayoutEffect(() => {
    if (!isShown) {
      handleHidden();
    }
  }, [isShown]);

  return (
    <>
      <div
        aria-hidden={isShown || undefined}
        className={`flex min-h-0 flex-1 flex-col ${isShown ? 'invisible' : ''}`}>
        {under}
      </div>
      <div
        aria-hidden={!isShown || undefined}
        className={`absolute inset-0 flex flex-col ${isShown ? '' : 'invisible'}`}>
        {children}
      </div>
    </>
  );
};

export default SlidingLayer;
