import type {Connection} from '../../database/Connection';
import type {Ordering, Slot} from '../positions';

/**
 * A deleted page's position counts all the notebook's pages, the deleted ones
 * too. So no two share one, and they return to their order whichever comes first.
 */
export const DELETED_PAGES: Ordering = {
  table: 'pages',
  siblings: 'notebook_id = ? AND deleted_at IS NOT NULL',
};

const deletedPositions = async (db: Connection, notebookId: string) => {
  const rows = await db.query<{position: number}>(
    `SELECT position FROM pages WHERE ${DELETED_PAGES.siblings} ORDER BY position`,
    [notebookId],
  );
  return rows.map(row => row.position);
};

/** Where a listed page stands once the deleted ones are counted. */
export const slotAmongAll = async (
  db: Connection,
  {parentId, position}: Slot,
): Promise<Slot> => ({
  parentId,
  position: (await deletedPositions(db, parentId)).reduce(
    (at, deleted) => (deleted <= at ? at + 1 : at),
    position,
  ),
});

/** Where a deleted page would stand in the list. */
export const slotAmongListed = async (
  db: Connection,
  {parentId, position}: Slot,
): Promise<Slot> => {
  const deleted = await deletedPositions(db, parentId);
  return {
    parentId,
    position: position - deleted.filter(other => other < position).length,
  };
};
