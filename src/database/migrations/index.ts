import {notebooks} from './001-notebooks';
import {boards} from './002-boards';
import {checklists} from './003-checklists';
import {focus} from './004-focus';
import {notebookHabits} from './005-notebook-habits';

/** `PRAGMA user_version` counts how many have run. A released one never changes. */
export const migrations: readonly (readonly string[])[] = [
  notebooks,
  boards,
  checklists,
  focus,
  notebookHabits,
];
