import {runTransaction} from './transaction';
import type {Execute, SqlRow, SqlValue, Statement} from './transaction';

export interface Connection {
  /** One statement outside a transaction: a read or a pragma. */
  query<Row = SqlRow>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  transact(statements: readonly Statement[]): Promise<void>;
  /** Several statements at once, inside `inLongTransaction`. It stops at a failure. */
  run(statements: readonly Statement[]): Promise<void>;
}

/** A connection whose work is done before each call returns. */
export const connectionOver = (execute: Execute): Connection => ({
  query: async <Row>(sql: string, params?: SqlValue[]) =>
    execute(sql, params).rows as Row[],
  transact: async statements => runTransaction(execute, statements),
  run: async statements =>
    statements.forEach(({sql, params}) => execute(sql, params)),
});

/**
 * One transaction around work that reads and writes as it goes, for a change too
 * large to plan first. Nothing else may write until it ends. The work writes
 * with `run`.
 */
export const inLongTransaction = async (
  db: Connection,
  work: () => Promise<void>,
) => {
  await db.query('BEGIN IMMEDIATE');
  try {
    await work();
    await db.query('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back; the first error counts.
    await db.query('ROLLBACK').catch(() => {});
    throw error;
  }
};

export const readPragma = async (db: Connection, name: string) =>
  (await db.query<Record<string, number>>(`PRAGMA ${name}`))[0][name];
