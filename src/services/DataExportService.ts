import moment from 'moment';
import type {SqlRow} from '../database/transaction';
import type {DraftStore} from './editor/DraftStore';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';

const EXPORT_FORMAT = 1;

const SELECTS = {
  settings: `theme, focus_min AS focusMin, short_break_min AS shortBreakMin,
    long_break_min AS longBreakMin, long_break_every AS longBreakEvery,
    chime_on AS chimeOn FROM settings`,
  boards: `id, name, created_at AS createdAt, updated_at AS updatedAt
    FROM boards ORDER BY rowid`,
  tags: 'id, board_id AS boardId, name, color FROM tags ORDER BY rowid',
  columns: `id, board_id AS boardId, name, position
    FROM board_columns ORDER BY position`,
  cards: `id, column_id AS columnId, title, description, due_date AS dueDate,
    position, created_at AS createdAt, updated_at AS updatedAt
    FROM cards ORDER BY position`,
  cardTags: 'card_id AS cardId, tag_id AS tagId FROM card_tags ORDER BY rowid',
  comments: `id, card_id AS cardId, body, created_at AS createdAt
    FROM comments ORDER BY rowid`,
  checklists: `id, name, created_at AS createdAt, updated_at AS updatedAt
    FROM checklists ORDER BY rowid`,
  items: `id, checklist_id AS checklistId, text, done, position, done_at AS doneAt
    FROM checklist_items ORDER BY position`,
  notebooks: `id, name, color, created_at AS createdAt
    FROM notebooks ORDER BY rowid`,
  pages: `id, notebook_id AS notebookId, title, content_html AS contentHtml,
    position, updated_at AS updatedAt
    FROM pages JOIN page_contents ON page_id = id
    WHERE deleted_at IS NULL ORDER BY position`,
  sessions: `id, phase, planned_minutes AS plannedMinutes, started_at AS startedAt,
    ended_at AS endedAt, completed FROM focus_sessions ORDER BY ended_at, rowid`,
};

type Tables = Record<keyof typeof SELECTS, SqlRow[]>;
type Drafts = Pick<DraftStore, 'readUnsaved'>;

const readTables = async (context: ServiceContext) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(SELECTS).map(async ([name, select]) => [
        name,
        await context.db.query(`SELECT ${select}`),
      ]),
    ),
  ) as Tables;

/** Finds a parent's rows, in their order, with no scan for each parent. */
const childrenBy = (rows: SqlRow[], parentField: string) => {
  const groups = new Map<unknown, SqlRow[]>();
  for (const row of rows) {
    const group = groups.get(row[parentField]) ?? [];
    group.push(row);
    groups.set(row[parentField], group);
  }
  return (parent: SqlRow) => groups.get(parent.id) ?? [];
};

const withBoolean = (field: string) => (row: SqlRow) => ({
  ...row,
  [field]: row[field] === 1,
});

const nestBoards = (tables: Tables) => {
  const tagsOf = childrenBy(tables.tags, 'boardId');
  const columnsOf = childrenBy(tables.columns, 'boardId');
  const cardsOf = childrenBy(tables.cards, 'columnId');
  const cardTagsOf = childrenBy(tables.cardTags, 'cardId');
  const commentsOf = childrenBy(tables.comments, 'cardId');
  return tables.boards.map(board => ({
    ...board,
    tags: tagsOf(board),
    columns: columnsOf(board).map(column => ({
      ...column,
      cards: cardsOf(column).map(card => ({
        ...card,
        tagIds: cardTagsOf(card).map(({tagId}) => tagId),
        comments: commentsOf(card),
      })),
    })),
  }));
};

const nestChecklists = (tables: Tables) => {
  const itemsOf = childrenBy(tables.items, 'checklistId');
  return tables.checklists.map(checklist => ({
    ...checklist,
    items: itemsOf(checklist).map(withBoolean('done')),
  }));
};

const nestNotebooks = (tables: Tables, drafts: Drafts) => {
  const pagesOf = childrenBy(tables.pages, 'notebookId');
  const unsaved = new Map<unknown, SqlRow>(
    drafts
      .readUnsaved()
      .map(({pageId, title, html}) => [pageId, {title, contentHtml: html}]),
  );
  return tables.notebooks.map(notebook => ({
    ...notebook,
    pages: pagesOf(notebook).map(page => ({...page, ...unsaved.get(page.id)})),
  }));
};

/**
 * All content as one JSON file. It takes a turn among the writes, so it is
 * consistent, but opens no transaction, so it works while saving fails.
 */
export const buildExport = (context: ServiceContext, drafts: Drafts) =>
  context.inTurn(async () => {
    const tables = await readTables(context);
    const content = {
      format: EXPORT_FORMAT,
      exportedAt: timestamp(context),
      settings: withBoolean('chimeOn')(tables.settings[0]),
      boards: nestBoards(tables),
      checklists: nestChecklists(tables),
      notebooks: nestNotebooks(tables, drafts),
      sessions: tables.sessions.map(withBoolean('completed')),
    };
    const when = moment(context.now()).format('YYYY-MM-DD-HHmmss');
    return {
      name: `kanban-task-focus-${when}.json`,
      json: JSON.stringify(content, null, 2),
    };
  });
