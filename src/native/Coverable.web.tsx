import type {ReactNode} from 'react';

interface CoverableProps {
  isCovered: boolean;
  children: ReactNode;
}

const Coverable = ({isCovered, children}: CoverableProps) => (
  <div
    className="flex min-h-0 flex-1 flex-col"
    aria-hidden={isCovered || undefined}
    inert={isCovered}>
    {children}
  </div>
);

export default Coverable;
