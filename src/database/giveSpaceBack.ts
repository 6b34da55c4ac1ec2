import {reportError} from '../utils/reportError';
import {readPragma} from './Connection';
import type {Connection} from './Connection';

const INCREMENTAL = 2;
const BLOCKS_AT_ONCE = 500;

/**
 * Shrinks the file by the room that deleted records have left, and empties its
 * log. It never rejects: what can't be given back now is tried again at launch.
 */
export const giveSpaceBack = async (db: Connection) => {
  try {
    // The first release's files can't shrink until they have been rebuilt once.
    if ((await readPragma(db, 'auto_vacuum')) !== INCREMENTAL) {
      await db.query('PRAGMA auto_vacuum = INCREMENTAL');
      await db.query('VACUUM');
    }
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
