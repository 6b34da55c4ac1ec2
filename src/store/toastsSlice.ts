import {createSlice, nanoid} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

const DEFAULT_DURATION_MS = 5000;

export interface Toast {
  id: string;
  message: string;
  durationMs: number;
  action?: {label: string; onPress(): unknown};
}

type ToastRequest = Pick<Toast, 'message' | 'action'> & {durationMs?: number};

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    showToast: {
      prepare: (request: ToastRequest) => ({
        payload: {id: nanoid(), durationMs: DEFAULT_DURATION_MS, ...request},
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
