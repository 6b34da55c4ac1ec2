import {z} from 'zod';
import {colorSchema} from '../types/colors';
import type {ColorName} from '../types/colors';
import {notebookNameSchema, notebookSchema} from '../types/notebooks';
import type {Notebook, NotebookContents} from '../types/notebooks';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';
import {Refusal, write} from './write';

// Positions run 0..n, so the last one gives the count without a scan.
const SELECT_NOTEBOOKS = `
  SELECT id, name, color, created_at AS createdAt,
    (SELECT coalesce(max(position) + 1, 0) FROM pages
     WHERE notebook_id = notebooks.id AND deleted_at IS NULL) AS pageCount
  FROM notebooks`;

export const listNotebooks = (context: ServiceContext) =>
  context.db.query<Notebook>(`${SELECT_NOTEBOOKS} ORDER BY rowid`);

export const readNotebook = async (
  context: ServiceContext,
  id: string,
): Promise<Notebook | null> => {
  const [notebook] = await context.db.query<Notebook>(
    `${SELECT_NOTEBOOKS} WHERE id = ?`,
    [id],
  );
  return notebook ?? null;
};

export const requireNotebook = async (context: ServiceContext, id: string) => {
  const notebook = await readNotebook(context, id);
  if (!notebook) {
    throw new Refusal('That notebook no longer exists.');
  }
  return notebook;
};

export const createNotebook = async (
  context: ServiceContext,
  input: {name: string; color: ColorName},
): Promise<string> => {
  const id = context.newId();
  await write(context, {
    schema: notebookSchema,
    input,
    plan: ({name, color}) => [
      {
        sql: 'INSERT INTO notebooks (id, name, color, created_at) VALUES (?, ?, ?, ?)',
        params: [id, name, color, timestamp(context)],
      },
    ],
  });
  return id;
};

const columnSetter =
  <Value extends string>(column: string, schema: z.ZodType<Value>) =>
  (context: ServiceContext, id: string, input: Value) =>
    write(context, {
      schema,
      input,
      plan: async value => {
        await requireNotebook(context, id);
        return [
          {
            sql: `UPDATE notebooks SET ${column} = ? WHERE id = ?`,
            params: [value, id],
          },
        ];
      },
    });

export const renameNotebook = columnSetter('name', notebookNameSchema);
export const recolorNotebook = columnSetter<ColorName>('color', colorSchema);

export const deleteNotebook = (context: ServiceContext, id: string) =>
  write(context, {
    schema: z.string(),
    input: id,
    plan: () => [{sql: 'DELETE FROM notebooks WHERE id = ?', params: [id]}],
  });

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
