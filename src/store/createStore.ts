import {combineSlices, configureStore} from '@reduxjs/toolkit';
import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {ServiceContext} from '../services/ServiceContext';
import {accessSlice} from './accessSlice';
import {api} from './api';
import {editorSlice} from './editorSlice';
import {themeSlice} from './themeSlice';
import {showToast, toastsSlice} from './toastsSlice';

const reducer = combineSlices(
  api,
  accessSlice,
  editorSlice,
  themeSlice,
  toastsSlice,
);

export type StoreState = ReturnType<typeof reducer>;

export const createStore = (
  context: ServiceContext,
  preloadedState?: Partial<StoreState>,
) =>
  configureStore({
    reducer,
    preloadedState,
    middleware: getDefaults =>
      getDefaults({
        thunk: {extraArgument: context},
        // A toast's action is a callback.
        serializableCheck: {
          ignoredActions: [showToast.type],
          ignoredPaths: [toastsSlice.name],
        },
      }).concat(api.middleware),
  });

export type Store = ReturnType<typeof createStore>;

export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  ServiceContext,
  UnknownAction
>;
