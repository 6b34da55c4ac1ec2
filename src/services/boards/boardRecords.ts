import type {Statement} from '../../database/transaction';
import type {Ordering, Slot} from '../positions';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';
import type {Change} from '../write';

export const COLUMNS: Ordering = {
  table: 'board_columns',
  siblings: 'board_id = ?',
};
export const CARDS: Ordering = {table: 'cards', siblings: 'column_id = ?'};

const LOCATORS = {
  board: `SELECT id AS boardId, id AS parentId, 0 AS position
    FROM boards WHERE id = ?`,
  column: `SELECT board_id AS boardId, board_id AS parentId, position
    FROM board_columns WHERE id = ?`,
  card: `SELECT board_id AS boardId, column_id AS parentId, cards.position
    FROM cards JOIN board_columns ON board_columns.id = column_id
    WHERE cards.id = ?`,
  tag: `SELECT board_id AS boardId, board_id AS parentId, 0 AS position
    FROM tags WHERE id = ?`,
};

type RecordKind = keyof typeof LOCATORS;

interface Location extends Slot {
  boardId: string;
}

/** Where a record stands. Rejects with a Refusal if it is gone. */
export const locate = async (
  context: ServiceContext,
  kind: RecordKind,
  id: string,
): Promise<Location> => {
  const [location] = await context.db.query<Location>(LOCATORS[kind], [id]);
  if (!location) {
    throw new Refusal(`That ${kind} no longer exists.`);
  }
  return location;
};

interface BoardChange<Value> extends Omit<Change<Value>, 'plan'> {
  plan(value: Value, location: Location): Statement[] | Promise<Statement[]>;
}

/** A write to one record, which also stamps its board, and its card if it is one. */
export const changeInBoard = <Value = void>(
  context: ServiceContext,
  kind: RecordKind,
  id: string,
  change: BoardChange<Value>,
) =>
  write(context, {
    ...change,
    plan: async value => {
      const location = await locate(context, kind, id);
      const stamp = (table: string, rowId: string) => ({
        sql: `UPDATE ${table} SET updated_at = ? WHERE id = ?`,
        params: [timestamp(context), rowId],
      });
      return [
        ...(await change.plan(value, location)),
        ...(kind === 'card' ? [stamp('cards', id)] : []),
        stamp('boards', location.boardId),
      ];
    },
  });
