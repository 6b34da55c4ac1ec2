import {useEffect} from 'react';
import {View} from 'react-native';
import {useStoreDispatch} from '../hooks/useStore';
import {announce} from '../native/announce';
import {dismissToast} from '../store/toastsSlice';
import type {Toast} from '../store/toastsSlice';
import {SHADOWS} from '../theme/shadows';
import Tappable from './Tappable';
import Typography from './Typography';

const SHOWN_MS = 5000;

interface ToastBarProps {
  toast: Toast;
}

const ToastBar = ({toast}: ToastBarProps) => {
  const {id, message, action} = toast;
  const dispatch = useStoreDispatch();

  useEffect(() => {
    announce(message);
    const timer = setTimeout(() => dispatch(dismissToast(id)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id, message]);

  return (
    <View
      role="alert"
      // A mere notice lets taps through to what it covers.
      pointerEvents={action ? 'auto' : 'none'}
      className="min-h-12 flex-row items-center rounded-lg bg-ink"
      style={SHADOWS.raised}>
      <Typography
        tone="surface"
        numberOfLines={action && 2}
        className="mx-4 my-3 flex-1">
        {message}
      </Typography>
      {action && (
        <Tappable
          className="justify-center self-stretch px-4"
          onPress={() => {
            dispatch(dismissToast(id));
            action.onPress();
          }}>
          <Typography variant="label" tone="surface" className="underline">
            {action.label}
          </Typography>
        </Tappable>
      )}
    </View>
  );
};

export default ToastBar;
