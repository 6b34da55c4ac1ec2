import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {changeAppState} from '../../../test/fakes/appState';
import {notifications, resetNotifications} from '../../../test/fakes/notifee';
import {resetSpeaker, speaker} from '../../../test/fakes/sound';
import {renderWithStore} from '../../../test/renderWithStore';
import {openTestDatabase} from '../../../test/testDatabase';
import {useTimerWatch} from '../../hooks/focus/useTimerWatch';
import FocusScreen from './FocusScreen';

const isAndroid = Platform.OS === 'android';
let sqlite;

const Watched = () => {
  useTimerWatch();
  return (
    <NavigationContainer>
      <FocusScreen />
    </NavigationContainer>
  );
};

const wait = seconds =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const press = async name => {
  fireEvent.press(screen.getByText(name));
  await wait(0.1);
};
const moveTo = state => act(async () => changeAppState(state));
const chimes = () =>
  speaker.played.length + notifications.shown.filter(each => each.sound).length;
const sessions = () => sqlite.prepare('SELECT * FROM focus_sessions').all();

const startMinute = async (chimeOn = 1) => {
  const database = await openTestDatabase();
  ({sqlite} = database);
  jest.setSystemTime(database.clock.time + 250);
  Object.defineProperty(database.clock, 'time', {get: () => Date.now()});
  sqlite.exec(`UPDATE settings SET focus_min = 1, chime_on = ${chimeOn}`);
  await renderWithStore(<Watched />, database);
  await wait(0.1);
  await press('Start');
};

jest.useFakeTimers();

beforeEach(() => {
  resetNotifications();
  resetSpeaker();
});

test('in the background the notification chimes at the end, and nothing does on return', async () => {
  await startMinute();
  await moveTo('background');
  await wait(59.8);
  expect(chimes()).toBe(0);
  await wait(600);
  await moveTo('active');
  await wait(1);
  expect(notifications.shown).toMatchObject([
    {body: 'Time for a short break.', sound: isAndroid ? 'chime' : 'chime.wav'},
  ]);
  expect(chimes()).toBe(1);
  expect(sessions()).toHaveLength(1);
  expect(screen.getByText('05:00')).toBeOnTheScreen();
});

test("in the foreground the app chimes once, over the user's music", async () => {
  await startMinute();
  await wait(30);
  expect(screen.getByText('00:30')).toBeOnTheScreen();
  await wait(40);
  expect(notifications.shown).toEqual([]);
  expect(speaker.played).toMatchObject([{stopsMusic: false}]);
  expect(speaker.loaded.size).toBe(0);
});

test.each([
  [10, 59],
  [58, 70],
  [58, 59],
  [59.8, 61],
])('away from %s s to %s s: one session, one chime', async (leave, back) => {
  await startMinute();
  await wait(leave);
  await moveTo('background');
  await wait(back - leave);
  await moveTo('active');
  await wait(10);
  expect([sessions().length, chimes()]).toEqual([1, 1]);
});

test.each(['Pause', 'Skip', 'Reset'])('%s cancels the alert', async name => {
  await startMinute();
  expect(notifications.waiting.size).toBe(1);
  await press(name);
  expect(notifications.waiting.size).toBe(0);
});

test('with the chime off the notification is silent', async () => {
  await startMinute(0);
  await wait(62);
  expect([notifications.shown.length, chimes()]).toEqual([1, 0]);
});

test('denied: one prompt, one hint, and a chime in the foreground', async () => {
  notifications.willAllow = false;
  await startMinute();
  expect(screen.getByText(/^Background alerts are off/)).toBeOnTheScreen();
  await press('Got it');
  await wait(61);
  await press('Start');
  expect(screen.queryByText(/^Background alerts/)).toBeNull();
  expect([notifications.prompts, chimes()]).toEqual([1, 1]);
});

test('a failed save is reported, chimes once and is retried', async () => {
  await startMinute();
  sqlite.pragma('query_only = ON');
  await wait(61);
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('00:00')).toBeOnTheScreen();
  sqlite.pragma('query_only = OFF');
  await wait(20);
  expect([sessions().length, chimes()]).toEqual([1, 1]);
});

if (isAndroid) {
  test('without exact alarms an inexact alert is set, a hint leads to the setting, and it never chimes late', async () => {
    notifications.allowsExactAlarms = false;
    await startMinute();
    expect(notifications.waiting.size).toBe(1);
    await press('Open settings');
    expect(notifications.openedSettings).toEqual(['alarms']);
    // Android runs no JavaScript timers in the background.
    await moveTo('background');
    jest.setSystemTime(Date.now() + 90_000);
    await moveTo('active');
    await wait(300);
    expect([sessions().length, chimes()]).toEqual([1, 0]);
  });
}
