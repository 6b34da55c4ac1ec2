/**
 * Search has no index: the phones' SQLite has no full-text module, and words
 * must be found inside others, as in Chinese. It scans the folded text instead,
 * some pages at a time, so that taps and keys get their turn in between.
 */
import {foldPhrase, foldWords} from '../../../common/foldText';
import {
  inPageRange,
  isDamage,
  readFoldedLines,
  readPagePieces,
} from '../../database/pages/storedPieces';
import {searchSchema} from '../../types/notebooks';
import type {FoundPage, FoundPages, PageSearch} from '../../types/notebooks';
import {createPace} from '../../utils/pace';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import type {ServiceContext} from '../ServiceContext';
import {checkChange} from '../write';
import {describeMatch} from './snippet';
import type {Terms} from './snippet';

export const RESULTS_AT_ONCE = 15;
const PAGES_AT_ONCE = 500;
const LONGEST_HOLD_MS = 12;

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

/** Holds when one row of the page's text has all of the terms. They are tried in order. */
const inText = (...terms: string[]): Condition => ({
  sql: `(SELECT 1 FROM page_search WHERE ${inPageRange('page_search.id')}
    ${' AND folded GLOB ?'.repeat(terms.length)})`,
  params: terms.map(toGlob),
});

/** English letters from the commonest to the rarest. */
const BY_FREQUENCY = 'etaoinsrhldcumfpgwybvkxjqz';
const SHORTEST_TAIL = 6;

/**
 * A phrase is looked for in every page, and GLOB stops at each occurrence of its
 * first character. So its end, from its rarest letter on, rules most pages out first.
 */
const phraseInText = (phrase: string) => {
  const characters = Array.from(phrase);
  const rarities = characters
    .slice(0, 1 - SHORTEST_TAIL)
    .map(character => BY_FREQUENCY.indexOf(character));
  const start = rarities.indexOf(Math.max(...rarities));
  return start > 0
    ? inText(characters.slice(start).join(''), phrase)
    : inText(phrase);
};

const joined = (operator: 'AND' | 'OR', parts: Condition[]): Condition => ({
  sql: `(${parts.map(part => part.sql).join(` ${operator} `)})`,
  params: parts.flatMap(part => part.params),
});

/**
 * Selects the hits among the pages from one rowid to another. Those of the lowest
 * rank are left out if older than `since`, which spares looking for their words.
 */
