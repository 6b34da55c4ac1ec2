export const focus = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL DEFAULT 'system',
    focus_min INTEGER NOT NULL DEFAULT 25,
    short_break_min INTEGER NOT NULL DEFAULT 5,
    long_break_min INTEGER NOT NULL DEFAULT 15,
    long_break_every INTEGER NOT NULL DEFAULT 4,
    chime_on INTEGER NOT NULL DEFAULT 1 CHECK (chime_on IN (0, 1))
  )`,
  'INSERT INTO settings (id) VALUES (1)',
  `CREATE TABLE focus_sessions (
    id TEXT PRIMARY KEY,
    phase TEXT NOT NULL CHECK (phase IN ('focus', 'short_break', 'long_break')),
    planned_minutes INTEGER NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    completed INTEGER NOT NULL CHECK (completed IN (0, 1))
  )`,
  'CREATE INDEX sessions_by_end ON focus_sessions (ended_at)',
  `CREATE TABLE timer_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    phase TEXT NOT NULL DEFAULT 'focus' CHECK (phase IN ('focus', 'short_break', 'long_break')),
    status TEXT NOT NULL DEFAULT 'idle' CHECK (status IN ('idle', 'running', 'paused')),
    started_at TEXT,
    planned_minutes INTEGER,
    ends_at TEXT,
    remaining_sec INTEGER NOT NULL DEFAULT 0,
    focus_count_in_cycle INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO timer_state (id) VALUES (1)',
  // What has been said about alerts, so that each thing is said once.
  'CREATE TABLE alert_notices (name TEXT PRIMARY KEY)',
];
