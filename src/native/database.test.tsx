import {openDatabase} from './database';

const IN_MEMORY = 2;

test('SQLite needs no temporary folder, and flushes the drive on a commit', async () => {
  const db = await openDatabase();
  expect(await db.query('PRAGMA temp_store')).toEqual([
    {temp_store: IN_MEMORY},
  ]);
  expect(await db.query('PRAGMA fullfsync')).toEqual([{fullfsync: 1}]);
});
