/**
 * The export file, described once for the code that writes, checks and imports it.
 * A field is stored in the column of the same name in snake case, and is checked by
 * the rule that its form uses. Fields may be added, but a documented one never
 * changes its meaning without a new format number. See docs/export.md.
 */
import {z} from 'zod';
import type {SqlValue} from '../../database/transaction';
import {
  boardNameSchema,
  cardTitleSchema,
  columnNameSchema,
  commentSchema,
  descriptionSchema,
  dueDateSchema,
  tagNameSchema,
} from '../../types/boards';
import {checklistNameSchema, itemTextSchema} from '../../types/checklists';
import {COLOR_NAMES} from '../../types/colors';
import {timerSettingsSchema} from '../../types/focus';
import {notebookNameSchema, pageTitleSchema} from '../../types/notebooks';
import {themePreferenceSchema} from '../../types/theme';

export const EXPORT_FORMAT = 1;

/** The largest file that can be imported. Phones count a million bytes to the MB. */
export const MAX_IMPORT_MB = 250;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1_000_000;

export type Fields = Record<string, SqlValue | boolean>;

/** A checked record of a file: its fields, and its children under their lists' names. */
export type FileRecord = {id: string} & Record<string, unknown>;

export interface RecordKind {
  /** What the user calls it. */
  noun: string;
  table: string;
  /** The field that holds its parent's id. In a file the nesting decides that. */
  parentField?: string;
  /** The fields that are columns of its table, in the file's order. */
  schema: z.ZodObject;
  /** SQL for the order among siblings, which an index should give. */
  order: string;
  /** Set where the table holds both listed and deleted records. */
  isDeleted?: boolean;
  children?: Record<string, RecordKind>;
  /** What replaces damaged fields, so that what the record holds is still exported. */
  standIn?: Fields;
}

const id = z.string().regex(/^[\w-]{1,64}$/);
/** Other programs put a space for the T, or no colon in the offset. The result is UTC. */
export const timeSchema = z
  .string()
  .overwrite(text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .check(z.iso.datetime({offset: true}))
  .overwrite(text => new Date(text).toJSON() ?? text);
const position = z.int32();
const color = z.enum(COLOR_NAMES);

export const settingsSchema = z.object({
  theme: themePreferenceSchema,
  ...timerSettingsSchema.shape,
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  longBreakEvery: 4,
  chimeOn: true,
};

export const TAG: RecordKind = {
  noun: 'tag',
  table: 'tags',
  parentField: 'boardId',
  schema: z.object({id, boardId: id, name: tagNameSchema, color}),
  order: 'rowid',
  standIn: {name: 'Recovered', color: 'stone'},
};

const COMMENT: RecordKind = {
  noun: 'comment',
  table: 'comments',
  parentField: 'cardId',
  schema: z.object({
    id,
    cardId: id,
    body: commentSchema,
    createdAt: timeSchema,
  }),
  order: 'rowid',
};

/** A card also has `tagIds`. */
export const CARD: RecordKind = {
  noun: 'card',
  table: 'cards',
  parentField: 'columnId',
  schema: z.object({
    id,
    columnId: id,
    title: cardTitleSchema,
    description: descriptionSchema,
    dueDate: dueDateSchema,
    position,
    createdAt: timeSchema,
    updatedAt: timeSchema,
  }),
  order: 'position',
  children: {comments: COMMENT},
};

export const COLUMN: RecordKind = {
  noun: 'column',
  table: 'board_columns',
  parentField: 'boardId',
  schema: z.object({id, boardId: id, name: columnNameSchema, position}),
  order: 'position',
  children: {cards: CARD},
  standIn: {name: 'Recovered column'},
};

export const BOARD: RecordKind = {
  noun: 'board',
  table: 'boards',
  schema: z.object({
    id,
    name: boardNameSchema,
    createdAt: timeSchema,
    updatedAt: timeSchema,
  }),
  order: 'rowid',
  children: {tags: TAG, columns: COLUMN},
  standIn: {name: 'Recovered board'},
};

export const ITEM: RecordKind = {
  noun: 'item',
  table: 'checklist_items',
  parentField: 'checklistId',
  schema: z.object({
    id,
    checklistId: id,
    text: itemTextSchema,
    done: z.boolean(),
    position,
    doneAt: timeSchema.nullable(),
  }),
  order: 'position',
};

const CHECKLIST: RecordKind = {
  noun: 'list',
  table: 'checklists',
  schema: z.object({
    id,
    name: checklistNameSchema,
    createdAt: timeSchema,
    updatedAt: timeSchema,
  }),
  order: 'rowid',
  children: {items: ITEM},
  standIn: {name: 'Recovered list'},
};

const deleted = (kind: RecordKind): RecordKind => ({
  ...kind,
  noun: `deleted ${kind.noun}`,
  schema: kind.schema.extend({deletedAt: timeSchema}),
  isDeleted: true,
});

/** A page also has `contentHtml`. */
export const PAGE: RecordKind = {
  noun: 'page',
  table: 'pages',
  parentField: 'notebookId',
  schema: z.object({
    id,
    notebookId: id,
    title: pageTitleSchema,
    position,
    updatedAt: timeSchema,
  }),
  order: 'deleted_at, position',
  isDeleted: false,
  standIn: {title: ''},
};

const NOTEBOOK: RecordKind = {
  noun: 'notebook',
  table: 'notebooks',
  schema: z.object({
    id,
    name: notebookNameSchema,
    color,
    createdAt: timeSchema,
    addsAtTop: z.boolean().default(false),
  }),
  order: 'rowid',
  isDeleted: false,
  children: {pages: PAGE, deletedPages: deleted(PAGE)},
  standIn: {name: 'Recovered notebook', color: 'stone', addsAtTop: false},
};

const SESSION: RecordKind = {
  noun: 'focus session',
  table: 'focus_sessions',
  schema: z.object({
    id,
    phase: z.enum(['focus', 'short_break', 'long_break']),
    plannedMinutes: timerSettingsSchema.shape.focusMin,
    startedAt: timeSchema,
    endedAt: timeSchema,
    completed: z.boolean(),
  }),
  order: 'ended_at, rowid',
};

/** The file's own lists. Files of the first release lack those of deleted records. */
export const FILE_LISTS: Record<string, RecordKind> = {
  boards: BOARD,
  checklists: CHECKLIST,
  notebooks: NOTEBOOK,
  deletedNotebooks: deleted(NOTEBOOK),
  sessions: SESSION,
};

/** SQLite holds these fields as 0 or 1. */
export const BOOLEAN_FIELDS = ['done', 'completed', 'chimeOn', 'addsAtTop'];

export const isPage = (kind: RecordKind) => kind.table === PAGE.table;

export const columnOf = (field: string) =>
  field.replace(/[A-Z]/g, '_$&').toLowerCase();

export const fieldsOf = (schema: z.ZodObject) => Object.keys(schema.shape);

const MAX_NAME_LENGTH = 40;

/** Such as `page “Spring”`, or `page 3` for the third if it has no name. */
export const nameRecord = (
  {noun}: RecordKind,
  record: Record<string, unknown>,
  index: number,
) => {
  const name = record.name ?? record.title ?? record.text ?? record.body;
  if (typeof name !== 'string' || !name.trim()) {
    return `${noun} ${index + 1}`;
  }
  const start = Array.from(name.trim().slice(0, 2 * MAX_NAME_LENGTH + 1));
  const ellipsis = start.length > MAX_NAME_LENGTH ? '…' : '';
  return `${noun} “${start.slice(0, MAX_NAME_LENGTH).join('')}${ellipsis}”`;
};
