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
import {planPageChange} from '../notebooks/PageContentService';
import type {ServiceContext} from '../ServiceContext';
import {Refusal} from '../write';
import {
  CARD,
  COLUMN,
  DEFAULT_SETTINGS,
  FILE_LISTS,
  ITEM,
  PAGE,
  TAG,
  columnOf,
  fieldsOf,
  isPage,
} from './exportFormat';
import type {FileRecord, RecordKind, Settings} from './exportFormat';
import type {WriteStep} from './longWork';
import {placeInOrder, placeItems} from './mergeOrder';
import type {Placed} from './mergeOrder';
import {copyOf, mergePage, planImportedPage, readDeletedIds} from './mergePage';
import type {FilePage} from './mergePage';
import type {CheckedExport} from './readExport';
import {readSettings} from './RecordReader';
import {TagMerge} from './TagMerge';

const IDS_PER_READ = 500;

/** How many records there are of each kind, by its noun. */
export type Counts = Record<string, number>;

export interface ImportSummary {
  exportedAt?: string;
  inFile: Counts;
  added: Counts;
  /** How many pages get another text, or another earlier version. */
  differingPages: number;
  /** The device's pages that can't be read. The file's copy goes beside each. */
  damagedPageIds: string[];
  /** How many pages are listed in the file, but will be among the deleted here. */
  hiddenPages: number;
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
  private readonly tags: TagMerge;
  private deletedHere = {
    notebookIds: new Set<string>(),
    pageIds: new Set<string>(),
  };
  private done = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly file: CheckedExport,
    private readonly pace: Pace,
    private readonly transaction?: Transaction,
  ) {
    this.tags = new TagMerge(context.db);
    this.summary = {
      exportedAt: file.exportedAt,
      inFile: {},
      added: {},
      differingPages: 0,
      damagedPageIds: [],
      hiddenPages: 0,
      settings: {},
    };
  }

  async run(): Promise<ImportSummary> {
    this.deletedHere = await readDeletedIds(this.context);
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
    inFile: FileRecord[],
    parent: FileRecord,
    isParentKnown: boolean,
  ) {
    const known = await this.readKnownIds(kind, inFile);
    if (kind === TAG && isParentKnown) {
      await this.tags.reuse(inFile, parent.id, known);
    }
    const copies = isPage(kind)
      ? await this.mergeKnownPages(inFile as FilePage[], parent, known)
      : [];
    // A copy has its page's position, and so is placed just before it.
    const records = [...copies, ...inFile];
    const positions =
      'position' in kind.schema.shape &&
      (known.size < records.length || !isParentKnown)
        ? await this.makeRoom(kind, records, parent, isParentKnown, known)
        : undefined;
    const planInsert = isPage(kind)
      ? (record: FileRecord) => planImportedPage(record as FilePage)
      : inserterOf(kind);
    const add = (record: FileRecord, noun: string) => {
      countIn(this.summary.added, noun);
      return this.transaction?.write(
        planInsert({...record, position: positions?.get(record.id)}),
      );
    };

    for (const copy of copies) {
      await add(copy, 'recovered page');
    }
    for (const record of inFile) {
      const noun = record.deletedAt ? `deleted ${kind.noun}` : kind.noun;
      const isKnown = known.has(record.id);
      countIn(this.summary.inFile, noun);
      if (!isKnown) {
        await add(record, noun);
      }
      if (kind === CARD) {
        const links = await this.tags.planLinks(record, isKnown);
        if (isKnown) {
          links.forEach(() => countIn(this.summary.added, 'card tag'));
        }
        await this.transaction?.write(links);
      }
      if (kind.children) {
        await this.mergeLists(record, kind.children, isKnown);
      }
      await this.advance(isKnown && isPage(kind) ? 0 : 1);
    }
  }

  private advance(records: number) {
    return this.pace((this.done += records) / this.file.recordCount);
  }

  /** Merges the pages that both sides have, and gives the copies to add for damaged ones. */
  private async mergeKnownPages(
    pages: FilePage[],
    notebook: FileRecord,
    known: Set<string>,
  ) {
    const {notebookIds, pageIds} = this.deletedHere;
    const copies: FilePage[] = [];
    for (const page of pages) {
      const isKnown = known.has(page.id);
      const isHidden = isKnown
        ? pageIds.has(page.id)
        : notebookIds.has(notebook.id);
      if (isHidden && !page.deletedAt && !notebook.deletedAt) {
        this.summary.hiddenPages += 1;
      }
      if (isKnown && !(await this.mergeText(page))) {
        const copy = copyOf(page);
        // A file that holds the copy too has it merged or added in its own turn.
        if (!this.file.pageIds.has(copy.id)) {
          const isThere = (await this.readKnownIds(PAGE, [copy])).size > 0;
          await (isThere ? this.mergeText(copy) : copies.push(copy));
        }
      }
      await this.advance(isKnown ? 1 : 0);
    }
    return copies;
  }

  /** False if the device's page can't be read. */
  private async mergeText(page: FilePage) {
    const merge = this.transaction?.damagedPageIds.includes(page.id)
      ? 'damaged'
      : await mergePage(this.context, page);
    if (merge === 'damaged') {
      this.summary.damagedPageIds.push(page.id);
    } else if (merge !== 'same') {
      this.summary.differingPages += 1;
      await this.transaction?.write(
        await planPageChange(this.context, page.id, {
          ...merge,
          keepsAllVersions: true,
        }),
      );
    }
    return merge !== 'damaged';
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
      await this.advance(0);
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
}
