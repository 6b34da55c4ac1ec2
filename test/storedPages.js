// Reads pages straight from a better-sqlite3 handle, for checks that can't wait.
import {joinPieces} from '../src/database/pages/pageBody';
import {inPageRange} from '../src/database/pages/storedPieces';

const htmlOf = (sqlite, firstId, pieces) =>
  joinPieces(
    sqlite
      .prepare(
        `SELECT coalesce(html, 'A piece is missing.') FROM json_each(?) AS number
         LEFT JOIN page_pieces ON page_pieces.id = ? + number.value ORDER BY number.key`,
      )
      .pluck()
      .all(pieces, firstId),
  );

const withHtml =
  sqlite =>
  ({firstId, pieces, ...row}) => ({
    ...row,
    html: htmlOf(sqlite, firstId, pieces),
  });

/** `{title, html, updatedAt}`, or undefined if there is no such page. */
export const storedPage = (sqlite, pageId) =>
  sqlite
    .prepare(
      'SELECT title, updated_at AS updatedAt, first_id AS firstId, pieces FROM pages WHERE id = ?',
    )
    .all(pageId)
    .map(withHtml(sqlite))[0];

/** `{id, title, html}` of each of a page's versions, oldest first. */
export const storedVersions = (sqlite, pageId) =>
  sqlite
    .prepare(
      `SELECT version.id, version.title, first_id AS firstId, version.pieces
       FROM pages JOIN page_versions AS version ON ${inPageRange('version.id')}
       WHERE pages.id = ? ORDER BY version.id`,
    )
    .all(pageId)
    .map(withHtml(sqlite));
