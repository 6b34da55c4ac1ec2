import type {Connection} from '../Connection';
import {notebooks} from './001-notebooks';
import {boards} from './002-boards';
import {checklists} from './003-checklists';
import {focus} from './004-focus';
import {notebookHabits} from './005-notebook-habits';
import {pagePieces} from './006-page-pieces';

/** Is called before the transaction starts, and gives the work to do inside it. */
type Migration = (db: Connection) => Promise<() => Promise<void>>;

const inSql =
  (statements: readonly string[]): Migration =>
  async db =>
  async () => {
    for (const sql of statements) {
      await db.query(sql);
    }
  };

/** `PRAGMA user_version` counts how many have run. A released one never changes. */
export const migrations: readonly Migration[] = [
  inSql(notebooks),
  inSql(boards),
  inSql(checklists),
  inSql(focus),
  inSql(notebookHabits),
  pagePieces,
];
