import {z} from 'zod';
import {foldText} from '../../common/foldText';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import type {Place} from '../../common/syncMessages';
import type {SqlValue, Statement} from '../database/transaction';
import {pageTitleSchema} from '../types/notebooks';
import {planVersion} from './PageVersionService';
import type {PageText} from './PageVersionService';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';
import {toPreviews, toSearchText, toStoredHtml} from './storedText';
import type {CachingLine} from './storedText';
import {write} from './write';

export const PAGE_OVER_LIMIT_MESSAGE =
  "Couldn't save. This page is past its limit of 2,000,000 characters, formatting included. Move some text to another page.";

export interface StoredPage {
  title: string;
  html: string;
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
  return {title, html, place};
};

/** What a save writes. `title` and `lines` are left out when they are unchanged. */
export interface PageSave {
  place: Place;
  title?: string;
  lines?: readonly CachingLine[];
  versions?: readonly PageText[];
}

const saveSchema = z.object({
  title: pageTitleSchema.optional(),
  html: z
    .string()
    .refine(html => html.length <= MAX_PAGE_LENGTH, PAGE_OVER_LIMIT_MESSAGE)
    .optional(),
});

const updatePage = (id: string, row: Record<string, SqlValue>): Statement => {
  const columns = Object.keys(row).map(column => `${column} = ?`);
  return {
    sql: `UPDATE pages SET ${columns.join(', ')} WHERE id = ?`,
    params: [...Object.values(row), id],
    mustChange: true,
  };
};

/**
 * Writes a draft in one transaction, and fails if the page is gone. Access is
 * checked when text is typed, not here: what was typed in time is always saved.
 */
export const savePage = async (
  context: ServiceContext,
  pageId: string,
  {place, title: givenTitle, lines, versions = []}: PageSave,
) =>
  write(context, {
    schema: saveSchema,
    input: {title: givenTitle, html: lines && toStoredHtml(lines)},
    isAllowedReadOnly: true,
    plan: ({title, html = ''}) => {
      const row: Record<string, SqlValue> = {
        place_line: place.line,
        place_offset: place.offset,
      };
      const text: Statement[] = [];
      if (title !== undefined) {
        row.title = title;
        row.folded_title = foldText(title);
        row.updated_at = timestamp(context);
      }
      if (lines) {
        const {foldedText, plainLines} = toSearchText(lines);
        [row.first_line, row.second_line] = toPreviews(lines);
        row.updated_at = timestamp(context);
        // REPLACE frees the old text's space first; UPDATE needs room for both.
        text.push(
          {
            sql: 'REPLACE INTO page_contents (page_id, content_html) VALUES (?, ?)',
            params: [pageId, html],
          },
          {
            sql: 'REPLACE INTO page_search (page_id, folded_text, plain_lines) VALUES (?, ?, ?)',
            params: [pageId, foldedText, plainLines],
          },
        );
      }
      return [
        updatePage(pageId, row),
        ...text,
        ...versions.flatMap(version => planVersion(context, pageId, version)),
      ];
    },
  });
