/**
 * How a page's text lies in the database.
 *
 * Each page owns a range of ids, from its `first_id`. Its pieces, their folded
 * text and its versions all take their ids from that range, so they lie together
 * on disk and need no index. An id is `first_id` plus a number that the page
 * hands out once and never again, so an id always means the same text.
 *
 * A page or a version holds only a JSON list of its pieces' numbers. A piece
 * stays for as long as some list names it.
 *
 * Search reads the page's folded text, which has a line for each of the page's.
 * It is one row for a short page, and else a row with the id of each piece.
 */
import {messageOf} from '../../utils/messageOf';
import type {Connection} from '../Connection';
import type {SqlValue} from '../transaction';
import {PAGE_DAMAGED_MESSAGE, Piece} from './Piece';
import type {PieceRow} from './Piece';

/** The length of a page's range. Migration 006 has the same figure in its triggers. */
export const IDS_PER_PAGE = 1_000_000_000;

/** SQL that holds when `id` belongs to the row of `pages` in the same query. */
export const inPageRange = (id: string) =>
  `${id} BETWEEN first_id AND first_id + ${IDS_PER_PAGE - 1}`;

/** The number of the row that holds all of a short page's folded text. */
export const WHOLE_PAGE = 0;

/** Whether an error comes from a damaged part of the file. */
export const isDamage = (error: unknown) =>
  messageOf(error) === PAGE_DAMAGED_MESSAGE ||
  messageOf(error).includes('malformed');

/** The pieces in a list. `source` is a SELECT of one `first_id` and `pieces`. */
export const selectPieces = async (
  db: Connection,
  source: string,
  params: SqlValue[],
): Promise<Piece[]> => {
  // SQLite does not notice a block of zeros at the end of a long value. They are
  // looked for in SQL, as the browser's engine ends a string at the first of them.
  const rows = await db.query<PieceRow | {html: null}>(
    `SELECT piece.id, line_count AS lineCount, words, characters,
       iif(instr(CAST(html AS BLOB), x'00'), NULL, html) AS html
     FROM (${source}) CROSS JOIN json_each(pieces) AS number
       LEFT JOIN page_pieces AS piece ON piece.id = first_id + number.value
     ORDER BY number.key`,
    params,
  );
  return rows.map(row => {
    if (row.html === null) {
      throw new Error(PAGE_DAMAGED_MESSAGE);
    }
    return new Piece(row);
  });
};

/** None for a page that has never had text, or is gone. Rejects if one is damaged. */
export const readPagePieces = (db: Connection, pageId: string) =>
  selectPieces(db, 'SELECT first_id, pieces FROM pages WHERE id = ?', [pageId]);

/** As `readPagePieces`, without the index of ids, which may be what is damaged. */
export const readPiecesAtRow = (db: Connection, rowId: number) =>
  selectPieces(db, 'SELECT first_id, pieces FROM pages WHERE rowid = ?', [
    rowId,
  ]);

/** The folded text of each line of a page. */
export const readFoldedLines = async (db: Connection, pageId: string) => {
  const rows = await db.query<{folded: string}>(
    `SELECT folded FROM pages
       CROSS JOIN json_each(json_insert(pieces, '$[#]', ${WHOLE_PAGE})) AS number
       CROSS JOIN page_search ON page_search.id = first_id + number.value
     WHERE pages.id = ? ORDER BY number.key`,
    [pageId],
  );
  return rows.flatMap(({folded}) => folded.split('\n'));
};
