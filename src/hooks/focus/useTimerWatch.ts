import {useEffect} from 'react';
import {AppState} from 'react-native';
import {watchTimer} from '../../store/watchTimer';
import {useStoreDispatch} from '../useStore';

/** Mounted above the screens, so that a phase ends whichever one is open. */
export const useTimerWatch = () => {
  const dispatch = useStoreDispatch();
  useEffect(
    () => dispatch(watchTimer(AppState.currentState !== 'background')),
    [dispatch],
  );
};
