import {strToU8, unzipSync, zipSync} from 'fflate';
import {htmlToLines} from '../../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../../common/pageLines';
import {openTestDatabase} from '../../../test/testDatabase';
import {linesOf} from '../../database/pages/pageBody';
import {shareFile} from '../../native/share';
import {Cancelled, createPace} from '../../utils/pace';
import {createNotebook, setAddsAtTop} from '../notebooks/NotebookService';
import {readPage, readPageHtml} from '../notebooks/PageContentService';
import {listPages} from '../notebooks/PageService';
import {READ_ONLY_MESSAGE} from '../write';
import {importFiles} from './importFiles';
import {MAX_ZIP_BYTES, MAX_ZIP_ENTRIES, REASONS} from './noteFiles';
import {shareNotebook, sharePage, toFileName} from './shareFiles';

jest.mock('../../native/share', () => ({shareFile: jest.fn()}));

let shared;
let context;
let clock;
let notebookId;

const newNotebook = name => createNotebook(context, {name, color: 'teal'});

beforeEach(async () => {
  ({context, clock} = await openTestDatabase());
  notebookId = await newNotebook('Trips/2027');
  shareFile.mockImplementation(async ({name}, fill) => {
    const pieces = [];
    await fill(async piece => pieces.push(Buffer.from(piece)));
    shared = {name, bytes: Buffer.concat(pieces)};
  });
});

const file = (name, content) => {
  const bytes = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    read: jest.fn(async (at, length) => bytes.subarray(at, at + length)),
  };
};
const zip = (entries, options) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(entries).map(([path, content]) => [
          path,
          typeof content === 'string' ? strToU8(content) : content,
        ]),
      ),
      options,
    ),
  );
const bring = (files, pace = createPace()) =>
  importFiles(context, {notebookId, files, pace});
const readPages = async () =>
  Promise.all(
    (await listPages(context, notebookId)).map(async ({id, title}) => [
      title,
      await readPageHtml(context, id),
    ]),
  );
const titles = async () => (await readPages()).map(([title]) => title);
const numbered = count =>
  Array.from({length: count}, (_, index) => file(`${index}.md`, 'a'));

/** The last entry's record in a zip's directory. */
const lastRecord = bytes => bytes.lastIndexOf('PK\x01\x02');

