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
  `CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    notebook_id TEXT NOT NULL REFERENCES notebooks (id) ON DELETE CASCADE,
    title TEXT NOT NULL DEFAULT '',
    position INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    content_html TEXT NOT NULL DEFAULT ''
  )`,
  'CREATE INDEX pages_by_notebook ON pages (notebook_id, deleted_at, position)',
];
