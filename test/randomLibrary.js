import fc from 'fast-check';
import {readLinesOf} from '../common/html/readLinesOf';
import {bodyOf} from '../src/database/pages/pageBody';
import {createBoard, deleteBoard} from '../src/services/boards/BoardService';
import * as cards from '../src/services/boards/CardService';
import * as columns from '../src/services/boards/ColumnService';
import {addComment} from '../src/services/boards/CommentService';
import {addTag} from '../src/services/boards/TagService';
import {commandTimer} from '../src/services/focus/TimerService';
import * as items from '../src/services/lists/ChecklistItemService';
import {createChecklist} from '../src/services/lists/ChecklistService';
import * as notebooks from '../src/services/notebooks/NotebookService';
import {savePage} from '../src/services/notebooks/PageContentService';
import * as pages from '../src/services/notebooks/PageService';
import {saveTheme} from '../src/services/settings/ThemeService';
import {Refusal} from '../src/services/write';
import {COLOR_NAMES} from '../src/types/colors';
import {EVERY_FORMAT} from './everyRecord';

const AWKWARD = [
  ...'aB "\\{}[]:,\'%<>&\t\n\0\u2028é日🌱',
  '\ud83c',
  '\\"',
  '\\u0041',
];

const text = fc.string({
  unit: fc.constantFrom(...AWKWARD),
  minLength: 1,
  maxLength: 10,
});

const escaped = words =>
  words.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);

// Each takes the context, a way to choose a record, a text and a number.
const ACTIONS = {
  addBoard: (c, _, t) => createBoard(c, t),
  deleteBoard: (c, any, _, n) => n % 4 === 0 && deleteBoard(c, any('boards')),
  addColumn: (c, any, t) => columns.addColumn(c, any('boards'), t),
  moveColumn: (c, any, _, n) =>
    columns.moveColumn(c, any('board_columns'), n % 4),
  deleteColumn: (c, any) => columns.deleteColumn(c, any('board_columns')),
  addCard: (c, any, t) => cards.addCard(c, any('board_columns'), t),
  describeCard: (c, any, t) => cards.setCardDescription(c, any('cards'), t),
  dateCard: (c, any) => cards.setCardDueDate(c, any('cards'), '2028-02-29'),
  deleteCard: (c, any) => cards.deleteCard(c, any('cards')),
  tagCard: (c, any, _, n) =>
    addTag(c, any('cards'), {
      name: ['Home', 'home', 'Work'][n % 3],
      color: 'sage',
    }),
  comment: (c, any, t) => addComment(c, any('cards'), t),
  addList: (c, _, t) => createChecklist(c, t),
  addItem: (c, any, t) => items.addItems(c, any('checklists'), [t]),
  tickItem: (c, any) => items.setItemDone(c, any('checklist_items'), true),
  deleteItem: (c, any) => items.deleteItems(c, [any('checklist_items')]),
  addNotebook: (c, _, name, n) =>
    notebooks.createNotebook(c, {name, color: COLOR_NAMES[n % 8]}),
  addAtTop: (c, any) => notebooks.setAddsAtTop(c, any('notebooks'), true),
  deleteNotebook: (c, any) => notebooks.deleteNotebook(c, any('notebooks')),
  addPage: (c, any) => pages.addPage(c, any('notebooks')),
  titlePage: (c, any, title) => savePage(c, any('pages'), {title}),
  writePage: (c, any, t, n) =>
    savePage(c, any('pages'), {
      body: bodyOf(
        readLinesOf(`<p>${n} ${escaped(t)}</p>${EVERY_FORMAT.repeat(n % 5)}`),
      ),
    }),
  reorderPage: (c, any, _, n) => pages.reorderPage(c, any('pages'), n % 4),
  movePage: (c, any) =>
    pages.movePageToNotebook(c, any('pages'), any('notebooks')),
  deletePage: (c, any) => pages.deletePage(c, any('pages')),
  restorePage: (c, any) => pages.restorePage(c, any('pages')),
  deletePageForGood: (c, any) => pages.deletePageForGood(c, any('pages')),
  chooseTheme: c => saveTheme(c, 'dark'),
  useTimer: (c, _, __, n) => commandTimer(c, n % 2 ? 'start' : 'skip'),
};

const COMMON = [
  'addCard',
  'addItem',
  'addPage',
  'addPage',
  'writePage',
  'writePage',
];

/** Things that a user might do, one after another. */
export const actions = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), ...COMMON, ...COMMON),
    text,
    fc.integer({min: 0, max: 999}),
  ),
  {maxLength: 60, size: 'max'},
);

/** Does them through the services, passing over those that can't be done. */
export const perform = async ({context, sqlite, clock}, list) => {
  for (const [name, words, number] of list) {
    const any = table => {
      const ids = sqlite
        .prepare(`SELECT id FROM ${table} ORDER BY rowid`)
        .pluck()
        .all();
      if (ids.length === 0) {
        throw new Refusal();
      }
      return ids[number % ids.length];
    };
    clock.time += 61_000;
    try {
      await ACTIONS[name](context, any, words, number);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
  }
};
