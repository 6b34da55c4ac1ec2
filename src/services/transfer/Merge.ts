/**
 * Walks a checked file beside the database and works out what joins it. An import
 * only adds: a record that the device has, by its id, is left as it is, wherever it
 * has moved, and only a page's text can give way, to become an earlier version.
 *
 * The same walk runs twice: once with nowhere to write, for the question that the
 * user is asked, and once inside the transaction. So no decision may depend on what
 * an earlier step of the walk has written.
 */
import type {SqlValue, Statement} from '../../database/transaction';
import {MAX_COLUMNS} from '../../types/boards';
import type {Pace} from '../../utils/pace';
import {planPageChange} from '../PageContentService';
import type {ServiceContext} from '../ServiceContext';
import {comparable} from '../TagService';
import {Refusal} from '../write';
import {
  CARD,
  COLUMN,
  DEFAULT_SETTINGS,
  FILE_LISTS,
  ITEM,
  TAG,
  columnOf,
  fieldsOf,
  isPage,
} from './exportFormat';
import type {FileRecord, RecordKind, Settings} from './exportFormat';
import type {WriteStep} from './longWork';
import {placeInOrder, placeItems} from './mergeOrder';
import type {Placed} from './mergeOrder';
import {mergePage, planImportedPage} from './mergePage';
import type {FilePage} from './mergePage';
import type {CheckedExport} from './readExport';
import {readSettings} from './RecordReader';

const IDS_PER_READ = 500;

/** How many records there are of each kind, by its noun. */
export type Counts = Record<string, number>;

export interface ImportSummary {
  exportedAt?: string;
  inFile: Counts;
  added: Counts;
  /** How many pages get another text, or another earlier version. */
  differingPages: number;
  /** The device's pages that can't be read, and so can't be compared. */
  damagedPageIds: string[];
  /** Those that the import changes. */
  settings: Partial<Settings>;
}

interface Transaction {
  write: WriteStep;
  /** SQLite stops writing in a transaction that meets damage, so these are not read. */
  damagedPageIds: readonly string[];
}

const toSql = (value: unknown) =>
  (typeof value === 'boolean' ? Number(value) : value) as SqlValue;

const marksFor = (values: unknown[]) => values.map(() => '?').join();

const countIn = (counts: Counts, noun: string) => {
  counts[noun] = (counts[noun] ?? 0) + 1;
};

/** Plans the insert of any record of a kind. Its SQL is built only once. */
const inserterOf = ({table, schema, isDeleted}: RecordKind) => {
  const fields = fieldsOf(schema).concat(
    isDeleted === false ? 'deletedAt' : [],
  );
  const sql = `INSERT INTO ${table} (${fields.map(columnOf).join()}) VALUES (${marksFor(fields)})`;
  return (record: FileRecord): Statement[] => [
    {sql, params: fields.map(field => toSql(record[field]))},
  ];
};

