import fc from 'fast-check';
import {seededLines, seededRandom} from '../../../bench/seededPages';
import {MAX_PAGE_LENGTH} from '../../../common/pageLines';
import {storedVersions} from '../../../test/storedPages';
import {openTestDatabase} from '../../../test/testDatabase';
import {
  bodyOf,
  bodyToHtml,
  lineCount,
  linesOf,
  spliceBody,
} from '../../database/pages/pageBody';
import {readFoldedLines} from '../../database/pages/storedPieces';
import {NO_ROW_CHANGED} from '../../database/transaction';
import {createNotebook} from './NotebookService';
import {
  PAGE_OVER_LIMIT_MESSAGE,
  planNewPage,
  readPage,
  readPageHtml,
  savePage,
} from './PageContentService';
import {addPage, deletePage, deletePageForGood} from './PageService';
import {
  MAX_VERSIONS,
  listVersions,
  readHasVersion,
  readVersion,
} from './PageVersionService';

const paragraphs = (...texts) => texts.map(html => ({kind: 'p', html}));
const replaceLine = (body, from, html) =>
  spliceBody(body, {from, removed: 1, lines: paragraphs(html)});

const openPage = async (words = 0) => {
  const database = await openTestDatabase();
  const {context} = database;
  const notebookId = await createNotebook(context, {name: 'N', color: 'sage'});
  const id = await addPage(context, notebookId);
  if (words > 0) {
    await savePage(context, id, {
      body: bodyOf(seededLines(seededRandom(1), words)),
    });
  }
  return {
    ...database,
    notebookId,
    id,
    body: (await readPage(context, id)).body,
  };
};

test('a new page has no HTML and opens as one empty line', async () => {
  const {context, id, body} = await openPage();
  expect(await readPageHtml(context, id)).toBe('');
  expect(linesOf(body)).toEqual(paragraphs(''));
  expect(await readPageHtml(context, 'other')).toBeNull();
  await expect(savePage(context, 'other', {body})).rejects.toThrow(
    NO_ROW_CHANGED,
  );
});

test('edits far apart, with a version of the page before, write only their pieces', async () => {
  const {context, id, body} = await openPage(100_000);
  const transact = jest.spyOn(context.db, 'transact');
  const edited = replaceLine(
    replaceLine(body, 3, 'First'),
    lineCount(body) - 3,
    'Last',
  );
  await savePage(context, id, {body: edited, versions: [{title: '', body}]});
  expect(JSON.stringify(transact.mock.calls).length).toBeLessThan(15_000);
  expect(await readPageHtml(context, id)).toBe(bodyToHtml(edited));
  const [version] = await listVersions(context, id);
  expect(bodyToHtml((await readVersion(context, id, version.id)).body)).toBe(
    bodyToHtml(body),
  );
});

test('a page may be exactly as long as its limit, and no longer', async () => {
  const {context, id} = await openPage();
  const items = Array(3000).fill({
    kind: 'p',
    html: 'x'.repeat(600),
    item: {kind: 'bullet', depth: 1},
  });
  const room =
    MAX_PAGE_LENGTH - bodyToHtml(bodyOf([...paragraphs(''), ...items])).length;
  const full = bodyOf([...paragraphs('x'.repeat(room)), ...items]);
  await savePage(context, id, {body: full});
  await expect(
    savePage(context, id, {body: replaceLine(full, 0, 'x'.repeat(room + 1))}),
  ).rejects.toThrow(PAGE_OVER_LIMIT_MESSAGE);
  expect(await readPageHtml(context, id)).toHaveLength(MAX_PAGE_LENGTH);
});

test('a page keeps 20 versions, the longest among them, each with its words', async () => {
  const {context, sqlite, clock, id} = await openPage();
  const keep = html => {
    clock.time += 1000;
    return savePage(context, id, {
      versions: [{title: '', body: bodyOf(paragraphs(html))}],
    });
  };
  await keep('the <em>longest</em> of them all');
  for (let number = 1; number <= 30; number += 1) {
    await keep(`draft ${number}`);
  }
  const versions = await listVersions(context, id);
  expect(versions).toHaveLength(20);
  expect(versions.map(({wordCount}) => wordCount)).toEqual([
    ...Array(19).fill(2),
    5,
  ]);
  expect(storedVersions(sqlite, id).slice(0, 2)).toMatchObject([
    {html: '<p>the <em>longest</em> of them all</p>'},
    {html: '<p>draft 12</p>'},
  ]);
});

