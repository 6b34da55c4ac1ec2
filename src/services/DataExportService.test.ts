import {EVERY_FORMAT, addEveryRecord, dumpTables} from '../../test/everyRecord';
import {openTestDatabase} from '../../test/testDatabase';
import {deleteBoard} from './BoardService';
import {buildExport} from './DataExportService';
import {createDraftStore} from './editor/DraftStore';

let context, clock, sqlite, ids, drafts;
const exported = async () =>
  JSON.parse((await buildExport(context, drafts)).json);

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
  const listedPages = db.pages.filter(page => !page.deleted_at);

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
    notebooks: db.notebooks.map(notebook => ({
      ...fields(notebook, 'id name color createdAt'),
      pages: within(listedPages, 'notebook_id', notebook).map(page => ({
        ...fields(page, 'id notebookId title position updatedAt'),
        contentHtml: page.id === ids.page ? EVERY_FORMAT : '<p>No title</p>',
      })),
    })),
    sessions: db.focus_sessions.map(session => ({
      ...fields(session, 'id phase plannedMinutes startedAt endedAt'),
      completed: session.phase === 'focus',
    })),
  });
  expect(dumpTables(sqlite)).toEqual(db);
});

test('an export holds a draft that cannot be saved', async () => {
  sqlite.pragma('query_only = ON');
  await drafts.renamePage(ids.page, 'Summer');
  expect(drafts.getSnapshot().unsavedPageIds).toEqual([ids.page]);
  expect((await exported()).notebooks[0].pages[0]).toMatchObject({
    title: 'Summer',
    contentHtml: EVERY_FORMAT,
  });
});

test('a write that comes during an export waits for it', async () => {
  const before = await exported();
  const {query} = context.db;
  context.db.query = async (sql, params) => {
    if (sql.includes('FROM cards')) {
      await new Promise(resolve => setTimeout(resolve, 100));
    }
    return query(sql, params);
  };
  const during = exported();
  deleteBoard(context, ids.board);
  await jest.advanceTimersByTimeAsync(100);
  expect(await during).toEqual(before);
});
