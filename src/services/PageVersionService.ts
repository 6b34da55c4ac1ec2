import {z} from 'zod';
import {htmlToLines} from '../../common/pageHtml';
import type {Line} from '../../common/pageLines';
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

/** Newest first. */
export const listVersions = (context: ServiceContext, pageId: string) =>
  context.db.query<PageVersion>(
    `SELECT id, created_at AS createdAt, title, first_line AS preview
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
): Promise<{title: string; lines: Line[]} | null> => {
  const [row] = await context.db.query<{title: string; html: string}>(
    'SELECT title, content_html AS html FROM page_versions WHERE id = ? AND page_id = ?',
    [versionId, pageId],
  );
  return row ? {title: row.title, lines: readLinesOf(row.html)} : null;
};

/**
 * Adds a version in place of any that is the same, and drops the oldest past the
 * bound. The longest is spared, so that a run of small edits after a wipe can't
 * push the full text out.
 */
export const planVersion = (
  context: ServiceContext,
  pageId: string,
  {title, lines}: PageText,
): Statement[] => {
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
      params: [pageId, timestamp(context), title, firstLine, html.length, html],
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
