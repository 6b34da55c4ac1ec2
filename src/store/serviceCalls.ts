import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {SAVE_FAILED_MESSAGE, explainFailure} from '../services/write';
import type {Failure} from './api';
import type {Store, StoreContext} from './createStore';
import {showToast} from './toastsSlice';

export const READ_FAILED_MESSAGE = "Couldn't read this from your device.";

/** `dispatch` is for a call whose outcome is also kept outside the query cache. */
type ServiceCall<Arg, Result> = (
  context: StoreContext,
  arg: Arg,
  dispatch: Store['dispatch'],
) => Promise<Result>;

const endpoint =
  (storageMessage: string, isToasted: boolean) =>
  <Arg, Result>(call: ServiceCall<Arg, Result>) =>
  async (
    arg: Arg,
    {extra, dispatch, endpoint: name}: BaseQueryApi,
  ): Promise<{data: Result} | {error: Failure}> => {
    try {
      const result = await call(extra as StoreContext, arg, dispatch);
      // RTK Query takes undefined data for a fault.
      return {data: (result ?? null) as Result};
    } catch (error) {
      const message = explainFailure(name, error, storageMessage);
      if (isToasted) {
        dispatch(showToast({message}));
      }
      return {error: {message}};
    }
  };

/** A service call as a query's `queryFn`. ReadState shows its failure. */
export const reading = endpoint(READ_FAILED_MESSAGE, false);

/** A service call as a mutation's `queryFn`. Its failure becomes a toast. */
export const writing = endpoint(SAVE_FAILED_MESSAGE, true);
