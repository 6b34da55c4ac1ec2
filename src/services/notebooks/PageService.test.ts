import fc from 'fast-check';
import {htmlToLines} from '../../../common/pageHtml';
import {openTestDatabase} from '../../../test/testDatabase';
import {bodyOf} from '../../database/pages/pageBody';
import {createNotebook, setAddsAtTop} from './NotebookService';
import {savePage} from './PageContentService';
import {
  addPage,
  deletePage,
  deletePageForGood,
  listDeletedPages,
  listPages,
  movePageToNotebook,
  readNeighbours,
  reorderPage,
  restorePage,
} from './PageService';

const openNotebook = async pageCount => {
  const database = await openTestDatabase();
  const {context} = database;
  const notebook = await createNotebook(context, {name: 'N', color: 'sage'});
  const pages = await Promise.all(
    Array.from({length: pageCount}, () => addPage(context, notebook)),
  );
  return {...database, notebook, pages};
};

test.each([
  ['Trip', '<p>one</p><p>two</p>', 'Trip', 'one'],
  [
    '',
    '<p> </p><h1>a &amp; <em>b</em><br />c</h1><p>two</p>',
    'a & b c',
    'two',
  ],
  ['', '<p></p>', 'Untitled', ''],
  ['', `<p>a${'😀'.repeat(200)}</p>`, `a${'😀'.repeat(119)}`, ''],
])(
  'title %j with %s is listed properly',
  async (title, html, label, preview) => {
    const {context, notebook, pages} = await openNotebook(1);
    await savePage(context, pages[0], {
      title,
      body: bodyOf(htmlToLines(html)),
      place: {line: 0, offset: 0},
    });
    expect(await listPages(context, notebook)).toMatchObject([
      {title, label, preview},
    ]);
  },
);

test('listing and ordering pages need none of their content', async () => {
  const {context, sqlite, notebook, pages} = await openNotebook(3);
  sqlite.exec(
    'DROP TABLE page_pieces; DROP TABLE page_search; DROP TABLE page_versions',
  );
  const [a, b, c] = pages;
  await reorderPage(context, c, 0);
  expect((await listPages(context, notebook)).map(page => page.id)).toEqual([
    c,
    a,
    b,
  ]);
});

test('a reorder writes only the rows that shift', async () => {
  const {context, sqlite, pages} = await openNotebook(50);
  const changes = () => sqlite.prepare('SELECT total_changes()').pluck().get();
  const before = changes();
  await reorderPage(context, pages[20], 22);
  expect(changes() - before).toBe(3);
});

test('any run of changes matches plain arrays, at positions 0..n', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'reorder', 'move', 'delete', 'restore', 'purge'),
    fc.nat(20),
    fc.integer({min: -1, max: 7}),
  );
  const property = fc.asyncProperty(
    fc.array(step, {size: 'medium'}),
    async steps => {
      const {context, notebook, pages} = await openNotebook(5);
      const other = await createNotebook(context, {name: 'O', color: 'rose'});
      await setAddsAtTop(context, other, true);
      const model = new Map([
        [notebook, [...pages]],
        [other, []],
      ]);
      // Deleted pages stay in the model's lists, where they hold their places.
      const deleted = new Set();
      const listedOf = ids => ids.filter(id => !deleted.has(id));

      for (const [action, which, index] of steps) {
        const id = pages[which % pages.length];
        const target = index % 2 ? notebook : other;
        const list = [...model.values()].find(ids => ids.includes(id));
        const take = ids => ids.splice(ids.indexOf(id), 1);
        const put = pageId =>
          model.get(target)[target === other ? 'unshift' : 'push'](pageId);
        if (action === 'add') {
          pages.push(await addPage(context, target));
          put(pages.at(-1));
        } else if (action === 'reorder') {
          await reorderPage(context, id, index);
          if (!deleted.has(id)) {
            const order = listedOf(list);
            order.splice(Math.max(0, index), 0, ...take(order));
            list.forEach((old, at) => {
              list[at] = deleted.has(old) ? old : order.shift();
            });
          }
        } else if (action === 'move') {
          await movePageToNotebook(context, id, target);
          if (!deleted.has(id) && list !== model.get(target)) {
            put(...take(list));
          }
        } else if (action === 'delete') {
          await deletePage(context, id);
          deleted.add(id);
        } else if (action === 'restore') {
          await restorePage(context, id);
          deleted.delete(id);
        } else if (pages.length > 1) {
          await deletePageForGood(context, id);
          if (deleted.delete(id)) {
            take(pages);
            take(list);
          }
        }
      }

      for (const [notebookId, all] of model) {
        const ids = listedOf(all);
        expect(await listPages(context, notebookId)).toMatchObject(
          ids.map((id, position) => ({id, position})),
        );
        expect(await listDeletedPages(context, notebookId)).toHaveLength(
          all.length - ids.length,
        );
        for (const [at, id] of ids.entries()) {
          expect(await readNeighbours(context, id)).toEqual({
            notebookId,
            number: at + 1,
            count: ids.length,
            previousId: ids[at - 1] ?? null,
            nextId: ids[at + 1] ?? null,
          });
        }
      }
    },
  );
  await fc.assert(property, {seed: 1});
});

test('deleted neighbours return to their order, whichever goes or comes first', async () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4});
  const property = fc.asyncProperty(order, order, async (going, coming) => {
    const {context, notebook, pages} = await openNotebook(5);
    for (const at of going) {
      await deletePage(context, pages[at]);
    }
    for (const at of coming) {
      await restorePage(context, pages[at]);
    }
    expect(await listPages(context, notebook)).toMatchObject(
      pages.map((id, position) => ({id, position})),
    );
  });
  await fc.assert(property, {seed: 1, numRuns: 30});
});
