import fc from 'fast-check';
import {openTestDatabase} from '../../../test/testDatabase';
import {READ_ONLY_MESSAGE} from '../write';
import {createBoard, listBoards, readBoard} from './BoardService';
import {
  addCard,
  deleteCard,
  moveCard,
  readCard,
  setCardDescription,
  setCardDueDate,
} from './CardService';
import {
  LAST_COLUMN_MESSAGE,
  addColumn,
  deleteColumn,
  moveColumn,
} from './ColumnService';
import {addComment} from './CommentService';
import {addTag} from './TagService';

const setUp = async () => {
  const database = await openTestDatabase();
  const {context} = database;
  const boardId = await createBoard(context, 'Home');
  const columnIds = (await readBoard(context, boardId)).columns.map(
    ({id}) => id,
  );
  return {
    ...database,
    boardId,
    columnIds,
    cardId: await addCard(context, columnIds[0], 'Paint'),
  };
};

test('any run of moves and deletions keeps positions 0..n and loses no card', () => {
  const kinds = fc.constantFrom(
    'add',
    'add',
    'move',
    'move',
    'move',
    'delete',
    'addColumn',
    'moveColumn',
    'deleteColumn',
  );
  const steps = fc.array(fc.tuple(kinds, fc.nat(99), fc.nat(99), fc.nat(6)), {
    maxLength: 60,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(steps, async run => {
      const {context, sqlite, boardId, columnIds, cardId} = await setUp();
      const model = columnIds.map((id, at) => ({
        id,
        cards: at ? [] : [cardId],
      }));
      for (const [kind, a, b, index] of run) {
        const at = a % model.length;
        const {id, cards} = model[at];
        if (kind === 'add') {
          cards.push(await addCard(context, id, 'Card'));
        } else if (kind === 'move' && cards.length) {
          const [moved] = cards.splice(b % cards.length, 1);
          const to = model[b % model.length];
          to.cards.splice(index, 0, moved);
          await moveCard(context, moved, {columnId: to.id, index});
        } else if (kind === 'delete' && cards.length) {
          await deleteCard(context, cards.splice(b % cards.length, 1)[0]);
        } else if (kind === 'addColumn' && model.length < 20) {
          model.push({
            id: await addColumn(context, boardId, 'More'),
            cards: [],
          });
        } else if (kind === 'moveColumn') {
          model.splice(index, 0, ...model.splice(at, 1));
          await moveColumn(context, id, index);
        } else if (kind === 'deleteColumn' && model.length > 1) {
          model.splice(at, 1);
          model[0].cards.push(...cards);
          await deleteColumn(context, id);
        }
      }
      const rows = (table, parent, id) =>
        sqlite
          .prepare(
            `SELECT id, position FROM ${table} WHERE ${parent} = ? ORDER BY position`,
          )
          .all(id);
      const numbered = ids => ids.map((id, position) => ({id, position}));
      expect(rows('board_columns', 'board_id', boardId)).toEqual(
        numbered(model.map(({id}) => id)),
      );
      for (const {id, cards} of model) {
        expect(rows('cards', 'column_id', id)).toEqual(numbered(cards));
      }
      sqlite.close();
    }),
    {seed: 5, numRuns: 60},
  );
});

test('a board has from 1 to 20 columns', async () => {
  const {context, boardId, columnIds} = await setUp();
  await deleteColumn(context, columnIds[0]);
  await deleteColumn(context, columnIds[1]);
  await expect(deleteColumn(context, columnIds[2])).rejects.toThrow(
    LAST_COLUMN_MESSAGE,
  );
  for (let count = 1; count < 20; count += 1) {
    await addColumn(context, boardId, 'More');
  }
  await expect(addColumn(context, boardId, 'More')).rejects.toThrow(
    'at most 20',
  );
});

test.each([
  ['board name', 60, ({context}, text) => createBoard(context, text)],
  [
    'column name',
    40,
    ({context, boardId}, text) => addColumn(context, boardId, text),
  ],
  [
    'title',
    120,
    ({context, columnIds}, text) => addCard(context, columnIds[0], text),
  ],
  [
    'description',
    5000,
    ({context, cardId}, text) => setCardDescription(context, cardId, text),
  ],
  [
    'tag name',
    24,
    ({context, cardId}, name) => addTag(context, cardId, {name, color: 'teal'}),
  ],
  [
    'comment',
    1000,
    ({context, cardId}, text) => addComment(context, cardId, text),
  ],
])('a %s holds %i characters', async (_name, limit, save) => {
  const board = await setUp();
  await save(board, '🎨'.repeat(limit));
  await expect(save(board, '🎨'.repeat(limit + 1))).rejects.toThrow(
    '1 character over',
  );
});

test('a tag name is reused, text stays text, and the board is stamped', async () => {
  const {context, clock, cardId} = await setUp();
  const body = `'); DROP TABLE cards; <i>שלום</i>`;
  await addTag(context, cardId, {name: 'Été', color: 'teal'});
  await addTag(context, cardId, {name: ' éTÉ ', color: 'rose'});
  clock.time += 60_000;
  await addComment(context, cardId, body);
  expect(await readCard(context, cardId)).toMatchObject({
    boardTags: [{name: 'Été', color: 'teal'}],
    comments: [{body}],
  });
  expect(await listBoards(context)).toMatchObject([
    {cardCount: 1, updatedAt: new Date(clock.time).toISOString()},
  ]);
});

test('an impossible date, and a move after the trial, are refused', async () => {
  const {context, clock, cardId, columnIds} = await setUp();
  await expect(setCardDueDate(context, cardId, '2027-02-30')).rejects.toThrow(
    'Choose a date',
  );
  clock.time += 8 * 86_400_000;
  await expect(
    moveCard(context, cardId, {columnId: columnIds[1], index: 0}),
  ).rejects.toThrow(READ_ONLY_MESSAGE);
});
