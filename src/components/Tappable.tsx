import {Pressable} from 'react-native';
import type {PressableProps} from 'react-native';
import {useAdmitTap} from './TapShield';

export interface TappableProps extends PressableProps {
  /** For a control that stays put and is tapped in runs, such as Indent: every tap counts. */
  isRepeatable?: boolean;
}

/** What every control is built on: a role, 44 points, pressed feedback, and one act for a double tap. */
const Tappable = ({
  className = '',
  isRepeatable,
  onPress,
  ...props
}: TappableProps) => {
  const admitTap = useAdmitTap();
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={event => {
        if (isRepeatable || admitTap(event)) {
          onPress?.(event);
        }
      }}
      {...props}
    />
  );
};

export default Tappable;
