// The update from the first release's format, on its database with more pages added.
import {spawnSync} from 'node:child_process';
import {
  copyFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {buildSync} from 'esbuild';
import {seededLines, seededRandom} from '../../bench/seededPages';
import {linesToHtml} from '../../common/pageHtml';
import {normaliseLines} from '../../common/pageLines';
import {connectionOver} from '../../src/database/Connection';
import {
  NO_ROOM_TO_UPDATE_MESSAGE,
  prepareDatabase,
} from '../../src/database/prepareDatabase';
import {
  deleteNotebook,
  deleteNotebookForGood,
  listNotebooks,
} from '../../src/services/notebooks/NotebookService';
import {readPageHtml} from '../../src/services/notebooks/PageContentService';
import {findPages} from '../../src/services/notebooks/SearchService';
import {dumpTables} from '../everyRecord';
import {storedPage, storedVersions} from '../storedPages';
import {executeOn, openTestDatabase} from '../testDatabase';

jest.mock('../../src/utils/reportError');

const random = seededRandom(1);
const PAGES = [
  {id: 'never written', html: '', versions: []},
  {id: 'folded anew', html: '<p>den\u200btist が</p>', versions: []},
  ...[20_000, 400, 400, 3000].map((words, at) => {
    const lines = seededLines(random, words);
    const texts = Array.from({length: 11}, (_, visit) => {
      lines.splice(random(lines.length), 0, {
        kind: 'h2',
        html: `Visit ${visit} of page${at}`,
      });
      return linesToHtml(normaliseLines(lines));
    });
    return {id: `page${at}`, html: texts.pop(), versions: texts};
  }),
];

let folder, file;

/** The released file, with PAGES added as that release would have stored them. */
const writeOldFile = () => {
  ['', '-wal', '-shm', '-journal'].forEach(end =>
    rmSync(file + end, {force: true}),
  );
  copyFileSync(join(__dirname, '1.0.0.sqlite'), file);
  const sqlite = new Sqlite(file);
  const run = (sql, ...params) => sqlite.prepare(sql).run(params);
  sqlite.transaction(() => {
    run("INSERT INTO notebooks VALUES ('old', 'Old', 'sage', '')");
    PAGES.forEach(({id, html, versions}, position) => {
      run(
        "INSERT INTO pages (id, notebook_id, position, updated_at) VALUES (?, 'old', ?, 'then')",
        id,
        position,
      );
      run('INSERT INTO page_contents VALUES (?, ?)', id, html);
      run('INSERT INTO page_search (page_id) VALUES (?)', id);
      for (const version of versions) {
        run(
          "INSERT INTO page_versions VALUES (NULL, ?, '', 'Was', '', ?, ?)",
          id,
          version.length,
          version,
        );
      }
    });
  })();
  const rows = dumpTables(sqlite);
  sqlite.close();
  return rows;
};

const formatOf = sqlite => sqlite.pragma('user_version', {simple: true});

const expectUpdated = sqlite => {
  for (const {id, html, versions} of PAGES) {
    expect(storedPage(sqlite, id)).toEqual({
      title: '',
      updatedAt: 'then',
      html,
    });
    expect(storedVersions(sqlite, id).map(version => version.html)).toEqual(
      versions,
    );
  }
  expect(sqlite.pragma('integrity_check', {simple: true})).toBe('ok');
};

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'update-'));
  file = join(folder, 'content.sqlite');
});

afterEach(() => rmSync(folder, {recursive: true}));

test('pages and versions come through whole, in less room, and are folded anew', async () => {
  writeOldFile();
  const oldSize = statSync(file).size;
  const {sqlite, context} = await openTestDatabase(file);
  expectUpdated(sqlite);
  expect(statSync(file).size).toBeLessThan(oldSize / 2);
  expect(sqlite.pragma('journal_mode', {simple: true})).toBe('wal');
  const search = async query => (await findPages(context, {query})).results;
  expect(await search('dentist が')).toMatchObject([{pageId: 'folded anew'}]);
  expect(await search('か')).toEqual([]);
  sqlite.close();
});

