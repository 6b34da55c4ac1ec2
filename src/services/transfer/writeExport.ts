/**
 * Writes all content as one JSON file, a piece at a time, so that neither the memory
 * nor the longest pause grows with the library. It takes one turn among the writes,
 * so the file is consistent, but opens no transaction, so it works while saving fails.
 */
import {runsToHtml} from '../../../common/inlineHtml';
import {joinPieces} from '../../database/pages/pageBody';
import {readPiecesAtRow} from '../../database/pages/storedPieces';
import type {WritePiece} from '../../types/files';
import {pageTitleSchema} from '../../types/notebooks';
import {localTime} from '../../utils/localDays';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import type {DraftStore} from '../editor/DraftStore';
import {timeOfEdit} from '../notebooks/editTimes';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {
  CARD,
  EXPORT_FORMAT,
  FILE_LISTS,
  isPage,
  nameRecord,
} from './exportFormat';
import type {Fields, RecordKind} from './exportFormat';
import {withSmallCache} from './longWork';
import {RecordReader} from './RecordReader';

/** How many characters gather before they are written. */
const PIECE_LENGTH = 64 * 1024;

/** A long page is written this many of its stored pieces at a time. */
const PIECES_PER_STEP = 12;

/** More than the end tags that joining two pieces can remove. */
const SEAM_LENGTH = 40;

/** What could not be read. Both lists are empty unless the database is damaged. */
export interface ExportGaps {
  /** Each page that was left out, such as `page “Spring” in notebook “Garden”`. */
  pages: string[];
  /** The nouns of the kinds that lost some records, or some of their fields. */
  kinds: string[];
}

type Draft = ReturnType<DraftStore['readUnsaved']>[number];

export const nameExport = (context: ServiceContext) =>
  `kanban-task-focus-${localTime(context.now()).format('YYYY-MM-DD-HHmmss')}.json`;

/** The start of an object, laid out as JSON.stringify would with an indent of 2. */
const openObject = (fields: object, indent: string) => {
  const members = Object.entries(fields).map(([name, value]) => {
    const json =
      typeof value === 'object'
        ? JSON.stringify(value, null, 2).replace(/\n/g, `\n${indent}  `)
        : JSON.stringify(value);
    return `\n${indent}  "${name}": ${json}`;
  });
  return `{${members.join()}`;
};

class ExportWriter {
  private readonly reader: RecordReader;
  private readonly exportedAt: string;
  private readonly lostPages: string[] = [];
  private pending = '';
  private done = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly drafts: Draft[],
    private readonly write: WritePiece,
    private readonly pace: Pace,
  ) {
    this.reader = new RecordReader(context);
    this.exportedAt = timestamp(context);
  }

  async run(): Promise<ExportGaps> {
    const {reader, exportedAt} = this;
    await reader.listAll(this.pace);
    const settings = await reader.readSettings();
    this.pending = openObject(
      {format: EXPORT_FORMAT, exportedAt, settings},
      '',
    );
    await this.writeLists(FILE_LISTS, '');
    await this.write(`${this.pending}\n}\n`);
    return {pages: this.lostPages, kinds: [...reader.losses]};
  }

  /** Writes out what has gathered, once that is worth a call. */
  private async add(text: string) {
    this.pending += text;
    if (this.pending.length >= PIECE_LENGTH) {
      const piece = this.pending;
      this.pending = '';
      await this.write(piece);
    }
  }

  private async writeLists(
    lists: Record<string, RecordKind>,
    indent: string,
    parent?: {id: string; name: string},
  ) {
    const inner = `${indent}    `;
    for (const [name, kind] of Object.entries(lists)) {
      let seen = 0;
      let isEmpty = true;
      this.pending += `,\n${indent}  "${name}": [`;
      await this.reader.forEach(
        kind,
        parent?.id ?? null,
        async (record, rowId) => {
          const id = String(record.id);
          const index = seen++;
          const text = isPage(kind)
            ? await this.readText(record, rowId)
            : undefined;
          if (text === null) {
            this.lostPages.push(
              `${nameRecord(kind, record, index)} in ${parent?.name}`,
            );
            return;
          }
          if (kind === CARD) {
            Object.assign(record, {tagIds: this.reader.tagIdsOf(id)});
          }
          this.pending += `${isEmpty ? '' : ','}\n${inner}${openObject(record, inner)}`;
          isEmpty = false;
          if (text) {
            await this.writeText(text, inner);
          }
          if (kind.children) {
            await this.writeLists(kind.children, inner, {
              id,
              name: nameRecord(kind, record, index),
            });
          }
          await this.add(`\n${inner}}`);
          await this.pace(Math.min(1, (this.done += 1) / this.reader.total));
        },
      );
      this.pending += isEmpty ? ']' : `\n${indent}  ]`;
    }
  }

  /** The HTML of a page's pieces, or null if it can't be read. A draft also updates `page`. */
  private async readText(page: Fields, rowId: number) {
    const draft = this.drafts.find(({pageId}) => pageId === page.id);
    if (draft) {
      const {data: title} = pageTitleSchema.safeParse(draft.title);
      page.title = title ?? page.title ?? '';
      // Unsaved text is later than the stored time, and an import must see that.
      page.updatedAt = timeOfEdit(String(page.updatedAt), this.exportedAt);
      // A title that is over its limit becomes the first line, so that the file imports.
      return title === undefined
        ? [`<p>${runsToHtml([{text: draft.title, marks: []}])}</p>`, draft.html]
        : [draft.html];
    }
    try {
      // By its row, since the index of ids may be the part that is damaged.
      return (await readPiecesAtRow(this.context.db, rowId)).map(
        ({html}) => html,
      );
    } catch (error) {
      reportError('Reading a page for an export', error);
      return null;
    }
  }

  /** Never makes one string of a long page, since each copy would stay in memory a while. */
  private async writeText(pieces: string[], indent: string) {
    const escape = (html: string) => JSON.stringify(html).slice(1, -1);
    let tail = '';
    this.pending += `,\n${indent}  "contentHtml": "`;
    for (let at = 0; at < pieces.length; at += PIECES_PER_STEP) {
      const html = joinPieces([
        tail,
        ...pieces.slice(at, at + PIECES_PER_STEP),
      ]);
      // The end waits for the next step, and is cut at a tag so that no character is split.
      const cut = html.lastIndexOf('<', html.length - SEAM_LENGTH);
      tail = html.slice(cut);
      await this.add(escape(html.slice(0, cut)));
    }
    this.pending += `${escape(tail)}"`;
  }
}

export const writeExport = (
  context: ServiceContext,
  drafts: Pick<DraftStore, 'readUnsaved'>,
  write: WritePiece,
  pace: Pace,
): Promise<ExportGaps> =>
  context.inTurn(() =>
    withSmallCache(context.db, () =>
      new ExportWriter(context, drafts.readUnsaved(), write, pace).run(),
    ),
  );
