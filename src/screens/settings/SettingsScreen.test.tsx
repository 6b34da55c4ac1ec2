import {readFileSync} from 'node:fs';
import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import AsyncStorage, {storedFlags} from '../../../test/fakes/asyncStorage';
import {filePicker} from '../../../test/fakes/picker';
import {shareSheet} from '../../../test/fakes/share';
import released from '../../../test/releases/1.0.0.json';
import {renderWithStore} from '../../../test/renderWithStore';
import {openTestDatabase} from '../../../test/testDatabase';
import {readTheme} from '../../services/settings/ThemeService';
import {SAVE_FAILED_MESSAGE} from '../../services/write';
import SettingsScreen from './SettingsScreen';
import SubscriptionScreen from './SubscriptionScreen';

const press = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, {name}));
    // The store tells screens of a finished call on the next frame.
    await jest.advanceTimersByTimeAsync(100);
  });
const toasts = store => store.getState().toasts.map(toast => toast.message);

const renderExpired = async (Screen, conditions = {}) => {
  const database = await openTestDatabase();
  database.clock.time += 8 * 86_400_000;
  database.context.billing.conditions = conditions;
  return renderWithStore(
    <NavigationContainer>
      <Screen />
    </NavigationContainer>,
    database,
  );
};

jest.useFakeTimers();
beforeEach(() => Object.assign(shareSheet, {outcome: 'shared', offers: []}));

test('a theme is stored in both places, unless saving fails', async () => {
  const {context, sqlite, store} = await renderExpired(SettingsScreen);
  await press('Dark', 'radio');
  sqlite.pragma('query_only = ON');
  await press('Light', 'radio');

  expect(toasts(store)).toEqual([SAVE_FAILED_MESSAGE]);
  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
  expect(await readTheme(context)).toBe('dark');
  expect(storedFlags.get('theme')).toBe('dark');
});

test('a theme applies although its flag cannot be written', async () => {
  const {context, store} = await renderExpired(SettingsScreen);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  await press('Dark', 'radio');
  expect(toasts(store)).toEqual([]);
  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
  expect(await readTheme(context)).toBe('dark');
});

test('the Export row tells of the last export that a receiver took', async () => {
  await renderExpired(SettingsScreen);
  shareSheet.outcome = 'cancelled';
  await press('Export all data');
  expect(screen.getByText(/^No export yet/)).toBeOnTheScreen();
  shareSheet.outcome = 'shared';
  await press('Export all data');
  expect(screen.getByText(/^Last export: .*\d:\d\d/)).toBeOnTheScreen();
});

test('Import data asks first, and then shows what came in', async () => {
  const {sqlite, store} = await renderWithStore(
    <NavigationContainer>
      <SettingsScreen />
    </NavigationContainer>,
  );
  const countBoards = () =>
    sqlite.prepare('SELECT count(*) FROM boards').pluck().get();
  const choose = content => {
    filePicker.files = [{name: 'export.json', content}];
    return press('Import data');
  };

  await choose(JSON.stringify(released).slice(0, 500));
  expect(screen.getByText(/cut off/)).toBeOnTheScreen();
  await press('OK');
  await choose(JSON.stringify(released));
  expect(screen.getByText(/^This file holds 2 boards/)).toBeOnTheScreen();
  await press('Cancel');
  expect(countBoards()).toBe(0);

  await choose(JSON.stringify(released));
  await press('Import');
  expect(countBoards()).toBe(2);
  expect(toasts(store)).toEqual([expect.stringMatching(/^Imported 2 boards/)]);
  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
  expect(storedFlags.get('theme')).toBe('dark');
  expect(screen.getByText(/^Focus 30 min/)).toBeOnTheScreen();
});

test('in read-only mode Import data is off', async () => {
  await renderExpired(SettingsScreen);
  expect(await screen.findByText('Off in read-only mode')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Import data'})).toBeNull();
});

test('a double tap on Export opens one sheet, and closing it is no error', async () => {
  const {store} = await renderExpired(SettingsScreen);
  shareSheet.outcome = 'cancelled';
  const row = screen.getByRole('button', {name: 'Export all data'});
  await act(async () => [fireEvent.press(row), fireEvent.press(row)]);

  expect(shareSheet.offers).toHaveLength(1);
  expect(JSON.parse(readFileSync(shareSheet.offers[0].path)).format).toBe(1);
  expect(toasts(store)).toEqual([]);
});

test('a failed export says so, and can be tried again', async () => {
  const {store} = await renderExpired(SettingsScreen);
  shareSheet.outcome = 'unavailable';
  await press('Export all data');
  expect(toasts(store)).toEqual([expect.stringMatching("Couldn't export")]);
  shareSheet.outcome = 'shared';
  await press('Export all data');
  expect(shareSheet.offers).toHaveLength(1);
});

test('a cancelled purchase says nothing, and the next buys the chosen plan', async () => {
  const {context, store} = await renderExpired(SubscriptionScreen, {
    refusal: 'cancelled',
  });
  await screen.findByText('Yearly');
  await press(/Yearly/, 'radio');
  await press('Subscribe');
  expect(toasts(store)).toEqual([]);
  expect(screen.getByText('Expired')).toBeOnTheScreen();

  context.billing.conditions = {};
  await press('Subscribe');
  expect(screen.getByText('Active · 366 days left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
});

test('a store out of reach is explained, and Retry gets the plans', async () => {
  const {context, store} = await renderExpired(SubscriptionScreen, {
    isUnreachable: true,
  });
  await screen.findByText(/^Couldn't get the plans/);
  await press('Restore');
  expect(toasts(store)).toEqual([expect.stringMatching("Couldn't reach")]);

  context.billing.conditions = {};
  await press('Retry');
  expect(await screen.findByText('$2.99 a month')).toBeOnTheScreen();
});

test('in read-only mode the timer defaults are plain text, not a dimmed button', async () => {
  await renderExpired(SettingsScreen);
  await screen.findByText('Focus 25 min · Breaks 5 and 15 min');
  expect(screen.queryByRole('button', {name: 'Timer defaults'})).toBeNull();
});

test('a double tap on Restore purchases asks the store once', async () => {
  const {context} = await renderExpired(SettingsScreen);
  const restore = jest.spyOn(context.billing, 'restore');
  const row = screen.getByRole('button', {name: 'Restore purchases'});
  await act(async () => [fireEvent.press(row), fireEvent.press(row)]);
  expect(restore).toHaveBeenCalledTimes(1);
});

test("the store's latest answer replaces the one that it contradicts", async () => {
  const {store} = await renderExpired(SubscriptionScreen);
  await screen.findByText('Yearly');
  await press('Restore');
  expect(toasts(store)).toEqual(['No active subscription was found.']);
  await press('Subscribe');
  expect(toasts(store)).toEqual(['Your subscription is active.']);
  await press('Restore');
  expect(toasts(store)).toEqual(['Your subscription is restored.']);
});
