import moment from 'moment';
import type {Statement} from '../../database/transaction';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import type {Subscription} from './BillingService';

const TRIAL_HOURS = 168;
const GRACE_HOURS = 72;

export interface Access {
  /** `grace` is an active subscription, past its date, that the store has yet to rule on. */
  status: 'trial' | 'active' | 'grace' | 'expired';
  /** When this status ends, in milliseconds; null once expired. */
  endsAt: number | null;
  /** Rounded up. */
  daysLeft: number;
  /** The plan that gives this access. */
  productId: string | null;
}

interface EntitlementRow {
  trialStartedAt: string;
  productId: string | null;
  expiresAt: string | null;
  /** As last verified. Time has passed since, so only `readAccess` is current. */
  status: 'trial' | 'active' | 'expired';
}

export const readHasTrialBegun = async (context: ServiceContext) =>
  (await context.db.query('SELECT 1 FROM entitlement')).length > 0;

/** Starts the trial, unless this database has ever had one. */
export const beginTrial = (context: ServiceContext) =>
  context.db.transact([
    {
      sql: `INSERT OR IGNORE INTO entitlement (id, trial_started_at, last_verified_at, status)
            VALUES (1, ?, ?, 'trial')`,
      params: [timestamp(context), timestamp(context)],
    },
  ]);

const readEntitlement = async (context: ServiceContext) => {
  const [row] = await context.db.query<EntitlementRow>(
    `SELECT trial_started_at AS trialStartedAt, product_id AS productId,
       expires_at AS expiresAt, status FROM entitlement`,
  );
  return row;
};

const trialEnd = (row: EntitlementRow) =>
  moment(row.trialStartedAt).add(TRIAL_HOURS, 'hours');

export const readAccess = async (context: ServiceContext): Promise<Access> => {
  const row = await readEntitlement(context);
  const now = context.now();
  // A clock that was put back must not show more than a status ever lasts.
  const until = (
    status: Access['status'],
    end: moment.Moment,
    longestHours = Infinity,
  ) =>
    end.isAfter(now) && {
      status,
      endsAt: end.valueOf(),
      daysLeft: Math.ceil(
        Math.min(end.diff(now, 'hours', true), longestHours) / 24,
      ),
      productId: status === 'trial' ? null : row.productId,
    };
  const paid =
    row.status === 'active' &&
    (until('active', moment(row.expiresAt)) ||
      until('grace', moment(row.expiresAt).add(GRACE_HOURS, 'hours')));
  return (
    paid ||
    until('trial', trialEnd(row), TRIAL_HOURS) || {
      status: 'expired',
      endsAt: null,
      daysLeft: 0,
      productId: null,
    }
  );
};

/** Records the store's answer. A "no" ends paid access and its grace, never a trial. */
export const planVerification = async (
  context: ServiceContext,
  answer: Subscription | null,
): Promise<Statement[]> => {
  const row = await readEntitlement(context);
  const isPaid = !!answer && moment(answer.expiresAt).isAfter(context.now());
  const unpaid = trialEnd(row).isAfter(context.now()) ? 'trial' : 'expired';
  const {productId, expiresAt} = answer ?? row;
  return [
    {
      sql: 'UPDATE entitlement SET product_id = ?, expires_at = ?, last_verified_at = ?, status = ?',
      params: [
        productId,
        expiresAt,
        timestamp(context),
        isPaid ? 'active' : unpaid,
      ],
    },
  ];
};
