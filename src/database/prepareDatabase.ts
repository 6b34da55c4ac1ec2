import {messageOf} from '../utils/messageOf';
import {inLongTransaction, readPragma} from './Connection';
import type {Connection} from './Connection';
import {chooseLayout, giveSpaceBack, rebuildIfOld} from './giveSpaceBack';
import {migrations} from './migrations';

export const NO_ROOM_TO_UPDATE_MESSAGE =
  'There is no room to update your data for this version of the app. Nothing was changed. Free some space and try again.';

const SETTINGS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  // With FULL, a commit is on the disk before it is reported.
  'synchronous = FULL',
  // Left alone, the log grows to 4 MB, or to the largest write, and stays so.
  'wal_autocheckpoint = 128',
  'journal_size_limit = 300000',
  // 20 MB, so that searching as one types finds the text in memory.
  'cache_size = -20000',
];

/** Runs all of the migrations after `format`, or none. */
const migrate = async (db: Connection, format: number) => {
  const steps: (() => Promise<void>)[] = [];
  for (const migration of migrations.slice(format)) {
    steps.push(await migration(db));
  }
  await inLongTransaction(db, async () => {
    for (const step of steps) {
      await step();
    }
    await db.query(`PRAGMA user_version = ${migrations.length}`);
  });
};

/** Sets the connection up and brings its file to the current format. */
export const prepareDatabase = async (db: Connection) => {
  const format = await readPragma(db, 'user_version');
  if (format > migrations.length) {
    throw new Error(
      'Your data was saved by a newer version of this app. Update the app to open it.',
    );
  }
  if (format === 0) {
    await chooseLayout(db);
  }
  for (const setting of SETTINGS) {
    await db.query(`PRAGMA ${setting}`);
  }
  if (format < migrations.length) {
    await migrate(db, format).catch(cause => {
      throw format > 0 && /disk is full/.test(messageOf(cause))
        ? Object.assign(new Error(NO_ROOM_TO_UPDATE_MESSAGE), {cause})
        : cause;
    });
  }
  await rebuildIfOld(db);
  await giveSpaceBack(db);
};
