import {z} from 'zod';
import type {Statement} from '../../database/transaction';
import {MAX_COLUMNS, columnNameSchema} from '../../types/boards';
import {closeSlot, countSiblings, planReorder} from '../positions';
import type {Slot} from '../positions';
import type {ServiceContext} from '../ServiceContext';
import {Refusal} from '../write';
import {CARDS, COLUMNS, changeInBoard} from './boardRecords';

export const LAST_COLUMN_MESSAGE = 'A board needs at least one column';
const TOO_MANY_COLUMNS_MESSAGE = `A board can have at most ${MAX_COLUMNS} columns`;

export const insertColumn = (
  id: string,
  name: string,
  {parentId, position}: Slot,
): Statement => ({
  sql: 'INSERT INTO board_columns (id, board_id, name, position) VALUES (?, ?, ?, ?)',
  params: [id, parentId, name, position],
});

export const addColumn = async (
  context: ServiceContext,
  boardId: string,
  input: string,
) => {
  const id = context.newId();
  await changeInBoard(context, 'board', boardId, {
    schema: columnNameSchema,
    input,
    plan: async name => {
      const position = await countSiblings(context.db, COLUMNS, boardId);
      if (position >= MAX_COLUMNS) {
        throw new Refusal(TOO_MANY_COLUMNS_MESSAGE);
      }
      return [insertColumn(id, name, {parentId: boardId, position})];
    },
  });
  return id;
};

export const renameColumn = (
  context: ServiceContext,
  id: string,
  input: string,
) =>
  changeInBoard(context, 'column', id, {
    schema: columnNameSchema,
    input,
    plan: name => [
      {
        sql: 'UPDATE board_columns SET name = ? WHERE id = ?',
        params: [name, id],
      },
    ],
  });

export const moveColumn = (
  context: ServiceContext,
  id: string,
  toIndex: number,
) =>
  changeInBoard(context, 'column', id, {
    schema: z.int(),
    input: toIndex,
    plan: (to, slot) => planReorder(context.db, COLUMNS, id, slot, to),
  });

/** Its cards go, in order, to the end of the first column that remains. */
export const deleteColumn = (context: ServiceContext, id: string) =>
  changeInBoard(context, 'column', id, {
    plan: async (_, slot) => {
      const [heir] = await context.db.query<{id: string}>(
        'SELECT id FROM board_columns WHERE board_id = ? AND id <> ? ORDER BY position LIMIT 1',
        [slot.boardId, id],
      );
      if (!heir) {
        throw new Refusal(LAST_COLUMN_MESSAGE);
      }
      const end = await countSiblings(context.db, CARDS, heir.id);
      return [
        {
          sql: 'UPDATE cards SET column_id = ?, position = position + ? WHERE column_id = ?',
          params: [heir.id, end, id],
        },
        {sql: 'DELETE FROM board_columns WHERE id = ?', params: [id]},
        closeSlot(COLUMNS, slot),
      ];
    },
  });
