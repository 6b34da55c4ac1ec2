import {foldText} from '../../common/foldText';
import {storable} from '../../common/storable';
import type {ColorName} from '../types/colors';
import type {
  FoundPages,
  PageSearch,
  SearchResult,
  SearchResults,
} from '../types/notebooks';
import {LABEL_AND_PREVIEW} from './PageService';
import type {ServiceContext} from './ServiceContext';
import {cutSnippet, findFirst} from './snippet';

export const MAX_RESULTS = 50;

interface Hit {
  pageId: string;
  notebookId: string;
  notebookName: string;
  notebookColor: ColorName;
  label: string;
  preview: string;
  updatedAt: string;
}

// The pages are ranked first, so that reading their text stops at the limit.
// SQLite ignores the order of a joined subquery unless it has a LIMIT.
const FIND_PAGES = `
  WITH ranked AS MATERIALIZED (
    SELECT id, instr(folded_title, ?) > 0 AS isInTitle FROM pages
    WHERE deleted_at IS NULL ORDER BY isInTitle DESC, updated_at DESC LIMIT -1)
  SELECT pages.id AS pageId, notebook_id AS notebookId, name AS notebookName,
    color AS notebookColor, updated_at AS updatedAt, ${LABEL_AND_PREVIEW}
  FROM ranked
    CROSS JOIN page_search ON page_id = ranked.id
    CROSS JOIN pages ON pages.id = ranked.id
    CROSS JOIN notebooks ON notebooks.id = notebook_id
  WHERE isInTitle OR instr(folded_text, ?) > 0
  LIMIT ${MAX_RESULTS + 1}`;

// Only the line that holds a page's first match leaves SQLite.
const FIND_LINES = `
  WITH matches AS MATERIALIZED (
    SELECT page_id, substr(folded_text, 1, instr(folded_text, ?)) AS lead
    FROM page_search WHERE page_id IN (SELECT value FROM json_each(?))),
  numbered AS MATERIALIZED (
    SELECT page_id, length(lead) - length(replace(lead, char(10), '')) AS line
    FROM matches WHERE lead <> '')
  SELECT page_id AS pageId, line,
    json_extract(plain_lines, '$[' || line || ']') AS text
  FROM numbered CROSS JOIN page_search USING (page_id)`;

/** Pages that hold the query: title matches first, then the most recently updated. */
export const searchPages = async (
  context: ServiceContext,
  typed: string,
): Promise<SearchResults> => {
  const query = foldText(storable(typed))
    .replace(/\r\n?|\n/g, ' ')
    .trim();
  if (!query) {
    return {results: [], hasMore: false};
  }

  const found = await context.db.query<Hit>(FIND_PAGES, [query, query]);
  const hits = found.slice(0, MAX_RESULTS);
  const lines = await context.db.query<{
    pageId: string;
    line: number;
    text: string;
  }>(FIND_LINES, [query, JSON.stringify(hits.map(hit => hit.pageId))]);

  const results = hits.map(({preview, ...hit}): SearchResult => {
    const labelMatch = findFirst(hit.label, query);
    const row = lines.find(({pageId}) => pageId === hit.pageId);
    const match = row && findFirst(row.text, query);
    if (!match) {
      return {
        ...hit,
        labelMatch,
        snippet: preview,
        snippetMatch: null,
        place: null,
      };
    }
    const place = {line: row.line, offset: match.from};
    return {...hit, labelMatch, ...cutSnippet(row.text, match), place};
  });
  return {results, hasMore: found.length > MAX_RESULTS};
};

export const findPages = async (
  context: ServiceContext,
  {query, notebookId}: PageSearch,
): Promise<FoundPages> => {
  const {results} = await searchPages(context, query);
  return {
    results: results
      .filter(page => page.notebookId === (notebookId ?? page.notebookId))
      .map(({labelMatch, snippetMatch, place, ...page}) => ({
        ...page,
        labelMarks: labelMatch ? [labelMatch] : [],
        snippetMarks: snippetMatch ? [snippetMatch] : [],
        match: place && {place, find: query},
      })),
    nextOffset: null,
  };
};