test('deleting for good leaves no more than a new install takes', async () => {
  writeOldFile();
  const {sqlite, context} = await openTestDatabase(file);
  for (const {id} of await listNotebooks(context)) {
    await deleteNotebook(context, id);
    await deleteNotebookForGood(context, id);
  }
  const fresh = (await openTestDatabase()).sqlite.serialize().length;
  expect(statSync(file).size + statSync(`${file}-wal`).size).toBeLessThan(
    fresh * 1.1,
  );
  sqlite.close();
});

test('on a full disk nothing changes, however far it got, until there is room', async () => {
  const rows = writeOldFile();
  const sqlite = new Sqlite(file);
  const prepare = () => prepareDatabase(connectionOver(executeOn(sqlite)));
  const used = sqlite.pragma('page_count', {simple: true});
  for (const spare of [0, 4, 30, 90]) {
    sqlite.pragma(`max_page_count = ${used + spare}`);
    await expect(prepare()).rejects.toThrow(NO_ROOM_TO_UPDATE_MESSAGE);
    expect(formatOf(sqlite)).toBe(4);
    expect(dumpTables(sqlite)).toEqual(rows);
  }
  sqlite.pragma('max_page_count = 100000');
  await prepare();
  expectUpdated(sqlite);
  sqlite.close();
});

test('with no room to rebuild the file, the app opens and tries again next time', async () => {
  writeOldFile();
  const sqlite = new Sqlite(file);
  await prepareDatabase(
    connectionOver((sql, params) => {
      if (sql === 'VACUUM') {
        throw new Error('database or disk is full');
      }
      return executeOn(sqlite)(sql, params);
    }),
  );
  expectUpdated(sqlite);
  expect(sqlite.pragma('journal_mode', {simple: true})).toBe('wal');
  sqlite.close();
  const size = statSync(file).size;
  (await openTestDatabase(file)).sqlite.close();
  expect(statSync(file).size).toBeLessThan(size / 2);
});

test('a kill part-way leaves the old data or the new, and the next launch goes on', async () => {
  const script = join(folder, 'updateUntilKilled.js');
  buildSync({
    entryPoints: [join(__dirname, 'updateUntilKilled.js')],
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    outfile: script,
  });
  const env = {
    ...process.env,
    NODE_PATH: join(__dirname, '../../node_modules'),
  };
  for (const [statement, count, isOld] of [
    ['ALTER TABLE pages ADD COLUMN pieces', 1, true],
    ['INTO page_pieces', 5, true],
    ['COMMIT', 1, true],
    ['VACUUM', 1, false],
  ]) {
    const rows = writeOldFile();
    const {signal} = spawnSync(
      process.execPath,
      [script, file, statement, count],
      {env},
    );
    expect(signal).toBe('SIGKILL');
    const left = new Sqlite(file);
    expect(formatOf(left) === 4).toBe(isOld);
    if (isOld) {
      expect(dumpTables(left)).toEqual(rows);
    }
    left.close();
    const {sqlite} = await openTestDatabase(file);
    expectUpdated(sqlite);
    sqlite.close();
  }
});

test('a damaged page stays unreadable, and the others come through', async () => {
  writeOldFile();
  const sqlite = new Sqlite(file);
  const block = sqlite
    .prepare(
      "SELECT pageno FROM dbstat WHERE name = 'page_contents' AND path LIKE '%+000010'",
    )
    .pluck()
    .get();
  sqlite.close();
  writeFileSync(
    file,
    readFileSync(file).fill(0, (block - 1) * 4096, block * 4096),
  );

  const opened = await openTestDatabase(file);
  const {context} = opened;
  await expect(readPageHtml(context, 'page0')).rejects.toThrow('damaged');
  for (const {id, html, versions} of PAGES) {
    expect(
      storedVersions(opened.sqlite, id).map(version => version.html),
    ).toEqual(versions);
    if (id !== 'page0') {
      expect(await readPageHtml(context, id)).toBe(html);
    }
  }
  expect((await findPages(context, {query: 'visit'})).results).toHaveLength(3);
  opened.sqlite.close();
});
