import {copyFileSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readLinesOf} from '../../../common/html/readLinesOf';
import {addEveryRecord, dumpTables} from '../../../test/everyRecord';
import {storedPage, storedVersions} from '../../../test/storedPages';
import {openTestDatabase} from '../../../test/testDatabase';
import {exportOf, importInto} from '../../../test/transfer';
import {bodyOf} from '../../database/pages/pageBody';
import {Cancelled} from '../../utils/pace';
import {deleteCard} from '../boards/CardService';
import {addColumn} from '../boards/ColumnService';
import {addItems, listItems} from '../lists/ChecklistItemService';
import {deleteNotebook} from '../notebooks/NotebookService';
import {savePage} from '../notebooks/PageContentService';
import {deletePage} from '../notebooks/PageService';
import {MAX_VERSIONS, listVersions} from '../notebooks/PageVersionService';
import {findPages} from '../notebooks/SearchService';
import {readAccess} from '../settings/AccessService';
import {READ_ONLY_MESSAGE} from '../write';
import {changesAnything, describeImport} from './describeTransfer';
import {DEFAULT_SETTINGS} from './exportFormat';
import {readSettings} from './RecordReader';

const RELEASED = readFileSync(
  join(__dirname, '../../../test/releases/1.0.0.json'),
  'utf8',
);
const PAGE = JSON.parse(RELEASED).notebooks[0].pages[0];

const HOUR = 3_600_000;

let context, sqlite, clock;
beforeEach(async () => ({context, sqlite, clock} = await openTestDatabase()));

const changed = change => {
  const file = JSON.parse(RELEASED);
  change(file);
  return JSON.stringify(file);
};
const withPage = fields =>
  changed(file => Object.assign(file.notebooks[0].pages[0], fields));
const textOf = html => ({title: PAGE.title, body: bodyOf(readLinesOf(html))});
const exported = async () => JSON.parse(await exportOf(context));

/** Large enough to take many steps, and to spill out of SQLite's cache. */
const largeFile = () =>
  changed(file => {
    file.notebooks[1].pages = Array.from({length: 60}, (_, position) => ({
      ...PAGE,
      id: `page-${position}`,
      position,
      contentHtml: `<p>${`word${position} `.repeat(5000)}</p>`,
    }));
  });

test.each([
  ['as it was written', RELEASED],
  ['on one line', changed(() => {})],
  [
    'with tabs, CRLF and a byte-order mark',
    `\uFEFF${JSON.stringify(JSON.parse(RELEASED), null, '\t').replace(/\n/g, '\r\n')}`,
  ],
  [
    'with its times spelled another way',
    RELEASED.replace(/T([\d:.]+)Z/g, ' $1+0000'),
  ],
  ['in UTF-16', Buffer.from(`\uFEFF${RELEASED}`, 'utf16le')],
])("the first release's export imports whole, %s", async (_, content) => {
  await importInto(context, content);
  const {exportedAt} = JSON.parse(RELEASED);
  expect({...(await exported()), exportedAt}).toMatchObject(
    JSON.parse(RELEASED),
  );
  expect((await findPages(context, {query: 'cafe'})).results).toMatchObject([
    {pageId: PAGE.id},
  ]);
});

test('the question says what the file holds and what is new', async () => {
  const holds =
    /^This file holds 2 boards, 2 cards, 2 lists, 2 items, 2 notebooks, 2 pages and 2 focus sessions\./;
  expect(describeImport(await importInto(context, RELEASED))).toEqual([
    expect.stringMatching(holds),
    'All of it is new to this device.',
    "Settings that you haven't changed will follow the file.",
    'Nothing here will be removed.',
  ]);
  expect(describeImport(await importInto(context, RELEASED)).slice(1)).toEqual([
    'Nothing in it is new to this device.',
    expect.stringMatching('already has stay as they are here'),
  ]);
  sqlite.exec('DELETE FROM focus_sessions');
  const summary = await importInto(context, withPage({title: 'Summer'}));
  expect(describeImport(summary).slice(1, 3)).toEqual([
    'New to this device: 2 focus sessions.',
    '1 page differs. The later text will be the page, and the other an earlier version.',
  ]);
});

