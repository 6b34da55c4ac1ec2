import {readdirSync} from 'node:fs';
import {createDraftStore} from '../src/services/editor/DraftStore';
import {READ_ONLY_MESSAGE} from '../src/services/write';
import {addEveryRecord, dumpTables} from './everyRecord';
import {openTestDatabase} from './testDatabase';

const FOLDER = `${__dirname}/../src/services`;
const services = Object.assign(
  {},
  ...readdirSync(FOLDER, {recursive: true})
    .filter(file => file.endsWith('Service.ts'))
    .map(file => require(`${FOLDER}/${file}`)),
);

/** The arguments of each content write, given the ids of stored records. */
const CONTENT_WRITES = {
  createBoard: () => ['New'],
  renameBoard: ids => [ids.board, 'New'],
  deleteBoard: ids => [ids.board],
  addColumn: ids => [ids.board, 'New'],
  renameColumn: ids => [ids.column, 'New'],
  moveColumn: ids => [ids.column, 2],
  deleteColumn: ids => [ids.column],
  addCard: ids => [ids.column, 'New'],
  setCardTitle: ids => [ids.card, 'New'],
  setCardDescription: ids => [ids.card, 'New'],
  setCardDueDate: ids => [ids.card, null],
  moveCard: ids => [ids.card, {columnId: ids.column, index: 0}],
  deleteCard: ids => [ids.card],
  addTag: ids => [ids.card, {name: 'New', color: 'rose'}],
  editTag: ids => [{id: ids.tag, name: 'New', color: 'rose'}],
  deleteTag: ids => [ids.tag],
  setCardTag: ids => [ids.card, ids.tag, true],
  addComment: ids => [ids.card, 'New'],
  deleteComment: ids => [ids.card, ids.comment],
  createChecklist: () => ['New'],
  renameChecklist: ids => [ids.checklist, 'New'],
  deleteChecklist: ids => [ids.checklist],
  setItemDone: ids => [ids.item.id, true],
  addItems: ids => [ids.checklist, ['New']],
  setItemText: ids => [ids.item.id, 'New'],
  deleteItems: ids => [[ids.item.id]],
  restoreItems: ids => [[{...ids.item, id: ids.comment, position: -9}]],
  uncheckAll: ids => [ids.checklist],
  clearDone: ids => [ids.checklist],
  createNotebook: () => [{name: 'New', color: 'rose'}],
  renameNotebook: ids => [ids.notebook, 'New'],
  recolorNotebook: ids => [ids.notebook, 'rose'],
  deleteNotebook: ids => [ids.notebook],
  setAddsAtTop: ids => [ids.notebook, true],
  restoreNotebook: ids => [ids.deletedNotebook],
  deleteNotebookForGood: ids => [ids.deletedNotebook],
  addQuickPage: () => [],
  addPage: ids => [ids.notebook],
  reorderPage: ids => [ids.page, 1],
  movePageToNotebook: ids => [ids.page, ids.emptyNotebook],
  deletePage: ids => [ids.page],
  restorePage: ids => [ids.deletedPage],
  deletePageForGood: ids => [ids.deletedPage],
  commandTimer: () => ['start'],
  saveTimerSettings: () => [
    {
      focusMin: 1,
      shortBreakMin: 1,
      longBreakMin: 1,
      longBreakEvery: 2,
      chimeOn: true,
    },
  ],
  deleteSession: ids => [ids.session],
};

const ALLOWED_WRITES = [
  'beginTrial',
  'verifySubscription',
  'subscribe',
  'restorePurchases',
  'saveTheme',
  'saveLastTab',
  'recordExport',
  // These finish what was begun in time.
  'dropPageIfBlank',
  'dropBlankQuickPages',
  'savePage',
  'completeDuePhase',
];

// Reads, and functions that only build a statement.
const NO_WRITE =
  /^(read|list|count|search|find|require|build|plan|insert)[A-Z]|Insert$|^comparable$/;

test('every write that a service offers is accounted for here', () => {
  const writes = Object.keys(services).filter(
    name => typeof services[name] === 'function' && !NO_WRITE.test(name),
  );
  expect(writes.sort()).toEqual(
    [...Object.keys(CONTENT_WRITES), ...ALLOWED_WRITES].sort(),
  );
});

const expectRefusedUntilSubscribed = async change => {
  const {context, clock, sqlite} = await openTestDatabase();
  const ids = await addEveryRecord({context, clock});
  ids.deletedNotebook = await services.createNotebook(context, {
    name: 'Old',
    color: 'rose',
  });
  await services.deleteNotebook(context, ids.deletedNotebook);
  clock.time += 8 * 86_400_000;
  const bytes = sqlite.serialize();
  await expect(change(context, ids)).rejects.toThrow(READ_ONLY_MESSAGE);
  expect(sqlite.serialize().equals(bytes)).toBe(true);

  await services.subscribe(context, 'monthly');
  const rows = dumpTables(sqlite);
  await change(context, ids);
  expect(dumpTables(sqlite)).not.toEqual(rows);
};

test.each(Object.keys(CONTENT_WRITES))('%s is refused when expired', name =>
  expectRefusedUntilSubscribed((context, ids) =>
    services[name](context, ...CONTENT_WRITES[name](ids)),
  ),
);

test.each([
  ['renamePage', async () => 'New'],
  [
    'restoreVersion',
    async (context, ids) =>
      (await services.listVersions(context, ids.page))[0].id,
  ],
])("a draft's %s is refused when expired", (name, readArgument) =>
  expectRefusedUntilSubscribed(async (context, ids) =>
    createDraftStore(context, {onSaved() {}, onFailure() {}})[name](
      ids.page,
      await readArgument(context, ids),
    ),
  ),
);
