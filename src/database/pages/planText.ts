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
import {previewsOf, weigh} from './pageBody';
import type {PageBody} from './pageBody';
import {PieceNumbers} from './PieceNumbers';
import {WHOLE_PAGE, inPageRange} from './storedPieces';
import {planVersions} from './versionRows';
import type {DatedVersion, VersionChanges} from './versionRows';

/** Up to this weight, a page's folded text is one row, which search scans faster. */
const SHORT_PAGE = 6000;

export interface TextPlan {
  /** Values for the page's own row, which the caller writes with its others. */
  columns: SqlRow;
  statements: Statement[];
  /** To be called after the commit, so that the next plan knows these pieces. */
  markStored(): void;
}

interface StoredText {
  numbers: PieceNumbers;
  list: readonly number[];
  isFoldedWhole: boolean;
}

/** The numbers that only the one list has, and those that only the other has. */
const compare = (one: readonly number[], other: readonly number[]) => {
  const {head, tail} = sharedEnds(one, other, Object.is);
  const onlyOne = new Set(one.slice(head, one.length - tail));
  const onlyOther = other
    .slice(head, other.length - tail)
    .filter(number => !onlyOne.delete(number));
  return [[...onlyOne], onlyOther];
};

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

const REPLACE_FOLDED = `
  REPLACE INTO page_search (id, folded)
  SELECT first_id + (value ->> 0), value ->> 1 ${EACH_OF_PAGE}`;

/** The numbers of the rows of folded text to delete, and the rows to write. */
const changeFolded = (
  {numbers, list, isFoldedWhole}: StoredText,
  body: PageBody,
  gone: readonly number[],
  come: readonly number[],
) => {
  if (weigh(body) <= SHORT_PAGE) {
    const folded = body.map(piece => piece.folded).join('\n');
    return {
      deleted: isFoldedWhole ? [] : list,
      written: [[WHOLE_PAGE, folded]],
    };
  }
  return {
    deleted: isFoldedWhole ? [WHOLE_PAGE] : gone,
    written: (isFoldedWhole ? numbers.listOf(body) : come).map(number => [
      number,
      numbers.pieceOf(number).folded,
    ]),
  };
};

const planPieces = (
  pageId: string,
  stored: StoredText,
  body: PageBody | undefined,
  {added, dropped}: VersionChanges,
) => {
  const {numbers, list: before} = stored;
  const after = body ? numbers.listOf(body) : before;
  const [gone, come] = compare(before, after);
  const freed = new Set(
    gone.concat(...dropped.map(list => compare(list, after)[0])),
  );
  const needed = new Set(
    come.concat(...added.map(list => compare(list, before)[0])),
  );
  const folded = body && changeFolded(stored, body, gone, come);
  const pieceRow = (number: number) => {
    const {lineCount, counts, html} = numbers.pieceOf(number);
    return [number, lineCount, counts.words, counts.characters, html];
  };
  const forEach = (
    sql: string,
    values: readonly unknown[] = [],
  ): Statement[] =>
    values.length > 0 ? [{sql, params: [JSON.stringify(values), pageId]}] : [];

  // Deleting comes first, so that on a full disk new text can take the old's room.
  const statements = [
    ...forEach(DELETE_FOLDED, folded?.deleted),
    ...forEach(DELETE_UNLISTED_PIECES, [...freed]),
    ...forEach(REPLACE_FOLDED, folded?.written),
    ...forEach(INSERT_PIECES, [...needed].map(pieceRow)),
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
  planPieces(
    pageId,
    {numbers: new PieceNumbers(), list: [], isFoldedWhole: false},
    body,
    {added: [], dropped: []},
  );

/** Rejects if the page is gone. */
export const planText = async (
  db: Connection,
  pageId: string,
  body: PageBody | undefined,
  newVersions: readonly DatedVersion[],
  keepsAllVersions = false,
): Promise<TextPlan> => {
  const [page] = await db.query<{
    firstId: number;
    next: number;
    pieces: string;
    isFoldedWhole: number;
  }>(
    `SELECT first_id AS firstId, next_number AS next, pieces,
       EXISTS (SELECT 1 FROM page_search WHERE id = first_id + ${WHOLE_PAGE}) AS isFoldedWhole
     FROM pages WHERE id = ?`,
    [pageId],
  );
  if (!page) {
    throw new Error(NO_ROW_CHANGED);
  }
  const numbers = new PieceNumbers(page.firstId, page.next);
  const stored: StoredText = {
    numbers,
    list: JSON.parse(page.pieces),
    isFoldedWhole: page.isFoldedWhole === 1,
  };
  const versions = await planVersions(
    db,
    numbers,
    newVersions,
    keepsAllVersions,
  );
  const {columns, statements} = planPieces(pageId, stored, body, versions);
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
