import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {addEveryRecord} from '../../../test/everyRecord';
import {executeOn, openTestDatabase} from '../../../test/testDatabase';
import {exportOf, exportWithGaps, importInto} from '../../../test/transfer';
import {connectionOver} from '../../database/Connection';
import {
  changesAnything,
  describeExport,
  describeImport,
} from './describeTransfer';

const PAGE_COUNT = 20;

let folder, image, whole, blocks, healthy;

const pagesIn = json => {
  const {notebooks, deletedNotebooks} = JSON.parse(json);
  return [...notebooks, ...deletedNotebooks].flatMap(notebook => [
    ...notebook.pages,
    ...notebook.deletedPages,
  ]);
};

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'damage-'));
  const seed = await openTestDatabase();
  await addEveryRecord(seed);
  const file = JSON.parse(await exportOf(seed.context));
  file.notebooks[1].pages = Array.from({length: PAGE_COUNT}, (_, position) => ({
    id: `page-${position}`,
    title: `Page ${position}`,
    position,
    updatedAt: file.exportedAt,
    // Some paragraphs are longer than a block.
    contentHtml:
      `<p>${`w${position} `.repeat(position % 10 ? 50 : 3000)}</p>`.repeat(2),
  }));
  healthy = await openTestDatabase();
  await importInto(healthy.context, JSON.stringify(file));
  whole = await exportOf(healthy.context);
  image = healthy.sqlite.serialize();
  // Without its schema, the database does not open at all.
  blocks = healthy.sqlite
    .prepare(
      'SELECT pageno, name, tbl_name AS owner, pagetype, ncell FROM dbstat JOIN sqlite_schema USING (name)',
    )
    .all();
});

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterAll(() => rmSync(folder, {recursive: true}));

const withZeroed = async (zeroed, task) => {
  const path = join(folder, 'damaged.sqlite');
  const size = healthy.sqlite.pragma('page_size', {simple: true});
  const bytes = Buffer.from(image);
  for (const {pageno} of [zeroed].flat()) {
    bytes.fill(0, (pageno - 1) * size, pageno * size);
  }
  writeFileSync(path, bytes);
  const sqlite = new Sqlite(path);
  try {
    return await task({
      ...healthy.context,
      db: connectionOver(executeOn(sqlite)),
    });
  } finally {
    sqlite.close();
  }
};

test('whichever block is zeroed, the export ends, owns up to its gaps and imports', async () => {
  const texts = new Map(
    pagesIn(whole).map(page => [page.id, page.contentHtml]),
  );
  const lossy = [];
  for (const block of blocks) {
    const {json, gaps} = await withZeroed(block, exportWithGaps);
    const pages = pagesIn(json);
    const outcome = {
      block,
      isTold: describeExport(gaps, {size: 0}).length > 0,
      pageCount: pages.length + gaps.pages.length,
      garbled: pages.filter(page => page.contentHtml !== texts.get(page.id)),
    };
    expect(outcome).toEqual({
      block,
      isTold: json !== whole,
      pageCount: texts.size,
      garbled: [],
    });
    if (json !== whole) {
      lossy.push({...block, lost: gaps.pages.length});
      await importInto((await openTestDatabase()).context, json);
    }
  }
  expect(lossy.some(({lost}) => lost === 1)).toBe(true);
  // An index holds nothing that its table does not.
  expect(lossy.filter(({name}) => /_by_|autoindex/.test(name))).toEqual([]);
});

test.each([
  'notebooks',
  'boards',
  'board_columns',
  'tags',
  'card_tags',
  'checklists',
])(
  'when %s and its indexes are lost together, the rest goes out and imports',
  async table => {
    const lost = blocks.filter(({owner}) => owner === table);
    const {json, gaps} = await withZeroed(lost, exportWithGaps);
    expect(gaps.kinds).toHaveLength(1);
    const {added} = await importInto((await openTestDatabase()).context, json);
    expect(added).toMatchObject({board: 2, page: PAGE_COUNT + 2, item: 2});
  },
);

test('when one block of pages and their indexes are lost, the other pages go out', async () => {
  const ofPages = blocks.filter(({owner}) => owner === 'pages');
  const leaf = ofPages.find(
    ({name, pagetype}) => name === 'pages' && pagetype === 'leaf',
  );
  const indexes = ofPages.filter(({name}) => name !== 'pages');
  const {json, gaps} = await withZeroed([leaf, ...indexes], exportWithGaps);
  expect(pagesIn(json)).toHaveLength(pagesIn(whole).length - leaf.ncell);
  expect(gaps.kinds).toEqual(['page']);
});

const findBlockOfOnePage = async () => {
  for (const block of blocks) {
    const {gaps} = await withZeroed(block, exportWithGaps);
    if (gaps.pages.length === 1 && block.name === 'page_pieces') {
      return {block, gaps};
    }
  }
};

test('a page that cannot be read is named', async () => {
  const {gaps} = await findBlockOfOnePage();
  expect(describeExport(gaps, {size: 0})[1]).toMatch(
    /^1 page could not be read:\n• page “Page \d+” in notebook “Ideas”$/,
  );
});

test("an import puts the file's copy beside a page that cannot be read, once", async () => {
  const {block} = await findBlockOfOnePage();
  await withZeroed(block, async context => {
    const summary = await importInto(context, whole);
    expect(summary.added).toEqual({'recovered page': 1});
    expect(describeImport(summary)).toContain(
      "1 page on this device can't be read. The file's text will be added as a copy.",
    );
    const textsIn = json =>
      pagesIn(json).map(page => [page.title, page.contentHtml]);
    expect(textsIn(await exportOf(context))).toEqual(textsIn(whole));
    expect(changesAnything(await importInto(context, whole))).toBe(false);
  });
});

test('a colour with a wrong byte is replaced, so that the file imports', async () => {
  const {context, sqlite} = await openTestDatabase();
  await importInto(context, whole);
  sqlite.exec("UPDATE notebooks SET color = 'texl' WHERE name = 'Garden'");
  const {json, gaps} = await exportWithGaps(context);
  expect(JSON.parse(json).notebooks[0]).toEqual({
    ...JSON.parse(whole).notebooks[0],
    color: 'stone',
  });
  expect(gaps.kinds).toEqual(['notebook']);
});
