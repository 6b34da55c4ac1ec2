import {readLinesOf} from '../../../common/html/readLinesOf';
import {editDraft} from '../../../test/editDraft';
import {
  EVERY_FORMAT,
  addEveryRecord,
  dumpTables,
} from '../../../test/everyRecord';
import {openTestDatabase} from '../../../test/testDatabase';
import {exportOf, importInto} from '../../../test/transfer';
import {bodyOf} from '../../database/pages/pageBody';
import {deleteBoard} from '../boards/BoardService';
import {createDraftStore} from '../editor/DraftStore';
import {deleteNotebook, setAddsAtTop} from '../notebooks/NotebookService';
import {savePage} from '../notebooks/PageContentService';
import {describeExport} from './describeTransfer';

let context, clock, sqlite, ids, drafts;
const exported = async () => JSON.parse(await exportOf(context, drafts));

jest.useFakeTimers();
beforeEach(async () => {
  ({context, clock, sqlite} = await openTestDatabase());
  ids = await addEveryRecord({context, clock});
  drafts = createDraftStore(context, {onSaved() {}, onFailure() {}});
});

const fields = (row, names) =>
  Object.fromEntries(
    names
      .split(' ')
      .map(name => [name, row[name.replace(/[A-Z]/g, '_$&').toLowerCase()]]),
  );
const within = (rows, column, parent) =>
  rows
    .filter(row => row[column] === parent.id)
    .sort((a, b) => (a.position ?? 0) - (b.position ?? 0));

test('each field of an export is the stored one, also when expired', async () => {
  await setAddsAtTop(context, ids.notebook, true);
  await deleteNotebook(context, ids.emptyNotebook);
  clock.time = Date.parse('2027-06-01T12:00:00Z');
  const db = dumpTables(sqlite);
  const cardOf = card => ({
    ...fields(
      card,
      'id columnId title description dueDate position createdAt updatedAt',
    ),
    tagIds: within(db.card_tags, 'card_id', card).map(row => row.tag_id),
    comments: within(db.comments, 'card_id', card).map(row =>
      fields(row, 'id cardId body createdAt'),
    ),
  });
  const listed = rows => rows.filter(row => !row.deleted_at);
  const deleted = rows => rows.filter(row => row.deleted_at);
  const PAGE_FIELDS = 'id notebookId title position updatedAt';
  const notebookOf = notebook => ({
    ...fields(notebook, 'id name color createdAt'),
    addsAtTop: notebook.id === ids.notebook,
    pages: within(listed(db.pages), 'notebook_id', notebook).map(page => ({
      ...fields(page, PAGE_FIELDS),
      contentHtml: page.id === ids.page ? EVERY_FORMAT : '<p>No title</p>',
    })),
    deletedPages: within(deleted(db.pages), 'notebook_id', notebook).map(
      page => ({
        ...fields(page, `${PAGE_FIELDS} deletedAt`),
        contentHtml: '<p>Thrown out</p>',
      }),
    ),
  });

  expect(await exported()).toStrictEqual({
    format: 1,
    exportedAt: '2027-06-01T12:00:00.000Z',
    settings: {
      theme: 'system',
      focusMin: 30,
      shortBreakMin: 6,
      longBreakMin: 20,
      longBreakEvery: 3,
      chimeOn: false,
    },
    boards: db.boards.map(board => ({
      ...fields(board, 'id name createdAt updatedAt'),
      tags: within(db.tags, 'board_id', board).map(tag =>
        fields(tag, 'id boardId name color'),
      ),
      columns: within(db.board_columns, 'board_id', board).map(column => ({
        ...fields(column, 'id boardId name position'),
        cards: within(db.cards, 'column_id', column).map(cardOf),
      })),
    })),
    checklists: db.checklists.map(list => ({
      ...fields(list, 'id name createdAt updatedAt'),
      items: within(db.checklist_items, 'checklist_id', list).map(item => ({
        ...fields(item, 'id checklistId text position doneAt'),
        done: item.text === 'Tea',
      })),
    })),
    notebooks: listed(db.notebooks).map(notebookOf),
    deletedNotebooks: deleted(db.notebooks).map(notebook => ({
      ...notebookOf(notebook),
      deletedAt: notebook.deleted_at,
    })),
    sessions: db.focus_sessions.map(session => ({
      ...fields(session, 'id phase plannedMinutes startedAt endedAt'),
      completed: session.phase === 'focus',
    })),
  });
  expect(dumpTables(sqlite)).toEqual(db);
});

test.each([
  ['every format', EVERY_FORMAT.repeat(300)],
  [
    'one quoted list',
    `<blockquote><ol start="7">${'<li><p>"🌱" \\</p></li>'.repeat(5000)}</ol></blockquote>`,
  ],
])('a long page of %s is written as it is stored', async (_, html) => {
  await savePage(context, ids.page, {body: bodyOf(readLinesOf(html))});
  expect((await exported()).notebooks[0].pages[0].contentHtml).toBe(html);
});

test('an export holds a draft that cannot be saved', async () => {
  sqlite.pragma('query_only = ON');
  await editDraft(drafts, ids.page, {title: 'Summer'});
  clock.time += 5000;
  expect(drafts.getSnapshot().unsavedPageIds).toEqual([ids.page]);
  expect((await exported()).notebooks[0].pages[0]).toMatchObject({
    title: 'Summer',
    contentHtml: EVERY_FORMAT,
    updatedAt: new Date(clock.time).toISOString(),
  });
});

test('unsaved text is dated after the stored text, though the clock was put back', async () => {
  const stored = (await exported()).notebooks[0].pages[0].updatedAt;
  sqlite.pragma('query_only = ON');
  clock.time = Date.parse(stored) - 3_600_000;
  await editDraft(drafts, ids.page, {title: 'Summer'});
  const {updatedAt} = (await exported()).notebooks[0].pages[0];
  expect(Date.parse(updatedAt)).toBe(Date.parse(stored) + 1);
});

test('a title that is over its limit is kept as text, so that the file imports', async () => {
  const title = 'Pasted <here> '.repeat(10);
  await editDraft(drafts, ids.page, {title});
  const fresh = (await openTestDatabase()).context;
  await importInto(fresh, await exportOf(context, drafts));
  expect(JSON.parse(await exportOf(fresh)).notebooks[0].pages[0]).toMatchObject(
    {
      title: 'Spring',
      contentHtml: `<p>${'Pasted &lt;here&gt; '.repeat(10).trim()}</p>${EVERY_FORMAT}`,
    },
  );
});

test('an export that is too large to import says so', () => {
  const gaps = {pages: [], kinds: []};
  expect(describeExport(gaps, {size: 250_000_000})).toEqual([]);
  expect(describeExport(gaps, {size: 260_000_000})).toEqual([
    expect.stringMatching('260 MB, and Import data takes at most 250 MB'),
  ]);
});

test('a write that comes during an export waits for it', async () => {
  const before = await exported();
  const {query} = context.db;
  let deleting;
  context.db.query = async (sql, params) => {
    if (sql.includes('FROM cards')) {
      deleting ??= deleteBoard(context, ids.board);
      await jest.advanceTimersByTimeAsync(100);
    }
    return query(sql, params);
  };
  expect(await exported()).toEqual(before);
  await deleting;
  expect((await exported()).boards).toHaveLength(1);
});
