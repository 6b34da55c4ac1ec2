import {timerWatchOf} from '../services/focus/TimerWatch';
import type {ServiceContext} from '../services/ServiceContext';
import {
  NEWEST_DAY,
  deleteSession,
  readDay,
  readHistoryPage,
  readWeek,
} from '../services/SessionService';
import {commandTimer, readTimer} from '../services/TimerService';
import {
  readTimerSettings,
  saveTimerSettings,
} from '../services/TimerSettingsService';
import type {
  FocusDay,
  HistoryPage,
  Timer,
  TimerCommand,
  TimerSettings,
} from '../types/focus';
import {api} from './api';
import {reading, writing} from './serviceCalls';

/** A write after which the alert may have to be set, moved or withdrawn. */
const writingTimer = <Arg, Result>(
  call: (context: ServiceContext, arg: Arg) => Promise<Result>,
) =>
  writing((context, arg: Arg) =>
    call(context, arg).finally(() => {
      timerWatchOf(context).refresh();
    }),
  );

export const focusApi = api
  .enhanceEndpoints({addTagTypes: ['Timer', 'TimerSettings', 'Sessions']})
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
        queryFn: writingTimer(commandTimer),
        invalidatesTags: ['Timer', 'Sessions'],
      }),
      saveTimerSettings: build.mutation<void, TimerSettings>({
        queryFn: writingTimer(saveTimerSettings),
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
  useFocusDayQuery,
  useFocusWeekQuery,
  useFocusHistoryInfiniteQuery,
  useCommandTimerMutation,
  useSaveTimerSettingsMutation,
  useDeleteSessionMutation,
} = focusApi;
