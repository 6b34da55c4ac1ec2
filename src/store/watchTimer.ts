import {watchAppActivity} from '../native/appActivity';
import {offerAlerts} from '../services/focus/alertNotices';
import {reportError} from '../utils/reportError';
import type {Thunk} from './createStore';
import {focusApi} from './focusApi';
import {showToast} from './toastsSlice';

const {invalidateTags} = focusApi.util;

/** Ends phases on time until the result is called. */
export const watchTimer =
  (isActive: boolean): Thunk<() => void> =>
  (dispatch, _getState, {timerWatch}) => {
    timerWatch.start(
      {
        onChanged: () => dispatch(invalidateTags(['Timer', 'Sessions'])),
        onNotice: message => dispatch(showToast({message})),
      },
      isActive,
    );
    const unwatch = watchAppActivity(isNowActive => {
      timerWatch.setActive(isNowActive);
      // The user may have been to the phone's settings.
      dispatch(invalidateTags(['AlertAccess']));
    });
    return () => {
      unwatch();
      timerWatch.stop();
    };
  };

/**
 * Resolves to whether to explain that alerts are off. It is not a mutation: RTK Query
 * holds back every refetch while one is pending, and the system's prompt can stay open.
 */
export const prepareAlerts =
  (): Thunk<Promise<boolean>> => async (dispatch, _getState, context) => {
    const isNewlyDenied = await offerAlerts(context).catch(error => {
      // The timer runs regardless, and the next Start tries again.
      reportError('Asking to show alerts', error);
      return false;
    });
    context.timerWatch.refresh();
    dispatch(invalidateTags(['AlertAccess']));
    return isNewlyDenied;
  };
