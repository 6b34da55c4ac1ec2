import {openTestDatabase} from '../../../test/testDatabase';
import {bodyOf} from '../../database/pages/pageBody';
import {
  createNotebook,
  deleteNotebook,
  listNotebooks,
  setAddsAtTop,
} from './NotebookService';
import {savePage} from './PageContentService';
import {addPage, deletePage, listPages, readPageSummary} from './PageService';
import {
  addQuickPage,
  dropBlankQuickPages,
  dropPageIfBlank,
} from './QuickPageService';

const textOf = html => bodyOf([{kind: 'p', html}]);

test('with no notebook, two taps make one "Notes"', async () => {
  const {context} = await openTestDatabase();
  await Promise.all([addQuickPage(context), addQuickPage(context)]);
  expect(await listNotebooks(context)).toMatchObject([
    {name: 'Notes', pageCount: 2},
  ]);
});

test('a quick page goes to the notebook last written in that is still there', async () => {
  const {context, clock} = await openTestDatabase();
  const create = name => createNotebook(context, {name, color: 'sage'});
  const [home, work] = [await create('Home'), await create('Work')];
  const [atHome] = [await addPage(context, home), await addPage(context, work)];
  await create('Empty');
  const nextNotebook = async () =>
    (await readPageSummary(context, await addQuickPage(context))).notebookId;

  clock.time += 1000;
  await savePage(context, atHome, {body: textOf('Milk')});
  expect(await nextNotebook()).toBe(home);
  await deleteNotebook(context, home);
  expect(await nextNotebook()).toBe(work);
});

test.each([
  ['untouched', {}, true],
  ['with only spaces', {title: ' ', body: textOf(' <br /> ')}, true],
  ['with a title', {title: 'Call'}, false],
  ['with text', {body: textOf('Milk')}, false],
  [
    'wiped, with a version',
    {versions: [{title: '', body: textOf('Milk')}]},
    false,
  ],
])('a quick page left %s', async (_, change, isDropped) => {
  const {context} = await openTestDatabase();
  const notebook = await createNotebook(context, {name: 'N', color: 'sage'});
  const older = await addPage(context, notebook);
  await setAddsAtTop(context, notebook, true);
  const id = await addQuickPage(context);
  await savePage(context, id, change);
  expect(await dropPageIfBlank(context, id)).toBe(isDropped);
  expect(await listPages(context, notebook)).toMatchObject(
    (isDropped ? [older] : [id, older]).map((pageId, position) => ({
      id: pageId,
      position,
    })),
  );
});

test('a launch drops only the quick pages that a kill left blank', async () => {
  const {context} = await openTestDatabase();
  const [blank, deleted, cleared] = await Promise.all(
    [1, 2, 3].map(() => addQuickPage(context)),
  );
  const [notebook] = await listNotebooks(context);
  const added = await addPage(context, notebook.id);
  await deletePage(context, deleted);
  await savePage(context, cleared, {title: 'Once'});
  await dropPageIfBlank(context, cleared);
  await savePage(context, cleared, {title: ''});

  await dropBlankQuickPages(context);
  const pages = await Promise.all(
    [blank, deleted, cleared, added].map(id => readPageSummary(context, id)),
  );
  expect(pages.map(page => page?.id)).toEqual([
    undefined,
    deleted,
    cleared,
    added,
  ]);
});
