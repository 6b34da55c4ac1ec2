import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';
import App from '../App';
import {openDatabase} from '../src/native/database';
import {readPageHtml} from '../src/services/notebooks/PageContentService';
import {shareSheet} from './fakes/share';
import {pass, startPage} from './playEditorPage';

jest.mock('react-native-webview', () => require('./fakes/webView'));
jest.useFakeTimers();
// draggable-flatlist passes dependency lists, of which reanimated warns.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const settle = () => pass(500);
const press = async name => {
  fireEvent.press(screen.getAllByRole('button', {name})[0]);
  await settle();
};
const create = async (opener, name) => {
  await press(opener);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await settle();
};
const openTab = async name => {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
};

// One test, as the app keeps one store for as long as its process lives.
test('the app starts on Retry after a database it cannot open, and each tab does its job', async () => {
  const db = await openDatabase();
  await db.query('PRAGMA user_version = 999');
  render(<App />);
  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();

  await db.query('PRAGMA user_version = 0');
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  fireEvent.press(await screen.findByLabelText('Notebooks'));
  fireEvent.press(await screen.findByLabelText('New notebook'));
  fireEvent.changeText(screen.getByLabelText('Name'), ' Garden ');
  fireEvent.press(screen.getByRole('button', {name: 'Create'}));

  expect(await screen.findByLabelText('Back')).toBeOnTheScreen();
  expect(await db.query('SELECT id, name FROM notebooks')).toEqual([
    {id: expect.stringMatching(/^[0-9a-f-]{36}$/), name: 'Garden'},
  ]);
  await settle();
  await press('Add page');
  const page = await startPage();
  page.retitle('Beds');
  page.write('Sow <strong>beans</strong>');
  await press('Back');
  const [{id: pageId}] = await db.query('SELECT id FROM pages');
  expect(await readPageHtml({db}, pageId)).toBe(
    '<p>Sow <strong>beans</strong></p>',
  );
  expect(await screen.findByText(/ · Sow beans$/)).toBeOnTheScreen();
  await press('Back');

  await openTab('Boards');
  await create('New board', 'Kitchen');
  expect(screen.getByText('In Progress')).toBeOnTheScreen();
  await press('Back');

  await openTab('Lists');
  await create('New list', 'Shopping');
  fireEvent.changeText(screen.getByLabelText('Add item'), 'Milk');
  await press('Add');
  fireEvent.press(screen.getByRole('checkbox', {name: 'Milk'}));
  await settle();
  expect(screen.getByRole('checkbox', {name: 'Milk'})).toBeChecked();
  await press('Back');

  await openTab('Focus');
  await press('Start');
  await pass(25 * 60_000);
  expect(await db.query('SELECT id FROM focus_sessions')).toHaveLength(1);

  await openTab('Settings');
  await press(/Export all data/);
  await waitFor(() => expect(shareSheet.offers).toHaveLength(1));
  const exported = readFileSync(shareSheet.offers[0].path, 'utf8');
  for (const name of ['Garden', 'Beds', 'beans', 'Kitchen', 'Milk']) {
    expect(exported).toContain(name);
  }
});
