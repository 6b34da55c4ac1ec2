import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, useEffect, useMemo, useReducer} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStoreDispatch, useStoreSelector} from '../hooks/useStore';
import {announce} from '../native/announce';
import {KEEPS_FOCUS} from '../native/browserProps';
import {KeyboardAvoidingView} from '../native/keyboard';
import {dismissToast, showToast} from '../store/toastsSlice';
import type {Toast} from '../store/toastsSlice';
import {SHADOWS} from '../theme/shadows';
import IconButton from './IconButton';
import Tappable from './Tappable';
import Typography from './Typography';

const SHOWN_MS = 5000;
// Older toasts wait behind these, and show again if the newer ones go first.
const MOST_SHOWN = 2;

interface ToastProps {
  toast: Toast;
}

const ToastBar = ({toast: {id, message, action, isKept}}: ToastProps) => {
  const dispatch = useStoreDispatch();

  const handleAction = async () => {
    dispatch(dismissToast(id));
    if ((await action?.onPress())?.error) {
      dispatch(showToast({message, action, isKept: true}));
    }
  };

  return (
    <View
      role="alert"
      // A mere notice lets taps through to what it covers.
      pointerEvents={action ? 'auto' : 'none'}
      className="min-h-12 flex-row items-center rounded-lg bg-ink"
      style={SHADOWS.raised}
      {...KEEPS_FOCUS}>
      <Typography
        tone="surface"
        numberOfLines={action && 2}
        className="mx-4 my-3 flex-1">
        {message}
      </Typography>
      {action && (
        <Tappable
          className="justify-center self-stretch px-4"
          onPress={handleAction}>
          <Typography variant="label" tone="surface" className="underline">
            {action.label}
          </Typography>
        </Tappable>
      )}
      {isKept && (
        <IconButton
          icon="close"
          tone="surface"
          label="Dismiss"
          onPress={() => dispatch(dismissToast(id))}
        />
      )}
    </View>
  );
};

/** Speaks a toast and ends it on time, wherever it is drawn. */
const ToastLife = ({toast: {id, message, isKept}}: ToastProps) => {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    announce(message);
    if (!isKept) {
      const timer = setTimeout(() => dispatch(dismissToast(id)), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, id, isKept, message]);
  return null;
};

const barsOf = (toasts: Toast[]) =>
  toasts
    .slice(-MOST_SHOWN)
    .map(toast => <ToastBar key={toast.id} toast={toast} />);

const DockContext = createContext({
  docked: [] as Toast[],
  countDock: (_change: 1 | -1) => {},
});

/** Gives toasts room of their own in a screen's layout, so that they cover none of it. */
export const ToastDock = () => {
  const {docked, countDock} = useContext(DockContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      countDock(1);
      return () => countDock(-1);
    }
  }, [countDock, isFocused]);

  return (
    isFocused &&
    docked.length > 0 && <View className="gap-2 p-2">{barsOf(docked)}</View>
  );
};

interface ToastHostProps {
  /** While a dialog or menu is open, toasts go to the top, clear of its buttons. */
  isAtTop: boolean;
  children: ReactNode;
}

/** Floats toasts over its children, unless the screen in front has a ToastDock. */
const ToastHost = ({isAtTop, children}: ToastHostProps) => {
  const toasts = useStoreSelector(state => state.toasts);
  const {top, bottom} = useSafeAreaInsets();
  const [dockCount, countDock] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );
  const isDocked = dockCount > 0 && !isAtTop;
  const dock = useMemo(
    () => ({docked: isDocked ? toasts : [], countDock}),
    [isDocked, toasts],
  );

  return (
    <DockContext.Provider value={dock}>
      {children}
      {toasts.map(toast => (
        <ToastLife key={toast.id} toast={toast} />
      ))}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}>
        {/* The foot's padding clears the tab bar. */}
        <View
          pointerEvents="box-none"
          className={`flex-1 gap-2 px-4 pb-[72px] pt-2 ${isAtTop ? 'justify-start' : 'justify-end'}`}
          style={{marginTop: top, marginBottom: bottom}}>
          {!isDocked && barsOf(toasts)}
        </View>
      </KeyboardAvoidingView>
    </DockContext.Provider>
  );
};

export default ToastHost;