test.each([
  ['later', '2030-01-01T02:00:00+02:00', true],
  ['earlier', '2020-01-01T00:00:00Z', false],
  ['as late', PAGE.updatedAt, false],
])(
  "when the file's page is %s, the other text is a version",
  async (_, updatedAt, wins) => {
    await importInto(context, RELEASED);
    await importInto(
      context,
      withPage({title: 'Summer', contentHtml: '<p>Plums</p>', updatedAt}),
    );
    const own = {title: PAGE.title, html: PAGE.contentHtml};
    const inFile = {title: 'Summer', html: '<p>Plums</p>'};
    expect(storedPage(sqlite, PAGE.id)).toEqual(
      wins
        ? {...inFile, updatedAt: '2030-01-01T00:00:00.000Z'}
        : {...own, updatedAt: PAGE.updatedAt},
    );
    expect(storedVersions(sqlite, PAGE.id)).toMatchObject([
      wins ? own : inFile,
    ]);
    expect(await listVersions(context, PAGE.id)).toMatchObject([
      {createdAt: wins ? PAGE.updatedAt : new Date(updatedAt).toISOString()},
    ]);
    expect((await findPages(context, {query: 'plums'})).results).toHaveLength(
      wins ? 1 : 0,
    );
  },
);

test.each([
  ['later', '2030-01-01T00:00:00Z'],
  ['earlier', '2020-01-01T00:00:00Z'],
])(
  'importing a page that is %s drops no version, and the bound returns with the next one',
  async (_, updatedAt) => {
    await importInto(context, RELEASED);
    const keep = html => savePage(context, PAGE.id, {versions: [textOf(html)]});
    for (let visit = 0; visit < MAX_VERSIONS; visit += 1) {
      await keep(`<p>Visit ${visit}</p>`);
    }
    const before = storedVersions(sqlite, PAGE.id);
    await importInto(
      context,
      withPage({contentHtml: '<p>Plums</p>', updatedAt}),
    );
    expect(storedVersions(sqlite, PAGE.id).slice(0, -1)).toEqual(before);

    await keep('<p>One more</p>');
    expect(storedVersions(sqlite, PAGE.id)).toHaveLength(MAX_VERSIONS);
  },
);

describe('writing in a page that is dated ahead of the clock', () => {
  const importAhead = async (ms, contentHtml) => {
    const updatedAt = new Date(clock.time + ms).toISOString();
    const file = withPage({contentHtml, updatedAt});
    await importInto(context, file);
    return file;
  };
  const plumsToFigs = () => ({
    ...textOf('<p>Figs</p>'),
    versions: [textOf('<p>Plums</p>')],
  });
  const expectNoChangeFrom = async file => {
    const before = dumpTables(sqlite);
    expect(changesAnything(await importInto(context, file))).toBe(false);
    expect(dumpTables(sqlite)).toEqual(before);
  };

  test.each([
    ['new text', '<p>Plums</p>', plumsToFigs()],
    ['the first text', '', textOf('<p>Figs</p>')],
  ])('%s outlasts the same file, now and later', async (_, html, change) => {
    const file = await importAhead(HOUR, html);
    await savePage(context, PAGE.id, change);
    await expectNoChangeFrom(file);
    clock.time += 2 * HOUR;
    await expectNoChangeFrom(file);
  });

  test('a new title outlasts the same file, though no version has the old one', async () => {
    const file = await importAhead(HOUR, '<p>Plums</p>');
    await savePage(context, PAGE.id, {title: 'Figs'});
    await importInto(context, file);
    expect(storedPage(sqlite, PAGE.id).title).toBe('Figs');
  });

  test('outlasts an export from before the clock was put back, and wins on another phone', async () => {
    await importInto(context, RELEASED);
    clock.time += 72 * HOUR;
    await savePage(context, PAGE.id, textOf('<p>Plums</p>'));
    const file = await exportOf(context);
    clock.time -= 72 * HOUR;
    await savePage(context, PAGE.id, plumsToFigs());
    await expectNoChangeFrom(file);

    const other = await openTestDatabase();
    await importInto(other.context, file);
    await importInto(other.context, await exportOf(context));
    expect(storedPage(other.sqlite, PAGE.id).html).toBe('<p>Figs</p>');
  });

  test("by years gives it the clock's time, and outlasts the same file", async () => {
    const file = await importAhead(50_000 * HOUR, '<p>Plums</p>');
    await savePage(context, PAGE.id, plumsToFigs());
    expect(Date.parse(storedPage(sqlite, PAGE.id).updatedAt)).toBe(clock.time);
    await expectNoChangeFrom(file);
  });
});

