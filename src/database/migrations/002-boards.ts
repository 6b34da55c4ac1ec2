export const boards = [
  `CREATE TABLE boards (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  `CREATE TABLE board_columns (
    id TEXT PRIMARY KEY,
    board_id TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    position INTEGER NOT NULL
  )`,
  'CREATE INDEX columns_by_board ON board_columns (board_id, position)',
  // A due date is a local YYYY-MM-DD, so it is the same day in every time zone.
  `CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    column_id TEXT NOT NULL REFERENCES board_columns (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    due_date TEXT,
    position INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    description TEXT NOT NULL DEFAULT ''
  )`,
  'CREATE INDEX cards_by_column ON cards (column_id, position)',
  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    board_id TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    color TEXT NOT NULL
  )`,
  'CREATE INDEX tags_by_board ON tags (board_id)',
  `CREATE TABLE card_tags (
    card_id TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (card_id, tag_id)
  )`,
  'CREATE INDEX card_tags_by_tag ON card_tags (tag_id)',
  `CREATE TABLE comments (
    id TEXT PRIMARY KEY,
    card_id TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    body TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX comments_by_card ON comments (card_id, created_at)',
];
