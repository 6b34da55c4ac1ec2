/**
 * Writes all content as one JSON file, a piece at a time, so that neither the memory
 * nor the longest pause grows with the library. It takes one turn among the writes,
 * so the file is consistent, but opens no transaction, so it works while saving fails.
 */
import {runsToHtml} from '../../../common/inlineHtml';
import {bodyToHtml} from '../../database/pages/pageBody';
import {readPiecesAtRow} from '../../database/pages/storedPieces';
import type {WritePiece} from '../../types/files';
import {pageTitleSchema} from '../../types/notebooks';
import {localTime} from '../../utils/localDays';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import type {DraftStore} from '../editor/DraftStore';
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

/** What could not be read. Both lists are empty unless the database is damaged. */
export interface ExportGaps {
  /** Each page that was left out, such as `page “Spring” in notebook “Garden”`. */
  pages: string[];
  /** The nouns of the kinds that lost some records, or some of their fields. */
  kinds: string[];
}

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

/** A title that is over its limit becomes the first line, so that the file imports. */
const fieldsOfDraft = ({title, html}: {title: string; html: string}) => {
  const checked = pageTitleSchema.safeParse(title);
  return checked.success
    ? {title: checked.data, contentHtml: html}
    : {contentHtml: `<p>${runsToHtml([{text: title, marks: []}])}</p>${html}`};
};

export const writeExport = (
  context: ServiceContext,
  drafts: Pick<DraftStore, 'readUnsaved'>,
  write: WritePiece,
  pace: Pace,
): Promise<ExportGaps> =>
  context.inTurn(async () => {
    const exportedAt = timestamp(context);
    const unsaved = new Map(
      drafts.readUnsaved().map(draft => [draft.pageId, draft]),
    );
    const reader = new RecordReader(context);
    const lostPages: string[] = [];
    let pending = '';
    let done = 0;

    /** Null if its text can't be read. */
    const withText = async (page: Fields, rowId: number) => {
      const draft = unsaved.get(String(page.id));
      if (draft) {
        // Unsaved text is later than the stored time, and an import must see that.
        return {
          ...page,
          title: page.title ?? '',
          updatedAt: exportedAt,
          ...fieldsOfDraft(draft),
        };
      }
      try {
        // By its row, since the index of ids may be the part that is damaged.
        const pieces = await readPiecesAtRow(context.db, rowId);
        return {...page, contentHtml: bodyToHtml(pieces)};
      } catch (error) {
        reportError('Reading a page for an export', error);
        return null;
      }
    };

    const writeObject = async (
      fields: object,
      lists: Record<string, RecordKind>,
      indent: string,
      parent?: {id: string; name: string},
    ) => {
      pending += openObject(fields, indent);
      for (const [name, kind] of Object.entries(lists)) {
        const inner = `${indent}    `;
        let seen = 0;
        let isEmpty = true;
        pending += `,\n${indent}  "${name}": [`;
        await reader.forEach(
          kind,
          parent?.id ?? null,
          async (record, rowId) => {
            const id = String(record.id);
            const index = seen++;
            const whole = isPage(kind)
              ? await withText(record, rowId)
              : kind === CARD
                ? {...record, tagIds: reader.tagIdsOf(id)}
                : record;
            if (whole) {
              pending += `${isEmpty ? '' : ','}\n${inner}`;
              isEmpty = false;
              await writeObject(
                whole,
                kind.children ?? {},
                inner,
                kind.children && {
                  id,
                  name: nameRecord(kind, record, index),
                },
              );
            } else {
              lostPages.push(
                `${nameRecord(kind, record, index)} in ${parent?.name}`,
              );
            }
            await pace((done += 1) / reader.total);
          },
        );
        pending += isEmpty ? ']' : `\n${indent}  ]`;
      }
      pending += `\n${indent}}`;
      if (pending.length >= PIECE_LENGTH) {
        await write(pending);
        pending = '';
      }
    };

    await reader.listAll(pace);
    const settings = await reader.readSettings();
    await withSmallCache(context.db, () =>
      writeObject(
        {format: EXPORT_FORMAT, exportedAt, settings},
        FILE_LISTS,
        '',
      ),
    );
    await write(`${pending}\n`);
    return {pages: lostPages, kinds: [...reader.losses]};
  });
