import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import {Platform, Switch} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {changeAppState} from '../../../test/fakes/appState';
import {phoneClock, resetPhoneClock} from '../../../test/fakes/localize';
import {notifications, resetNotifications} from '../../../test/fakes/notifee';
import {resetSpeaker, speaker} from '../../../test/fakes/sound';
import {renderWithStore} from '../../../test/renderWithStore';
import {openTestDatabase} from '../../../test/testDatabase';
import {OutsideArea} from '../../components/Backdrop';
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
  resetPhoneClock();
  trigger.mockClear();
});

test('in the background the notification chimes at the end, and nothing does on return', async () => {
  notifications.allowsExactAlarms = true;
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
  notifications.allowsExactAlarms = true;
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
  await moveTo('background');
  await wait(200);
  expect([notifications.shown.length, chimes()]).toEqual([1, 0]);
});

test.each([
  ['on a silenced phone', true, 1],
  ['with the chime off', false, 0],
])(
  '%s a phase ends with a toast and a haptic',
  async (_, isSilenced, chimeOn) => {
    speaker.isSilenced = isSilenced;
    await startMinute(chimeOn);
    await wait(61);
    expect(
      screen.getByText('Focus finished. Time for a short break.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
    await wait(200);
    expect(trigger.mock.calls).toEqual([
      ['notificationSuccess', {ignoreAndroidSystemSettings: true}],
    ]);
    expect([notifications.shown.length, chimes()]).toEqual([0, 0]);
    await press('Skip');
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  },
);

test('with the clock put back an hour, the phase and its alert take no longer than its length', async () => {
  await startMinute();
  await moveTo('background');
  jest.setSystemTime(Date.now() - 3_600_000);
  await moveTo('active');
  await wait(0.1);
  expect(screen.getByText('01:00')).toBeOnTheScreen();
  const [{at}] = notifications.waiting.values();
  expect(at - Date.now()).toBeLessThan(61_000 + notifications.inexactDelayMs);
  await wait(30);
  expect(screen.getByText('00:30')).toBeOnTheScreen();
  await wait(31);
  expect([sessions().length, chimes()]).toEqual([1, 1]);
});

test("after a flight, today's sessions follow the phone's new zone and its 24 hours", async () => {
  const comeBackTo = async settings => {
    await moveTo('background');
    Object.assign(phoneClock, settings);
    await moveTo('active');
    await wait(0.1);
  };
  // The session runs from 9:00 to 9:01 UTC.
  phoneClock.timeZone = 'Asia/Tokyo';
  await startMinute();
  await wait(61);
  expect(screen.getByText('6:00 PM – 6:01 PM')).toBeOnTheScreen();
  await comeBackTo({timeZone: 'Asia/Kolkata', is24Hour: true});
  expect(screen.getByText('14:30 – 14:31')).toBeOnTheScreen();

  // Two hours on it is the same date in Honolulu, where the session was yesterday's.
  jest.setSystemTime(Date.now() + 7_200_000);
  await comeBackTo({timeZone: 'Pacific/Honolulu'});
  expect(screen.getByText('0 focus sessions · 0 min')).toBeOnTheScreen();
});

test('closing Timer settings asks first only if something was changed', async () => {
  const pressButton = async name => {
    fireEvent.press(screen.getByRole('button', {name}));
    await wait(0.1);
  };
  await startMinute();
  await pressButton('Timer settings');
  fireEvent.changeText(screen.getByLabelText('Focus, minutes'), '1');
  await pressButton('Close');
  await pressButton('Timer settings');
  fireEvent(screen.getByLabelText('Chime'), 'valueChange', false);
  await pressButton('Close');
  await pressButton('Cancel');
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.queryByText('Timer settings')).toBeNull();
  expect(sqlite.prepare('SELECT chime_on FROM settings').pluck().get()).toBe(1);
});

// Nothing is laid out in Jest, so the sheet never opens by itself, as in the fault.
test('a sheet that does not slide in is told to, and its backdrop closes it', async () => {
  await startMinute();
  fireEvent.press(screen.getByRole('button', {name: 'Timer settings'}));
  await wait(0.1);
  const sheet = screen.UNSAFE_getByType(BottomSheet.type).props.ref.current;
  const snapToIndex = jest.spyOn(sheet, 'snapToIndex');
  await wait(1);
  expect(snapToIndex).toHaveBeenCalledWith(0);

  fireEvent.press(screen.UNSAFE_getAllByType(OutsideArea)[0]);
  expect(screen.queryByText('Timer settings')).toBeNull();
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
  test('a row leads to the setting for as long as exact alarms are denied', async () => {
    const row = /^Alerts may come late/;
    await startMinute();
    for (const isAllowed of [false, true]) {
      await press(row);
      await moveTo('background');
      notifications.allowsExactAlarms = isAllowed;
      await moveTo('active');
      await wait(0.1);
    }
    expect(notifications.openedSettings).toEqual(['alarms', 'alarms']);
    expect(screen.queryByText(row)).toBeNull();
    const [{at}] = notifications.waiting.values();
    expect(at - Date.now()).toBeLessThan(60_000);
  });

  test('without exact alarms an inexact alert is set, and it never chimes late', async () => {
    await startMinute();
    expect(notifications.waiting.size).toBe(1);
    // Android runs no JavaScript timers in the background.
    await moveTo('background');
    jest.setSystemTime(Date.now() + 90_000);
    await moveTo('active');
    await wait(300);
    expect([sessions().length, chimes()]).toEqual([1, 0]);
  });
}
