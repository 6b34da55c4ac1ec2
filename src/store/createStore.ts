import {combineSlices, configureStore} from '@reduxjs/toolkit';
import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {TimerWatch} from '../services/focus/TimerWatch';
import type {ServiceContext} from '../services/ServiceContext';
import {accessSlice} from './accessSlice';
import {api} from './api';
import {createEditing} from './editorDrafts';
import type {Editing} from './editorDrafts';
import {themeSlice} from './themeSlice';
import {showToast, toastsSlice} from './toastsSlice';

const reducer = combineSlices(api, accessSlice, themeSlice, toastsSlice);

export type StoreState = ReturnType<typeof reducer>;

/** What thunks and endpoints are given: the services' context, and what outlives every screen. */
export type StoreContext = ServiceContext & Editing & {timerWatch: TimerWatch};

export const createStore = (
  context: ServiceContext,
  preloadedState?: Partial<StoreState>,
) => {
  // The drafts report to the store, and the store's thunks use the drafts.
  const dispatch = (action: UnknownAction): void => {
    store.dispatch(action);
  };
  const extraArgument: StoreContext = {
    ...context,
    ...createEditing(context, dispatch),
    timerWatch: new TimerWatch(context),
  };
  const store = configureStore({
    reducer,
    preloadedState,
    middleware: getDefaults =>
      getDefaults({
        thunk: {extraArgument},
        // A toast's action is a callback.
        serializableCheck: {
          ignoredActions: [showToast.type],
          ignoredPaths: [toastsSlice.name],
        },
      }).concat(api.middleware),
  });
  return store;
};

export type Store = ReturnType<typeof createStore>;

export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  StoreContext,
  UnknownAction
>;
