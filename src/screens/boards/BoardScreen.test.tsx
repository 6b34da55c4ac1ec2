import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {changeAppState} from '../../../test/fakes/appState';
import {DateTimePickerAndroid} from '../../../test/fakes/datePicker';
import {phoneClock, resetPhoneClock} from '../../../test/fakes/localize';
import {renderWithStore} from '../../../test/renderWithStore';
import {openTestDatabase} from '../../../test/testDatabase';
import {createBoard, readBoard} from '../../services/boards/BoardService';
import {addCard, readCard} from '../../services/boards/CardService';
import {addTag} from '../../services/boards/TagService';
import * as dueDates from '../../utils/dueDates';
import BoardScreen from './BoardScreen';
import CardScreen from './CardScreen';

const Stack = createNativeStackNavigator();
const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

const openBoard = async (prepare = async _database => {}) => {
  const database = await openTestDatabase();
  const {context} = database;
  const boardId = await createBoard(context, 'Home');
  const {columns} = await readBoard(context, boardId);
  const cardId = await addCard(context, columns[0].id, 'Paint');
  await addCard(context, columns[0].id, 'Sand');
  await prepare(database);
  await renderWithStore(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen
          name="Board"
          component={BoardScreen}
          initialParams={{boardId}}
        />
        <Stack.Screen name="Card" component={CardScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    database,
  );
  await settle();
  return {...database, cardId};
};

const step = actionName => {
  fireEvent(screen.getByLabelText('Paint'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  return settle();
};
const press = name => {
  fireEvent.press(screen.getByRole('button', {name}));
  return settle();
};
const titles = () =>
  screen.getAllByText(/^(Paint|Sand)$/).map(text => text.props.children);

beforeEach(() => {
  jest.useFakeTimers();
  resetPhoneClock();
});

test('a screen reader moves a card, and a failed write puts it back', async () => {
  const {context, cardId} = await openBoard();
  await step('down');
  expect(titles()).toEqual(['Sand', 'Paint']);

  jest.spyOn(context.db, 'transact').mockRejectedValueOnce(new Error('full'));
  await step('up');
  expect(titles()).toEqual(['Sand', 'Paint']);
  expect(screen.getByText(/Couldn't save/)).toBeTruthy();

  await step('right');
  expect((await readCard(context, cardId)).columnName).toBe('In Progress');
});

test('going to the background saves a card at once', async () => {
  const {context, cardId} = await openBoard();
  await press('Paint');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Two coats');
  await act(async () => changeAppState('background'));
  await settle(0);
  expect((await readCard(context, cardId)).description).toBe('Two coats');
});

test("the phone's picker sets a local day, and Clear removes it", async () => {
  const {context, cardId} = await openBoard();
  await press('Paint');
  fireEvent.press(screen.getByLabelText('Due date: None'));
  await settle();
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('calendar').props;
  await act(async () =>
    picker.onValueChange({}, new Date(2027, 11, 11, 23, 30)),
  );
  await settle();
  expect((await readCard(context, cardId)).dueDate).toBe('2027-12-11');

  fireEvent.press(screen.getByText('Clear'));
  await settle();
  expect((await readCard(context, cardId)).dueDate).toBeNull();
});

test('a move draws no other tile again', async () => {
  // Only Sand has a date, so each drawing of its tile formats one.
  const format = jest.spyOn(dueDates, 'formatDueDate');
  await openBoard(async ({sqlite}) =>
    sqlite.exec(
      "UPDATE cards SET due_date = '2027-03-09' WHERE title = 'Sand'",
    ),
  );
  expect(format).toHaveBeenCalled();
  format.mockClear();
  await step('down');
  await step('right');
  expect(titles()).toEqual(['Sand', 'Paint']);
  expect(format).not.toHaveBeenCalled();
});

test('deleting a card returns to its board, however soon it is read as gone', async () => {
  await openBoard();
  await press('Paint');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Unsent');
  await press('Delete card');
  await press('Delete');
  expect(titles()).toEqual(['Sand']);
});

test('leaving a card names what would be lost, and saves the rest', async () => {
  const {context, cardId} = await openBoard();
  await press('Paint');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Paint \r\n\r\ngate');
  fireEvent.changeText(screen.getByLabelText('Description'), 'x'.repeat(5001));
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Unsent');
  await press('Back');
  expect(
    screen.getByText(
      "The description isn't saved. Your comment hasn't been added.",
    ),
  ).toBeOnTheScreen();
  await press('Discard');
  expect(screen.getByLabelText('Paint gate')).toBeOnTheScreen();
  expect(await readCard(context, cardId)).toMatchObject({
    description: '',
    comments: [],
  });
});

test("in read-only mode a card's text can be selected", async () => {
  await openBoard(async ({sqlite}) =>
    sqlite.exec(`UPDATE cards SET description = 'Two coats';
      UPDATE entitlement SET trial_started_at = '2020-01-01T00:00:00.000Z'`),
  );
  await act(async () => changeAppState('active'));
  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
  await press('Paint');
  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
  expect(screen.getByText('Paint')).toHaveProp('selectable', true);
  expect(screen.getByText('Two coats')).toHaveProp('selectable', true);
});

test('deleting a column says where its cards go', async () => {
  await openBoard();
  await step('right');
  await press('Options for In Progress');
  await press('Delete');
  expect(screen.getByText('Its card will move to “To Do”.')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.queryByText('In Progress')).toBeNull();
  expect(titles()).toEqual(['Sand', 'Paint']);
});

test.each([
  ['erased', ''],
  ['overfilled', 'Buy' + 'x'.repeat(900)],
])(
  'a title that is %s after a pause, then discarded, is stored whole',
  async (_, last) => {
    const {context, cardId} = await openBoard();
    await press('Paint');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Buy paint');
    fireEvent(screen.getByLabelText('Title'), 'blur');
    for (const text of ['Buy', last]) {
      fireEvent.changeText(screen.getByLabelText('Title'), text);
      await settle(1500);
    }
    expect((await readCard(context, cardId)).title).toBe('Buy paint');
    await press('Back');
    await press('Discard');
    expect(screen.getByLabelText('Buy paint')).toBeOnTheScreen();
  },
);

test('what was cut from a description stays cut when a later edit is discarded', async () => {
  const {context, cardId} = await openBoard(async ({sqlite}) =>
    sqlite.exec("UPDATE cards SET description = 'Keep this. Old part.'"),
  );
  await press('Paint');
  const field = screen.getByLabelText('Description');
  fireEvent.changeText(field, 'Keep this.');
  fireEvent(field, 'blur');
  await act(async () => changeAppState('background'));
  await act(async () => changeAppState('active'));
  expect((await readCard(context, cardId)).description).toBe('Keep this.');
  fireEvent.changeText(field, 'Keep this.' + 'x'.repeat(5000));
  await press('Back');
  await press('Discard');
  expect((await readCard(context, cardId)).description).toBe('Keep this.');
});

test('a description typed without a pause is never more than 3 seconds ahead of what is stored', async () => {
  const {context, cardId} = await openBoard();
  await press('Paint');
  for (let keys = 1; keys <= 44; keys += 1) {
    fireEvent.changeText(
      screen.getByLabelText('Description'),
      'x'.repeat(keys),
    );
    await settle(250);
    const {description} = await readCard(context, cardId);
    expect((keys - description.length) * 250).toBeLessThanOrEqual(3000);
  }
});

test('opening Due date and closing it sets no date', async () => {
  const {context, cardId} = await openBoard();
  await press('Paint');
  await press('Due date: None');
  await (Platform.OS === 'android'
    ? act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss())
    : press('Due date: None'));
  expect((await readCard(context, cardId)).dueDate).toBeNull();
});

if (Platform.OS === 'ios') {
  test('Today sets the day that the calendar opens on', async () => {
    jest.setSystemTime(new Date(2027, 2, 1, 12));
    const {context, cardId} = await openBoard();
    await press('Paint');
    await press('Due date: None');
    await press('Today');
    expect((await readCard(context, cardId)).dueDate).toBe('2027-03-01');
  });
}

test("after a flight a card is overdue by the phone's new day", async () => {
  jest.setSystemTime(new Date('2027-03-01T20:00Z'));
  phoneClock.timeZone = 'America/Los_Angeles';
  await openBoard(async ({sqlite}) =>
    sqlite.exec("UPDATE cards SET due_date = '2027-03-01'"),
  );
  expect(screen.getByLabelText('Paint, due Mar 1')).toBeOnTheScreen();
  await act(async () => changeAppState('background'));
  phoneClock.timeZone = 'Pacific/Auckland';
  await act(async () => changeAppState('active'));
  expect(screen.getByLabelText('Paint, overdue Mar 1')).toBeOnTheScreen();
});

test("a card's column is a menu that moves it to the end of another", async () => {
  const {context, cardId} = await openBoard();
  for (const title of ['Sand', 'Paint']) {
    await press(title);
    await press('To Do');
    await press('Done');
    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
    await press('Back');
  }
  const {boardId} = await readCard(context, cardId);
  const {columns} = await readBoard(context, boardId);
  expect(columns.map(({cards}) => cards.map(card => card.title))).toEqual([
    [],
    [],
    ['Sand', 'Paint'],
  ]);
});

test('a tag is renamed, recoloured and deleted from the picker', async () => {
  const {context, cardId} = await openBoard();
  await addTag(context, cardId, {name: 'Urgnet', color: 'slate'});
  await addTag(context, cardId, {name: 'Later', color: 'sand'});
  await press('Paint');
  await press(/^Tags:/);
  await press('Options for Urgnet');
  await press('Rename or recolour');
  fireEvent.changeText(screen.getByLabelText('Name'), 'LATER');
  await press('Save');
  expect(screen.getByText(/already has a tag of that name/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Urgent');
  fireEvent.press(screen.getByLabelText('Rose'));
  await press('Save');

  await press('Options for Later');
  await press('Delete');
  await press('Delete');
  const {boardTags, tagIds} = await readCard(context, cardId);
  expect(boardTags).toEqual([{id: tagIds[0], name: 'Urgent', color: 'rose'}]);
  expect(tagIds).toHaveLength(1);
});