test('a page that was later put back to an earlier text follows the file', async () => {
  await importInto(context, RELEASED);
  for (const contentHtml of ['<p>Plums</p>', PAGE.contentHtml]) {
    const updatedAt = new Date((clock.time += HOUR)).toISOString();
    await importInto(context, withPage({contentHtml, updatedAt}));
    expect(storedPage(sqlite, PAGE.id).html).toBe(contentHtml);
  }
});

test('a record that the device has stays, and missing children return to their places', async () => {
  const ids = await addEveryRecord({context, clock});
  const before = await exported();
  await deleteCard(context, before.boards[0].columns[0].cards[0].id);
  sqlite.exec(
    "UPDATE boards SET name = 'Renamed'; DELETE FROM comments; DELETE FROM card_tags",
  );
  await importInto(context, JSON.stringify(before));
  const [board] = (await exported()).boards;
  expect(board).toMatchObject({
    id: ids.board,
    name: 'Renamed',
    columns: before.boards[0].columns,
  });
});

test('the question names every kind that joins a card, beside larger news too', async () => {
  await importInto(context, RELEASED);
  sqlite.exec('DELETE FROM card_tags; DELETE FROM comments');
  const file = changed(({checklists}) =>
    checklists.push({...checklists[0], id: 'new', items: []}),
  );
  expect(describeImport(await importInto(context, file)).slice(1, 3)).toEqual([
    'New to this device: 2 card tags, 2 comments and 1 list.',
    expect.stringMatching("a card gains any of the file's tags and comments"),
  ]);
});

test('the question says which pages will stay among the deleted', async () => {
  await importInto(context, RELEASED);
  await deletePage(context, PAGE.id);
  await deleteNotebook(context, JSON.parse(RELEASED).notebooks[1].id);
  const file = changed(({notebooks}) =>
    notebooks[1].pages.push({...PAGE, id: 'zebra'}),
  );
  const warning =
    'On this device, 2 pages of the file will stay under Deleted pages or Deleted notebooks until restored.';
  expect(describeImport(await importInto(context, file))).toContain(warning);
  expect(describeImport(await importInto(context, file))).toContain(warning);
  expect((await importInto(context, await exportOf(context))).hiddenPages).toBe(
    0,
  );
});

test('an item added after an import is above the imported ones', async () => {
  await importInto(context, RELEASED);
  const [{id}] = JSON.parse(RELEASED).checklists;
  await addItems(context, id, ['Jam']);
  expect((await listItems(context, id)).map(({text}) => text)).toEqual([
    'Jam',
    'Tea',
    'Milk',
  ]);
});

test('a merge that would give a board too many columns changes nothing', async () => {
  await importInto(context, RELEASED);
  const [board] = JSON.parse(RELEASED).boards;
  for (let count = board.columns.length; count < 20; count += 1) {
    await addColumn(context, board.id, 'More');
  }
  const file = changed(({boards}) => (boards[0].columns[1].id = 'another'));
  await expect(importInto(context, file)).rejects.toThrow(
    'Board “Home” would have 21 columns',
  );
});

