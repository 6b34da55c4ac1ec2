import type {ZodType} from 'zod';
import {PAGE_DAMAGED_MESSAGE} from '../database/pages/Piece';
import {isDamage} from '../database/pages/storedPieces';
import type {Statement} from '../database/transaction';
import {messageOf} from '../utils/messageOf';
import {reportError} from '../utils/reportError';
import type {ServiceContext} from './ServiceContext';
import {readAccess} from './settings/AccessService';

export const SAVE_FAILED_MESSAGE =
  "Couldn't save. Free some space and try again.";
export const READ_ONLY_MESSAGE = 'Read-only. Subscribe to make changes.';

/** A write that a rule turned down. Its message is for the user. */
export class Refusal extends Error {}

export const APP_FAULT_MESSAGE =
  'That failed because of a fault in the app, not in your phone.';

export const DATA_DAMAGED_MESSAGE =
  'Part of your data is damaged on this device. Export all data to keep the rest.';

/** The engine throws these for a mistake in code. Storage never does. */
const CODE_FAULTS = [TypeError, RangeError, ReferenceError, SyntaxError];

/**
 * Logs a caught error, unless it is a Refusal, and gives what to tell the user.
 * `storageMessage` is for a failure of the database or the disk.
 */
export const explainFailure = (
  where: string,
  error: unknown,
  storageMessage = SAVE_FAILED_MESSAGE,
): string => {
  if (error instanceof Refusal) {
    return error.message;
  }
  reportError(where, error);
  if (messageOf(error) === PAGE_DAMAGED_MESSAGE) {
    return PAGE_DAMAGED_MESSAGE;
  }
  if (isDamage(error)) {
    return DATA_DAMAGED_MESSAGE;
  }
  return CODE_FAULTS.some(kind => error instanceof kind)
    ? APP_FAULT_MESSAGE
    : storageMessage;
};

export interface Change<Value> {
  /** Checks `input`. Both are left out when the change holds nothing that a user typed. */
  schema?: ZodType<Value>;
  input?: unknown;
  /** For the few writes that go on after access has lapsed. */
  isAllowedReadOnly?: boolean;
  /** May read, and may throw a Refusal. No other write runs in between. */
  plan(value: Value): Statement[] | Promise<Statement[]>;
}

/** The checked input of a change. Rejects with a Refusal. */
export const checkChange = async <Value>(
  context: ServiceContext,
  change: Omit<Change<Value>, 'plan'>,
): Promise<Value> => {
  const checked = change.schema?.safeParse(change.input);
  if (checked?.error) {
    throw new Refusal(checked.error.issues[0].message);
  }
  if (
    !change.isAllowedReadOnly &&
    (await readAccess(context)).status === 'expired'
  ) {
    throw new Refusal(READ_ONLY_MESSAGE);
  }
  return checked?.data as Value;
};

/**
 * The one way to change content or settings: check the input, check access, run one
 * transaction. Rejects with a Refusal, or with SQLite's error once rolled back.
 */
export const write = <Value = void>(
  context: ServiceContext,
  change: Change<Value>,
): Promise<void> =>
  context.inTurn(async () => {
    const value = await checkChange(context, change);
    await context.db.transact(await change.plan(value));
  });
