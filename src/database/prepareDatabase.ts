import type {Connection} from './Connection';
import {migrations} from './migrations';

/** Sets the connection up and brings its file to the current format. */
export const prepareDatabase = async (connection: Connection) => {
  const [{user_version: format}] = await connection.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (format > migrations.length) {
    throw new Error(
      'Your data was saved by a newer version of this app. Update the app to open it.',
    );
  }

  await connection.query('PRAGMA foreign_keys = ON');
  // With FULL, a commit is on the disk before it is reported.
  await connection.query('PRAGMA journal_mode = WAL');
  await connection.query('PRAGMA synchronous = FULL');

  for (let done = format; done < migrations.length; done += 1) {
    await connection.transact(
      [...migrations[done], `PRAGMA user_version = ${done + 1}`].map(sql => ({
        sql,
      })),
    );
  }
};
