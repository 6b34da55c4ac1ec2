import {fireEvent, render, screen} from '@testing-library/react-native';
import App from '../App';
import {openDatabase} from '../src/native/database';

// No page is opened here; the web view has tests of its own.
jest.mock('react-native-webview', () => ({}));
jest.useFakeTimers();

test('the app explains a database that it cannot open, and starts on Retry', async () => {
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
});
