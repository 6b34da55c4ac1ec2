import {createSlice, nanoid} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Outcome} from './api';

export interface Toast {
  id: string;
  message: string;
  /** Return the mutation's outcome from `onPress`: the toast stays if it failed. */
  action?: {label: string; onPress(): Promise<Outcome> | void};
  /** Its action has failed, so it waits for another try or to be closed. */
  isKept?: boolean;
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    showToast: {
      prepare: (request: Omit<Toast, 'id'>) => ({
        payload: {id: nanoid(), ...request},
      }),
      // A repeated notice replaces itself, but each Undo stands on its own.
      reducer: (toasts, {payload}: PayloadAction<Toast>) => [
        ...toasts.filter(
          toast => toast.action || toast.message !== payload.message,
        ),
        payload,
      ],
    },
    dismissToast: (toasts, {payload: id}: PayloadAction<string>) =>
      toasts.filter(toast => toast.id !== id),
    /** For a new attempt, whose outcome may contradict the last. Undo stays. */
    dismissNotices: toasts => toasts.filter(toast => toast.action),
  },
});

export const {showToast, dismissToast, dismissNotices} = toastsSlice.actions;
