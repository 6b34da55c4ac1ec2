import fc from 'fast-check';
import {findFolded, foldText} from '../../../common/foldText';
import {htmlToLines} from '../../../common/pageHtml';
import {openTestDatabase} from '../../../test/testDatabase';
import {bodyOf} from '../../database/pages/pageBody';
import {
  createNotebook,
  deleteNotebook,
  restoreNotebook,
} from './NotebookService';
import {savePage} from './PageContentService';
import {addPage, deletePage} from './PageService';
import {RESULTS_AT_ONCE, findPages} from './SearchService';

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
      body: bodyOf(htmlToLines(html)),
    });
  }
  const search = async query => (await findPages(context, {query})).results;
  return {context, notebook, ids, search};
};

const marked = (text, marks) =>
  marks.reduceRight(
    (rest, {from, to}) =>
      `${rest.slice(0, from)}[${rest.slice(from, to)}]${rest.slice(to)}`,
    text,
  );
const shown = ({label, labelMarks, snippet, snippetMarks}) => [
  marked(label, labelMarks),
  marked(snippet, snippetMarks),
];

test.each([
  ['a Café here', ' CAFE ', 'a [Café] here'],
  ['a cafe here', 'café', 'a [cafe] here'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['в МОСКВЕ', 'москве', 'в [МОСКВЕ]'],
  ['😀 한국어 공부', '공부', '😀 한국어 [공부]'],
  ['我在東京', '東京', '我在[東京]'],
  ['un<strong>bel<em>iev</em></strong>able', 'believa', 'un[believa]ble'],
  ['one<br />two', 'one two', '[one] [two]'],
  ['100% a_b', '% a_', '100[%] [a_]b'],
  ['1 of 1,500', '1,500', '1 of [1,500]'],
  ['a, b', ',', 'a[,] b'],
  ['a*b? c', '*b?', 'a[*b?] c'],
  ['it’s "so" \\', 'it\'s "so" \\', '[it’s] ["so"] [\\]'],
  ['a &lt;p&gt; &amp; b', '<p> &', 'a [<p>] [&] b'],
  [
    'Dentist on Friday at nine',
    'friday dentist',
    '[Dentist] on [Friday] at nine',
  ],
  ['den\u200bti\u00adst', 'dentist', '[den\u200bti\u00adst]'],
  ['dentist', '\u202aden\u2060tist\u202c\n', '[dentist]'],
])('%s is found by %j', async (html, query, expected) => {
  const {search} = await openLibrary(`<p>😀 first</p><p></p><p>${html}</p>`);
  const [result] = await search(query);
  expect(shown(result)).toEqual(['😀 first', expected]);
  expect(result).toMatchObject({
    notebookName: 'Trips',
    updatedAt: '2027-03-01T09:00:01.000Z',
    match: {place: {line: 2, offset: expected.indexOf('[')}},
  });
});

test.each([
  ...['strong', '<p>', 'amp', 'checked', '%', '_', '*', '?', '[x]', "'"],
  ...['xy', 'x z', 'untitled', ' ', '\u0301', '\u200b', '\0', 'か', '하'],
])('%j finds nothing', async query => {
  const {search} = await openLibrary(
    '<ul><li data-checked="true"><p><strong>&amp;</strong> x</p></li></ul><p>y が 한</p>',
    '<p></p>',
  );
  expect(await search(query)).toEqual([]);
});

const FILLER = 'and so it went on for a while, '.repeat(4);

test.each([
  [
    ['', '<p>Dentist on Friday</p><p>Bring the card</p>'],
    ['[Dentist] on [Friday]', 'Bring the card'],
  ],
  [
    ['', '<p>Dentist on Friday</p>'],
    ['[Dentist] on [Friday]', ''],
  ],
  [
    ['Dentist Friday', '<h1>Dentist Friday</h1><p>At nine</p>'],
    ['[Dentist] [Friday]', 'At nine'],
  ],
  [
    ['Dentist', '<p>At nine</p><p>On Friday</p>'],
    ['[Dentist]', 'On [Friday]'],
  ],
  [
    ['Week', '<p>On Friday</p><p>Not this</p><p>The dentist</p>'],
    ['Week', 'On [Friday] … The [dentist]'],
  ],
  [
    ['', `<p>Dentist ${FILLER}until Friday came</p>`],
    [
      '[Dentist] and so it went on for a while, and so it went on for…',
      '…it went on for a while, until [Friday] came',
    ],
  ],
])('%j shows each word, and nothing twice', async (page, expected) => {
  const {search} = await openLibrary(page);
  expect((await search('dentist friday')).map(shown)).toEqual([expected]);
});

test.each([
  'dentist, friday',
  'dentist,friday',
  'dentist , friday',
  'dentist,',
  '"dentist on friday"',
  '„dentist“',
  '"y"',
])('the punctuation in %j is not looked for', async query => {
  const {search} = await openLibrary('<p>Dentist on Friday</p>');
  expect(await search(query)).toHaveLength(1);
});

test('a page opens at the phrase, though its words come sooner', async () => {
  const {search} = await openLibrary([
    'Wines',
    '<p>wine, red</p><p>a Red  wine</p>',
  ]);
  expect(await search('red wine')).toMatchObject([
    {match: {place: {line: 1, offset: 2}, find: 'Red  wine'}},
  ]);
  expect(await search('wines')).toMatchObject([
    {match: {place: {line: 0, offset: 0}, find: 'wines'}, snippet: 'wine, red'},
  ]);
});

test('search keeps to one notebook if asked, and passes over what is deleted', async () => {
  const {context, notebook, ids, search} = await openLibrary(
    '<p>tea</p>',
    '<p>tea</p>',
  );
  const other = await createNotebook(context, {name: 'Other', color: 'rose'});
  const elsewhere = await addPage(context, other);
  await savePage(context, elsewhere, {title: 'Tea'});
  await deletePage(context, ids[1]);
  const within = await findPages(context, {query: 'tea', notebookId: notebook});
  expect(within.results).toMatchObject([{pageId: ids[0]}]);
  await deleteNotebook(context, notebook);
  expect(await search('tea')).toMatchObject([{pageId: elsewhere}]);
  await restoreNotebook(context, notebook);
  expect(await search('tea')).toHaveLength(2);
});

test('a match deep in one huge paragraph gives a short snippet and its place', async () => {
  const lead = 'Straße 한글 😀 '.repeat(20_000);
  const {search} = await openLibrary(`<p>${lead}needle ${lead}</p>`);
  const [result] = await search('needle');
  expect(shown(result)[1]).toMatch(/^….{10,30}\[needle\].{60,100}…$/);
  expect(result.snippet).not.toMatch(/[\ud800-\udfff]/u);
  expect(result.match.place).toEqual({line: 0, offset: lead.length});
});

test('every result can be reached in order, a batch at a time', async () => {
  const kinds = [
    '<p>wine, red</p>',
    '<p>red wine</p>',
    ['Red', '<p>wine</p>'],
    '<p>red</p>',
  ];
  const kindOf = at => (at % 50 < 3 ? (at % 50) + 1 : 0);
  const {context, ids} = await openLibrary(
    ...Array.from({length: 600}, (_, at) => kinds[kindOf(at)]),
  );
  const ofKind = kind => ids.filter((_, at) => kindOf(at) === kind).reverse();
  // The oldest page becomes the newest of its kind.
  await savePage(context, ids[3], {title: '', updatedAt: '2028'});
  const found = [];
  for (let offset = 0; offset !== null;) {
    const {results, nextOffset} = await findPages(context, {
      query: 'red wine',
      offset,
    });
    expect(results.length).toBeLessThanOrEqual(RESULTS_AT_ONCE);
    found.push(...results.map(result => result.pageId));
    offset = nextOffset;
  }
  expect(found).toEqual([
    ...ofKind(1),
    ...ofKind(2),
    ids[3],
    ...ofKind(0).slice(0, -1),
  ]);
});

test('a query may have 500 characters, in as many words as fit', async () => {
  const query = Array.from({length: 250}, (_, at) =>
    String.fromCharCode(0x4e00 + at),
  ).join(' ');
  const {search} = await openLibrary(`<p>${query}</p>`);
  expect(await search(query)).toHaveLength(1);
  await expect(search(`${query} a`)).rejects.toThrow(
    'The search is 1 character over the limit of 500.',
  );
});

describe('against a plain reference', () => {
  // Each spelling beside what it must count as, so that the reference folds nothing.
  const WORDS = [
    ['tea', 'tea'],
    ['TEAM', 'team'],
    ['Thé', 'the'],
    ['the\u0301', 'the'],
    ['t\u200bea', 'tea'],
    ['Straße', 'strasse'],
    ['asse', 'asse'],
    ['か', 'か'],
    ['が', 'が'],
    ['か\u3099', 'が'],
    ['하', '하'],
    ['한', '한'],
    ['😀', '😀'],
    ['[a*', '[a*'],
    ['o'.repeat(150), 'o'.repeat(150)],
  ];
  const anyWords = (minLength, maxLength) =>
    fc
      .tuple(
        fc.array(fc.constantFrom(...WORDS), {minLength, maxLength}),
        fc.constantFrom(' ', '  ', '\u00a0', '\t'),
      )
      .map(([words, gap]) => ({
        typed: words.map(([typed]) => typed).join(gap),
        plain: words.map(([, plain]) => plain).join(' '),
      }));
  const short = words => words.filter(({typed}) => typed.length < 100);
  const anyPage = fc.record({
    title: short(anyWords(0, 3)),
    lines: fc.array(anyWords(0, 7), {minLength: 1, maxLength: 12}),
  });

  const rankOf = ({title, lines}, phrase) => {
    const words = phrase.split(' ');
    const isInTitle = word => title.plain.includes(word);
    const isInText = word => lines.some(line => line.plain.includes(word));
    if (!words.every(word => isInTitle(word) || isInText(word))) {
      return -1;
    }
    return [
      isInTitle(phrase),
      words.every(isInTitle),
      isInText(phrase),
      words.some(isInTitle),
      true,
    ].indexOf(true);
  };

  test('the same pages come in the same order, marked, and open at a match', async () => {
    const property = fc.asyncProperty(
      fc.array(anyPage, {minLength: 3, maxLength: 8}),
      fc.array(short(anyWords(1, 3)), {minLength: 5, maxLength: 5}),
      async (pages, queries) => {
        const {ids, search} = await openLibrary(
          ...pages.map(({title, lines}) => [
            title.typed,
            lines.map(line => `<p>${line.typed}</p>`).join(''),
          ]),
        );
        for (const query of queries) {
          const words = query.plain.split(' ');
          const results = await search(query.typed);
          const expected = pages
            .map((page, at) => ({id: ids[at], rank: rankOf(page, query.plain)}))
            .filter(({rank}) => rank >= 0)
            .reverse()
            .sort((one, other) => one.rank - other.rank);
          expect(results.map(({pageId}) => pageId)).toEqual(
            expected.map(({id}) => id),
          );

          for (const {pageId, match, ...result} of results) {
            const marks = foldText(
              [
                ...result.labelMarks.map(({from, to}) =>
                  result.label.slice(from, to),
                ),
                ...result.snippetMarks.map(({from, to}) =>
                  result.snippet.slice(from, to),
                ),
              ].join(' '),
            );
            expect(words.filter(word => !marks.includes(word))).toEqual([]);
            expect(result.snippet).not.toBe(result.label);

            const {lines} = pages[ids.indexOf(pageId)];
            const has = term => lines.some(line => line.plain.includes(term));
            if (words.some(has)) {
              const sought = has(query.plain) ? [foldText(match.find)] : words;
              const starts = sought
                .flatMap(term =>
                  findFolded(lines[match.place.line].typed, term),
                )
                .map(({from}) => from);
              expect(starts).toContain(match.place.offset);
            }
          }
        }
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: 60,
    });
  });
});
