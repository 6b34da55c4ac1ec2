import {z} from 'zod';
import {htmlToLines} from '../../common/pageHtml';
import type {Line} from '../../common/pageLines';
import {bodyOf, bodyToHtml, linesOf} from '../database/pages/pageBody';
import type {PageBody} from '../database/pages/pageBody';
import type {Statement} from '../database/transaction';
import type {PageVersion} from '../types/notebooks';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';
import {
  sanitiseInline,
  toPreviews,
  toStoredHtml,
  trustLines,
} from './storedText';
import type {CachingLine} from './storedText';
import {write} from './write';

export const MAX_VERSIONS = 10;

export interface PageText {
  title: string;
  lines: readonly CachingLine[];
}

/** A page as it once was. */
export interface NewVersion {
  title: string;
  body: PageBody;
  /** When the page was like this, as an ISO string. By default, now. */
  createdAt?: string;
}

/** Whether the page already has a version with this title and text. */
export const readHasVersion = async (
  context: ServiceContext,
  pageId: string,
  {title, body}: NewVersion,
) => {
  const rows = await context.db.query(
    'SELECT 1 FROM page_versions WHERE page_id = ? AND title = ? AND content_html = ?',
    [pageId, title, bodyToHtml(body)],
  );
  return rows.length > 0;
};

/** Newest first. */
export const listVersions = (context: ServiceContext, pageId: string) =>
  context.db.query<PageVersion>(
    `SELECT id, created_at AS createdAt, title, first_line AS preview,
       length(content_html) - length(replace(content_html, ' ', '')) + 1 AS wordCount
     FROM page_versions WHERE page_id = ? ORDER BY id DESC`,
    [pageId],
  );

/** Stored HTML as lines. What is not in our format keeps its words, on one line. */
export const readLinesOf = (html: string): Line[] =>
  trustLines(htmlToLines(html) ?? [{kind: 'p', html: sanitiseInline(html)}]);

export const readVersion = async (
  context: ServiceContext,
  pageId: string,
  versionId: number,
): Promise<{title: string; lines: Line[]; body: PageBody} | null> => {
  const [row] = await context.db.query<{title: string; html: string}>(
    'SELECT title, content_html AS html FROM page_versions WHERE id = ? AND page_id = ?',
    [versionId, pageId],
  );
  return row
    ? {
        title: row.title,
        lines: readLinesOf(row.html),
        body: bodyOf(readLinesOf(row.html)),
      }
    : null;
};

/**
 * Adds a version in place of any that is the same, and drops the oldest past the
 * bound. The longest is spared, so that a run of small edits after a wipe can't
 * push the full text out.
 */
export const planVersion = (
  context: ServiceContext,
  pageId: string,
  version: PageText | NewVersion,
): Statement[] => {
  const {title} = version;
  const lines =
    'body' in version
      ? linesOf(version.body).map(line => ({...line}))
      : version.lines;
  const createdAt =
    ('body' in version && version.createdAt) || timestamp(context);
  const html = toStoredHtml(lines);
  const [firstLine] = toPreviews(lines);
  const ofPage = 'SELECT id FROM page_versions WHERE page_id = ?';
  return [
    {
      sql: `DELETE FROM page_versions
            WHERE page_id = ? AND title = ? AND html_length = ? AND content_html = ?`,
      params: [pageId, title, html.length, html],
    },
    {
      sql: `INSERT INTO page_versions (page_id, created_at, title, first_line, html_length, content_html)
            VALUES (?, ?, ?, ?, ?, ?)`,
      params: [pageId, createdAt, title, firstLine, html.length, html],
    },
    {
      sql: `DELETE FROM page_versions WHERE page_id = ? AND id NOT IN (
              ${ofPage}
              ORDER BY id = (${ofPage} ORDER BY html_length DESC, id DESC LIMIT 1) DESC, id DESC
              LIMIT ${MAX_VERSIONS})`,
      params: [pageId, pageId, pageId],
    },
  ];
};

export const keepVersion = (
  context: ServiceContext,
  pageId: string,
  text: PageText,
) =>
  write(context, {
    schema: z.string(),
    input: pageId,
    plan: () => planVersion(context, pageId, text),
  });
