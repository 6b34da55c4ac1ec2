/**
 * Reads every record of the database for an export, a few at a time. No read ever
 * rejects: a damaged block costs only the rows in it, and `losses` counts those.
 *
 * SQLite keeps a table and its indexes in different blocks. So the list of a
 * table's rows comes from whichever of them can be read, and a row that can't be
 * read is rebuilt from the indexes if other records hang on it.
 */
import type {SqlRow, SqlValue} from '../../database/transaction';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {
  BOOLEAN_FIELDS,
  CARD,
  DEFAULT_SETTINGS,
  FILE_LISTS,
  columnOf,
  fieldsOf,
  isPage,
  settingsSchema,
} from './exportFormat';
import type {Fields, RecordKind} from './exportFormat';

const KEYS_PER_READ = 5000;
const ROWS_PER_READ = 100;

/** Makes SQLite read the index that it keeps of a table's primary key. */
const viaIds = (table: string) =>
  `INDEXED BY sqlite_autoindex_${table}_1 WHERE id >= ''`;

/** Each parent's values, in order. Records with no parent are under null. */
type Groups = Map<SqlValue, SqlValue[]>;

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

export class RecordReader {
  /** The nouns of the kinds of which some records were lost, whole or in part. */
  readonly losses = new Set<string>();
  /** How many records there are, once `listAll` has run. */
  total = 0;
  private readonly rowIds = new Map<string, Groups>();
  private tagIds: Groups = new Map();

  constructor(private readonly context: ServiceContext) {}

  /** Call this first. */
  async listAll(pace: Pace, lists = FILE_LISTS) {
    for (const kind of Object.values(lists)) {
      if (!this.rowIds.has(kind.table)) {
        const groups = await this.readGroups(kind, 'rowid', pace);
        this.rowIds.set(kind.table, groups);
        groups.forEach(({length}) => (this.total += length));
        await this.listAll(pace, kind.children ?? {});
      }
      if (kind === CARD) {
        this.tagIds = await this.readGroups(
          {
            noun: 'tag',
            table: 'card_tags',
            parentField: 'cardId',
            order: 'rowid',
          },
          'tag_id',
          pace,
        );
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

  tagIdsOf(cardId: SqlValue) {
    return this.tagIds.get(cardId) ?? [];
  }

  /** Hands over a parent's records of one kind, in order. */
  async forEach(
    kind: RecordKind,
    parentId: SqlValue,
    visit: (record: Fields) => Promise<void>,
  ) {
    const all = this.rowIds.get(kind.table)?.get(parentId) ?? [];
    for (let start = 0; start < all.length; start += ROWS_PER_READ) {
      const rowIds = all.slice(start, start + ROWS_PER_READ);
      const together = await this.readRows(kind, rowIds);
      for (const [at, rowId] of rowIds.entries()) {
        const rows = together ?? (await this.readRows(kind, [rowId]));
        const row = rows
          ? rows.get(rowId)
          : await this.readRemains(kind, rowId, parentId, start + at);
        if (row) {
          await visit(this.mend(kind, withBooleans(row)));
        }
      }
    }
  }

  private async tryQuery(sql: string, params?: SqlValue[]) {
    try {
      return await this.context.db.query(sql, params);
    } catch (error) {
      reportError('Reading records for an export', error);
      return null;
    }
  }

  private async readGroups(
    kind: Pick<RecordKind, 'noun' | 'table' | 'parentField' | 'order'>,
    column: string,
    pace: Pace,
  ): Promise<Groups> {
    const parent = kind.parentField ? columnOf(kind.parentField) : 'NULL';
    const order = kind.parentField ? `${parent}, ${kind.order}` : kind.order;
    // First by the index that SQLite chooses, then by the table itself.
    for (const route of ['', 'NOT INDEXED', viaIds(kind.table)]) {
      const groups: Groups = new Map();
      for (let offset = 0; ; offset += KEYS_PER_READ) {
        const rows = await this.tryQuery(
          `SELECT ${parent} AS parent, ${column} AS value FROM ${kind.table} ${route}
           ORDER BY ${order} LIMIT ${KEYS_PER_READ} OFFSET ${offset}`,
        );
        if (!rows) {
          break;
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
    }
    this.losses.add(kind.noun);
    return new Map();
  }

  /** The rows that are of this kind, by row id, or null if one can't be read. */
  private async readRows(kind: RecordKind, rowIds: SqlValue[]) {
    const filter =
      kind.isDeleted === undefined
        ? ''
        : `AND deleted_at IS ${kind.isDeleted ? 'NOT' : ''} NULL`;
    const rows = await this.tryQuery(
      `SELECT rowid AS rowId, ${selectList(fieldsOf(kind.schema))}
       FROM ${kind.table} NOT INDEXED WHERE rowid IN (${rowIds.join()}) ${filter}`,
    );
    return rows && new Map(rows.map(({rowId, ...row}) => [rowId, row]));
  }

  /** What the indexes know of a lost row. It counts as listed, since that is safer. */
  private async readRemains(
    kind: RecordKind,
    rowId: SqlValue,
    parentId: SqlValue,
    position: number,
  ): Promise<SqlRow | undefined> {
    if (kind.isDeleted) {
      return undefined;
    }
    this.losses.add(kind.noun);
    const [found] =
      (kind.standIn &&
        (await this.tryQuery(
          `SELECT id FROM ${kind.table} ${viaIds(kind.table)} AND +rowid = ?`,
          [rowId],
        ))) ??
      [];
    const known: SqlRow = {
      ...found,
      position,
      [kind.parentField ?? '']: parentId,
    };
    return (
      found &&
      Object.fromEntries(
        fieldsOf(kind.schema).map(field => [field, known[field] ?? null]),
      )
    );
  }

  /**
   * Replaces fields that would make an import refuse the file, such as a colour with
   * a wrong byte. To keep an export quick, the numerous kinds are taken on trust.
   */
  private mend(kind: RecordKind, record: Fields): Fields {
    if (!kind.standIn || (isPage(kind) && record.title !== null)) {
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
