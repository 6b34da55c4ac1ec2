import fc from 'fast-check';
import {openTestDatabase} from '../../../test/testDatabase';
import {percentOf, progressOf} from '../../utils/progress';
import {READ_ONLY_MESSAGE} from '../write';
import {
  addItems,
  clearDone,
  deleteItems,
  listItems,
  restoreItems,
  setItemDone,
  uncheckAll,
} from './ChecklistItemService';
import {
  createChecklist,
  deleteChecklist,
  listChecklists,
  renameChecklist,
} from './ChecklistService';

const addItem = async (context, id, text) =>
  (await addItems(context, id, [text]))[0];

const openList = async (...texts) => {
  const database = await openTestDatabase();
  const {context} = database;
  const id = await createChecklist(context, ' Shopping ');
  const items = [];
  for (const text of texts) {
    items.push(await addItem(context, id, text));
  }
  return {...database, id, items, read: () => listItems(context, id)};
};

test('lists stay in order, each with its own progress', async () => {
  const {context, id, items} = await openList('Milk', 'Eggs');
  await createChecklist(context, 'Habits');
  await setItemDone(context, items[0].id, true);
  await renameChecklist(context, id, "Zoe's");
  expect(await listChecklists(context)).toMatchObject([
    {name: "Zoe's", done: 1, total: 2},
    {name: 'Habits', done: 0, total: 0},
  ]);
});

test.each([
  [0, 0, 0],
  [1, 3, 33],
  [2, 3, 67],
  [29, 200, 15],
])('%i of %i is %i percent', (done, total, percent) => {
  expect(percentOf({done, total})).toBe(percent);
});

test.each([
  "'); DROP TABLE checklists; --",
  '<b>&amp;',
  'חלב',
  '🥛'.repeat(200),
])('item %# is stored as typed', async text => {
  const {read} = await openList(` ${text} `);
  expect(await read()).toMatchObject([{text}]);
});

test('blank and overlong text is refused', async () => {
  const {context, id, read} = await openList();
  await expect(addItem(context, id, ' ')).rejects.toThrow("can't be blank");
  await expect(addItem(context, id, 'x'.repeat(201))).rejects.toThrow(
    'Item is 1 character over the limit of 200.',
  );
  await expect(createChecklist(context, 'x'.repeat(61))).rejects.toThrow('60');
  await expect(renameChecklist(context, id, '')).rejects.toThrow('blank');
  expect(await read()).toEqual([]);
  expect(await listChecklists(context)).toMatchObject([{name: 'Shopping'}]);
});

test('a tick is dated, and Uncheck all and Clear done keep to their list', async () => {
  const {context, sqlite, clock, id, items, read} = await openList('A', 'B');
  const other = await addItem(
    context,
    await createChecklist(context, 'X'),
    'C',
  );
  await setItemDone(context, other.id, true);
  clock.time += 1000;
  const [{doneAt}] = await setItemDone(context, items[0].id, true);
  expect(doneAt).toBe('2027-03-01T09:00:01.000Z');
  expect(
    sqlite.prepare('SELECT updated_at FROM checklists WHERE id = ?').get(id),
  ).toEqual({updated_at: doneAt});

  await uncheckAll(context, id);
  expect(await read()).toEqual([items[1], items[0]]);
  await setItemDone(context, items[0].id, true);
  await clearDone(context, id);
  expect(await read()).toEqual([items[1]]);
  expect((await listChecklists(context))[1]).toMatchObject({done: 1, total: 1});
});

test('a deleted list takes its items, and none can come back to it', async () => {
  const {context, id, items, read} = await openList('A', 'B');
  const gone = await deleteItems(context, [items[0].id]);
  await deleteChecklist(context, id);
  await expect(restoreItems(context, gone)).rejects.toThrow(
    'That list no longer exists.',
  );
  expect(await read()).toEqual([]);
});

test('nothing changes once access has lapsed', async () => {
  const {context, clock, id, items, read} = await openList('A');
  clock.time += 8 * 24 * 3600 * 1000;
  for (const change of [
    () => createChecklist(context, 'X'),
    () => renameChecklist(context, id, 'X'),
    () => deleteChecklist(context, id),
    () => addItem(context, id, 'X'),
    () => setItemDone(context, items[0].id, true),
    () => deleteItems(context, [items[0].id]),
    () => restoreItems(context, items),
    () => uncheckAll(context, id),
    () => clearDone(context, id),
  ]) {
    await expect(change()).rejects.toThrow(READ_ONLY_MESSAGE);
  }
  expect(await read()).toEqual(items);
});

test('any run of adds, deletions and undos keeps the items in their order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.boolean(), fc.nat()), {
        minLength: 10,
        maxLength: 30,
      }),
      async steps => {
        const {context, id, read} = await openList();
        const all = [];
        const gone = new Map();
        for (const [isAdd, pick] of steps) {
          const item = all[pick % all.length];
          if (isAdd || !item) {
            all.unshift(await addItem(context, id, `Item ${all.length}`));
          } else if (gone.has(item)) {
            await restoreItems(context, gone.get(item));
            gone.delete(item);
          } else {
            gone.set(item, await deleteItems(context, [item.id]));
          }
          expect(await read()).toEqual(all.filter(each => !gone.has(each)));
        }
        expect(new Set(all.map(item => item.position)).size).toBe(all.length);
      },
    ),
    {seed: 5, numRuns: 40},
  ));

test("a list's counts agree with its items after any change", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(5), fc.nat()), {minLength: 10, maxLength: 30}),
      async steps => {
        const {context, id, items, read} = await openList('A', 'B', 'C');
        await createChecklist(context, 'Other');
        let gone = items;
        for (const [kind, pick] of steps) {
          const before = await read();
          const item = before[pick % before.length];
          const changes = [
            () => addItem(context, id, 'New'),
            () => setItemDone(context, item.id, pick % 3 > 0),
            async () => (gone = await deleteItems(context, [item.id])),
            () => restoreItems(context, gone),
            () => uncheckAll(context, id),
            () => clearDone(context, id),
          ];
          await changes[item ? kind : 0]();
          expect(await listChecklists(context)).toMatchObject([
            progressOf(await read()),
            {done: 0, total: 0},
          ]);
        }
      },
    ),
    {seed: 7, numRuns: 25},
  ));
