import {z} from 'zod';
import type {Statement} from '../database/transaction';
import {checklistItemSchema, itemTextSchema} from '../types/checklists';
import type {ChecklistItem} from '../types/checklists';
import {requireChecklist} from './ChecklistService';
import {timestamp} from './ServiceContext';
import type {ServiceContext} from './ServiceContext';
import {Refusal, write} from './write';

// An item keeps its position for life and none is given out twice, so deleted
// items can come back to their places in any order. New ones count down from -1.

const selectItems = async (
  context: ServiceContext,
  where: string,
  id: string,
): Promise<ChecklistItem[]> => {
  const rows = await context.db.query<
    Omit<ChecklistItem, 'done'> & {done: number}
  >(
    `SELECT id, checklist_id AS checklistId, text, done, position, done_at AS doneAt
     FROM checklist_items WHERE ${where} ORDER BY position`,
    [id],
  );
  return rows.map(row => ({...row, done: row.done === 1}));
};

const insert = (item: ChecklistItem): Statement => ({
  sql: `INSERT INTO checklist_items (id, checklist_id, text, done, position, done_at)
        VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
  params: [
    item.id,
    item.checklistId,
    item.text,
    Number(item.done),
    item.position,
    item.doneAt,
  ],
});

const markUpdated = (context: ServiceContext, id: string): Statement => ({
  sql: 'UPDATE checklists SET updated_at = ? WHERE id = ?',
  params: [timestamp(context), id],
});

/** Writes to a list's items, and resolves with those that the plan names. */
const changeItems = async <Value>(
  context: ServiceContext,
  schema: z.ZodType<Value>,
  input: Value,
  plan: (value: Value) => Promise<[ChecklistItem[], ...Statement[]]>,
): Promise<ChecklistItem[]> => {
  let changed: ChecklistItem[] = [];
  await write(context, {
    schema,
    input,
    plan: async value => {
      const [items, ...statements] = await plan(value);
      changed = items;
      return items.length > 0
        ? [...statements, markUpdated(context, items[0].checklistId)]
        : [];
    },
  });
  return changed;
};

export const listItems = (context: ServiceContext, checklistId: string) =>
  selectItems(context, 'checklist_id = ?', checklistId);

/** Puts a new item above the others. */
export const addItem = async (
  context: ServiceContext,
  checklistId: string,
  input: string,
): Promise<ChecklistItem> => {
  const [added] = await changeItems(
    context,
    itemTextSchema,
    input,
    async text => {
      const {topPosition} = await requireChecklist(context, checklistId);
      const position = topPosition - 1;
      const id = context.newId();
      const item = {id, checklistId, text, done: false, position, doneAt: null};
      return [
        [item],
        insert(item),
        {
          sql: 'UPDATE checklists SET top_position = ? WHERE id = ?',
          params: [position, checklistId],
        },
      ];
    },
  );
  return added;
};

export const setItemDone = async (
  context: ServiceContext,
  id: string,
  isDone: boolean,
): Promise<ChecklistItem> => {
  const [changed] = await changeItems(
    context,
    z.boolean(),
    isDone,
    async done => {
      const [item] = await selectItems(context, 'id = ?', id);
      if (!item) {
        throw new Refusal('That item no longer exists.');
      }
      const doneAt = done ? timestamp(context) : null;
      return [
        [{...item, done, doneAt}],
        {
          sql: 'UPDATE checklist_items SET done = ?, done_at = ? WHERE id = ?',
          params: [Number(done), doneAt, id],
        },
      ];
    },
  );
  return changed;
};

const DONE_IN_LIST = 'checklist_id = ? AND done = 1';

export const uncheckAll = (context: ServiceContext, checklistId: string) =>
  changeItems(context, z.string(), checklistId, async id => {
    const items = await selectItems(context, DONE_IN_LIST, id);
    return [
      items.map(item => ({...item, done: false, doneAt: null})),
      {
        sql: `UPDATE checklist_items SET done = 0, done_at = NULL WHERE ${DONE_IN_LIST}`,
        params: [id],
      },
    ];
  });

/** The deletions resolve with what went, for `restoreItems`. */
const deleter = (where: string) => (context: ServiceContext, input: string) =>
  changeItems(context, z.string(), input, async id => [
    await selectItems(context, where, id),
    {sql: `DELETE FROM checklist_items WHERE ${where}`, params: [id]},
  ]);

export const deleteItem = deleter('id = ?');
export const clearDone = deleter(DONE_IN_LIST);

/** Puts back items that were deleted from one list. */
export const restoreItems = (context: ServiceContext, input: ChecklistItem[]) =>
  changeItems(
    context,
    z.array(checklistItemSchema).min(1),
    input,
    async items => {
      await requireChecklist(context, items[0].checklistId);
      return [items, ...items.map(insert)];
    },
  );
