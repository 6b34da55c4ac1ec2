import {foldForSearch} from '../../../common/foldText';
import {MAX_PAGE_LENGTH} from '../../../common/pageLines';
import {storable} from '../../../common/storable';
import type {Place} from '../../../common/syncMessages';
import {bodyOf, bodyToHtml, isLongerThan} from '../../database/pages/pageBody';
import type {PageBody} from '../../database/pages/pageBody';
import {
  planFirstText,
  planText,
  updatePageRow,
} from '../../database/pages/planText';
import {readPagePieces} from '../../database/pages/storedPieces';
import type {SqlRow, Statement} from '../../database/transaction';
import {pageTitleSchema} from '../../types/notebooks';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';
import type {NewVersion} from './PageVersionService';
import {timeOfEdit} from './editTimes';

export const PAGE_OVER_LIMIT_MESSAGE =
  "Couldn't save. This page is past its limit of 2,000,000 characters, formatting included. Move some text to another page.";

export interface StoredPage {
  title: string;
  body: PageBody;
  place: Place;
}

/** Reads a deleted page too. Null if there is no such page; rejects if it is damaged. */
export const readPage = async (
  context: ServiceContext,
  pageId: string,
): Promise<StoredPage | null> => {
  const [[row], pieces] = await Promise.all([
    context.db.query<{title: string} & Place>(
      'SELECT title, place_line AS line, place_offset AS "offset" FROM pages WHERE id = ?',
      [pageId],
    ),
    readPagePieces(context.db, pageId),
  ]);
  if (!row) {
    return null;
  }
  const {title, ...place} = row;
  return {
    title,
    body: pieces.length > 0 ? pieces : bodyOf([]),
    place,
  };
};

/** As `readPage`, for the HTML alone. It is empty for a page that has never had text. */
export const readPageHtml = async (
  {db}: Pick<ServiceContext, 'db'>,
  pageId: string,
) => {
  const pieces = await readPagePieces(db, pageId);
  const isThere =
    pieces.length > 0 ||
    (await db.query('SELECT 1 FROM pages WHERE id = ?', [pageId])).length > 0;
  return isThere ? bodyToHtml(pieces) : null;
};

const checkSize = (body?: PageBody) => {
  if (body && isLongerThan(body, MAX_PAGE_LENGTH)) {
    throw new Refusal(PAGE_OVER_LIMIT_MESSAGE);
  }
};

const titleColumns = (title: string) => ({
  title,
  folded_title: foldForSearch(title),
});

export interface NewPage {
  id: string;
  notebookId: string;
  position: number;
  updatedAt: string;
  deletedAt?: string | null;
  title?: string;
  body?: PageBody;
}

/** The statements that add a page. The caller checks its title and position. */
export const planNewPage = (page: NewPage): Statement[] => {
  checkSize(page.body);
  const {columns, statements} = planFirstText(page.id, page.body);
  const row: SqlRow = {
    id: page.id,
    notebook_id: page.notebookId,
    position: page.position,
    updated_at: page.updatedAt,
    deleted_at: page.deletedAt ?? null,
    ...titleColumns(page.title ?? ''),
    ...columns,
  };
  const names = Object.keys(row);
  return [
    {
      sql: `INSERT INTO pages (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
      params: Object.values(row),
    },
    ...statements,
  ];
};

export const readUpdatedAt = async ({db}: ServiceContext, pageId: string) => {
  const [{updatedAt}] = await db.query<{updatedAt: string}>(
    'SELECT updated_at AS updatedAt FROM pages WHERE id = ?',
    [pageId],
  );
  return updatedAt;
};

/** What to change in a page. A part that is left out stays as it is. */
export interface PageChange {
  place?: Place;
  title?: string;
  /** Costs only what differs, if it was made by editing a body that was read or saved. */
  body?: PageBody;
  versions?: readonly NewVersion[];
  /** Lets the page pass its bound on versions, so that none is dropped. */
  keepsAllVersions?: boolean;
  /** By default `timeOfEdit`, if the title or the text is given. */
  updatedAt?: string;
}

const planChange = async (
  context: ServiceContext,
  pageId: string,
  {place, title, body, versions = [], keepsAllVersions, updatedAt}: PageChange,
) => {
  checkSize(body);
  const now = timestamp(context);
  const text = await planText(
    context.db,
    pageId,
    body,
    versions.map(version => ({
      ...version,
      title: storable(version.title),
      createdAt: version.createdAt ?? now,
    })),
    keepsAllVersions,
  );
  const row = updatePageRow(pageId, {
    ...text.columns,
    ...(place && {place_line: place.line, place_offset: place.offset}),
    ...(title !== undefined && titleColumns(title)),
    ...((title !== undefined || body) && {
      updated_at:
        updatedAt ?? timeOfEdit(await readUpdatedAt(context, pageId), now),
    }),
  });
  return {...text, statements: [row, ...text.statements]};
};

/** For a write's own plan. One transaction can hold only one change to each page. */
export const planPageChange = async (
  context: ServiceContext,
  pageId: string,
  change: PageChange,
): Promise<Statement[]> =>
  (await planChange(context, pageId, change)).statements;

/**
 * Writes a draft in one transaction, and fails if the page is gone. Access is
 * checked when text is typed, not here: what was typed in time is always saved.
 */
export const savePage = async (
  context: ServiceContext,
  pageId: string,
  change: PageChange,
) => {
  let markStored = () => {};
  await write(context, {
    schema: pageTitleSchema.optional(),
    input: change.title,
    isAllowedReadOnly: true,
    plan: async title => {
      const planned = await planChange(context, pageId, {...change, title});
      markStored = planned.markStored;
      return planned.statements;
    },
  });
  markStored();
};