describe('importing', () => {
  test('makes pages in name order, and says what it passed over', async () => {
    const report = await bring([
      file('b 10.md', 'x ![](x.png)'),
      file('B 2.TXT', 'x'),
      file(
        'a.zip',
        zip({
          'z/1.md': 'x',
          'z/x.png': 'x',
          '__MACOSX/._1.md': '\0',
          'y.md': '',
          'z/': '',
        }),
      ),
      file('latin.txt', Buffer.from('café', 'latin1')),
      file('unmarked.md', Buffer.from('abc', 'utf16le')),
      file('long.md', '&'.repeat(MAX_PAGE_LENGTH / 5)),
      file('cut.zip', zip({'a.md': 'x'}).subarray(0, 60)),
    ]);
    expect(await titles()).toEqual(['y', '1', 'B 2', 'b 10']);
    expect(report).toEqual({
      pages: 4,
      pagesWithPictures: 1,
      passedOver: [
        {name: 'z/x.png', reason: REASONS.otherKind},
        {name: 'cut.zip', reason: REASONS.damaged},
        {name: 'latin.txt', reason: REASONS.notText},
        {name: 'long.md', reason: REASONS.tooLong},
        {name: 'unmarked.md', reason: REASONS.notText},
      ],
    });
  });

  test('reads every encoding and line end alike', async () => {
    const text = '\ufeff# Café\n\n- 😀\n  b\n';
    const utf16 = () => Buffer.from(text.replace(/\n/g, '\r\n'), 'utf16le');
    await bring([
      file('1.md', text.slice(1)),
      file('2.MD', text.replace(/\n/g, '\r')),
      file('3.md', utf16()),
      file('4.Markdown', utf16().swap16()),
    ]);
    expect(await readPages()).toEqual(
      Array(4).fill(['Café', '<ul><li><p>😀<br />b</p></li></ul>']),
    );
  });

  test('opens the parts inside a zip from Notion', async () => {
    await bring([file('a.zip', zip({'Part-1.zip': zip({'A.md': 'x'})}))]);
    expect(await titles()).toEqual(['A']);
  });

  test('keeps name order above the pages of a notebook that adds at the top', async () => {
    await bring([file('old.md', 'a')]);
    await setAddsAtTop(context, notebookId, true);
    await bring(numbered(250));
    expect(await titles()).toEqual([
      ...numbered(250).map((_, at) => `${at}`),
      'old',
    ]);
  });

  test('says what came in before it was cancelled', async () => {
    const report = await bring(numbered(250), async fraction => {
      if (fraction > 0.5) {
        throw new Cancelled();
      }
    });
    expect(report).toMatchObject({pages: 100, stop: {filesLeft: 150}});
    expect(await titles()).toHaveLength(100);
  });

  test('is refused in read-only mode', async () => {
    clock.time += 30 * 24 * 3_600_000;
    await expect(bring(numbered(1))).rejects.toThrow(READ_ONLY_MESSAGE);
  });

  test.each([
    [
      'is larger than it claims',
      bytes => bytes.writeUInt32LE(600, lastRecord(bytes) + 24),
    ],
    [
      'is smaller than it claims',
      bytes => bytes.writeUInt32LE(9000, lastRecord(bytes) + 24),
    ],
    [
      'fails its checksum',
      bytes => bytes.writeUInt32LE(1, lastRecord(bytes) + 16),
    ],
  ])('passes over an entry that %s', async (_, damage) => {
    const bytes = zip({'a.md': 'x', 'b.md': 'word '.repeat(1000)});
    damage(bytes);
    const {passedOver} = await bring([file('a.zip', bytes)]);
    expect(passedOver).toEqual([{name: 'b.md', reason: REASONS.damaged}]);
    expect(await titles()).toEqual(['a']);
  });

  test.each([
    [
      REASONS.tooLarge,
      bytes => bytes.writeUInt32LE(MAX_ZIP_BYTES, lastRecord(bytes) + 24),
    ],
    [
      REASONS.tooMany,
      bytes => bytes.writeUInt16LE(MAX_ZIP_ENTRIES + 1, bytes.length - 12),
    ],
  ])('refuses a zip from its directory alone: %s', async (reason, enlarge) => {
    const bytes = zip({'a.md': 'x'.repeat(200_000), 'b.md': 'x'}, {level: 0});
    enlarge(bytes);
    const chosen = file('a.zip', bytes);
    const {pages, passedOver} = await bring([chosen]);
    expect([pages, passedOver]).toEqual([0, [{name: 'a.zip', reason}]]);
    expect(
      Math.min(...chosen.read.mock.calls.map(([at]) => at)),
    ).toBeGreaterThan(100_000);
  });
});

describe('sharing', () => {
  const readText = async pageId => {
    const {title, body} = await readPage(context, pageId);
    return {title, lines: linesOf(body)};
  };

  test('a notebook gives a zip that imports as the same pages', async () => {
    const heads = [
      '# ../Z',
      '# ../Z',
      '---\ntitle: ""\n---\n# Kept',
      '# 10',
      '# 9',
    ];
    await bring(
      heads.map((head, at) => file(`${at}.md`, `${head}\n- [x] ${at}`)),
    );
    const before = await readPages();
    await shareNotebook(context, {notebookId, readText, pace: createPace()});
    expect(shared.name).toBe('Trips 2027.zip');
    expect(Object.keys(unzipSync(shared.bytes))).toEqual([
      '01 Z.md',
      '02 Z.md',
      '03 Kept.md',
      '04 10.md',
      '05 9.md',
    ]);

    notebookId = await newNotebook('Copy');
    await bring([file(shared.name, shared.bytes)]);
    expect(await readPages()).toEqual(before);
  });

  test('a web page holds its title and text as text', async () => {
    const lines = htmlToLines('<p>&lt;img src=a&gt;</p>');
    await sharePage({title: '</title><script>', lines}, 'webPage');
    const html = shared.bytes.toString();
    expect(html).toContain('<title>&lt;/title&gt;&lt;script&gt;</title>');
    expect(html).toContain('<main><p>&lt;img src=a&gt;</p></main>');
    expect(shared.name).toBe('title script.html');
  });

  test.each([
    ['..', 'Untitled'],
    ['con', 'con_'],
    ['a\u202egpj.exe\t?', 'a gpj.exe'],
    ['😀'.repeat(120), '😀'.repeat(60)],
  ])('the title %j names the file %j', (title, name) => {
    expect(toFileName(title)).toBe(name);
  });
});
