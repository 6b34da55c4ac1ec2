import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {readAccess} from '../services/AccessService';
import type {Access} from '../services/AccessService';
import type {Thunk} from './createStore';

// Timers ignore changes to the device's clock, so none is trusted for long.
const LONGEST_WAIT_MS = 60_000;

const initialState: Access = {status: 'trial', endsAt: null};

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    accessRead: (access, {payload}: PayloadAction<Access>) => {
      Object.assign(access, payload);
    },
  },
});

/** Recomputes access, and resolves to the milliseconds until it is next due. */
export const refreshAccess =
  (): Thunk<Promise<number>> => async (dispatch, _getState, context) => {
    try {
      const access = await readAccess(context);
      dispatch(accessSlice.actions.accessRead(access));
      const untilLapse = (access.endsAt ?? Infinity) - context.now();
      return Math.min(untilLapse, LONGEST_WAIT_MS);
    } catch {
      // The last status holds; every write checks the database for itself.
      return LONGEST_WAIT_MS;
    }
  };
