import {watchAppActivity} from '../native/appActivity';
import {offerAlerts} from '../services/focus/alertNotices';
import {timerWatchOf} from '../services/focus/TimerWatch';
import {SAVE_FAILED_MESSAGE} from '../services/write';
import type {AlertLimit} from '../types/focus';
import type {Thunk} from './createStore';
import {focusApi} from './focusApi';
import {showToast} from './toastsSlice';

/** Ends phases on time until the result is called. */
export const watchTimer =
  (isActive: boolean): Thunk<() => void> =>
  (dispatch, _getState, context) => {
    const watch = timerWatchOf(context);
    watch.start(
      {
        onCompleted: () =>
          dispatch(focusApi.util.invalidateTags(['Timer', 'Sessions'])),
        onSaveFailed: () => dispatch(showToast({message: SAVE_FAILED_MESSAGE})),
      },
      isActive,
    );
    const unwatch = watchAppActivity(isNowActive =>
      watch.setActive(isNowActive),
    );
    return () => {
      unwatch();
      watch.stop();
    };
  };

// Not a mutation: RTK Query holds back every refetch while one is pending, and
// the system's prompt can stay open.
export const prepareAlerts =
  (): Thunk<Promise<AlertLimit | null>> =>
  async (_dispatch, _getState, context) => {
    // The timer runs regardless, and the next Start tries again.
    const limit = await offerAlerts(context).catch(() => null);
    timerWatchOf(context).refresh();
    return limit;
  };
