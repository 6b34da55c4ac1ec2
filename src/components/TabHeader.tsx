import type {ReactNode} from 'react';
import {useIsReadOnly} from '../hooks/useStore';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import ReadOnlyBanner from './ReadOnlyBanner';
import Typography from './Typography';

interface TabHeaderProps {
  title: string;
  /** The plus button, which read-only mode hides. */
  add?: {label: string; onPress(): void};
  /** Other buttons that add something, shown before the plus. */
  children?: ReactNode;
}

const TabHeader = ({title, add, children}: TabHeaderProps) => {
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <HeaderBar>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          className="flex-1 px-2.5">
          {title}
        </Typography>
        {!isReadOnly && children}
        {add && !isReadOnly && (
          <IconButton
            icon="plus"
            tone="accent"
            label={add.label}
            onPress={add.onPress}
          />
        )}
      </HeaderBar>
      {isReadOnly && <ReadOnlyBanner />}
    </>
  );
};

export default TabHeader;
