// Reads pages straight from a better-sqlite3 handle, for checks that can't wait.

/** `{title, html, updatedAt}`, or undefined if there is no such page. */
export const storedPage = (sqlite, pageId) =>
  sqlite
    .prepare(
      `SELECT title, content_html AS html, updated_at AS updatedAt
       FROM pages JOIN page_contents ON page_id = id WHERE id = ?`,
    )
    .get(pageId);

/** `{id, title, html}` of each of a page's versions, oldest first. */
export const storedVersions = (sqlite, pageId) =>
  sqlite
    .prepare(
      'SELECT id, title, content_html AS html FROM page_versions WHERE page_id = ? ORDER BY id',
    )
    .all(pageId);
