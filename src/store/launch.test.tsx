import {mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {storedFlags} from '../../test/fakes/asyncStorage';
import {DocumentDirectoryPath, mkdir} from '../../test/fakes/documents';
import {closeSqlite} from '../../test/fakes/quickSqlite';
import {openDatabase} from '../native/database';
import {launch} from './launch';

const FOLDER = `${DocumentDirectoryPath}/database`;
const FILE = `${FOLDER}/content.sqlite`;
const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-03-01T09:00Z')}));

test('the database is durable, and kept out of the backup', async () => {
  await launch();
  const db = await openDatabase();
  expect(await db.query('PRAGMA journal_mode')).toEqual([
    {journal_mode: 'wal'},
  ]);
  expect(await db.query('PRAGMA synchronous')).toEqual([{synchronous: 2}]);
  expect(await db.query('PRAGMA foreign_keys')).toEqual([{foreign_keys: 1}]);
  expect((await db.query('PRAGMA database_list'))[0].file).toMatch(
    /\/database\/content\.sqlite$/,
  );
  expect(mkdir).toHaveBeenCalledWith(FOLDER, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a write is committed before its call returns', async () => {
  const db = await openDatabase();
  await db.query('CREATE TABLE notes (body TEXT)');
  db.transact([{sql: 'INSERT INTO notes VALUES (?)', params: ['milk']}]);
  closeSqlite();
  expect(await db.query('SELECT body FROM notes')).toEqual([{body: 'milk'}]);
});

test('losing the first-launch marker does not restart the trial', async () => {
  expect((await launch()).store.getState().access.status).toBe('trial');
  expect([...storedFlags.keys()]).toEqual(['hasLaunched']);
  storedFlags.clear();
  closeSqlite();
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  expect((await launch()).store.getState().access.status).toBe('expired');
});

test('the database decides the theme, and corrects its flag', async () => {
  await launch();
  await (await openDatabase()).query("UPDATE settings SET theme = 'dark'");
  storedFlags.set('theme', 'light');
  expect((await launch()).store.getState().theme).toBe('dark');
  expect(storedFlags.get('theme')).toBe('dark');
});

test.each([
  ['dark', 'dark'],
  ['sepia', 'system'],
])('with no database to ask, the flag %s gives %s', async (flag, theme) => {
  storedFlags.set('theme', flag);
  await (await openDatabase()).query('PRAGMA user_version = 999');
  expect((await launch()).theme).toBe(theme);
});

test.each([
  ['missing', () => rmSync(FILE)],
  ['empty', () => writeFileSync(FILE, '')],
])('a database that is %s after a launch is told of once', async (_, lose) => {
  expect((await launch()).isDataMissing).toBe(false);
  expect((await launch()).isDataMissing).toBe(false);
  closeSqlite();
  lose();
  expect((await launch()).isDataMissing).toBe(true);
  expect((await launch()).isDataMissing).toBe(false);
});

test('a file that is no database is reported and left as it is', async () => {
  const damaged = 'not a database '.repeat(500);
  mkdirSync(FOLDER, {recursive: true});
  writeFileSync(FILE, damaged);
  expect((await launch()).reason).toMatch('file is not a database');
  closeSqlite();
  expect(readFileSync(FILE, 'utf8')).toBe(damaged);
});

test('a database of a newer format is reported and left as it is', async () => {
  await (await openDatabase()).query('PRAGMA user_version = 999');
  closeSqlite();
  const before = readFileSync(FILE);
  expect((await launch()).reason).toMatch('newer version');
  closeSqlite();
  expect(readFileSync(FILE).equals(before)).toBe(true);
});
