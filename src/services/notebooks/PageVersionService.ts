import type {PageBody} from '../../database/pages/pageBody';
import {PieceNumbers} from '../../database/pages/PieceNumbers';
import {inPageRange, selectPieces} from '../../database/pages/storedPieces';
import {isVersionKept} from '../../database/pages/versionRows';
import type {PageVersion} from '../../types/notebooks';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';

export {MAX_VERSIONS} from '../../database/pages/versionRows';

/** A page as it once was. `savePage` and `planPageChange` store these. */
export interface NewVersion {
  title: string;
  body: PageBody;
  /** When the page was like this, as an ISO string. By default, now. */
  createdAt?: string;
}

const VERSIONS_OF_PAGE = `
  FROM pages CROSS JOIN page_versions AS version ON ${inPageRange('version.id')}
  WHERE pages.id = ?`;

/** Newest first. */
export const listVersions = (context: ServiceContext, pageId: string) =>
  context.db.query<PageVersion>(
    `SELECT version.id, created_at AS createdAt, version.title, words AS wordCount
     ${VERSIONS_OF_PAGE} ORDER BY created_at DESC, version.id DESC`,
    [pageId],
  );

/** Null if the page has no such version; rejects if it is damaged. */
export const readVersion = async (
  context: ServiceContext,
  pageId: string,
  versionId: number,
): Promise<{title: string; body: PageBody} | null> => {
  const version = `${VERSIONS_OF_PAGE} AND version.id = ?`;
  const params = [pageId, versionId];
  const [[row], body] = await Promise.all([
    context.db.query<{title: string}>(
      `SELECT version.title ${version}`,
      params,
    ),
    selectPieces(
      context.db,
      `SELECT first_id, version.pieces ${version}`,
      params,
    ),
  ]);
  return row && body.length > 0 ? {title: row.title, body} : null;
};

/** Whether the page already has a version with this title and text. */
export const readHasVersion = async (
  context: ServiceContext,
  pageId: string,
  version: NewVersion,
) => {
  const [page] = await context.db.query<{firstId: number; next: number}>(
    'SELECT first_id AS firstId, next_number AS next FROM pages WHERE id = ?',
    [pageId],
  );
  return (
    !!page &&
    isVersionKept(context.db, new PieceNumbers(page.firstId, page.next), {
      ...version,
      createdAt: timestamp(context),
    })
  );
};
