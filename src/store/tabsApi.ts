import {readLastTab, saveLastTab} from '../services/settings/AppStateService';
import {reportError} from '../utils/reportError';
import {api} from './api';
import type {Thunk} from './createStore';
import {reading} from './serviceCalls';

export const {useLastTabQuery} = api.injectEndpoints({
  endpoints: build => ({
    lastTab: build.query<string | null, void>({
      queryFn: reading(readLastTab),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** A failure is only logged: nobody asked for this write, and no text depends on it. */
export const rememberTab =
  (name: string): Thunk<Promise<void>> =>
  async (_dispatch, _getState, context) => {
    try {
      // A tab also gains focus at launch and whenever a screen over it closes.
      if ((await readLastTab(context)) !== name) {
        await saveLastTab(context, name);
      }
    } catch (error) {
      reportError('Remembering the tab', error);
    }
  };
