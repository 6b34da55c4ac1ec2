import {readAlertAccess} from '../native/alerts';
import {
  NEWEST_DAY,
  deleteSession,
  readDay,
  readHistoryPage,
  readWeek,
} from '../services/focus/SessionService';
import {commandTimer, readTimer} from '../services/focus/TimerService';
import {
  readTimerSettings,
  saveTimerSettings,
} from '../services/focus/TimerSettingsService';
import type {
  AlertAccess,
  FocusDay,
  HistoryPage,
  Timer,
  TimerCommand,
  TimerSettings,
} from '../types/focus';
import {api} from './api';
import {reading, writing} from './serviceCalls';

export const focusApi = api
  .enhanceEndpoints({
    addTagTypes: ['Timer', 'TimerSettings', 'Sessions', 'AlertAccess'],
  })
  .injectEndpoints({
    endpoints: build => ({
      timer: build.query<Timer, void>({
        queryFn: reading(readTimer),
        providesTags: ['Timer'],
      }),
      timerSettings: build.query<TimerSettings, void>({
        queryFn: reading(readTimerSettings),
        providesTags: ['TimerSettings'],
      }),
      alertAccess: build.query<AlertAccess, void>({
        queryFn: reading(readAlertAccess),
        providesTags: ['AlertAccess'],
      }),
      focusDay: build.query<FocusDay, string>({
        queryFn: reading(readDay),
        providesTags: ['Sessions'],
      }),
      focusWeek: build.query<FocusDay[], string>({
        queryFn: reading(readWeek),
        providesTags: ['Sessions'],
        keepUnusedDataFor: 0,
      }),
      focusHistory: build.infiniteQuery<HistoryPage, void, string>({
        infiniteQueryOptions: {
          initialPageParam: NEWEST_DAY,
          getNextPageParam: page => page.earlierDay,
        },
        queryFn: reading((context, {pageParam}) =>
          readHistoryPage(context, pageParam),
        ),
        providesTags: ['Sessions'],
        keepUnusedDataFor: 0,
      }),
      commandTimer: build.mutation<void, TimerCommand>({
        queryFn: writing(async (context, command) => {
          await commandTimer(context, command);
          context.timerWatch.refresh();
        }),
        invalidatesTags: ['Timer', 'Sessions'],
      }),
      saveTimerSettings: build.mutation<void, TimerSettings>({
        queryFn: writing(async (context, settings) => {
          await saveTimerSettings(context, settings);
          context.timerWatch.refresh();
        }),
        invalidatesTags: ['TimerSettings'],
      }),
      deleteSession: build.mutation<void, string>({
        queryFn: writing(deleteSession),
        invalidatesTags: ['Sessions'],
      }),
    }),
  });

export const {
  useTimerQuery,
  useTimerSettingsQuery,
  useAlertAccessQuery,
  useFocusDayQuery,
  useFocusWeekQuery,
  useFocusHistoryInfiniteQuery,
  useCommandTimerMutation,
  useSaveTimerSettingsMutation,
  useDeleteSessionMutation,
} = focusApi;
