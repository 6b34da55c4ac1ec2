import {z} from 'zod';
import type {Statement} from '../database/transaction';
import {tagSchema} from '../types/boards';
import type {Tag} from '../types/boards';
import {changeInBoard} from './boardRecords';
import type {ServiceContext} from './ServiceContext';

const attach = (cardId: string, tagId: string, boardId: string): Statement => ({
  sql: `INSERT OR IGNORE INTO card_tags (card_id, tag_id)
        SELECT ?, id FROM tags WHERE id = ? AND board_id = ?`,
  params: [cardId, tagId, boardId],
});

// SQLite's NOCASE knows only ASCII letters.
const comparable = (name: string) => name.normalize().toLowerCase();

/** Tags a card. A name that the board has, in any letter case, is reused. */
export const addTag = (
  context: ServiceContext,
  cardId: string,
  input: Omit<Tag, 'id'>,
) =>
  changeInBoard(context, 'card', cardId, {
    schema: tagSchema,
    input,
    plan: async ({name, color}, {boardId}) => {
      const tags = await context.db.query<Omit<Tag, 'color'>>(
        'SELECT id, name FROM tags WHERE board_id = ?',
        [boardId],
      );
      const known = tags.find(tag => comparable(tag.name) === comparable(name));
      if (known) {
        return [attach(cardId, known.id, boardId)];
      }
      const id = context.newId();
      return [
        {
          sql: 'INSERT INTO tags (id, board_id, name, color) VALUES (?, ?, ?, ?)',
          params: [id, boardId, name, color],
        },
        attach(cardId, id, boardId),
      ];
    },
  });

export const setCardTag = (
  context: ServiceContext,
  cardId: string,
  tagId: string,
  isChosen: boolean,
) =>
  changeInBoard(context, 'card', cardId, {
    schema: z.string(),
    input: tagId,
    plan: (id, {boardId}) => [
      isChosen
        ? attach(cardId, id, boardId)
        : {
            sql: 'DELETE FROM card_tags WHERE card_id = ? AND tag_id = ?',
            params: [cardId, id],
          },
    ],
  });
