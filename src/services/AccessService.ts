import moment from 'moment';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';

const TRIAL_HOURS = 168;

export interface Access {
  status: 'trial' | 'active' | 'expired';
  /** When this status ends, in milliseconds; null once expired. */
  endsAt: number | null;
}

interface EntitlementRow {
  trialStartedAt: string;
  expiresAt: string | null;
}

/** Starts the trial, unless this database has ever had one. */
export const beginTrial = (context: ServiceContext) =>
  context.db.transact([
    {
      sql: `INSERT OR IGNORE INTO entitlement (id, trial_started_at, last_verified_at, status)
            VALUES (1, ?, ?, 'trial')`,
      params: [timestamp(context), timestamp(context)],
    },
  ]);

export const readAccess = async (context: ServiceContext): Promise<Access> => {
  const [row] = await context.db.query<EntitlementRow>(
    'SELECT trial_started_at AS trialStartedAt, expires_at AS expiresAt FROM entitlement',
  );
  const paidUntil = row.expiresAt ? Date.parse(row.expiresAt) : -Infinity;
  if (context.now() < paidUntil) {
    return {status: 'active', endsAt: paidUntil};
  }
  const trialEnd = moment(row.trialStartedAt).add(TRIAL_HOURS, 'hours');
  return trialEnd.isAfter(context.now())
    ? {status: 'trial', endsAt: trialEnd.valueOf()}
    : {status: 'expired', endsAt: null};
};
