import {useEffect} from 'react';
import {AppState} from 'react-native';
import {refreshAccess} from '../store/accessSlice';
import {useStoreDispatch} from './useStore';

/** Recomputes access on each return to the foreground and as it lapses. */
export const useAccessWatch = () => {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isWatching = true;
    const check = async () => {
      const waitMs = await dispatch(refreshAccess());
      clearTimeout(timer);
      if (isWatching) {
        timer = setTimeout(check, waitMs);
      }
    };
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        check();
      }
    });
    check();
    return () => {
      isWatching = false;
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
};
