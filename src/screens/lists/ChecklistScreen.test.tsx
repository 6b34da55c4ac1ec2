import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {KeyboardController} from 'react-native-keyboard-controller';
import {changeAppState} from '../../../test/fakes/appState';
import {renderWithStore} from '../../../test/renderWithStore';
import {openTestDatabase} from '../../../test/testDatabase';
import SwipeToDelete from '../../components/lists/SwipeToDelete';
import {createChecklist} from '../../services/lists/ChecklistService';
import {readAllAgain} from '../../store/api';
import ChecklistScreen from './ChecklistScreen';
import ListsScreen from './ListsScreen';

// Every render of a row renders this, which lets a test count them.
jest.mock('../../components/lists/SwipeToDelete', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../components/lists/SwipeToDelete').default,
  ),
}));
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const field = () => screen.getByLabelText('Add item');
const row = name => screen.getByRole('checkbox', {name});
const shown = () =>
  screen.queryAllByRole('checkbox').map(({props}) => props.accessibilityLabel);

const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
};
const submit = text => {
  fireEvent.changeText(field(), text);
  fireEvent(field(), 'submitEditing');
};
const deleteByScreenReader = async name => {
  fireEvent(row(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await settle();
};

const endTrial = async ({sqlite}) => {
  sqlite.exec(
    "UPDATE entitlement SET trial_started_at = '2020-01-01T00:00:00.000Z'",
  );
  await act(async () => changeAppState('background'));
  await act(async () => changeAppState('active'));
  await settle();
};

const show = async count => {
  const database = await openTestDatabase();
  const checklistId = await createChecklist(database.context, 'Shopping');
  const insert = database.sqlite.prepare(
    'INSERT INTO checklist_items (id, checklist_id, text, position) VALUES (?, ?, ?, ?)',
  );
  for (let at = 0; at < count; at += 1) {
    insert.run(`id-${at}`, checklistId, `Item ${at}`, at);
  }
  const {store} = await renderWithStore(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Home" component={ListsScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    database,
  );
  await settle();
  await press(/^Shopping/);
  return {...database, store};
};

beforeEach(() => trigger.mockClear());

test('a tick sinks its item with a haptic, and the menu undoes or clears it', async () => {
  await show(3);
  await press('Item 0', 'checkbox');
  expect(trigger.mock.calls).toEqual([['impactLight']]);
  await settle(1000);
  expect(shown()).toEqual(['Item 1', 'Item 2', 'Item 0']);
  await press('List menu');
  await press('Uncheck all');
  expect(shown()).toEqual(['Item 0', 'Item 1', 'Item 2']);

  await press('Item 0', 'checkbox');
  await press('Item 2', 'checkbox');
  await press('List menu');
  await press('Clear done');
  expect(shown()).toEqual(['Item 1']);
  await settle(1000);
  await press('Undo');
  expect(shown()).toEqual(['Item 1', 'Item 0', 'Item 2']);
  expect(row('Item 2')).toBeChecked();
});

test('rows rest until the ticks stop, and a double tap ticks once', async () => {
  await show(4);
  const tapAt = async (index, waitMs) => {
    const nativeEvent = {pageX: 100, pageY: 200 + 52 * index};
    fireEvent.press(screen.getAllByRole('checkbox')[index], {nativeEvent});
    await settle(waitMs);
  };
  await tapAt(0, 60);
  await tapAt(0, 60);
  await tapAt(1, 300);
  await tapAt(1, 400);
  await tapAt(2, 700);
  expect(screen.getByText('3/4')).toBeOnTheScreen();
  expect(shown()).toEqual(['Item 0', 'Item 1', 'Item 2', 'Item 3']);
  await settle(400);
  expect(shown()).toEqual(['Item 3', 'Item 0', 'Item 1', 'Item 2']);
});

test.each([
  ['a long press', ['longPress']],
  [
    "a screen reader's action",
    ['accessibilityAction', {nativeEvent: {actionName: 'edit'}}],
  ],
])('%s edits an item in its place', async (_, event) => {
  const {sqlite} = await show(3);
  fireEvent(row('Item 1'), ...event);
  fireEvent.changeText(screen.getByDisplayValue('Item 1'), ' Oats ');
  await press('Save');
  expect(shown()).toEqual(['Item 0', 'Oats', 'Item 2']);
  expect(
    sqlite
      .prepare("SELECT text, done FROM checklist_items WHERE id = 'id-1'")
      .get(),
  ).toEqual({text: 'Oats', done: 0});
});

test('pasted lines become items in their order, and can be undone', async () => {
  await show(1);
  fireEvent.changeText(field(), '- oats\n- green tea\n- figs\n');
  await settle();
  expect(shown()).toEqual(['oats', 'green tea', 'figs', 'Item 0']);
  expect(field()).toHaveDisplayValue('');
  await press('Undo');
  expect(shown()).toEqual(['Item 0']);
});

test('a paste with an overlong line adds nothing, and stays to be mended', async () => {
  await show(0);
  fireEvent.changeText(field(), `oats\n${'x'.repeat(201)}`);
  await settle();
  expect(screen.getByText(/1 character over/)).toBeOnTheScreen();
  fireEvent.changeText(field(), 'oats\nx');
  await settle();
  expect(shown()).toEqual([]);
  await press('Add');
  expect(shown()).toEqual(['oats', 'x']);
});

test('five deletions show two toasts, and an Undo that fails stays on offer', async () => {
  const {sqlite} = await show(5);
  for (const name of shown()) {
    await deleteByScreenReader(name);
  }
  const undos = screen.getAllByRole('button', {name: 'Undo'});
  expect(undos).toHaveLength(2);

  sqlite.pragma('query_only = 1');
  fireEvent.press(undos[1]);
  await settle();
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  await settle(60_000);
  sqlite.pragma('query_only = 0');
  await press('Undo');
  expect(shown()).toEqual(['Item 4']);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a screen reader deletes, and Undo lasts 5 seconds', async () => {
  await show(2);
  await deleteByScreenReader('Item 0');
  expect(screen.getByText('0/1')).toBeOnTheScreen();
  await settle(4800);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await settle(300);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(shown()).toEqual(['Item 1']);
});

test('items typed ahead of their saves are each added once', async () => {
  await show(0);
  for (const text of ['Milk', 'Eggs', 'Milk']) {
    submit(text);
    fireEvent.press(screen.getByRole('button', {name: 'Add'}));
  }
  fireEvent.changeText(field(), 'Te');
  await settle();
  expect(shown()).toEqual(['Milk', 'Eggs', 'Milk']);
  expect(field()).toHaveDisplayValue('Te');
});

test.each([
  ['  ', "Item can't be blank."],
  ['x'.repeat(203), 'Item is 3 characters over the limit of 200.'],
])('refused text %# stays in the field', async (text, message) => {
  await show(0);
  submit(text);
  await settle();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field().props.value).toBe(text);
  expect(shown()).toEqual([]);
});

test('items that fail to save are all kept for another try', async () => {
  const {sqlite} = await show(0);
  sqlite.pragma('query_only = 1');
  submit('Milk');
  submit('Eggs');
  await settle();
  expect(field()).toHaveDisplayValue('Milk');
  expect(screen.getByText('Not saved: Eggs')).toBeOnTheScreen();

  sqlite.pragma('query_only = 0');
  await press('Add');
  await press('Retry');
  expect(shown()).toEqual(['Eggs', 'Milk']);
});

test('edits to 2,000 items render no other row and read no list again', async () => {
  const {context} = await show(2000);
  const query = jest.spyOn(context.db, 'query');
  const renderedAgainBy = async edit => {
    const before = shown();
    SwipeToDelete.mockClear();
    await edit();
    await settle();
    return SwipeToDelete.mock.calls
      .map(([{children}]) => children.props['aria-label'])
      .filter(text => before.includes(text));
  };

  expect(await renderedAgainBy(() => press('Item 1', 'checkbox'))).toEqual([
    'Item 1',
  ]);
  expect(await renderedAgainBy(() => settle(1000))).toEqual([]);
  expect(await renderedAgainBy(() => submit('New'))).toEqual([]);
  expect(SwipeToDelete).toHaveBeenCalled();
  expect(await renderedAgainBy(() => deleteByScreenReader('Item 2'))).toEqual(
    [],
  );
  expect(shown().slice(0, 3)).toEqual(['New', 'Item 0', 'Item 3']);
  expect(screen.getByText('1/2000')).toBeOnTheScreen();
  const reads = await Promise.all(query.mock.results.map(({value}) => value));
  expect(Math.max(...reads.map(rows => rows.length))).toBe(1);
});

test('read-only shows the items and no way to change them', async () => {
  await endTrial(await show(1));
  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
  expect(row('Item 0')).toBeDisabled();
  expect(row('Item 0').props.accessibilityActions).toBeUndefined();
  expect(SwipeToDelete.mock.lastCall[0].isEnabled).toBe(false);
  expect(screen.queryByLabelText('Add item')).toBeNull();
  expect(screen.queryByLabelText('List menu')).toBeNull();
});

test('leaving with a half-typed item asks first', async () => {
  await show(0);
  fireEvent.changeText(field(), 'Mil');
  await press('Back');
  expect(screen.getByText("Your item hasn't been added.")).toBeOnTheScreen();
  await press('Cancel');
  expect(field()).toHaveDisplayValue('Mil');
  await press('Back');
  await press('Discard');
  expect(screen.getByLabelText('New list')).toBeOnTheScreen();
});

test('leaving waits for items on their way, and asks only if they fail', async () => {
  const {sqlite} = await show(0);
  sqlite.pragma('query_only = 1');
  submit('Milk');
  submit('Eggs');
  await press('Back');
  expect(screen.getByText("2 items haven't been added.")).toBeOnTheScreen();
  await press('Cancel');

  sqlite.pragma('query_only = 0');
  await press('Retry');
  fireEvent(field(), 'submitEditing');
  await press('Back');
  expect(screen.getByLabelText('Shopping, 0 of 2 done')).toBeOnTheScreen();
});

test('deleting the list asks nothing about a half-typed item', async () => {
  await show(1);
  fireEvent.changeText(field(), 'Mil');
  await press('List menu');
  await press('Delete');
  await press('Delete');
  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('a half-typed item outlasts the trial', async () => {
  const database = await show(0);
  fireEvent.changeText(field(), 'Mil');
  await endTrial(database);
  expect(field()).toHaveDisplayValue('Mil');
  expect(screen.getByRole('button', {name: 'Add'})).toBeDisabled();
});

test('scrolling the items puts the keyboard away', async () => {
  await show(20);
  KeyboardController.dismiss.mockClear();
  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'scrollBeginDrag');
  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});

test('items that an import has added show once everything is read again', async () => {
  const {sqlite, store} = await show(1);
  sqlite.exec(
    "INSERT INTO checklist_items (id, checklist_id, text, position) SELECT 'new', id, 'Imported', 1 FROM checklists",
  );
  await act(async () => store.dispatch(readAllAgain()));
  await settle();
  expect(shown()).toEqual(['Item 0', 'Imported']);
});
