export const checklists = [
  `CREATE TABLE checklists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    top_position INTEGER NOT NULL DEFAULT 0,
    done_count INTEGER NOT NULL DEFAULT 0,
    item_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE checklist_items (
    id TEXT PRIMARY KEY,
    checklist_id TEXT NOT NULL REFERENCES checklists (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
    position INTEGER NOT NULL,
    done_at TEXT
  )`,
  'CREATE INDEX items_by_checklist ON checklist_items (checklist_id, position)',
  // The lists are read again after each tick, so they keep their own counts.
  `CREATE TRIGGER item_added AFTER INSERT ON checklist_items BEGIN
    UPDATE checklists SET item_count = item_count + 1, done_count = done_count + NEW.done
    WHERE id = NEW.checklist_id;
  END`,
  `CREATE TRIGGER item_ticked AFTER UPDATE OF done ON checklist_items BEGIN
    UPDATE checklists SET done_count = done_count + NEW.done - OLD.done
    WHERE id = NEW.checklist_id;
  END`,
  `CREATE TRIGGER item_deleted AFTER DELETE ON checklist_items BEGIN
    UPDATE checklists SET item_count = item_count - 1, done_count = done_count - OLD.done
    WHERE id = OLD.checklist_id;
  END`,
];
