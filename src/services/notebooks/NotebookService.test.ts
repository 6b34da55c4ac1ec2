import {openTestDatabase} from '../../../test/testDatabase';
import {bodyOf} from '../../database/pages/pageBody';
import {
  countNotebookContents,
  createNotebook,
  deleteNotebook,
  deleteNotebookForGood,
  listDeletedNotebooks,
  listNotebooks,
  recolorNotebook,
  renameNotebook,
  restoreNotebook,
} from './NotebookService';
import {savePage} from './PageContentService';
import {
  addPage,
  deletePage,
  listDeletedPages,
  listPages,
  movePageToNotebook,
} from './PageService';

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

test('a deleted notebook waits with its pages, takes no others, and comes back as it was', async () => {
  const {context} = await openTestDatabase();
  const [id, other] = [
    await createNotebook(context, WORK),
    await createNotebook(context, WORK),
  ];
  const [kept, deleted, elsewhere] = await Promise.all(
    [id, id, other].map(notebook => addPage(context, notebook)),
  );
  await deletePage(context, deleted);
  const before = await listNotebooks(context);

  await deleteNotebook(context, id);
  expect(await listNotebooks(context)).toMatchObject([{id: other}]);
  expect(await listDeletedNotebooks(context)).toMatchObject([
    {id, pageCount: 1, deletedAt: '2027-03-01T09:00:00.000Z'},
  ]);
  await expect(addPage(context, id)).rejects.toThrow('no longer exists');
  await expect(movePageToNotebook(context, elsewhere, id)).rejects.toThrow(
    'no longer exists',
  );

  expect(await countNotebookContents(context, id, [kept, elsewhere])).toEqual({
    pages: 1,
    deletedPages: 1,
    unsavedPages: 1,
  });

  await restoreNotebook(context, id);
  expect(await listNotebooks(context)).toEqual(before);
  expect(await listPages(context, id)).toMatchObject([{id: kept}]);
  expect(await listDeletedPages(context, id)).toMatchObject([{id: deleted}]);
});

test('deleting for good takes all of a deleted notebook, and nothing of another', async () => {
  const {context, sqlite} = await openTestDatabase();
  const id = await createNotebook(context, WORK);
  const body = bodyOf([{kind: 'p', html: 'Text'}]);
  await savePage(context, await addPage(context, id), {
    body,
    versions: [{title: 'Old', body}],
  });
  const countRows = () =>
    ['notebooks', 'pages', 'page_pieces', 'page_versions', 'page_search'].map(
      table => sqlite.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
    );
  await deleteNotebookForGood(context, id);
  expect(countRows()).toEqual([1, 1, 1, 1, 1]);
  await deleteNotebook(context, id);
  await deleteNotebookForGood(context, id);
  expect(countRows()).toEqual([0, 0, 0, 0, 0]);
});