test("the file's settings apply only where the device has its defaults", async () => {
  expect(await readSettings(context)).toEqual(DEFAULT_SETTINGS);
  sqlite.exec("UPDATE settings SET focus_min = 50, theme = 'light'");
  await importInto(context, RELEASED);
  expect(await readSettings(context)).toEqual({
    ...JSON.parse(RELEASED).settings,
    focusMin: 50,
    theme: 'light',
  });
});

test('a file grants no access, and read-only mode takes no import', async () => {
  const entitlement = {status: 'active', expiresAt: '2099-01-01T00:00:00Z'};
  const file = changed(content => Object.assign(content, {entitlement}));
  const access = await readAccess(context);
  await importInto(context, file);
  expect(await readAccess(context)).toEqual(access);

  sqlite.exec('DELETE FROM boards');
  clock.time += 8 * 86_400_000;
  await expect(importInto(context, file)).rejects.toThrow(READ_ONLY_MESSAGE);
  expect((await exported()).boards).toEqual([]);
});

test.each([
  [
    '<div onclick="x()"><b>Bold</b><script>x()</script></div><h1>Top</h1>',
    '<p><strong>Bold</strong></p><h1>Top</h1>',
  ],
  ['Bare & <img src=x onerror=x()>text\0', '<p>Bare &amp; text</p>'],
  ['<p><strong>Never closed</p>', '<p><strong>Never closed</strong></p>'],
])(
  '%s is sanitised, and importing it again changes nothing',
  async (contentHtml, html) => {
    await importInto(context, withPage({contentHtml}));
    await importInto(context, withPage({contentHtml}));
    expect(storedPage(sqlite, PAGE.id).html).toBe(html);
    expect(storedVersions(sqlite, PAGE.id)).toEqual([]);
  },
);

describe('all or nothing', () => {
  test('on a disk that fills at any point', async () => {
    const before = dumpTables(sqlite);
    const size = sqlite.pragma('page_count', {simple: true});
    for (const room of [0, 60, 200]) {
      sqlite.pragma(`max_page_count = ${size + room}`);
      await expect(importInto(context, largeFile())).rejects.toThrow('full');
      expect(dumpTables(sqlite)).toEqual(before);
    }
    sqlite.pragma('max_page_count = 1000000');
    expect((await importInto(context, largeFile())).added.page).toBe(62);
  });

  test.each([
    ['Cancel', () => Promise.reject(new Cancelled())],
    [
      "a rollback of SQLite's own",
      () => sqlite.inTransaction && sqlite.exec('ROLLBACK'),
    ],
  ])('after %s part-way', async (_, interrupt) => {
    const before = dumpTables(sqlite);
    const pace = async fraction => fraction > 0.6 && interrupt();
    await expect(importInto(context, largeFile(), pace)).rejects.toBeDefined();
    expect(dumpTables(sqlite)).toEqual(before);
    expect(sqlite.inTransaction).toBe(false);
  });

  test('after a kill part-way', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'import-'));
    const live = await openTestDatabase(join(folder, 'live'));
    live.sqlite.pragma('cache_size = 10');
    const before = dumpTables(live.sqlite);
    // A kill leaves the files as they are at that moment.
    await importInto(live.context, largeFile(), async fraction => {
      if (fraction < 0.9) {
        for (const ending of ['', '-wal']) {
          copyFileSync(
            join(folder, `live${ending}`),
            join(folder, `killed${ending}`),
          );
        }
      }
    });
    expect(readFileSync(join(folder, 'killed-wal')).includes('word10')).toBe(
      true,
    );
    const killed = await openTestDatabase(join(folder, 'killed'));
    expect(dumpTables(killed.sqlite)).toEqual(before);
    [live, killed].forEach(opened => opened.sqlite.close());
    rmSync(folder, {recursive: true});
  });
});
