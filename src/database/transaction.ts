/** quick-sqlite skips any other kind of parameter and shifts the rest. */
export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface Statement {
  /** One statement, in the SQL of SQLite 3.39. */
  sql: string;
  params?: SqlValue[];
  /** Fails the transaction if this statement changes no row. */
  mustChange?: boolean;
}

/** Runs one statement at once, on whichever SQLite this platform has. */
export type Execute = (
  sql: string,
  params?: SqlValue[],
) => {rows: SqlRow[]; changes: number};

export const NO_ROW_CHANGED = 'The record no longer exists.';

/** Runs all of the statements or none. */
export const runTransaction = (
  execute: Execute,
  statements: readonly Statement[],
): void => {
  execute('BEGIN IMMEDIATE');
  try {
    for (const {sql, params, mustChange} of statements) {
      const {changes} = execute(sql, params);
      if (mustChange && changes === 0) {
        throw new Error(NO_ROW_CHANGED);
      }
    }
    execute('COMMIT');
  } catch (error) {
    try {
      execute('ROLLBACK');
    } catch {
      // After a full disk SQLite has already rolled back; the first error counts.
    }
    throw error;
  }
};
