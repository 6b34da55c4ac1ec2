// Makes a page of each note, a batch to a transaction, so that memory stays flat
// and the screen stays alive. A page comes in whole or not at all, and the
// report is true however the import ends.
import {MAX_PAGE_LENGTH} from '../../../common/pageLines';
import {bodyOf, isLongerThan} from '../../database/pages/pageBody';
import type {PickedFile} from '../../types/files';
import {Cancelled} from '../../utils/pace';
import type {Pace} from '../../utils/pace';
import {NotTextError, decodeText} from '../../utils/readFile';
import {requireNotebook} from '../notebooks/NotebookService';
import {planNewPage} from '../notebooks/PageContentService';
import {planRoomForPages} from '../notebooks/PageService';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, checkChange, explainFailure, write} from '../write';
import {REASONS, listNoteFiles, reasonOf} from './noteFiles';
import type {NoteFile, PassedOver} from './noteFiles';
import {readNote} from './readNote';

/** No encoding takes more than three bytes for what a page counts as a character. */
const MAX_NOTE_BYTES = 3 * MAX_PAGE_LENGTH;
const BATCH_BYTES = 100_000;
const BATCH_PAGES = 100;

export interface ImportReport {
  pages: number;
  /** How many of those pages had pictures, which were left out. */
  pagesWithPictures: number;
  passedOver: PassedOver[];
  /** Why it ended early, and how many files it did not come to. */
  stop?: {reason: string; filesLeft: number};
}

export interface FilesToImport {
  notebookId: string;
  files: readonly PickedFile[];
  pace: Pace;
}

const readPageFrom = async ({path, size, read}: NoteFile) => {
  if (size > MAX_NOTE_BYTES) {
    throw new Refusal(REASONS.tooLong);
  }
  const text = decodeText(await read());
  // NUL is valid UTF-8, but means a binary file, or UTF-16 with no byte-order mark.
  if (text.includes('\0')) {
    throw new NotTextError();
  }
  const {title, lines, hadPictures} = readNote(path, text);
  const body = bodyOf(lines);
  if (isLongerThan(body, MAX_PAGE_LENGTH)) {
    throw new Refusal(REASONS.tooLong);
  }
  return {title, body, hadPictures};
};

type ReadPage = Awaited<ReturnType<typeof readPageFrom>>;

const addPages = (
  context: ServiceContext,
  notebookId: string,
  pages: ReadPage[],
) =>
  write(context, {
    plan: async () => {
      const room = await planRoomForPages(context, notebookId, pages.length);
      const updatedAt = timestamp(context);
      return room.statements.concat(
        pages.flatMap(({title, body}, index) =>
          planNewPage({
            id: context.newId(),
            notebookId,
            position: room.position + index,
            updatedAt,
            title,
            body,
          }),
        ),
      );
    },
  });

const inBatches = (notes: NoteFile[]) => {
  const batches: NoteFile[][] = [];
  let bytes = Infinity;
  for (const note of notes) {
    if (
      bytes >= BATCH_BYTES ||
      batches[batches.length - 1].length >= BATCH_PAGES
    ) {
      batches.push([]);
      bytes = 0;
    }
    batches[batches.length - 1].push(note);
    bytes += note.size;
  }
  return batches;
};

const explainUnread = (error: unknown) =>
  error instanceof NotTextError
    ? REASONS.notText
    : (reasonOf(error) ??
      explainFailure('Reading a note', error, REASONS.unreadable));

export const importFiles = async (
  context: ServiceContext,
  {notebookId, files, pace}: FilesToImport,
): Promise<ImportReport> => {
  await checkChange(context, {});
  const {addsAtTop} = await requireNotebook(context, notebookId);
  const report: ImportReport = {pages: 0, pagesWithPictures: 0, passedOver: []};
  const passOver = (name: string, error: unknown) =>
    report.passedOver.push({name, reason: explainUnread(error)});
  const notes = await listNoteFiles(files, passOver);
  const batches = inBatches(notes);
  let started = 0;
  let unread = 0;

  try {
    // Where each batch goes above the last, the first must come last.
    for (const batch of addsAtTop ? batches.reverse() : batches) {
      const pages: ReadPage[] = [];
      for (const note of batch) {
        await pace(started++ / notes.length);
        try {
          pages.push(await readPageFrom(note));
        } catch (error) {
          passOver(note.path, error);
          unread += 1;
        }
      }
      await addPages(context, notebookId, pages);
      report.pages += pages.length;
      report.pagesWithPictures += pages.filter(page => page.hadPictures).length;
    }
  } catch (error) {
    report.stop = {
      reason:
        error instanceof Cancelled
          ? 'Cancelled.'
          : explainFailure('Importing files', error),
      filesLeft: notes.length - report.pages - unread,
    };
  }
  return report;
};
