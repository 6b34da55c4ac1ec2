import {readLinesOf} from '../common/html/readLinesOf';
import {bodyOf} from '../src/database/pages/pageBody';
import {createBoard, readBoard} from '../src/services/boards/BoardService';
import * as cards from '../src/services/boards/CardService';
import {addColumn, moveColumn} from '../src/services/boards/ColumnService';
import {addComment} from '../src/services/boards/CommentService';
import {addTag} from '../src/services/boards/TagService';
import {
  commandTimer,
  completeDuePhase,
} from '../src/services/focus/TimerService';
import {saveTimerSettings} from '../src/services/focus/TimerSettingsService';
import {
  addItems,
  setItemDone,
} from '../src/services/lists/ChecklistItemService';
import {createChecklist} from '../src/services/lists/ChecklistService';
import {createNotebook} from '../src/services/notebooks/NotebookService';
import {savePage} from '../src/services/notebooks/PageContentService';
import * as pages from '../src/services/notebooks/PageService';

export const EVERY_FORMAT =
  '<h1>Café 🌱</h1><h2>日本</h2><h3>"Beds" &amp; &lt;paths&gt;</h3>' +
  '<p><strong>b</strong> <em>i</em> <u>u</u> <s>s</s><br />next</p>' +
  '<blockquote><p>Quoted</p></blockquote>' +
  '<ol start="3"><li><p>Dig</p><ul><li><p>Deep</p></li></ul></li></ol>' +
  '<ul><li data-checked="true"><p>Sow</p></li><li data-checked="false"><p>Water</p></li></ul>';

const addBoards = async context => {
  const board = await createBoard(context, 'Home');
  await createBoard(context, 'Work');
  const column = await addColumn(context, board, 'Review');
  await moveColumn(context, column, 0);
  const card = await cards.addCard(context, column, 'Paint the gate');
  const second = await cards.addCard(context, column, 'Buy brushes');
  await cards.moveCard(context, second, {columnId: column, index: 0});
  await cards.setCardDescription(context, card, 'Two coats.\n"Sage" \\ green');
  await cards.setCardDueDate(context, card, '2027-03-05');
  await addTag(context, card, {name: 'Outside', color: 'sage'});
  await addTag(context, second, {name: 'Errand', color: 'clay'});
  await addComment(context, card, 'Sand it first');
  const comment = await addComment(context, card, 'Not in the rain');
  const [tag] = (await readBoard(context, board)).columns[0].cards[0].tags;
  return {board, column, card, comment, tag: tag.id};
};

const addChecklists = async context => {
  const checklist = await createChecklist(context, 'Shopping');
  await createChecklist(context, 'Packing');
  const [item] = await addItems(context, checklist, ['Milk']);
  await setItemDone(
    context,
    (await addItems(context, checklist, ['Tea']))[0].id,
    true,
  );
  return {checklist, item};
};

const addNotebooks = async context => {
  const notebook = await createNotebook(context, {
    name: 'Garden',
    color: 'teal',
  });
  const emptyNotebook = await createNotebook(context, {
    name: 'Ideas',
    color: 'plum',
  });
  const addWritten = async (title, html) => {
    const id = await pages.addPage(context, notebook);
    const place = {line: 0, offset: 1};
    await savePage(context, id, {
      title,
      place,
      body: bodyOf(readLinesOf(html)),
    });
    return id;
  };
  await addWritten('', '<p>No title</p>');
  const page = await addWritten('Spring', EVERY_FORMAT);
  await pages.reorderPage(context, page, 0);
  await savePage(context, page, {
    versions: [{title: 'Draft', body: bodyOf(readLinesOf('<p>Earlier</p>'))}],
  });
  const deletedPage = await addWritten('Weeds', '<p>Thrown out</p>');
  await pages.deletePage(context, deletedPage);
  return {notebook, emptyNotebook, page, deletedPage};
};

/** A completed focus session, a skipped break and a paused timer. */
const addSessions = async (context, clock) => {
  await saveTimerSettings(context, {
    focusMin: 30,
    shortBreakMin: 6,
    longBreakMin: 20,
    longBreakEvery: 3,
    chimeOn: false,
  });
  const run = async minutes => {
    await commandTimer(context, 'start');
    clock.time += minutes * 60_000;
  };
  await run(30);
  await completeDuePhase(context);
  await run(2);
  await commandTimer(context, 'skip');
  await run(10);
  await commandTimer(context, 'pause');
  const [{id}] = await context.db.query('SELECT id FROM focus_sessions');
  return {session: id};
};

/** Writes each kind of content through its service, and resolves to some ids. */
export const addEveryRecord = async ({context, clock}) => {
  // Each write is a second later, so that no two timestamps are alike.
  const transact = statements => {
    clock.time += 1000;
    return context.db.transact(statements);
  };
  const ticking = {...context, db: {...context.db, transact}};
  return {
    ...(await addBoards(ticking)),
    ...(await addChecklists(ticking)),
    ...(await addNotebooks(ticking)),
    ...(await addSessions(ticking, clock)),
  };
};

/** Every row of every table, with parents' tables before their children's. */
export const dumpTables = sqlite =>
  Object.fromEntries(
    sqlite
      .prepare(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
      )
      .pluck()
      .all()
      .map(name => [
        name,
        sqlite.prepare(`SELECT * FROM ${name} ORDER BY rowid`).all(),
      ]),
  );
