import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {writeThemeFlag} from '../native/flags';
import {shareFile} from '../native/share';
import type {Plan} from '../services/BillingService';
import {buildExport} from '../services/DataExportService';
import type {ServiceContext} from '../services/ServiceContext';
import {
  listPlans,
  restorePurchases,
  subscribe,
} from '../services/SubscriptionService';
import {saveTheme} from '../services/ThemeService';
import {Refusal} from '../services/write';
import type {ThemePreference} from '../types/theme';
import {refreshAccess} from './accessSlice';
import {api} from './api';
import type {Store} from './createStore';
import {getDrafts} from './editorDrafts';
import {reading, writing} from './serviceCalls';
import {themeChosen} from './themeSlice';
import {dismissNotices, showToast} from './toastsSlice';

const EXPORT_FAILED_MESSAGE = "Couldn't export. Free some space and try again.";

/** As `writing`, for a call whose outcome is kept outside the query cache. */
const dispatching =
  <Arg>(
    call: (
      context: ServiceContext,
      dispatch: Store['dispatch'],
      arg: Arg,
    ) => Promise<void>,
  ) =>
  (arg: Arg, queryApi: BaseQueryApi) =>
    writing(context => call(context, queryApi.dispatch, arg))(arg, queryApi);

export const {
  usePlansQuery,
  useChooseThemeMutation,
  useSubscribeMutation,
  useRestorePurchasesMutation,
  useExportAllMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    plans: build.query<readonly Plan[], void>({
      queryFn: reading(listPlans),
      keepUnusedDataFor: 0,
    }),
    chooseTheme: build.mutation<void, ThemePreference>({
      queryFn: dispatching(async (context, dispatch, theme) => {
        await saveTheme(context, theme);
        await writeThemeFlag(theme);
        dispatch(themeChosen(theme));
      }),
    }),
    subscribe: build.mutation<void, string>({
      queryFn: dispatching(async (context, dispatch, productId) => {
        dispatch(dismissNotices());
        if (await subscribe(context, productId)) {
          await dispatch(refreshAccess());
          dispatch(showToast({message: 'Your subscription is active.'}));
        }
      }),
    }),
    restorePurchases: build.mutation<void, void>({
      queryFn: dispatching(async (context, dispatch) => {
        dispatch(dismissNotices());
        const message = (await restorePurchases(context))
          ? 'Your subscription is restored.'
          : 'No active subscription was found.';
        await dispatch(refreshAccess());
        dispatch(showToast({message}));
      }),
    }),
    exportAll: build.mutation<void, void>({
      queryFn: dispatching(async (context, dispatch) => {
        try {
          const file = await buildExport(context, dispatch(getDrafts()));
          await shareFile({name: file.name, type: 'application/json'}, write =>
            write(file.json),
          );
        } catch {
          throw new Refusal(EXPORT_FAILED_MESSAGE);
        }
      }),
    }),
  }),
});
