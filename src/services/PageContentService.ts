import {foldText} from '../../common/foldText';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import type {Place} from '../../common/syncMessages';
import {bodyOf, bodyToHtml, linesOf} from '../database/pages/pageBody';
import type {PageBody} from '../database/pages/pageBody';
import type {SqlValue, Statement} from '../database/transaction';
import {pageTitleSchema} from '../types/notebooks';
import {planVersion} from './PageVersionService';
import type {NewVersion, PageText} from './PageVersionService';
import {readLinesOf} from './readLinesOf';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';
import {toPreviews, toSearchText, toStoredHtml} from './storedText';
import type {CachingLine} from './storedText';
import {Refusal, write} from './write';

export const PAGE_OVER_LIMIT_MESSAGE =
  "Couldn't save. This page is past its limit of 2,000,000 characters, formatting included. Move some text to another page.";

export interface StoredPage {
  title: string;
  html: string;
  body: PageBody;
  place: Place;
}

export const readPage = async (
  context: ServiceContext,
  pageId: string,
): Promise<StoredPage | null> => {
  const [row] = await context.db.query<{title: string; html: string} & Place>(
    `SELECT title, content_html AS html, place_line AS line, place_offset AS "offset"
     FROM pages JOIN page_contents ON page_id = id WHERE id = ?`,
    [pageId],
  );
  if (!row) {
    return null;
  }
  const {title, html, ...place} = row;
  return {title, html, body: bodyOf(readLinesOf(html)), place};
};

/** A page's stored HTML; null if there is no such page. Rejects if it is damaged. */
export const readPageHtml = async (context: ServiceContext, pageId: string) => {
  const [row] = await context.db.query<{html: string}>(
    'SELECT content_html AS html FROM page_contents WHERE page_id = ?',
    [pageId],
  );
  return row?.html ?? null;
};

export interface NewPage {
  id: string;
  notebookId: string;
  position: number;
  updatedAt: string;
  deletedAt?: string | null;
  title?: string;
  body?: PageBody;
}

const plainLines = (body: PageBody) => linesOf(body).map(line => ({...line}));

const checkedHtml = (html: string) => {
  if (html.length > MAX_PAGE_LENGTH) {
    throw new Refusal(PAGE_OVER_LIMIT_MESSAGE);
  }
  return html;
};

/** The statements that add a page. The caller checks its title and position. */
export const planNewPage = ({
  id,
  title = '',
  body,
  ...page
}: NewPage): Statement[] => {
  const lines = body ? plainLines(body) : [];
  const search = toSearchText(lines);
  return [
    {
      sql: `INSERT INTO pages (id, notebook_id, position, updated_at, deleted_at, title, folded_title, first_line, second_line)
            VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      params: [
        id,
        page.notebookId,
        page.position,
        page.updatedAt,
        page.deletedAt ?? null,
        title,
        foldText(title),
        ...toPreviews(lines),
      ],
    },
    {
      sql: 'INSERT INTO page_contents VALUES (?, ?)',
      params: [id, body ? checkedHtml(bodyToHtml(body)) : ''],
    },
    {
      sql: 'INSERT INTO page_search VALUES (?, ?, ?)',
      params: [id, search.foldedText, search.plainLines],
    },
  ];
};

/** What to change in a page. A part that is left out stays as it is. */
export interface PageChange {
  place?: Place;
  title?: string;
  body?: PageBody;
  lines?: readonly CachingLine[];
  versions?: readonly (NewVersion | PageText)[];
  /** By default now, if the title or the text is given. */
  updatedAt?: string;
}

export const planPageChange = async (
  context: ServiceContext,
  pageId: string,
  {place, title, body, versions = [], ...change}: PageChange,
): Promise<Statement[]> => {
  const lines = body ? plainLines(body) : change.lines;
  const row: Record<string, SqlValue> = {id: pageId};
  const text: Statement[] = [];
  if (place) {
    row.place_line = place.line;
    row.place_offset = place.offset;
  }
  if (title !== undefined) {
    row.title = title;
    row.folded_title = foldText(title);
  }
  if (title !== undefined || lines) {
    row.updated_at = change.updatedAt ?? timestamp(context);
  }
  if (lines) {
    const search = toSearchText(lines);
    [row.first_line, row.second_line] = toPreviews(lines);
    text.push(
      {
        sql: 'REPLACE INTO page_contents VALUES (?, ?)',
        params: [pageId, checkedHtml(toStoredHtml(lines))],
      },
      {
        sql: 'REPLACE INTO page_search VALUES (?, ?, ?)',
        params: [pageId, search.foldedText, search.plainLines],
      },
    );
  }
  const columns = Object.keys(row).map(column => `${column} = ?`);
  return [
    {
      sql: `UPDATE pages SET ${columns.join(', ')} WHERE id = ?`,
      params: [...Object.values(row), pageId],
      mustChange: true,
    },
    ...text,
    ...versions.flatMap(version => planVersion(context, pageId, version)),
  ];
};

/**
 * Writes a draft in one transaction, and fails if the page is gone. Access is
 * checked when text is typed, not here: what was typed in time is always saved.
 */
export const savePage = (
  context: ServiceContext,
  pageId: string,
  change: PageChange,
) =>
  write(context, {
    schema: pageTitleSchema.optional(),
    input: change.title,
    isAllowedReadOnly: true,
    plan: title => planPageChange(context, pageId, {...change, title}),
  });
