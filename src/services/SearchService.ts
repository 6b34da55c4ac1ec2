/**
 * Search has no index: the phones' SQLite has no full-text module, and words
 * must be found inside others, as in Chinese. It scans the folded text instead,
 * some pages at a time, so that taps and keys get their turn in between.
 */
import {foldWords} from '../../common/foldText';
import {
  inPageRange,
  isDamage,
  readPagePieces,
} from '../database/pages/storedPieces';
import type {FoundPage, FoundPages, PageSearch} from '../types/notebooks';
import {boundedText} from '../types/text';
import {reportError} from '../utils/reportError';
import type {ServiceContext} from './ServiceContext';
import {describeMatch} from './snippet';
import type {Terms} from './snippet';
import {checkChange} from './write';

export const RESULTS_AT_ONCE = 30;
const PAGES_AT_ONCE = 500;
const LONGEST_HOLD_MS = 12;

const querySchema = boundedText('The search', 500);

/** A page's rowid, its rank from 0 for the best, and when it was updated. */
type Hit = [rowid: number, rank: number, updatedAt: string];

// GLOB scans about a third faster than instr.
const toGlob = (term: string) => `*${term.replace(/[*?[]/g, '[$&]')}*`;

interface Condition {
  sql: string;
  params: string[];
}

const inTitle = (term: string): Condition => ({
  sql: 'folded_title GLOB ?',
  params: [toGlob(term)],
});

const inText = (term: string): Condition => ({
  sql: `(SELECT 1 FROM page_search WHERE ${inPageRange('page_search.id')} AND folded GLOB ?)`,
  params: [toGlob(term)],
});

const joined = (operator: 'AND' | 'OR', parts: Condition[]): Condition => ({
  sql: `(${parts.map(part => part.sql).join(` ${operator} `)})`,
  params: parts.flatMap(part => part.params),
});

/** Selects the hits. It needs two more parameters, the first and last rowid to look at. */
const selectHits = ({phrase, words}: Terms, notebookId: string | null) => {
  // The longest word is likely the rarest, and rules a page out soonest.
  const byLength = [...words].sort((one, other) => other.length - one.length);
  const isHit = joined(
    'AND',
    byLength.map(word => joined('OR', [inTitle(word), inText(word)])),
  );
  const ranks = phrase.includes(' ')
    ? [
        inTitle(phrase),
        joined('AND', words.map(inTitle)),
        inText(phrase),
        joined('OR', words.map(inTitle)),
      ]
    : [inTitle(phrase)];
  const cases = ranks.map(({sql}, rank) => `WHEN ${sql} THEN ${rank}`);
  return {
    // One JSON value crosses from SQLite far faster than thousands of rows.
    sql: `SELECT json_group_array(json_array(pages.rowid,
            CASE ${cases.join(' ')} ELSE ${ranks.length} END, updated_at)) AS hits
          FROM pages NOT INDEXED
          WHERE deleted_at IS NULL AND notebook_id IN (
              SELECT id FROM notebooks WHERE deleted_at IS NULL AND id = coalesce(?, id))
            AND ${isHit.sql} AND pages.rowid BETWEEN ? AND ?`,
    params: [
      ...ranks.flatMap(rank => rank.params),
      notebookId,
      ...isHit.params,
    ],
  };
};

/** Gives null, and logs, if the work meets a damaged part of the file. */
const unlessDamaged = <Result>(work: Promise<Result>) =>
  work.catch(error => {
    if (!isDamage(error)) {
      throw error;
    }
    reportError('Searching a page', error);
    return null;
  });

/** Awaiting its result lets other work run, if the thread has been held for long. */
const createBreather = () => {
  let since = Date.now();
  return async () => {
    if (Date.now() - since >= LONGEST_HOLD_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      since = Date.now();
    }
  };
};

const byRankThenNewest = (one: Hit, other: Hit) =>
  one[1] - other[1] ||
  (one[2] === other[2] ? other[0] - one[0] : one[2] < other[2] ? 1 : -1);

const rankPages = async (
  {db}: ServiceContext,
  terms: Terms,
  notebookId: string | null,
  breathe: () => Promise<void>,
): Promise<Hit[]> => {
  const {sql, params} = selectHits(terms, notebookId);

  /** A damaged page fails its whole span, which is then halved until it is alone. */
  const scan = async (first: number, last: number): Promise<Hit[]> => {
    const rows = await unlessDamaged(
      db.query<{hits: string}>(sql, [...params, first, last]),
    );
    if (rows || first === last) {
      return rows ? JSON.parse(rows[0].hits) : [];
    }
    const middle = Math.floor((first + last) / 2);
    return (await scan(first, middle)).concat(await scan(middle + 1, last));
  };

  const [{last}] = await db.query<{last: number | null}>(
    'SELECT max(rowid) AS last FROM pages',
  );
  const spans: Hit[][] = [];
  for (let first = 1; first <= (last ?? 0); first += PAGES_AT_ONCE) {
    spans.push(await scan(first, first + PAGES_AT_ONCE - 1));
    await breathe();
  }
  return spans.flat().sort(byRankThenNewest);
};

type PageRow = Pick<
  FoundPage,
  'pageId' | 'notebookId' | 'notebookName' | 'notebookColor' | 'updatedAt'
> & {
  title: string;
  firstLine: string;
  secondLine: string;
  /** A JSON object of each piece's folded text, by its id. */
  folded: string;
};

const readResult = async (
  {db}: ServiceContext,
  rowid: number,
  terms: Terms,
): Promise<FoundPage | null> => {
  const [row] = await db.query<PageRow>(
    `SELECT pages.id AS pageId, notebook_id AS notebookId, name AS notebookName,
       color AS notebookColor, updated_at AS updatedAt, title,
       first_line AS firstLine, second_line AS secondLine,
       (SELECT json_group_object(id, folded) FROM page_search WHERE ${inPageRange('page_search.id')}) AS folded
     FROM pages JOIN notebooks ON notebooks.id = notebook_id WHERE pages.rowid = ?`,
    [rowid],
  );
  if (!row) {
    return null;
  }
  const {title, firstLine, secondLine, folded, ...page} = row;
  const foldedById: Record<number, string | undefined> = JSON.parse(folded);
  const pieces = (await readPagePieces(db, page.pageId)).map(piece => ({
    piece,
    folded: foldedById[piece.id ?? 0] ?? '',
  }));
  return {
    ...page,
    ...describeMatch({title, firstLine, secondLine, pieces}, terms),
  };
};

/**
 * The pages that hold every word of the query, in title or text. First come
 * titles with the phrase, then titles with all the words, text with the phrase,
 * and titles with some of the words; the most recently updated first in each.
 */
export const findPages = async (
  context: ServiceContext,
  {query, notebookId, offset = 0}: PageSearch,
): Promise<FoundPages> => {
  const typed = await checkChange(context, {
    schema: querySchema,
    input: query.trim(),
    isAllowedReadOnly: true,
  });
  const inOrder = foldWords(typed);
  if (inOrder.length === 0) {
    return {results: [], nextOffset: null};
  }
  const terms = {
    typed,
    phrase: inOrder.join(' '),
    words: [...new Set(inOrder)],
  };
  const breathe = createBreather();
  const hits = await rankPages(context, terms, notebookId ?? null, breathe);

  const results: FoundPage[] = [];
  let next = offset;
  for (; next < hits.length && results.length < RESULTS_AT_ONCE; next += 1) {
    const result = await unlessDamaged(
      readResult(context, hits[next][0], terms),
    );
    if (result) {
      results.push(result);
    }
    await breathe();
  }
  return {results, nextOffset: next < hits.length ? next : null};
};
