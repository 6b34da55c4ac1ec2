import {commentSchema} from '../../types/boards';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {changeInBoard} from './boardRecords';

export const addComment = async (
  context: ServiceContext,
  cardId: string,
  input: string,
) => {
  const id = context.newId();
  await changeInBoard(context, 'card', cardId, {
    schema: commentSchema,
    input,
    plan: body => [
      {
        sql: 'INSERT INTO comments (id, card_id, body, created_at) VALUES (?, ?, ?, ?)',
        params: [id, cardId, body, timestamp(context)],
      },
    ],
  });
  return id;
};

export const deleteComment = (
  context: ServiceContext,
  cardId: string,
  commentId: string,
) =>
  changeInBoard(context, 'card', cardId, {
    plan: () => [
      {
        sql: 'DELETE FROM comments WHERE id = ? AND card_id = ?',
        params: [commentId, cardId],
      },
    ],
  });
