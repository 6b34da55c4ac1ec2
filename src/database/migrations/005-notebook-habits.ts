export const notebookHabits = [
  // A deleted notebook's pages are left as they are, and come back with it.
  'ALTER TABLE notebooks ADD COLUMN deleted_at TEXT',
  'ALTER TABLE notebooks ADD COLUMN adds_at_top INTEGER NOT NULL DEFAULT 0',
  // Set on a page made by New page, until it is known not to have been left blank.
  'ALTER TABLE pages ADD COLUMN is_quick INTEGER NOT NULL DEFAULT 0',
  'CREATE INDEX quick_pages ON pages (id) WHERE is_quick',
  // What the app remembers about its own use. None of it is exported.
  `CREATE TABLE app_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_tab TEXT,
    last_export_at TEXT
  )`,
  'INSERT INTO app_state (id) VALUES (1)',
];
