import type {Statement} from '../../database/transaction';
import {tagSchema} from '../../types/boards';
import type {Tag} from '../../types/boards';
import type {ServiceContext} from '../ServiceContext';
import {Refusal} from '../write';
import {changeInBoard} from './boardRecords';

const attach = (cardId: string, tagId: string, boardId: string): Statement => ({
  sql: `INSERT OR IGNORE INTO card_tags (card_id, tag_id)
        SELECT ?, id FROM tags WHERE id = ? AND board_id = ?`,
  params: [cardId, tagId, boardId],
});

/** Tags whose names are equal in this form are one tag. SQLite's NOCASE knows only ASCII. */
export const comparable = (name: string) => name.normalize().toLowerCase();

const findTag = async (
  context: ServiceContext,
  boardId: string,
  name: string,
) => {
  const tags = await context.db.query<Omit<Tag, 'color'>>(
    'SELECT id, name FROM tags WHERE board_id = ?',
    [boardId],
  );
  return tags.find(tag => comparable(tag.name) === comparable(name));
};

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
      const known = await findTag(context, boardId, name);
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
    plan: (_, {boardId}) => [
      isChosen
        ? attach(cardId, tagId, boardId)
        : {
            sql: 'DELETE FROM card_tags WHERE card_id = ? AND tag_id = ?',
            params: [cardId, tagId],
          },
    ],
  });

/** Renames and recolours a tag, on every card that has it. */
export const editTag = (context: ServiceContext, {id, ...input}: Tag) =>
  changeInBoard(context, 'tag', id, {
    schema: tagSchema,
    input,
    plan: async ({name, color}, {boardId}) => {
      const known = await findTag(context, boardId, name);
      if (known && known.id !== id) {
        throw new Refusal('This board already has a tag of that name.');
      }
      return [
        {
          sql: 'UPDATE tags SET name = ?, color = ? WHERE id = ?',
          params: [name, color, id],
        },
      ];
    },
  });

export const deleteTag = (context: ServiceContext, id: string) =>
  changeInBoard(context, 'tag', id, {
    plan: () => [{sql: 'DELETE FROM tags WHERE id = ?', params: [id]}],
  });
