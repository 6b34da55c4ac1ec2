import {readLinesOf} from '../../../common/html/readLinesOf';
import {MAX_PAGE_LENGTH} from '../../../common/pageLines';
import {
  bodyOf,
  bodyToHtml,
  isLongerThan,
  previewsOf,
} from '../../database/pages/pageBody';
import type {PageBody} from '../../database/pages/pageBody';
import type {Statement} from '../../database/transaction';
import {reportError} from '../../utils/reportError';
import {isFarAhead} from '../notebooks/editTimes';
import {
  planNewPage,
  readPage,
  readUpdatedAt,
} from '../notebooks/PageContentService';
import type {PageChange} from '../notebooks/PageContentService';
import {readHasVersion} from '../notebooks/PageVersionService';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import type {FileRecord} from './exportFormat';

/** A checked page of a file. */
export interface FilePage extends FileRecord {
  notebookId: string;
  title: string;
  contentHtml: string;
  position: number;
  updatedAt: string;
  deletedAt: string | null;
}

interface PageText {
  title: string;
  body: PageBody;
}

/** Sanitises any HTML into the stored format, and keeps its text. */
const bodyOfHtml = (html: string) => bodyOf(readLinesOf(html));

/** Whether HTML is within a page's limit once it is in the stored format. */
export const fitsInPage = (html: string) =>
  // Sanitising never makes a text a hundred times longer, and it is slow.
  html.length < MAX_PAGE_LENGTH / 100 ||
  !isLongerThan(bodyOfHtml(html), MAX_PAGE_LENGTH);

export const planImportedPage = (page: FilePage): Statement[] =>
  planNewPage({
    id: page.id,
    notebookId: page.notebookId,
    title: page.title,
    body: page.contentHtml ? bodyOfHtml(page.contentHtml) : undefined,
    position: page.position,
    updatedAt: page.updatedAt,
    deletedAt: page.deletedAt,
  });

/** What goes beside a damaged page. Its id is always the same, so it is added once. */
export const copyOf = (page: FilePage): FilePage => ({
  ...page,
  id: `${page.id.slice(0, 54)}-recovered`,
});

/** The device's deleted notebooks, and the pages that are deleted or in one of those. */
export const readDeletedIds = async ({db}: ServiceContext) => {
  const readIds = async (sql: string) =>
    new Set((await db.query<{id: string}>(sql)).map(({id}) => id));
  const notebooks = 'SELECT id FROM notebooks WHERE deleted_at IS NOT NULL';
  return {
    notebookIds: await readIds(notebooks),
    pageIds: await readIds(
      `SELECT id FROM pages WHERE deleted_at IS NOT NULL OR notebook_id IN (${notebooks})`,
    ),
  };
};

const readOwnPage = async (context: ServiceContext, id: string) => {
  try {
    const updatedAt = await readUpdatedAt(context, id);
    const page = await readPage(context, id);
    return page && {...page, updatedAt, html: bodyToHtml(page.body)};
  } catch (error) {
    reportError('Comparing a page with its import', error);
    return null;
  }
};

/** Whether the text that gives way has anything that the page would otherwise lack. */
const isWorthKeeping = async (
  context: ServiceContext,
  pageId: string,
  earlier: PageText,
  later: PageText,
) =>
  (previewsOf(earlier.body)[0] !== '' ||
    ![later.title, ''].includes(earlier.title)) &&
  !(await readHasVersion(context, pageId, earlier));

/**
 * Decides what happens to a page that both sides have. The later text is the page
 * and the other becomes an earlier version. On a tie the device's text stays.
 */
export const mergePage = async (
  context: ServiceContext,
  {id, title, contentHtml, updatedAt}: FilePage,
): Promise<PageChange | 'same' | 'damaged'> => {
  const own = await readOwnPage(context, id);
  if (!own) {
    return 'damaged';
  }
  if (own.title === title && own.html === contentHtml) {
    return 'same';
  }
  const inFile = {title, body: bodyOfHtml(contentHtml), updatedAt};
  if (own.title === title && own.html === bodyToHtml(inFile.body)) {
    return 'same';
  }
  // No edit is dated after a time that is far ahead, so only a version shows that one followed.
  const isFileLater =
    updatedAt > own.updatedAt &&
    !(
      isFarAhead(updatedAt, timestamp(context)) &&
      (await readHasVersion(context, id, inFile))
    );
  const [earlier, later] = isFileLater ? [own, inFile] : [inFile, own];
  const versions = (await isWorthKeeping(context, id, earlier, later))
    ? [{title: earlier.title, body: earlier.body, createdAt: earlier.updatedAt}]
    : [];
  if (isFileLater) {
    return {...inFile, versions};
  }
  return versions.length > 0 ? {versions} : 'same';
};
