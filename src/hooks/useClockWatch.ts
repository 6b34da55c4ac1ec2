import {useLayoutEffect} from 'react';
import {watchAppActivity} from '../native/appActivity';
import {readPhoneClock} from '../native/phoneClock';
import {focusApi} from '../store/focusApi';
import {setLocalClock} from '../utils/localDays';
import {useStoreDispatch} from './useStore';

/** Takes the phone's zone and 12- or 24-hour setting at launch and on each return to the foreground. */
export const useClockWatch = () => {
  const dispatch = useStoreDispatch();
  useLayoutEffect(() => {
    const check = () => {
      if (setLocalClock(readPhoneClock())) {
        // Sessions are grouped by local day as they are read.
        dispatch(focusApi.util.invalidateTags(['Sessions']));
      }
    };
    check();
    return watchAppActivity(isActive => isActive && check());
  }, [dispatch]);
};
