import {randomUUID} from 'node:crypto';
import Sqlite from 'better-sqlite3';
import {connectionOver} from '../src/database/Connection';
import {prepareDatabase} from '../src/database/prepareDatabase';
import {createServiceContext} from '../src/services/ServiceContext';
import {beginTrial} from '../src/services/settings/AccessService';
import {createLocalBilling} from '../src/services/settings/localBilling';

export const executeOn =
  sqlite =>
  (sql, params = []) => {
    try {
      const statement = sqlite.prepare(sql);
      return statement.reader
        ? {rows: statement.all(params), changes: 0}
        : {rows: [], changes: statement.run(params).changes};
    } catch (error) {
      // Under Jest, the library's errors belong to the first test file that loaded it.
      throw new Error(error.message);
    }
  };

/** A migrated database on its first day of trial. Move time with `clock.time`. */
export const openTestDatabase = async (file = ':memory:') => {
  const sqlite = new Sqlite(file);
  const clock = {time: Date.parse('2027-03-01T09:00:00Z')};
  const db = connectionOver(executeOn(sqlite));
  const now = () => clock.time;
  const context = createServiceContext({
    db,
    billing: createLocalBilling({db, now}),
    now,
    newId: randomUUID,
  });
  await prepareDatabase(context.db);
  await beginTrial(context);
  return {sqlite, clock, context};
};
