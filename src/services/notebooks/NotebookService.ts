import {giveSpaceBack} from '../../database/giveSpaceBack';
import type {SqlValue, Statement} from '../../database/transaction';
import {colorSchema} from '../../types/colors';
import type {ColorName} from '../../types/colors';
import {notebookNameSchema, notebookSchema} from '../../types/notebooks';
import type {Notebook, NotebookContents} from '../../types/notebooks';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';

const NOTEBOOK_MISSING_MESSAGE = 'That notebook no longer exists.';

type NameAndColor = Pick<Notebook, 'name' | 'color'>;

const selectNotebooks = async (
  context: ServiceContext,
  clauses: string,
  params?: SqlValue[],
): Promise<Notebook[]> => {
  // Positions run 0..n, so the last one gives the count without a scan.
  const rows = await context.db.query<
    Omit<Notebook, 'addsAtTop'> & {addsAtTop: number}
  >(
    `SELECT id, name, color, created_at AS createdAt, deleted_at AS deletedAt,
       adds_at_top AS addsAtTop,
       (SELECT coalesce(max(position) + 1, 0) FROM pages
        WHERE notebook_id = notebooks.id AND deleted_at IS NULL) AS pageCount
     FROM notebooks ${clauses}`,
    params,
  );
  return rows.map(row => ({...row, addsAtTop: row.addsAtTop === 1}));
};

export const listNotebooks = (context: ServiceContext) =>
  selectNotebooks(context, 'WHERE deleted_at IS NULL ORDER BY rowid');

/** Most recently deleted first. */
export const listDeletedNotebooks = (context: ServiceContext) =>
  selectNotebooks(
    context,
    'WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC',
  );

/** Reads a deleted notebook too. */
export const readNotebook = async (
  context: ServiceContext,
  id: string,
): Promise<Notebook | null> =>
  (await selectNotebooks(context, 'WHERE id = ?', [id]))[0] ?? null;

/** Refuses a notebook that is deleted or gone. */
export const requireNotebook = async (context: ServiceContext, id: string) => {
  const notebook = await readNotebook(context, id);
  if (!notebook || notebook.deletedAt) {
    throw new Refusal(NOTEBOOK_MISSING_MESSAGE);
  }
  return notebook;
};

/** The notebook of the page that changed last, else the newest, else null. */
export const readLastWrittenNotebook = async (
  context: ServiceContext,
): Promise<Notebook | null> => {
  const [notebook] = await selectNotebooks(
    context,
    `WHERE deleted_at IS NULL
     ORDER BY (SELECT max(updated_at) FROM pages WHERE notebook_id = notebooks.id) DESC,
       rowid DESC
     LIMIT 1`,
  );
  return notebook ?? null;
};

export const planNewNotebook = (
  context: ServiceContext,
  id: string,
  {name, color}: NameAndColor,
): Statement => ({
  sql: 'INSERT INTO notebooks (id, name, color, created_at) VALUES (?, ?, ?, ?)',
  params: [id, name, color, timestamp(context)],
});

export const createNotebook = async (
  context: ServiceContext,
  input: NameAndColor,
): Promise<string> => {
  const id = context.newId();
  await write(context, {
    schema: notebookSchema,
    input,
    plan: checked => [planNewNotebook(context, id, checked)],
  });
  return id;
};

const planColumn = async (
  context: ServiceContext,
  id: string,
  column: 'name' | 'color' | 'adds_at_top',
  value: SqlValue,
): Promise<Statement[]> => {
  await requireNotebook(context, id);
  return [
    {
      sql: `UPDATE notebooks SET ${column} = ? WHERE id = ?`,
      params: [value, id],
    },
  ];
};

export const renameNotebook = (
  context: ServiceContext,
  id: string,
  input: string,
) =>
  write(context, {
    schema: notebookNameSchema,
    input,
    plan: name => planColumn(context, id, 'name', name),
  });

export const recolorNotebook = (
  context: ServiceContext,
  id: string,
  input: ColorName,
) =>
  write(context, {
    schema: colorSchema,
    input,
    plan: color => planColumn(context, id, 'color', color),
  });

/** Sets where new pages go. The pages that it has stay in their order. */
export const setAddsAtTop = (
  context: ServiceContext,
  id: string,
  addsAtTop: boolean,
) =>
  write(context, {
    plan: () => planColumn(context, id, 'adds_at_top', Number(addsAtTop)),
  });

/** The notebook waits, with its pages, until it is restored or deleted for good. */
export const deleteNotebook = (context: ServiceContext, id: string) =>
  write(context, {
    plan: () => [
      {
        sql: 'UPDATE notebooks SET deleted_at = ? WHERE id = ? AND deleted_at IS NULL',
        params: [timestamp(context), id],
      },
    ],
  });

export const restoreNotebook = (context: ServiceContext, id: string) =>
  write(context, {
    plan: async () => {
      if (!(await readNotebook(context, id))) {
        throw new Refusal(NOTEBOOK_MISSING_MESSAGE);
      }
      return [
        {
          sql: 'UPDATE notebooks SET deleted_at = NULL WHERE id = ?',
          params: [id],
        },
      ];
    },
  });

/** Leaves alone a notebook that is not among the deleted ones. */
export const deleteNotebookForGood = async (
  context: ServiceContext,
  id: string,
) => {
  await write(context, {
    plan: () => [
      {
        sql: 'DELETE FROM notebooks WHERE id = ? AND deleted_at IS NOT NULL',
        params: [id],
      },
    ],
  });
  await context.inTurn(() => giveSpaceBack(context.db));
};

export const countNotebookContents = async (
  context: ServiceContext,
  id: string,
  unsavedPageIds: readonly string[],
): Promise<NotebookContents> => {
  const [contents] = await context.db.query<NotebookContents>(
    `SELECT count(*) - count(deleted_at) AS pages,
       count(deleted_at) AS deletedPages,
       count(*) FILTER (WHERE id IN (SELECT value FROM json_each(?))) AS unsavedPages
     FROM pages WHERE notebook_id = ?`,
    [JSON.stringify(unsavedPageIds), id],
  );
  return contents;
};
