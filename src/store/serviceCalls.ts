import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {ServiceContext} from '../services/ServiceContext';
import {Refusal, SAVE_FAILED_MESSAGE} from '../services/write';
import type {Failure} from './api';
import {showToast} from './toastsSlice';

export const READ_FAILED_MESSAGE = "Couldn't read this from your device.";

type ServiceCall<Arg, Result> = (
  context: ServiceContext,
  arg: Arg,
) => Promise<Result>;

const endpoint =
  (unexpectedMessage: string, isToasted: boolean) =>
  <Arg, Result>(call: ServiceCall<Arg, Result>) =>
  async (
    arg: Arg,
    {extra, dispatch}: BaseQueryApi,
  ): Promise<{data: Result} | {error: Failure}> => {
    try {
      // RTK Query takes undefined data for a fault.
      return {
        data: ((await call(extra as ServiceContext, arg)) ?? null) as Result,
      };
    } catch (error) {
      const message =
        error instanceof Refusal ? error.message : unexpectedMessage;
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
