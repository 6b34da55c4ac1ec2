import {openTestDatabase} from '../../test/testDatabase';
import {
  countNotebookContents,
  createNotebook,
  deleteNotebook,
  deleteNotebookForGood,
  listNotebooks,
  recolorNotebook,
  renameNotebook,
} from './NotebookService';
import {addPage, deletePage} from './PageService';
import {READ_ONLY_MESSAGE} from './write';

const WORK = {name: 'Work', color: 'sage'};

test('notebooks are created, renamed and recoloured, and stay in order', async () => {
  const {context} = await openTestDatabase();
  const id = await createNotebook(context, WORK);
  await createNotebook(context, {name: '  Home ', color: 'rose'});
  await renameNotebook(context, id, "Zoe's");
  await recolorNotebook(context, id, 'plum');
  expect(await listNotebooks(context)).toMatchObject([
    {name: "Zoe's", color: 'plum', pageCount: 0},
    {name: 'Home', color: 'rose'},
  ]);
});

test.each([
  [{name: '  '}, "Name can't be blank."],
  [{name: 'x'.repeat(62)}, 'Name is 2 characters over the limit of 60.'],
  [{color: 'neon'}, 'Choose a colour.'],
])('%j is refused', async (fault, message) => {
  const {context} = await openTestDatabase();
  await expect(createNotebook(context, {...WORK, ...fault})).rejects.toThrow(
    message,
  );
  expect(await listNotebooks(context)).toEqual([]);
});

test('a delete takes what it said it would, and needs access', async () => {
  const {context, sqlite, clock} = await openTestDatabase();
  const id = await createNotebook(context, WORK);
  const [kept, , deleted] = await Promise.all(
    [1, 2, 3].map(() => addPage(context, id)),
  );
  await deletePage(context, deleted);
  expect(await listNotebooks(context)).toMatchObject([{pageCount: 2}]);
  expect(await countNotebookContents(context, id, [kept, 'elsewhere'])).toEqual(
    {pages: 2, deletedPages: 1, unsavedPages: 1},
  );

  const today = clock.time;
  clock.time += 8 * 24 * 3_600_000;
  await expect(deleteNotebook(context, id)).rejects.toThrow(READ_ONLY_MESSAGE);
  clock.time = today;
  await deleteNotebook(context, id);
  await deleteNotebookForGood(context, id);
  for (const table of [
    'pages',
    'page_pieces',
    'page_versions',
    'page_search',
  ]) {
    expect(sqlite.prepare(`SELECT * FROM ${table}`).all()).toEqual([]);
  }
});
