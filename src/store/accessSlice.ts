import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {readAccess} from '../services/settings/AccessService';
import type {Access} from '../services/settings/AccessService';
import {verifySubscription} from '../services/settings/SubscriptionService';
import {reportError} from '../utils/reportError';
import type {Thunk} from './createStore';

// Timers ignore changes to the device's clock, so none is trusted for long.
const LONGEST_WAIT_MS = 60_000;

const initialState: Access = {
  status: 'trial',
  endsAt: null,
  daysLeft: 0,
  productId: null,
};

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
    } catch (error) {
      // The last status holds; every write checks the database for itself.
      reportError('Reading access', error);
      return LONGEST_WAIT_MS;
    }
  };

/** Asks the store. It may never answer, so nothing should wait for this. */
export const verifyAccess =
  (): Thunk<Promise<void>> => async (dispatch, _getState, context) => {
    try {
      await verifySubscription(context);
      await dispatch(refreshAccess());
    } catch (error) {
      // The last verified status holds, until its grace runs out.
      reportError('Verifying the subscription', error);
    }
  };

/** Once a subscription is past its date, only the store knows if it was renewed. */
export const verifyAccessIfDue = (): Thunk => (dispatch, getState, context) => {
  const {status, endsAt} = getState().access;
  if (
    status === 'grace' ||
    (status === 'active' && context.now() >= Number(endsAt))
  ) {
    dispatch(verifyAccess());
  }
};
