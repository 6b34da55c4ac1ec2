import {writeThemeFlag} from '../native/flags';
import {readLastExportTime} from '../services/settings/AppStateService';
import type {Plan} from '../services/settings/BillingService';
import {
  listPlans,
  restorePurchases,
  subscribe,
} from '../services/settings/SubscriptionService';
import {saveTheme} from '../services/settings/ThemeService';
import type {ThemePreference} from '../types/theme';
import {refreshAccess} from './accessSlice';
import {api} from './api';
import {reading, writing} from './serviceCalls';
import {themeChosen} from './themeSlice';
import {dismissNotices, showToast} from './toastsSlice';

export const settingsApi = api
  .enhanceEndpoints({addTagTypes: ['LastExport']})
  .injectEndpoints({
    endpoints: build => ({
      plans: build.query<readonly Plan[], void>({
        queryFn: reading(listPlans),
        keepUnusedDataFor: 0,
      }),
      lastExportTime: build.query<string | null, void>({
        queryFn: reading(readLastExportTime),
        providesTags: ['LastExport'],
      }),
      chooseTheme: build.mutation<void, ThemePreference>({
        queryFn: writing(async (context, theme: ThemePreference, dispatch) => {
          await saveTheme(context, theme);
          dispatch(themeChosen(theme));
          await writeThemeFlag(theme);
        }),
      }),
      subscribe: build.mutation<void, string>({
        queryFn: writing(async (context, productId: string, dispatch) => {
          dispatch(dismissNotices());
          if (await subscribe(context, productId)) {
            await dispatch(refreshAccess());
            dispatch(showToast({message: 'Your subscription is active.'}));
          }
        }),
      }),
      restorePurchases: build.mutation<void, void>({
        queryFn: writing(async (context, _: void, dispatch) => {
          dispatch(dismissNotices());
          const message = (await restorePurchases(context))
            ? 'Your subscription is restored.'
            : 'No active subscription was found.';
          await dispatch(refreshAccess());
          dispatch(showToast({message}));
        }),
      }),
    }),
  });

export const {
  usePlansQuery,
  useLastExportTimeQuery,
  useChooseThemeMutation,
  useSubscribeMutation,
  useRestorePurchasesMutation,
} = settingsApi;
