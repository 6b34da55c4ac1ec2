import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Thunk} from './createStore';

export interface Failure {
  message: string;
}

/** How a change ended. If it failed, a toast has already said why. */
export interface Outcome<Result = unknown> {
  data?: Result;
  error?: Partial<Failure>;
}

/** Each area adds its tags and endpoints in a file of its own. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  endpoints: () => ({}),
});

/** Has every screen read its data again, and forgets what no screen is showing. */
export const readAllAgain = (): Thunk => (dispatch, getState) => {
  const tags = Object.keys(getState().api.provided.tags);
  dispatch(api.util.invalidateTags(tags as never[]));
};
