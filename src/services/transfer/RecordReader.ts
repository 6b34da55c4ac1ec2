/**
 * Reads every record of the database for an export, a few at a time. No read ever
 * rejects: a damaged block costs only the rows in it, and `losses` counts those.
 *
 * What it hands over can always be imported. So a lost record that others hang on
 * gets a stand-in, with the id that an index or its children still know.
 */
import type {SqlRow, SqlValue} from '../../database/transaction';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {
  BOOLEAN_FIELDS,
  CARD,
  COLUMN,
  DEFAULT_SETTINGS,
  FILE_LISTS,
  TAG,
  columnOf,
  fieldsOf,
  isPage,
  settingsSchema,
} from './exportFormat';
import type {Fields, RecordKind} from './exportFormat';
import {listRows, tryQuery, viaIds} from './listRows';
import type {Groups} from './listRows';

const ROWS_PER_READ = 100;

const selectList = (fields: string[]) =>
  fields.map(field => `${columnOf(field)} AS ${field}`).join(', ');

const withBooleans = (row: SqlRow): Fields => {
  const fields: Fields = row;
  for (const field of BOOLEAN_FIELDS) {
    if (field in row) {
      fields[field] = row[field] === 1;
    }
  }
  return fields;
};

export const readSettings = async ({db}: ServiceContext) => {
  const [row] = await db.query(
    `SELECT ${selectList(fieldsOf(settingsSchema))} FROM settings`,
  );
  return settingsSchema.parse(withBooleans(row));
};

const CARD_TAGS = {table: 'card_tags', parentField: 'cardId', order: 'rowid'};

export class RecordReader {
  /** The nouns of the kinds of which some records were lost, whole or in part. */
  readonly losses = new Set<string>();
  /** How many records there are, once `listAll` has run. */
  total = 0;
  private readonly rowIds = new Map<string, Groups>();
  /** The ids of records that only their children still know, by table. */
  private readonly lostParents = new Map<string, SqlValue[]>();
  private readonly seenTagIds = new Set<unknown>();
  private tagIds: Groups = new Map();

  constructor(private readonly context: ServiceContext) {}

  /** Call this first. */
  async listAll(pace: Pace, lists = FILE_LISTS) {
    const {db} = this.context;
    for (const kind of Object.values(lists).filter(one => !one.isDeleted)) {
      const {groups, isWhole} = await listRows(db, kind, 'rowid', pace);
      this.rowIds.set(kind.table, groups);
      groups.forEach(({length}) => (this.total += length));
      await this.listAll(pace, kind.children ?? {});
      if (!isWhole) {
        this.losses.add(kind.noun);
        await this.findLostParents(kind);
      }
      if (kind === CARD) {
        const links = await listRows(db, CARD_TAGS, 'tag_id', pace);
        this.tagIds = links.groups;
        if (!links.isWhole) {
          this.losses.add(TAG.noun);
        }
      }
    }
  }

  readSettings() {
    return readSettings(this.context).catch(error => {
      reportError('Reading the settings for an export', error);
      this.losses.add('setting');
      return DEFAULT_SETTINGS;
    });
  }

  /** Call this after the tags of the card's board have been handed over. */
  tagIdsOf(cardId: SqlValue) {
    return (this.tagIds.get(cardId) ?? []).filter(id =>
      this.seenTagIds.has(id),
    );
  }

  /** Hands over a parent's records of one kind, in order. */
  async forEach(
    kind: RecordKind,
    parentId: SqlValue,
    visit: (record: Fields, rowId: number) => Promise<void>,
  ) {
    let position = 0;
    const handOver = (row: SqlRow, rowId: SqlValue) => {
      position += 1;
      if (kind === TAG) {
        this.seenTagIds.add(row.id);
      }
      return visit(this.mend(kind, withBooleans(row)), Number(rowId));
    };
    const standInFor = (id: SqlValue) => {
      const known: SqlRow = {id, position, [kind.parentField ?? '']: parentId};
      return Object.fromEntries(
        fieldsOf(kind.schema).map(field => [field, known[field] ?? null]),
      );
    };

    const all = this.rowIds.get(kind.table)?.get(parentId) ?? [];
    for (let start = 0; start < all.length; start += ROWS_PER_READ) {
      const rowIds = all.slice(start, start + ROWS_PER_READ);
      const together = await this.readRows(kind, rowIds);
      for (const rowId of rowIds) {
        const rows = together ?? (await this.readRows(kind, [rowId]));
        const lostId = rows ? undefined : await this.findLostId(kind, rowId);
        const row = lostId ? standInFor(lostId) : rows?.get(rowId);
        if (row) {
          await handOver(row, rowId);
        }
      }
    }
    if (!kind.parentField && !kind.isDeleted) {
      for (const id of this.lostParents.get(kind.table) ?? []) {
        await handOver(standInFor(id), null);
      }
    }
    // A board must have a column.
    if (kind === COLUMN && position === 0) {
      await handOver(standInFor(this.context.newId()), null);
    }
  }

  /** The rows that are of this kind, by row id, or null if one can't be read. */
  private async readRows(kind: RecordKind, rowIds: SqlValue[]) {
    const filter =
      kind.isDeleted === undefined
        ? ''
        : `AND deleted_at IS ${kind.isDeleted ? 'NOT' : ''} NULL`;
    const rows = await tryQuery(
      this.context.db,
      `SELECT ${selectList(fieldsOf(kind.schema))}, rowid AS rowId
       FROM ${kind.table} NOT INDEXED
       WHERE rowid IN (SELECT value FROM json_each(?)) ${filter}`,
      [JSON.stringify(rowIds)],
    );
    const byRowId = new Map<SqlValue, SqlRow>();
    for (const row of rows ?? []) {
      byRowId.set(row.rowId, row);
      delete row.rowId;
    }
    return rows && byRowId;
  }

  /** The id for a lost row's stand-in. It counts as listed, not as deleted. */
  private async findLostId(kind: RecordKind, rowId: SqlValue) {
    if (kind.isDeleted) {
      return undefined;
    }
    const rows =
      kind.standIn &&
      (await tryQuery(
        this.context.db,
        `SELECT id FROM ${kind.table} ${viaIds(kind.table)} AND +rowid = ?`,
        [rowId],
      ));
    if (!rows?.[0]) {
      this.losses.add(kind.noun);
    }
    return rows?.[0]?.id;
  }

  private async findLostParents(kind: RecordKind) {
    const ids = new Set(
      Object.values(kind.children ?? {}).flatMap(({table}) => [
        ...(this.rowIds.get(table)?.keys() ?? []),
      ]),
    );
    const readable = await tryQuery(
      this.context.db,
      `SELECT id FROM ${kind.table} NOT INDEXED WHERE rowid IN (${this.rowIds.get(kind.table)?.get(null) ?? ''})`,
    );
    readable?.forEach(({id}) => ids.delete(id));
    this.lostParents.set(kind.table, [...ids]);
  }

  /**
   * Replaces fields that would make an import refuse the file, such as a colour with
   * a wrong byte. To keep an export quick, the numerous kinds are taken on trust.
   */
  private mend(kind: RecordKind, record: Fields): Fields {
    if (!kind.standIn || isPage(kind)) {
      return record;
    }
    for (const {path} of kind.schema.safeParse(record).error?.issues ?? []) {
      const field = String(path[0]);
      const standIn = field.endsWith('At')
        ? timestamp(this.context)
        : kind.standIn[field];
      record[field] = standIn ?? record[field];
      this.losses.add(kind.noun);
    }
    return record;
  }
}
