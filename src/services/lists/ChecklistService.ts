import {checklistNameSchema} from '../../types/checklists';
import type {Checklist} from '../../types/checklists';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';

export const listChecklists = (context: ServiceContext) =>
  context.db.query<Checklist>(
    'SELECT id, name, done_count AS done, item_count AS total FROM checklists ORDER BY rowid',
  );

export const requireChecklist = async (context: ServiceContext, id: string) => {
  const [checklist] = await context.db.query<{topPosition: number}>(
    'SELECT top_position AS topPosition FROM checklists WHERE id = ?',
    [id],
  );
  if (!checklist) {
    throw new Refusal('That list no longer exists.');
  }
  return checklist;
};

export const createChecklist = async (
  context: ServiceContext,
  input: string,
): Promise<string> => {
  const id = context.newId();
  const now = timestamp(context);
  await write(context, {
    schema: checklistNameSchema,
    input,
    plan: name => [
      {
        sql: 'INSERT INTO checklists (id, name, created_at, updated_at) VALUES (?, ?, ?, ?)',
        params: [id, name, now, now],
      },
    ],
  });
  return id;
};

export const renameChecklist = (
  context: ServiceContext,
  id: string,
  input: string,
) =>
  write(context, {
    schema: checklistNameSchema,
    input,
    plan: async name => {
      await requireChecklist(context, id);
      return [
        {
          sql: 'UPDATE checklists SET name = ?, updated_at = ? WHERE id = ?',
          params: [name, timestamp(context), id],
        },
      ];
    },
  });

export const deleteChecklist = (context: ServiceContext, id: string) =>
  write(context, {
    plan: () => [{sql: 'DELETE FROM checklists WHERE id = ?', params: [id]}],
  });
