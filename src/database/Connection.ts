import {runTransaction} from './transaction';
import type {Execute, SqlRow, SqlValue, Statement} from './transaction';

export interface Connection {
  /** One statement outside a transaction: a read or a pragma. */
  query<Row = SqlRow>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  transact(statements: readonly Statement[]): Promise<void>;
}

/** A connection whose work is done before each call returns. */
export const connectionOver = (execute: Execute): Connection => ({
  query: async <Row>(sql: string, params?: SqlValue[]) =>
    execute(sql, params).rows as Row[],
  transact: async statements => runTransaction(execute, statements),
});