export class Merge {
  private readonly summary: ImportSummary;
  /** The device's tag that stands for one of the file's, as it has the same name. */
  private readonly reusedTagIds = new Map<string, string>();
  private done = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly file: CheckedExport,
    private readonly pace: Pace,
    private readonly transaction?: Transaction,
  ) {
    this.summary = {
      exportedAt: file.exportedAt,
      inFile: {},
      added: {},
      differingPages: 0,
      damagedPageIds: [],
      settings: {},
    };
  }

  async run(): Promise<ImportSummary> {
    await this.mergeSettings();
    await this.mergeLists(this.file.lists as FileRecord, FILE_LISTS, false);
    return this.summary;
  }

  private async mergeSettings() {
    const own = await readSettings(this.context);
    for (const [field, value] of Object.entries(this.file.settings)) {
      const name = field as keyof Settings;
      if (own[name] === DEFAULT_SETTINGS[name] && own[name] !== value) {
        Object.assign(this.summary.settings, {[name]: value});
        await this.transaction?.write([
          {
            sql: `UPDATE settings SET ${columnOf(name)} = ?`,
            params: [toSql(value)],
          },
        ]);
      }
    }
  }

  private async mergeLists(
    parent: FileRecord,
    lists: Record<string, RecordKind>,
    isParentKnown: boolean,
  ) {
    const entries = Object.entries(lists);
    for (const kind of Object.values(lists).filter(
      ({isDeleted}) => !isDeleted,
    )) {
      // A table's listed and deleted records are merged together.
      const records = entries.flatMap(([name, {table}]) =>
        table === kind.table ? (parent[name] as FileRecord[]) : [],
      );
      if (records.length > 0) {
        await this.mergeRecords(kind, records, parent, isParentKnown);
      }
    }
  }

  private async mergeRecords(
    kind: RecordKind,
    records: FileRecord[],
    parent: FileRecord,
    isParentKnown: boolean,
  ) {
    const known = await this.readKnownIds(kind, records);
    if (kind === TAG && isParentKnown) {
      await this.reuseTags(records, parent.id, known);
    }
    const positions =
      'position' in kind.schema.shape &&
      (known.size < records.length || !isParentKnown)
        ? await this.makeRoom(kind, records, parent, isParentKnown, known)
        : undefined;
    const planInsert = isPage(kind)
      ? (record: FileRecord) =>
          planImportedPage(record as FileRecord & FilePage)
      : inserterOf(kind);

    for (const record of records) {
      const noun = record.deletedAt ? `deleted ${kind.noun}` : kind.noun;
      const isKnown = known.has(record.id);
      countIn(this.summary.inFile, noun);
      if (!isKnown) {
        countIn(this.summary.added, noun);
        await this.transaction?.write(
          planInsert({...record, position: positions?.get(record.id)}),
        );
      } else if (isPage(kind)) {
        await this.mergeKnownPage(record as FileRecord & FilePage);
      }
      if (kind === CARD) {
        await this.tagCard(record, isKnown);
      }
      if (kind.children) {
        await this.mergeLists(record, kind.children, isKnown);
      }
      await this.pace((this.done += 1) / this.file.recordCount);
    }
  }

  private async mergeKnownPage(page: FilePage) {
    const merge = this.transaction?.damagedPageIds.includes(page.id)
      ? 'damaged'
      : await mergePage(this.context, page);
    if (merge === 'damaged') {
      this.summary.damagedPageIds.push(page.id);
    } else if (merge !== 'same') {
      this.summary.differingPages += 1;
      await this.transaction?.write(
        await planPageChange(this.context, page.id, merge),
      );
    }
  }

  private async readKnownIds({table}: RecordKind, records: FileRecord[]) {
    const known = new Set<string>();
    for (let start = 0; start < records.length; start += IDS_PER_READ) {
      const ids = records.slice(start, start + IDS_PER_READ).map(({id}) => id);
      const rows = await this.context.db.query<{id: string}>(
        `SELECT id FROM ${table} WHERE id IN (${marksFor(ids)})`,
        ids,
      );
      rows.forEach(({id}) => known.add(id));
      await this.pace(this.done / this.file.recordCount);
    }
    return known;
  }

  /** Moves the device's records aside, and gives the positions of the new ones. */
  private async makeRoom(
    kind: RecordKind,
    records: FileRecord[],
    parent: FileRecord,
    isParentKnown: boolean,
    known: Set<string>,
  ) {
    const own = isParentKnown
      ? await this.context.db.query<Placed>(
          `SELECT id, position ${isPage(kind) ? ', deleted_at AS deletedAt' : ''}
           FROM ${kind.table} WHERE ${columnOf(kind.parentField ?? '')} = ?`,
          [parent.id],
        )
      : [];
    const place = kind === ITEM ? placeItems : placeInOrder;
    const positions = place(
      own,
      records as (FileRecord & Placed)[],
      id => !known.has(id),
    );
    if (
      kind === COLUMN &&
      (positions.size > MAX_COLUMNS || positions.size === 0)
    ) {
      throw new Refusal(
        `Board “${parent.name}” would have ${positions.size} columns with those on this device, and a board has 1 to ${MAX_COLUMNS}.`,
      );
    }
    for (const {id, position} of own) {
      const moved = positions.get(id) ?? position;
      if (moved !== position) {
        await this.transaction?.write([
          {
            sql: `UPDATE ${kind.table} SET position = ? WHERE id = ?`,
            params: [moved, id],
          },
        ]);
      }
    }
    if (kind === ITEM) {
      const top = [...positions.values()].reduce((a, b) => Math.min(a, b), 0);
      await this.transaction?.write([
        {
          sql: 'UPDATE checklists SET top_position = min(top_position, ?) WHERE id = ?',
          params: [top, parent.id],
        },
      ]);
    }
    return positions;
  }

  private async reuseTags(
    tags: FileRecord[],
    boardId: string,
    known: Set<string>,
  ) {
    const own = await this.context.db.query<{id: string; name: string}>(
      'SELECT id, name FROM tags WHERE board_id = ?',
      [boardId],
    );
    const idsByName = new Map(own.map(({id, name}) => [comparable(name), id]));
    for (const {id, name} of tags) {
      const ownId = idsByName.get(comparable(String(name)));
      if (ownId && !known.has(id)) {
        this.reusedTagIds.set(id, ownId);
        known.add(id);
      }
    }
  }

  private async tagCard(card: FileRecord, isKnown: boolean) {
    const tagIds = new Set(
      (card.tagIds as string[]).map(id => this.reusedTagIds.get(id) ?? id),
    );
    if (isKnown && tagIds.size > 0) {
      const own = await this.context.db.query<{id: string}>(
        'SELECT tag_id AS id FROM card_tags WHERE card_id = ?',
        [card.id],
      );
      own.forEach(({id}) => tagIds.delete(id));
      tagIds.forEach(() => countIn(this.summary.added, 'card tag'));
    }
    for (const tagId of tagIds) {
      await this.transaction?.write([
        {
          sql: 'INSERT INTO card_tags (card_id, tag_id) VALUES (?, ?)',
          params: [card.id, tagId],
        },
      ]);
    }
  }
}
