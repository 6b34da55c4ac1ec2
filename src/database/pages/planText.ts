/**
 * Works out the statements that change a page's text and its versions. They
 * write only the pieces that the database lacks, and delete those that nothing
 * lists any more. storedPieces.ts describes the tables.
 *
 * A plan is made from what is stored at that moment, so it must run before any
 * other write to the page. A plan that never runs leaves no trace.
 */
import {sharedEnds} from '../../../common/sharedEnds';
import type {Connection} from '../Connection';
import {NO_ROW_CHANGED} from '../transaction';
import type {SqlRow, Statement} from '../transaction';
import {previewsOf} from './pageBody';
import type {PageBody} from './pageBody';
import {PieceNumbers} from './PieceNumbers';
import {foldForSearch, inPageRange} from './storedPieces';
import {planVersions} from './versionRows';
import type {DatedVersion} from './versionRows';

export interface TextPlan {
  /** Values for the page's own row, which the caller writes with its others. */
  columns: SqlRow;
  statements: Statement[];
  /** To be called after the commit, so that the next plan knows these pieces. */
  markStored(): void;
}

/** The numbers of `list` that `other` lacks. */
const missingFrom = (other: readonly number[], list: readonly number[]) => {
  const {head, tail} = sharedEnds(list, other, Object.is);
  const others = new Set(other.slice(head, other.length - tail));
  return list.slice(head, list.length - tail).filter(one => !others.has(one));
};

/** A statement over a JSON array, or none if the array is empty. */
const forEach = (pageId: string, sql: string, values: unknown[]): Statement[] =>
  values.length > 0 ? [{sql, params: [JSON.stringify(values), pageId]}] : [];

const EACH_OF_PAGE = 'FROM json_each(?) CROSS JOIN pages WHERE pages.id = ?';

const DELETE_FOLDED = `
  DELETE FROM page_search WHERE id IN (SELECT first_id + value ${EACH_OF_PAGE})`;

const DELETE_UNLISTED_PIECES = `
  DELETE FROM page_pieces WHERE id IN (
    SELECT first_id + value ${EACH_OF_PAGE} AND NOT EXISTS (
      SELECT 1 FROM page_versions AS version
      WHERE ${inPageRange('version.id')}
        AND instr(',' || trim(version.pieces, '[]') || ',', ',' || value || ',')))`;

// A piece that comes back may still be there, kept by a version.
const INSERT_PIECES = `
  INSERT OR IGNORE INTO page_pieces (id, line_count, words, characters, html)
  SELECT first_id + (value ->> 0), value ->> 1, value ->> 2, value ->> 3, value ->> 4
  ${EACH_OF_PAGE}`;

const INSERT_FOLDED = `
  INSERT INTO page_search (id, folded)
  SELECT first_id + (value ->> 0), value ->> 1 ${EACH_OF_PAGE}`;

const planPieces = (
  pageId: string,
  numbers: PieceNumbers,
  before: readonly number[],
  body: PageBody | undefined,
  versions: {added: number[][]; dropped: number[][]},
) => {
  const after = body ? numbers.listOf(body) : before;
  const gone = missingFrom(after, before);
  const come = missingFrom(before, after);
  const freed = versions.dropped.flatMap(list => missingFrom(after, list));
  const needed = versions.added.flatMap(list => missingFrom(before, list));
  const pieceRow = (number: number) => {
    const {lineCount, counts, html} = numbers.pieceOf(number);
    return [number, lineCount, counts.words, counts.characters, html];
  };
  const foldedRow = (number: number) => [
    number,
    numbers.pieceOf(number).texts.map(foldForSearch).join('\n'),
  ];
  // Deleting comes first, so that on a full disk new text can take the old's room.
  const statements = [
    ...forEach(pageId, DELETE_FOLDED, gone),
    ...forEach(pageId, DELETE_UNLISTED_PIECES, [...new Set(gone.concat(freed))]),
    ...forEach(pageId, INSERT_PIECES, [...new Set(come.concat(needed))].map(pieceRow)),
    ...forEach(pageId, INSERT_FOLDED, come.map(foldedRow)),
  ];
  const columns: SqlRow = {next_number: numbers.next};
  if (body) {
    columns.pieces = JSON.stringify(after);
    [columns.first_line, columns.second_line] = previewsOf(body);
  }
  return {columns, statements};
};

/** For a page whose row is inserted earlier in the same transaction. */
export const planFirstText = (pageId: string, body?: PageBody) =>
  planPieces(pageId, new PieceNumbers(), [], body, {added: [], dropped: []});

/** Rejects if the page is gone. */
export const planText = async (
  db: Connection,
  pageId: string,
  body: PageBody | undefined,
  newVersions: readonly DatedVersion[],
): Promise<TextPlan> => {
  const [page] = await db.query<{firstId: number; next: number; pieces: string}>(
    'SELECT first_id AS firstId, next_number AS next, pieces FROM pages WHERE id = ?',
    [pageId],
  );
  if (!page) {
    throw new Error(NO_ROW_CHANGED);
  }
  const numbers = new PieceNumbers(page.firstId, page.next);
  const versions = await planVersions(db, numbers, newVersions);
  const before: number[] = JSON.parse(page.pieces);
  const {columns, statements} = planPieces(pageId, numbers, before, body, versions);
  return {
    columns,
    statements: [...versions.statements, ...statements],
    markStored: () => numbers.markStored(),
  };
};

/** Fails the transaction if the page is gone. */
export const updatePageRow = (pageId: string, columns: SqlRow): Statement => {
  const assignments = Object.keys(columns).map(column => `${column} = ?`);
  return {
    sql: `UPDATE pages SET ${assignments.join(', ')} WHERE id = ?`,
    params: [...Object.values(columns), pageId],
    mustChange: true,
  };
};
