import {openTestDatabase} from '../../../test/testDatabase';
import {READ_ONLY_MESSAGE} from '../write';
import {placeInCycle, remainingMs} from './timerRules';
import {commandTimer, completeDuePhase, readTimer} from './TimerService';
import {readTimerSettings, saveTimerSettings} from './TimerSettingsService';

const MINUTE = 60_000;
let context, clock, sqlite;

beforeEach(async () => {
  ({context, clock, sqlite} = await openTestDatabase());
});

const sessions = () => sqlite.prepare('SELECT * FROM focus_sessions').all();
const change = async edits =>
  saveTimerSettings(context, {...(await readTimerSettings(context)), ...edits});

/** Commands, and minutes to wait between them. Resolves to the phase then shown. */
const run = async (...steps) => {
  for (const step of steps) {
    if (typeof step === 'number') {
      clock.time += step * MINUTE;
      await completeDuePhase(context);
    } else {
      await commandTimer(context, step);
    }
  }
  return (await readTimer(context)).phase;
};

test('complete 2, skip 2, complete 2: the long break follows the fourth completed', async () => {
  const proposed = [];
  for (const end of [25, 25, 'skip', 'skip', 25, 25, 25]) {
    proposed.push(await run('start', end));
    await run('skip');
  }
  expect(proposed).toEqual([
    ...Array(5).fill('short_break'),
    'long_break',
    'short_break',
  ]);
});

test('a cadence lowered below the count gives a long break next', async () => {
  await run('start', 25, 'skip', 'start', 25, 'skip');
  await change({longBreakEvery: 2});
  expect(await run('start', 25)).toBe('long_break');
});

test('an early event completes nothing, and three at once record one session', async () => {
  expect(await run('start', 24.999)).toBe('focus');
  clock.time += 10 * MINUTE;
  await Promise.all([1, 2, 3].map(() => completeDuePhase(context)));
  expect(sessions()).toMatchObject([
    {completed: 1, ended_at: '2027-03-01T09:25:00.000Z'},
  ]);
});

test('pauses and changed settings leave the session as it was planned', async () => {
  await run('start', 10, 'pause', 60);
  await change({focusMin: 5});
  expect(await run('start', 14)).toBe('focus');
  expect(await run(1)).toBe('short_break');
  expect(sessions()).toMatchObject([
    {planned_minutes: 25, started_at: '2027-03-01T09:00:00.000Z'},
  ]);
});

test.each(['skip', 'reset'])(
  '%s records only more than a minute of running',
  async command => {
    await run('start', 1, 'pause', 30, command);
    expect(sessions()).toEqual([]);
    await run('start', 1.01, command);
    expect(sessions()).toMatchObject([{completed: 0}]);
  },
);

test('a Skip that arrives after the end completes the phase and keeps the break', async () => {
  await run('start');
  clock.time += 25 * MINUTE;
  expect(await run('skip')).toBe('short_break');
  expect(sessions()).toMatchObject([{completed: 1}]);
});

test('once access lapses the running phase is recorded and no new one starts', async () => {
  await run('start', 8 * 24 * 60);
  expect(sessions()).toMatchObject([{completed: 1}]);
  await expect(run('start')).rejects.toThrow(READ_ONLY_MESSAGE);
});

test.each([
  ...['', ' ', '0', '91', '1.5', '1,5', '-5', '1e1', '0x10', 2.5].map(value => [
    'focusMin',
    value,
    '1 to 90',
  ]),
  ['shortBreakMin', 61, '1 to 60'],
  ['longBreakMin', 0, '1 to 60'],
  ['longBreakEvery', 1, '2 to 12'],
  ['longBreakEvery', 13, '2 to 12'],
])(
  '%s of %j gets a message and changes nothing',
  async (name, value, range) => {
    const before = await readTimerSettings(context);
    await expect(change({chimeOn: false, [name]: value})).rejects.toThrow(
      `Enter a whole number from ${range}.`,
    );
    expect(await readTimerSettings(context)).toEqual(before);
  },
);

test.each([90, ' 90 ', '090', '９０', '٩٠', '۹۰'])(
  '%j is 90',
  async focusMin => {
    await change({focusMin});
    expect(await readTimerSettings(context)).toMatchObject({focusMin: 90});
  },
);

test('with the clock put back an hour, no more than the phase is ever left', async () => {
  const minutesLeft = async () =>
    remainingMs(
      await readTimer(context),
      await readTimerSettings(context),
      clock.time,
    ) / MINUTE;
  await run('start');
  clock.time -= 60 * MINUTE;
  expect(await minutesLeft()).toBe(25);
  await run(0, 10);
  expect(await minutesLeft()).toBe(15);
  await run('pause', -60, 'start');
  expect(await minutesLeft()).toBe(15);
});

test('the place in the cycle counts finished sessions only', async () => {
  const places = [];
  for (const steps of [
    [],
    ['skip'],
    ['skip'],
    ...Array(4)
      .fill([['start', 25], ['skip']])
      .flat(),
  ]) {
    await run(...steps);
    places.push(
      placeInCycle(await readTimer(context), await readTimerSettings(context)),
    );
  }
  expect(places).toEqual([1, 0, 1, 1, 2, 2, 3, 3, 4, 4, 1]);
});
