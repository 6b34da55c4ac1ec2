import {useEffect} from 'react';
import {watchAppActivity} from '../native/appActivity';
import {
  refreshAccess,
  verifyAccess,
  verifyAccessIfDue,
} from '../store/accessSlice';
import {useStoreDispatch} from './useStore';

/** Checks access at launch, on each return to the foreground and as it lapses. */
export const useAccessWatch = () => {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isWatching = true;
    const check = async (verify: typeof verifyAccessIfDue) => {
      dispatch(verify());
      const waitMs = await dispatch(refreshAccess());
      clearTimeout(timer);
      if (isWatching) {
        timer = setTimeout(() => check(verifyAccessIfDue), waitMs);
      }
    };
    const stopWatching = watchAppActivity(
      isActive => isActive && check(verifyAccess),
    );
    check(verifyAccess);
    return () => {
      isWatching = false;
      clearTimeout(timer);
      stopWatching();
    };
  }, [dispatch]);
};
