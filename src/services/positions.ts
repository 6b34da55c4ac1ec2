import type {Connection} from '../database/Connection';
import type {Statement} from '../database/transaction';

/** A table whose rows stand at positions 0..n under each parent. */
export interface Ordering {
  table: string;
  /** SQL that picks one parent's ordered rows, with one `?` for its id. */
  siblings: string;
}

export interface Slot {
  parentId: string;
  position: number;
}

/** How many rows a parent has, which is also the position after its last. */
export const countSiblings = async (
  db: Connection,
  {table, siblings}: Ordering,
  parentId: string,
): Promise<number> => {
  const [{count}] = await db.query<{count: number}>(
    `SELECT coalesce(max(position) + 1, 0) AS count FROM ${table} WHERE ${siblings}`,
    [parentId],
  );
  return count;
};

const shift = (
  {table, siblings}: Ordering,
  parentId: string,
  step: number,
  first: number,
  last = Number.MAX_SAFE_INTEGER,
): Statement => ({
  sql: `UPDATE ${table} SET position = position + ?
        WHERE ${siblings} AND position BETWEEN ? AND ?`,
  params: [step, parentId, first, last],
});

/** Makes room for `count` rows at a slot. Runs before they are put there. */
export const openSlot = (
  ordering: Ordering,
  slot: Slot,
  count = 1,
): Statement => shift(ordering, slot.parentId, count, slot.position);

/** Closes the gap that a row leaves. */
export const closeSlot = (ordering: Ordering, slot: Slot): Statement =>
  shift(ordering, slot.parentId, -1, slot.position + 1);

/** Moves a row among its siblings, touching only the rows in between. */
export const planReorder = async (
  db: Connection,
  ordering: Ordering,
  id: string,
  {parentId, position: from}: Slot,
  toIndex: number,
): Promise<Statement[]> => {
  const last = (await countSiblings(db, ordering, parentId)) - 1;
  const to = Math.max(0, Math.min(toIndex, last));
  return [
    to < from
      ? shift(ordering, parentId, 1, to, from - 1)
      : shift(ordering, parentId, -1, from + 1, to),
    {
      sql: `UPDATE ${ordering.table} SET position = ? WHERE id = ?`,
      params: [to, id],
    },
  ];
};