const selectHits = (
  {phrase, words}: Terms,
  notebookId: string | null,
  since: string,
  rowids: [number, number],
) => {
  const anyInTitle = joined('OR', words.map(inTitle));
  const ranks = phrase.includes(' ')
    ? [
        inTitle(phrase),
        joined('AND', words.map(inTitle)),
        phraseInText(phrase),
        anyInTitle,
      ]
    : [inTitle(phrase)];
  const cases = ranks.map(({sql}, rank) => `WHEN ${sql} THEN ${rank}`);
  const isRecent = {sql: 'updated_at >= ?', params: [since]};
  const isHit = joined('AND', [
    joined(
      'OR',
      phrase.includes(' ')
        ? [isRecent, anyInTitle, phraseInText(phrase)]
        : [isRecent, anyInTitle],
    ),
    // The longest word is likely the rarest, and rules a page out soonest.
    ...[...words]
      .sort((one, other) => other.length - one.length)
      .map(word => joined('OR', [inTitle(word), inText(word)])),
  ]);
  return {
    // One JSON value crosses from SQLite far faster than hundreds of rows.
    sql: `SELECT json_group_array(json_array(pages.rowid,
            CASE ${cases.join(' ')} ELSE ${ranks.length} END, updated_at)) AS hits
          FROM pages NOT INDEXED
          WHERE pages.rowid BETWEEN ? AND ? AND deleted_at IS NULL AND notebook_id IN (
              SELECT id FROM notebooks WHERE deleted_at IS NULL AND id = coalesce(?, id))
            AND ${isHit.sql}`,
    params: [
      ...ranks.flatMap(rank => rank.params),
      ...rowids,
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

const byRankThenNewest = (one: Hit, other: Hit) =>
  one[1] - other[1] ||
  (one[2] === other[2] ? other[0] - one[0] : one[2] < other[2] ? 1 : -1);

/** The best `count` hits, in order. */
const rankPages = async (
  {db}: ServiceContext,
  terms: Terms,
  notebookId: string | null,
  count: number,
  pace: Pace,
): Promise<Hit[]> => {
  let best: Hit[] = [];
  let newestTimes: string[] = [];

  /** A damaged page fails its whole span, which is then halved until it is alone. */
  const scan = async (first: number, last: number) => {
    // A page of the lowest rank can't get in if `count` hits are newer.
    const since = newestTimes[count - 1] ?? '';
    const {sql, params} = selectHits(terms, notebookId, since, [first, last]);
    const rows = await unlessDamaged(db.query<{hits: string}>(sql, params));
    if (rows) {
      const hits: Hit[] = JSON.parse(rows[0].hits);
      best = best.concat(hits).sort(byRankThenNewest).slice(0, count);
      newestTimes = newestTimes
        .concat(hits.map(hit => hit[2]))
        .sort()
        .reverse()
        .slice(0, count);
    } else if (first < last) {
      const middle = Math.floor((first + last) / 2);
      await scan(middle + 1, last);
      await scan(first, middle);
    }
  };

  const [{newest}] = await db.query<{newest: number | null}>(
    'SELECT max(rowid) AS newest FROM pages',
  );
  for (let last = newest ?? 0; last > 0; last -= PAGES_AT_ONCE) {
    await scan(last - PAGES_AT_ONCE + 1, last);
    await pace(0);
  }
  return best;
};

type PageRow = Pick<
  FoundPage,
  'pageId' | 'notebookId' | 'notebookName' | 'notebookColor' | 'updatedAt'
> & {
  title: string;
  firstLine: string;
  secondLine: string;
};

const readResult = async (
  {db}: ServiceContext,
  rowid: number,
  terms: Terms,
): Promise<FoundPage | null> => {
  const [row] = await db.query<PageRow>(
    `SELECT pages.id AS pageId, notebook_id AS notebookId, name AS notebookName,
       color AS notebookColor, updated_at AS updatedAt, title,
       first_line AS firstLine, second_line AS secondLine
     FROM pages JOIN notebooks ON notebooks.id = notebook_id WHERE pages.rowid = ?`,
    [rowid],
  );
  if (!row) {
    return null;
  }
  const {title, firstLine, secondLine, ...page} = row;
  const [body, foldedLines] = await Promise.all([
    readPagePieces(db, page.pageId),
    readFoldedLines(db, page.pageId),
  ]);
  return {
    ...page,
    ...describeMatch({title, firstLine, secondLine, body, foldedLines}, terms),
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
    schema: searchSchema,
    input: query.trim(),
    isAllowedReadOnly: true,
  });
  const words = [...new Set(foldWords(typed))];
  if (words.length === 0) {
    return {results: [], nextOffset: null};
  }
  const terms = {typed, phrase: foldPhrase(typed), words};
  // A search shows no progress, so the pace only gives other work its turn.
  const pace = createPace({stretchMs: LONGEST_HOLD_MS});
  const end = offset + RESULTS_AT_ONCE;
  const hits = await rankPages(
    context,
    terms,
    notebookId ?? null,
    end + 1,
    pace,
  );

  const results: FoundPage[] = [];
  for (const [rowid] of hits.slice(offset, end)) {
    const result = await unlessDamaged(readResult(context, rowid, terms));
    if (result) {
      results.push(result);
    }
    await pace(0);
  }
  return {results, nextOffset: hits.length > end ? end : null};
};
