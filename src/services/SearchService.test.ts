import {htmlToLines} from '../../common/pageHtml';
import {openTestDatabase} from '../../test/testDatabase';
import {createNotebook} from './NotebookService';
import {savePage} from './PageContentService';
import {addPage, deletePage} from './PageService';
import {MAX_RESULTS, searchPages} from './SearchService';

/** Each page is its HTML, or a title and its HTML. Later ones are newer. */
const openLibrary = async (...pages) => {
  const {context, clock} = await openTestDatabase();
  const notebook = await createNotebook(context, {
    name: 'Trips',
    color: 'sage',
  });
  const ids = [];
  for (const page of pages) {
    const [title, html] = Array.isArray(page) ? page : ['', page];
    clock.time += 1000;
    ids.push(await addPage(context, notebook));
    await savePage(context, ids.at(-1), {
      title,
      lines: htmlToLines(html),
      place: {line: 0, offset: 0},
    });
  }
  const search = async query => (await searchPages(context, query)).results;
  return {context, ids, search};
};

const marked = ({snippet, snippetMatch: {from, to}}) =>
  `${snippet.slice(0, from)}[${snippet.slice(from, to)}]${snippet.slice(to)}`;

test.each([
  ['a Café here', ' CAFE ', 'a [Café] here'],
  ['a cafe here', 'café', 'a [cafe] here'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['в МОСКВЕ', 'москве', 'в [МОСКВЕ]'],
  ['😀 한국어 공부', '공부', '😀 한국어 [공부]'],
  ['我在東京', '東京', '我在[東京]'],
  ['un<strong>bel<em>iev</em></strong>able', 'believa', 'un[believa]ble'],
  ['one<br />two', 'one two', '[one two]'],
  ['100% a_b', '% a_', '100[% a_]b'],
  ['it’s "so" \\', 'it\'s "so" \\', '[it’s "so" \\]'],
  ['a &lt;p&gt; &amp; b', '<p> &', 'a [<p> &] b'],
])('%s is found by %s', async (html, query, expected) => {
  const {search} = await openLibrary(`<p>😀 first</p><p></p><p>${html}</p>`);
  const [result] = await search(query);
  expect(marked(result)).toBe(expected);
  expect(result).toMatchObject({
    notebookName: 'Trips',
    place: {line: 2, offset: expected.indexOf('[')},
  });
});

test.each([
  'strong',
  '<p>',
  'amp',
  'checked',
  '%',
  '_',
  "'",
  'x y',
  'untitled',
  ' ',
  '\u0301',
  '\0',
])('%j finds nothing', async query => {
  const {search} = await openLibrary(
    '<ul><li data-checked="true"><p><strong>&amp;</strong> x</p></li></ul><p>y</p>',
    '<p></p>',
  );
  expect(await search(query)).toEqual([]);
});

test('titles come first, then the newest, and never deleted pages', async () => {
  const {context, ids, search} = await openLibrary(
    ['My Crème', '<p>no match</p>'],
    '<p>creme 1</p>',
    '<p>creme 2</p>',
    '<p>creme 3</p>',
  );
  await deletePage(context, ids[3]);
  expect(await search('creme')).toMatchObject([
    {labelMatch: {from: 3, to: 8}, snippet: 'no match', place: null},
    {pageId: ids[2]},
    {pageId: ids[1]},
  ]);
});

test('a match deep in one huge paragraph gives a short snippet and its place', async () => {
  const lead = 'Straße 한글 😀 '.repeat(20_000);
  const {search} = await openLibrary(`<p>${lead}needle ${lead}</p>`);
  const [result] = await search('needle');
  expect(marked(result)).toMatch(/^….{10,30}\[needle\].{100,120}…$/);
  expect(result.snippet).not.toMatch(/[\ud800-\udfff]/u);
  expect(result.place).toEqual({line: 0, offset: lead.length});
});

test('results are bounded, and say so', async () => {
  const {context, ids} = await openLibrary(
    ...Array(MAX_RESULTS + 5).fill('<p>same</p>'),
  );
  const {results, hasMore} = await searchPages(context, 'same');
  expect(results.map(result => result.pageId)).toEqual(ids.slice(5).reverse());
  expect(hasMore).toBe(true);
});
