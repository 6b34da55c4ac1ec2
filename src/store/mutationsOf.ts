import type {ServiceContext} from '../services/ServiceContext';
import {writing} from './serviceCalls';

/**
 * Defines mutations that invalidate `tags`. Each takes the list of its service's
 * own arguments, after the context.
 */
export const mutationsOf =
  <Tag extends string>(tags: readonly Tag[]) =>
  <Args extends unknown[], Result>(
    call: (context: ServiceContext, ...args: Args) => Promise<Result>,
  ) => ({
    queryFn: writing((context, args: Args) => call(context, ...args)),
    invalidatesTags: tags,
  });
