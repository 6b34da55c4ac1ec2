import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

export interface Failure {
  message: string;
}

/** Each area adds its tags and endpoints in a file of its own. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  endpoints: () => ({}),
});
