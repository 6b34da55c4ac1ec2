import {boardNameSchema} from '../../types/boards';
import type {Board, BoardSummary, CardSummary, Tag} from '../../types/boards';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';
import {changeInBoard} from './boardRecords';
import {insertColumn} from './ColumnService';

const DEFAULT_COLUMNS = ['To Do', 'In Progress', 'Done'];

const CARDS_OF_BOARDS =
  'cards JOIN board_columns ON board_columns.id = cards.column_id';

export const listBoards = (context: ServiceContext) =>
  context.db.query<BoardSummary>(
    `SELECT id, name, updated_at AS updatedAt,
       (SELECT count(*) FROM ${CARDS_OF_BOARDS} WHERE board_id = boards.id) AS cardCount
     FROM boards ORDER BY rowid`,
  );

type Named = {id: string; name: string};
type CardRow = Omit<CardSummary, 'tags'> & {columnId: string};

/** Takes its turn among the writes, so that it never sees half of a move. */
export const readBoard = (context: ServiceContext, id: string) =>
  context.inTurn(async (): Promise<Board | null> => {
    const read = <Row>(sql: string) => context.db.query<Row>(sql, [id]);
    const [[board], columns, cardRows, tagRows] = await Promise.all([
      read<Named>('SELECT id, name FROM boards WHERE id = ?'),
      read<Named>(
        'SELECT id, name FROM board_columns WHERE board_id = ? ORDER BY position',
      ),
      read<CardRow>(
        `SELECT cards.id, column_id AS columnId, title, due_date AS dueDate,
           (SELECT count(*) FROM comments WHERE card_id = cards.id) AS commentCount
         FROM ${CARDS_OF_BOARDS} WHERE board_id = ? ORDER BY cards.position`,
      ),
      read<Tag & {cardId: string}>(
        `SELECT id, name, color, card_id AS cardId
         FROM tags JOIN card_tags ON tag_id = id
         WHERE board_id = ? ORDER BY tags.rowid`,
      ),
    ]);
    if (!board) {
      return null;
    }
    const tagsOf = new Map<string, Tag[]>();
    for (const {cardId, ...tag} of tagRows) {
      tagsOf.set(cardId, [...(tagsOf.get(cardId) ?? []), tag]);
    }
    return {
      ...board,
      columns: columns.map(column => ({
        ...column,
        cards: cardRows
          .filter(row => row.columnId === column.id)
          .map(({columnId: _columnId, ...card}) => ({
            ...card,
            tags: tagsOf.get(card.id) ?? [],
          })),
      })),
    };
  });

export const createBoard = async (context: ServiceContext, input: string) => {
  const id = context.newId();
  await write(context, {
    schema: boardNameSchema,
    input,
    plan: name => [
      {
        sql: 'INSERT INTO boards (id, name, created_at, updated_at) VALUES (?, ?, ?, ?)',
        params: [id, name, timestamp(context), timestamp(context)],
      },
      ...DEFAULT_COLUMNS.map((columnName, position) =>
        insertColumn(context.newId(), columnName, {parentId: id, position}),
      ),
    ],
  });
  return id;
};

export const renameBoard = (
  context: ServiceContext,
  id: string,
  input: string,
) =>
  changeInBoard(context, 'board', id, {
    schema: boardNameSchema,
    input,
    plan: name => [
      {sql: 'UPDATE boards SET name = ? WHERE id = ?', params: [name, id]},
    ],
  });

export const deleteBoard = (context: ServiceContext, id: string) =>
  write(context, {
    plan: () => [{sql: 'DELETE FROM boards WHERE id = ?', params: [id]}],
  });