test('a version is known again however its text was cut', async () => {
  const {context, id, body} = await openPage(2000);
  await savePage(context, id, {versions: [{title: 'T', body}]});
  const recut = spliceBody(
    bodyOf([...paragraphs('x'.repeat(250)), ...linesOf(body)]),
    {from: 0, removed: 1, lines: []},
  );
  expect(recut.map(piece => piece.html)).not.toEqual(
    body.map(piece => piece.html),
  );
  expect(await readHasVersion(context, id, {title: 'T', body: recut})).toBe(
    true,
  );
  expect(await readHasVersion(context, id, {title: 'U', body: recut})).toBe(
    false,
  );
});

test('a body from a page that has gone is stored whole under the same id', async () => {
  const {context, notebookId, id, body} = await openPage(500);
  await deletePage(context, id);
  await deletePageForGood(context, id);
  const other = bodyOf(seededLines(seededRandom(2), 500));
  await context.db.transact(
    planNewPage({id, notebookId, position: 0, updatedAt: '', body: other}),
  );
  await savePage(context, id, {body});
  expect(await readPageHtml(context, id)).toBe(bodyToHtml(body));
});

test('any run of saves, failed ones too, stores what plain copies would and no more', async () => {
  const step = fc.record({
    // Mostly the latest body, but any earlier one may come back.
    back: fc.oneof(
      {arbitrary: fc.constant(0), weight: 3},
      {arbitrary: fc.nat(), weight: 1},
    ),
    at: fc.nat(),
    removed: fc.constantFrom(0, 1, 1, 1, 6, 100),
    added: fc.array(fc.constantFrom('', 'a', 'b', 'Long '.repeat(70)), {
      maxLength: 3,
    }),
    versions: fc.array(fc.nat(), {maxLength: 3}),
    outcome: fc.constantFrom(
      'saved',
      'saved',
      'reopened',
      'failed',
      'versions only',
    ),
  });
  const property = fc.asyncProperty(
    fc.array(step, {minLength: 30, maxLength: 50}),
    async steps => {
      const {context, sqlite, id, body: first} = await openPage(800);
      const bodies = [first];
      const length = html => html.replace(/<[^>]*>/g, '').length;
      let page = bodyToHtml(first);
      let kept = [];
      for (const {back, at, removed, added, versions, outcome} of steps) {
        const base = bodies.at(-1 - (back % bodies.length));
        const from = at % lineCount(base);
        const body = spliceBody(base, {
          from,
          removed: Math.min(removed, lineCount(base) - from),
          lines: paragraphs(...added),
        });
        bodies.push(body);
        const change = {
          body: outcome === 'versions only' ? undefined : body,
          versions: versions.map(which => ({
            title: '',
            body: bodies[which % bodies.length],
          })),
        };
        if (outcome === 'failed') {
          jest
            .spyOn(context.db, 'transact')
            .mockRejectedValueOnce(new Error('full'));
          await expect(savePage(context, id, change)).rejects.toThrow('full');
          continue;
        }
        await savePage(context, id, change);
        page = change.body ? bodyToHtml(body) : page;
        for (const html of change.versions.map(version =>
          bodyToHtml(version.body),
        )) {
          kept = [...kept.filter(other => other !== html), html];
          if (kept.length > MAX_VERSIONS) {
            const isLongest = kept
              .slice(1)
              .every(other => length(other) < length(kept[0]));
            kept.splice(isLongest ? 1 : 0, 1);
          }
        }
        if (outcome === 'reopened') {
          bodies.push((await readPage(context, id)).body);
        }
        expect(await readPageHtml(context, id)).toBe(page);
      }
      expect(storedVersions(sqlite, id).map(({html}) => html)).toEqual(kept);

      const column = sql => sqlite.prepare(sql).pluck().all();
      expect(
        column('SELECT id % 1000000000 FROM page_pieces ORDER BY id'),
      ).toEqual(
        column(
          `SELECT DISTINCT value FROM (SELECT pieces FROM pages UNION SELECT pieces FROM page_versions), json_each(pieces) ORDER BY value`,
        ),
      );
      const {body} = await readPage(context, id);
      const folded = body.flatMap(piece =>
        piece.texts.map(text => text.toLowerCase()),
      );
      expect(await readFoldedLines(context.db, id)).toEqual(folded);
      expect(column('SELECT folded FROM page_search').join('\n')).toHaveLength(
        folded.join('\n').length,
      );
    },
  );
  await fc.assert(property, {
    seed: 1,
    numRuns: 25,
    endOnFailure: true,
  });
});
