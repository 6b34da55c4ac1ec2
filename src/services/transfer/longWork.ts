/** Ways to go through a whole library's worth of rows in little memory. */
import {inLongTransaction, readPragma} from '../../database/Connection';
import type {Connection} from '../../database/Connection';
import type {Statement} from '../../database/transaction';

/** Takes the next statements of the transaction. */
export type WriteStep = (statements: Statement[]) => Promise<void>;

/** Work that meets each block once would only fill SQLite's cache, which is for search. */
export const withSmallCache = async <Result>(
  db: Connection,
  task: () => Promise<Result>,
) => {
  const usual = await readPragma(db, 'cache_size');
  await db.query('PRAGMA cache_size = -2000');
  try {
    return await task();
  } finally {
    await db.query(`PRAGMA cache_size = ${usual}`);
  }
};

/** Statements gather until there are this many, or they carry this much text. */
const STEP_STATEMENTS = 200;
const STEP_LENGTH = 200_000;

const lengthOf = ({params = []}: Statement) =>
  params.reduce<number>((sum, value) => sum + String(value).length, 0);

/** One transaction, whose statements the task hands over as it goes. */
export const transactInSteps = (
  db: Connection,
  task: (write: WriteStep) => Promise<unknown>,
) =>
  inLongTransaction(db, async () => {
    let waiting: Statement[] = [];
    let length = 0;
    // On a full disk even a screen's read can make SQLite roll back, and later steps
    // would then commit one by one. Releasing the savepoint fails if that has happened.
    const flush = async () => {
      await db.run([
        {sql: 'RELEASE step'},
        ...waiting,
        {sql: 'SAVEPOINT step'},
      ]);
      waiting = [];
      length = 0;
    };
    await db.query('SAVEPOINT step');
    await task(async statements => {
      for (const statement of statements) {
        waiting.push(statement);
        length += lengthOf(statement);
      }
      if (waiting.length >= STEP_STATEMENTS || length >= STEP_LENGTH) {
        await flush();
      }
    });
    await flush();
  });
