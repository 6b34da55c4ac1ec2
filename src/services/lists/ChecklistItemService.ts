import {z} from 'zod';
import type {Statement} from '../../database/transaction';
import {
  checklistItemSchema,
  itemTextSchema,
  itemTextsSchema,
} from '../../types/checklists';
import type {ChecklistItem} from '../../types/checklists';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';
import type {Change} from '../write';
import {requireChecklist} from './ChecklistService';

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

type ItemsPlan = [changed: ChecklistItem[], ...Statement[]];

/** Writes to a list's items, and resolves with those that the plan names. */
const changeItems = async <Value = void>(
  context: ServiceContext,
  plan: (value: Value) => Promise<ItemsPlan>,
  checks?: Pick<Change<Value>, 'schema' | 'input'>,
): Promise<ChecklistItem[]> => {
  let changed: ChecklistItem[] = [];
  await write<Value>(context, {
    ...checks,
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

/** Puts new items above the others, in the order given. */
export const addItems = (
  context: ServiceContext,
  checklistId: string,
  input: string[],
) =>
  changeItems(
    context,
    async texts => {
      const {topPosition} = await requireChecklist(context, checklistId);
      const top = topPosition - texts.length;
      const items = texts.map((text, index) => ({
        id: context.newId(),
        checklistId,
        text,
        done: false,
        position: top + index,
        doneAt: null,
      }));
      return [
        items,
        ...items.map(insert),
        {
          sql: 'UPDATE checklists SET top_position = ? WHERE id = ?',
          params: [top, checklistId],
        },
      ];
    },
    {schema: itemTextsSchema, input},
  );

const planUpdate = async (
  context: ServiceContext,
  id: string,
  fields: Partial<Pick<ChecklistItem, 'text' | 'done' | 'doneAt'>>,
): Promise<ItemsPlan> => {
  const [stored] = await selectItems(context, 'id = ?', id);
  if (!stored) {
    throw new Refusal('That item no longer exists.');
  }
  const item = {...stored, ...fields};
  return [
    [item],
    {
      sql: 'UPDATE checklist_items SET text = ?, done = ?, done_at = ? WHERE id = ?',
      params: [item.text, Number(item.done), item.doneAt, id],
    },
  ];
};

export const setItemDone = (
  context: ServiceContext,
  id: string,
  done: boolean,
) =>
  changeItems(context, () =>
    planUpdate(context, id, {done, doneAt: done ? timestamp(context) : null}),
  );

export const setItemText = (
  context: ServiceContext,
  id: string,
  input: string,
) =>
  changeItems(context, text => planUpdate(context, id, {text}), {
    schema: itemTextSchema,
    input,
  });

const DONE_IN_LIST = 'checklist_id = ? AND done = 1';

export const uncheckAll = (context: ServiceContext, checklistId: string) =>
  changeItems(context, async () => {
    const items = await selectItems(context, DONE_IN_LIST, checklistId);
    return [
      items.map(item => ({...item, done: false, doneAt: null})),
      {
        sql: `UPDATE checklist_items SET done = 0, done_at = NULL WHERE ${DONE_IN_LIST}`,
        params: [checklistId],
      },
    ];
  });

/** The deletions resolve with what went, for `restoreItems`. */
export const deleteItems = (context: ServiceContext, ids: string[]) =>
  changeItems(context, async () => {
    const found = await Promise.all(
      ids.map(id => selectItems(context, 'id = ?', id)),
    );
    return [
      found.flat(),
      ...ids.map(id => ({
        sql: 'DELETE FROM checklist_items WHERE id = ?',
        params: [id],
      })),
    ];
  });

export const clearDone = (context: ServiceContext, checklistId: string) =>
  changeItems(context, async () => [
    await selectItems(context, DONE_IN_LIST, checklistId),
    {
      sql: `DELETE FROM checklist_items WHERE ${DONE_IN_LIST}`,
      params: [checklistId],
    },
  ]);

/** Puts back items that were deleted from one list. */
export const restoreItems = (context: ServiceContext, input: ChecklistItem[]) =>
  changeItems(
    context,
    async items => {
      await requireChecklist(context, items[0].checklistId);
      return [items, ...items.map(insert)];
    },
    {schema: z.array(checklistItemSchema).min(1), input},
  );
