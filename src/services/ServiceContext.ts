import type {Connection} from '../database/Connection';
import type {BillingService} from './settings/BillingService';

/** All that a service may use, so that tests can supply their own. */
export interface ServiceContext {
  db: Connection;
  billing: BillingService;
  /** Milliseconds since 1970. */
  now(): number;
  newId(): string;
  /** Runs a task once every earlier one has ended. */
  inTurn<T>(task: () => Promise<T>): Promise<T>;
}

export const createServiceContext = (
  parts: Omit<ServiceContext, 'inTurn'>,
): ServiceContext => {
  let last: Promise<unknown> = Promise.resolve();
  return {
    ...parts,
    inTurn: task => {
      const result = last.then(task, task);
      last = result;
      return result;
    },
  };
};

export const timestamp = (context: ServiceContext): string =>
  new Date(context.now()).toISOString();
