import {useEffect, useRef} from 'react';
import type {ReactNode} from 'react';

interface CoverableProps {
  isCovered: boolean;
  children: ReactNode;
}

const Coverable = ({isCovered, children}: CoverableProps) => {
  const opener = useRef<HTMLElement | null>(null);

  // Someone at a keyboard goes on from the button that opened the overlay.
  useEffect(() => {
    if (!isCovered && document.activeElement === document.body) {
      opener.current?.focus({preventScroll: true});
    }
  }, [isCovered]);

  return (
    <div
      className="flex min-h-0 flex-1 flex-col"
      aria-hidden={isCovered || undefined}
      inert={isCovered}
      onFocus={({target}) => {
        opener.current = target.matches('button:focus-visible') ? target : null;
      }}>
      {children}
    </div>
  );
};

export default Coverable;
