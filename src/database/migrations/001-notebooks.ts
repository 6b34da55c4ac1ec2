export const notebooks = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    trial_started_at TEXT NOT NULL,
    product_id TEXT,
    expires_at TEXT,
    last_verified_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('trial', 'active', 'expired'))
  )`,
  `CREATE TABLE notebooks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
  // SQLite rewrites a whole row to change any of it, so all that is long lives
  // in other tables. A deleted page keeps the position that it returns to.
  `CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    notebook_id TEXT NOT NULL REFERENCES notebooks (id) ON DELETE CASCADE,
    title TEXT NOT NULL DEFAULT '',
    folded_title TEXT NOT NULL DEFAULT '',
    first_line TEXT NOT NULL DEFAULT '',
    second_line TEXT NOT NULL DEFAULT '',
    position INTEGER NOT NULL,
    place_line INTEGER NOT NULL DEFAULT 0,
    place_offset INTEGER NOT NULL DEFAULT 0,
    updated_at TEXT NOT NULL,
    deleted_at TEXT
  )`,
  'CREATE INDEX pages_by_notebook ON pages (notebook_id, deleted_at, position)',
  `CREATE TABLE page_contents (
    page_id TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    content_html TEXT NOT NULL DEFAULT ''
  )`,
  // Row n of folded_text is the folded form of element n of the JSON array.
  `CREATE TABLE page_search (
    page_id TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    folded_text TEXT NOT NULL DEFAULT '',
    plain_lines TEXT NOT NULL DEFAULT '[]'
  )`,
  `CREATE TABLE page_versions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    page_id TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    title TEXT NOT NULL,
    first_line TEXT NOT NULL,
    html_length INTEGER NOT NULL,
    content_html TEXT NOT NULL
  )`,
  'CREATE INDEX page_versions_by_page ON page_versions (page_id)',
];
