import {readLastTab, saveLastTab} from '../services/settings/AppStateService';
import {reportError} from '../utils/reportError';
import {api} from './api';
import type {Thunk} from './createStore';
import {reading} from './serviceCalls';

const tabsApi = api.injectEndpoints({
  endpoints: build => ({
    lastTab: build.query<string | null, void>({
      queryFn: reading(readLastTab),
    }),
  }),
});

export const {useLastTabQuery} = tabsApi;

/** Launch waits for this, so that the first screen is drawn in one pass. */
export const loadLastTab = () => tabsApi.endpoints.lastTab.initiate();

/** A failure is only logged: nobody asked for this write, and no text depends on it. */
export const rememberTab =
  (name: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, context) => {
    try {
      // A tab also gains focus at launch and whenever a screen over it closes.
      if ((await readLastTab(context)) !== name) {
        await saveLastTab(context, name);
        dispatch(
          tabsApi.util.updateQueryData('lastTab', undefined, () => name),
        );
      }
    } catch (error) {
      reportError('Remembering the tab', error);
    }
  };
