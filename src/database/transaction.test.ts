import {openTestDatabase} from '../../test/testDatabase';
import {NO_ROW_CHANGED} from './transaction';

const insert = body => ({
  sql: 'INSERT INTO notes (body) VALUES (?)',
  params: [body],
});

let db;
const bodies = async () =>
  (await db.query('SELECT body FROM notes')).map(row => row.body);

beforeEach(async () => {
  db = (await openTestDatabase()).context.db;
  await db.query(
    'CREATE TABLE notes (body TEXT, page_id TEXT REFERENCES pages DEFERRABLE INITIALLY DEFERRED)',
  );
});

test('a transaction commits each statement in order', async () => {
  await db.transact([insert('a'), insert('b')]);
  expect(await bodies()).toEqual(['a', 'b']);
});

test('a full disk rolls everything back and keeps its own error', async () => {
  await db.query('PRAGMA max_page_count = 1');
  await expect(
    db.transact([insert('a'), insert('b'.repeat(100_000))]),
  ).rejects.toMatchObject({message: 'database or disk is full'});
  expect(await bodies()).toEqual([]);
  await db.transact([insert('c')]);
  expect(await bodies()).toEqual(['c']);
});

test('a statement that must change a row and does not rolls back the rest', async () => {
  await expect(
    db.transact([
      insert('a'),
      {sql: "DELETE FROM notes WHERE body = 'z'", mustChange: true},
    ]),
  ).rejects.toThrow(NO_ROW_CHANGED);
  expect(await bodies()).toEqual([]);
});

test('a failed COMMIT is a failure', async () => {
  await expect(
    db.transact([{sql: "INSERT INTO notes VALUES ('a', 'no such page')"}]),
  ).rejects.toMatchObject({message: 'FOREIGN KEY constraint failed'});
  expect(await bodies()).toEqual([]);
});
