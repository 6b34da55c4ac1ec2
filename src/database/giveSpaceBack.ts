import {reportError} from '../utils/reportError';
import {readPragma} from './Connection';
import type {Connection} from './Connection';

const INCREMENTAL = 2;
const BLOCKS_AT_ONCE = 500;

/** A new file takes this at once, and any other only when it is rebuilt. */
export const chooseLayout = async (db: Connection) => {
  // A save rewrites a dozen blocks or so, each for a few bytes, so they are small.
  await db.query('PRAGMA page_size = 2048');
  await db.query('PRAGMA auto_vacuum = INCREMENTAL');
};

/**
 * The first release's files can't shrink until they are rebuilt, which is all or
 * nothing. They work as they are, so a failure waits for the next launch.
 */
export const rebuildIfOld = async (db: Connection) => {
  if ((await readPragma(db, 'auto_vacuum')) === INCREMENTAL) {
    return;
  }
  try {
    // The size of a block can't change while there is a write-ahead log.
    await db.query('PRAGMA journal_mode = DELETE');
    await chooseLayout(db);
    await db.query('VACUUM');
  } catch (error) {
    reportError('Rebuilding the database', error);
  }
  await db
    .query('PRAGMA journal_mode = WAL')
    .catch(error => reportError('Starting the log', error));
};

/**
 * Shrinks the file by the room that deleted records have left, and empties its
 * log. It never rejects: what can't be given back now is tried again at launch.
 */
export const giveSpaceBack = async (db: Connection) => {
  try {
    const free = await readPragma(db, 'freelist_count');
    for (let left = free; left > 0; left -= BLOCKS_AT_ONCE) {
      // The pragma frees a block at each step, and some drivers take only one step.
      await db.transact(
        Array.from({length: Math.min(left, BLOCKS_AT_ONCE)}, () => ({
          sql: 'PRAGMA incremental_vacuum(1)',
        })),
      );
    }
    await db.query('PRAGMA wal_checkpoint(TRUNCATE)');
  } catch (error) {
    reportError('Giving space back', error);
  }
};
