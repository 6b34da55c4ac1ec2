/**
 * Lists a table's rows by parent, for an export. SQLite keeps a table and each of its
 * indexes in different blocks, so when one is damaged the list comes from another.
 */
import type {Connection} from '../../database/Connection';
import type {SqlValue} from '../../database/transaction';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import {columnOf} from './exportFormat';
import type {RecordKind} from './exportFormat';

const KEYS_PER_READ = 5000;

/** More rows than a few blocks can hold. After so many failures in a row, a search ends. */
const LONGEST_GAP = 2000;

/** Each parent's values, in order. Records with no parent are under null. */
export type Groups = Map<SqlValue, SqlValue[]>;

type Table = Pick<RecordKind, 'table' | 'parentField' | 'order'>;

/** Null if the rows can't be read. */
export const tryQuery = (db: Connection, sql: string, params?: SqlValue[]) =>
  db.query(sql, params).catch(error => {
    reportError('Reading records for an export', error);
    return null;
  });

/** Makes SQLite read the index that it keeps of a table's primary key. */
export const viaIds = (table: string) =>
  `INDEXED BY sqlite_autoindex_${table}_1 WHERE id >= ''`;

const readGroups = async (
  db: Connection,
  {table, parentField, order}: Table,
  column: string,
  route: string,
  pace: Pace,
) => {
  const parent = parentField ? columnOf(parentField) : 'NULL';
  const groups: Groups = new Map();
  for (let offset = 0; ; offset += KEYS_PER_READ) {
    const rows = await tryQuery(
      db,
      `SELECT ${parent} AS parent, ${column} AS value FROM ${table} ${route}
       ORDER BY ${parentField ? `${parent},` : ''} ${order}
       LIMIT ${KEYS_PER_READ} OFFSET ${offset}`,
    );
    if (!rows) {
      return null;
    }
    for (const row of rows) {
      const group = groups.get(row.parent) ?? [];
      group.push(row.value);
      groups.set(row.parent, group);
    }
    if (rows.length < KEYS_PER_READ) {
      return groups;
    }
    await pace(0);
  }
};

/** Steps through a table one row at a time, and over what can't be read. */
const findReadableRows = async (db: Connection, table: string, pace: Pace) => {
  const rowIds: number[] = [];
  for (let from = 1, failures = 0; failures < LONGEST_GAP; from += 1) {
    try {
      const [row] = await db.query<{rowId: number}>(
        `SELECT rowid AS rowId FROM ${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT 1`,
        [from],
      );
      if (!row) {
        break;
      }
      rowIds.push((from = row.rowId));
      failures = 0;
    } catch {
      // The attempts before this search have logged the damage.
      failures += 1;
    }
    await pace(0);
  }
  return rowIds;
};

/** Gives `column` of each row. Unless `isWhole`, some rows could not even be listed. */
export const listRows = async (
  db: Connection,
  table: Table,
  column: string,
  pace: Pace,
): Promise<{groups: Groups; isWhole: boolean}> => {
  for (const route of ['', 'NOT INDEXED', viaIds(table.table)]) {
    const groups = await readGroups(db, table, column, route, pace);
    if (groups) {
      return {groups, isWhole: true};
    }
  }
  const rowIds = await findReadableRows(db, table.table, pace);
  const route = `NOT INDEXED WHERE rowid IN (${rowIds.join()})`;
  const groups = await readGroups(db, table, column, route, pace);
  return {groups: groups ?? new Map(), isWhole: false};
};
