import {z} from 'zod';
import {
  cardTitleSchema,
  descriptionSchema,
  dueDateSchema,
} from '../../types/boards';
import type {Card, CardPlace, Comment, Tag} from '../../types/boards';
import {closeSlot, countSiblings, openSlot, planReorder} from '../positions';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal} from '../write';
import {CARDS, changeInBoard, locate} from './boardRecords';

type CardRow = Omit<Card, 'boardColumns' | 'boardTags' | 'tagIds' | 'comments'>;

export const readCard = (context: ServiceContext, id: string) =>
  context.inTurn(async (): Promise<Card | null> => {
    const {db} = context;
    const [row] = await db.query<CardRow>(
      `SELECT cards.id, title, description, due_date AS dueDate,
         column_id AS columnId, name AS columnName, board_id AS boardId
       FROM cards JOIN board_columns ON board_columns.id = column_id
       WHERE cards.id = ?`,
      [id],
    );
    if (!row) {
      return null;
    }
    const [boardColumns, boardTags, chosen, comments] = await Promise.all([
      db.query<Card['boardColumns'][number]>(
        'SELECT id, name FROM board_columns WHERE board_id = ? ORDER BY position',
        [row.boardId],
      ),
      db.query<Tag>(
        'SELECT id, name, color FROM tags WHERE board_id = ? ORDER BY rowid',
        [row.boardId],
      ),
      db.query<{tagId: string}>(
        'SELECT tag_id AS tagId FROM card_tags WHERE card_id = ?',
        [id],
      ),
      // In the order written, even if the clock was changed in between.
      db.query<Comment>(
        'SELECT id, body, created_at AS createdAt FROM comments WHERE card_id = ? ORDER BY rowid',
        [id],
      ),
    ]);
    return {
      ...row,
      boardColumns,
      boardTags,
      tagIds: chosen.map(tag => tag.tagId),
      comments,
    };
  });

export const addCard = async (
  context: ServiceContext,
  columnId: string,
  input: string,
) => {
  const id = context.newId();
  await changeInBoard(context, 'column', columnId, {
    schema: cardTitleSchema,
    input,
    plan: async title => {
      const position = await countSiblings(context.db, CARDS, columnId);
      const now = timestamp(context);
      return [
        {
          sql: `INSERT INTO cards (id, column_id, title, position, created_at, updated_at)
                VALUES (?, ?, ?, ?, ?, ?)`,
          params: [id, columnId, title, position, now, now],
        },
      ];
    },
  });
  return id;
};

const fieldSetter =
  <Value extends string | null>(field: string, schema: z.ZodType<Value>) =>
  (
    context: ServiceContext,
    id: string,
    input: Value,
    {isAllowedReadOnly = false} = {},
  ) =>
    changeInBoard(context, 'card', id, {
      schema,
      input,
      isAllowedReadOnly,
      plan: value => [
        {
          sql: `UPDATE cards SET ${field} = ? WHERE id = ?`,
          params: [value, id],
        },
      ],
    });

export const setCardTitle = fieldSetter('title', cardTitleSchema);
export const setCardDescription = fieldSetter('description', descriptionSchema);
export const setCardDueDate = fieldSetter('due_date', dueDateSchema);

/** An index past the end of the column means its end. */
export const moveCard = (
  context: ServiceContext,
  id: string,
  place: CardPlace,
) =>
  changeInBoard(context, 'card', id, {
    schema: z.object({columnId: z.string(), index: z.int().min(0)}),
    input: place,
    plan: async ({columnId, index}, from) => {
      if (columnId === from.parentId) {
        return planReorder(context.db, CARDS, id, from, index);
      }
      const {boardId} = await locate(context, 'column', columnId);
      if (boardId !== from.boardId) {
        throw new Refusal('A card can only move within its board.');
      }
      const end = await countSiblings(context.db, CARDS, columnId);
      const position = Math.min(index, end);
      return [
        closeSlot(CARDS, from),
        openSlot(CARDS, {parentId: columnId, position}),
        {
          sql: 'UPDATE cards SET column_id = ?, position = ? WHERE id = ?',
          params: [columnId, position, id],
        },
      ];
    },
  });

export const deleteCard = (context: ServiceContext, id: string) =>
  changeInBoard(context, 'card', id, {
    plan: (_, slot) => [
      {sql: 'DELETE FROM cards WHERE id = ?', params: [id]},
      closeSlot(CARDS, slot),
    ],
  });
