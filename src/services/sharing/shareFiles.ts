import {Zip, ZipDeflate, strToU8} from 'fflate';
import {writeWebPage} from '../../../common/html/writeHtml';
import {htmlToText} from '../../../common/inlineHtml';
import {writeMarkdown} from '../../../common/markdown/writeMarkdown';
import {normaliseLines} from '../../../common/pageLines';
import type {Line} from '../../../common/pageLines';
import {linesToText} from '../../../common/pageText';
import {shareFile} from '../../native/share';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import {requireNotebook} from '../notebooks/NotebookService';
import {listPages} from '../notebooks/PageService';
import type {ServiceContext} from '../ServiceContext';
import {Refusal} from '../write';

export const SHARE_FAILED_MESSAGE =
  "Couldn't share. Free some space and try again.";

export interface PageToShare {
  title: string;
  lines: readonly Line[];
}

const writePlainText = (title: string, lines: readonly Line[]) =>
  `${title && `${title}\n\n`}${linesToText(lines)}\n`;

const FORMATS = {
  markdown: {extension: 'md', type: 'text/markdown', write: writeMarkdown},
  webPage: {extension: 'html', type: 'text/html', write: writeWebPage},
  plainText: {extension: 'txt', type: 'text/plain', write: writePlainText},
};
export type ShareFormat = keyof typeof FORMATS;

/** At four bytes each, with a number and an extension, this is within any system's 255. */
const MAX_NAME_LENGTH = 60;
// Signs that some system forbids, controls, and marks that reverse how a name reads.
const UNSAFE = /[\s\p{Cc}\\/:*?"<>|\u202a-\u202e\u2066-\u2069]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export const toFileName = (title: string): string =>
  Array.from(title.replace(UNSAFE, ' ').replace(/^[. ]+/, ''))
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/\.{2,}/g, '.')
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE, '$1_') || 'Untitled';

const nameOf = ({title, lines}: PageToShare) => {
  const first = lines.find(line => htmlToText(line.html).trim());
  return toFileName(title || htmlToText(first?.html ?? ''));
};

export const sharePage = async (page: PageToShare, format: ShareFormat) => {
  const {extension, type, write} = FORMATS[format];
  await shareFile({name: `${nameOf(page)}.${extension}`, type}, add =>
    add(write(page.title.trim(), normaliseLines(page.lines))),
  );
};

export interface NotebookToShare {
  notebookId: string;
  /** A page as it is now, with what is not yet saved; null if it is gone. */
  readText(pageId: string): Promise<PageToShare | null>;
  pace: Pace;
}

/** Shares a zip with a Markdown file a page. Gives the pages that could not be read. */
export const shareNotebook = async (
  context: ServiceContext,
  {notebookId, readText, pace}: NotebookToShare,
): Promise<string[]> => {
  const {name} = await requireNotebook(context, notebookId);
  const summaries = await listPages(context, notebookId);
  if (summaries.length === 0) {
    throw new Refusal('This notebook has no pages to share.');
  }
  const digits = Math.max(2, String(summaries.length).length);
  const unread: string[] = [];

  const file = {name: `${toFileName(name)}.zip`, type: 'application/zip'};
  await shareFile(file, async add => {
    const pieces: Uint8Array[] = [];
    const zip = new Zip((error, piece) => {
      if (error) {
        throw error;
      }
      pieces.push(piece);
    });
    const flush = async () => {
      for (const piece of pieces.splice(0)) {
        await add(piece);
      }
    };
    for (const [index, {id, label}] of summaries.entries()) {
      await pace(index / summaries.length);
      const page = await readText(id).catch(error => {
        reportError('Reading a page to share', error);
        unread.push(label);
      });
      if (page) {
        // The number keeps the pages' order, and makes every name distinct.
        const number = String(index + 1).padStart(digits, '0');
        const entry = new ZipDeflate(`${number} ${nameOf(page)}.md`);
        zip.add(entry);
        const text = writeMarkdown(
          page.title.trim(),
          normaliseLines(page.lines),
        );
        entry.push(strToU8(text), true);
        await flush();
      }
    }
    zip.end();
    await flush();
  });
  return unread;
};
