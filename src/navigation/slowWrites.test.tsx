import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';
import {startPage} from '../../test/playEditorPage';
import {renderWithStore} from '../../test/renderWithStore';
import {openTestDatabase} from '../../test/testDatabase';
import {webViews} from '../../test/fakes/webView';
import {createBoard, readBoard} from '../services/boards/BoardService';
import {addCard} from '../services/boards/CardService';
import {createChecklist} from '../services/lists/ChecklistService';
import {createNotebook} from '../services/notebooks/NotebookService';
import {addPage} from '../services/notebooks/PageService';
import ScreenStack from './ScreenStack';

jest.mock('react-native-webview', () => require('../../test/fakes/webView'));
jest.useFakeTimers();
// draggable-flatlist passes dependency lists, of which reanimated warns.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const button = name => screen.queryByRole('button', {name});
const press = async (...names) => {
  for (const name of names) {
    const target = await screen.findByRole('button', {name, disabled: false});
    await act(async () => {
      fireEvent.press(target);
    });
  }
};
const openTab = async name =>
  fireEvent.press(await screen.findByLabelText(name));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Launches with one of each record. Every write then waits for `endWrites`. */
const launch = async () => {
  const database = await openTestDatabase();
  const {context, sqlite} = database;
  const {columns} = await readBoard(
    context,
    await createBoard(context, 'Home'),
  );
  await addCard(context, columns[0].id, 'Paint');
  await createChecklist(context, 'Shopping');
  await addPage(
    context,
    await createNotebook(context, {name: 'Notes', color: 'slate'}),
  );
  const viewCount = webViews.length;
  await renderWithStore(<ScreenStack />, database);
  await waitFor(() => expect(webViews.length).toBeGreaterThan(viewCount));
  await startPage();

  let release;
  const released = new Promise(resolve => (release = resolve));
  const transact = context.db.transact.bind(context.db);
  const held = jest
    .spyOn(context.db, 'transact')
    .mockImplementation(async statements => {
      await released;
      return transact(statements);
    });
  const endWrites = async () => {
    expect(held).toHaveBeenCalled();
    await act(async () => {
      release();
      await context.inTurn(async () => {});
    });
    // Runs whatever the write's end has scheduled.
    await act(() => jest.runOnlyPendingTimersAsync());
  };
  const count = table =>
    sqlite.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
  return {endWrites, count, sqlite};
};

afterEach(() => jest.clearAllTimers());

test.each(['Delete', 'New page'])(
  "Back during the page menu's %s stops at the notebook",
  async action => {
    const {endWrites} = await launch();
    await openTab('Notebooks');
    await press(/^Notes/, /^Untitled/, 'Page menu', action, 'Back');
    await screen.findByRole('button', {name: 'Add page'});
    // The navigator logs an action that comes from a screen that has gone.
    const logError = jest.spyOn(console, 'error');
    await endWrites();
    expect(button('Add page')).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
  },
);

test('Back during Add page opens no editor', async () => {
  const {endWrites, count} = await launch();
  await openTab('Notebooks');
  await press(/^Notes/, 'Add page', 'Back');
  await endWrites();
  expect(count('pages')).toBe(2);
  expect(button('New notebook')).toBeOnTheScreen();
});

test("Back during a notebook's Delete closes nothing that was opened since", async () => {
  const {endWrites} = await launch();
  await openTab('Notebooks');
  await press(/^Notes/, 'Notebook menu', 'Delete', 'Back');
  await openTab('Lists');
  await press(/^Shopping/);
  await endWrites();
  expect(button('List menu')).toBeOnTheScreen();
});

test('leaving the tab during New page opens no editor, and keeps no blank page', async () => {
  const {endWrites, count} = await launch();
  await openTab('Notebooks');
  await press('New page');
  await openTab('Lists');
  await endWrites();
  expect(button('New list')).toBeOnTheScreen();
  await waitFor(() => expect(count('pages')).toBe(1));
});

test('leaving the tab during Create opens nothing', async () => {
  const {endWrites} = await launch();
  await openTab('Boards');
  await press('New board');
  await type('Name', 'Garden');
  await press('Create', 'Cancel');
  await openTab('Lists');
  await endWrites();
  expect(button('New list')).toBeOnTheScreen();
});

describe.each([
  {
    what: 'a comment',
    tab: 'Boards',
    path: [/^Home/, 'Paint'],
    field: 'Comment',
    send: 'Add comment',
    table: 'comments',
  },
  {
    what: 'an item',
    tab: 'Lists',
    path: [/^Shopping/],
    field: 'Add item',
    send: 'Add',
    table: 'checklist_items',
  },
])('Back while $what is being added', ({tab, path, field, send, table}) => {
  const sendAndLeave = async () => {
    const launched = await launch();
    await openTab(tab);
    await press(...path);
    await type(field, 'Oats');
    await press(send, 'Back');
    expect(button('Discard')).toBeNull();
    return launched;
  };

  test('waits for the write, then leaves', async () => {
    const {endWrites, count} = await sendAndLeave();
    await endWrites();
    expect(screen.queryByLabelText(field)).toBeNull();
    expect(button('Discard')).toBeNull();
    expect(count(table)).toBe(1);
  });

  test('asks once the write has failed', async () => {
    const {endWrites, sqlite} = await sendAndLeave();
    sqlite.pragma('query_only = 1');
    await endWrites();
    expect(screen.getByText(/hasn't been added/)).toBeOnTheScreen();
    await press('Cancel');
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Oats');
  });
});
