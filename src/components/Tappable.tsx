import {Pressable} from 'react-native';
import type {PressableProps} from 'react-native';

/** What every control is built on: a role, 44 points and pressed feedback. */
const Tappable = ({className = '', ...props}: PressableProps) => (
  <Pressable
    role="button"
    className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
    {...props}
  />
);

export default Tappable;
