import {AppState} from 'react-native';

/** Reports each move into or out of the foreground until the result is called. */
export const watchAppActivity = (onChange: (isActive: boolean) => void) => {
  const subscription = AppState.addEventListener('change', state =>
    onChange(state === 'active'),
  );
  return () => subscription.remove();
};
