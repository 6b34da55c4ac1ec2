import {openTestDatabase} from '../../../test/testDatabase';
import {
  NEWEST_DAY,
  readHistoryPage,
  readWeek,
  sessionInsert,
} from './SessionService';

const record = (context, sessions) =>
  context.db.transact(
    sessions.map(({at, ...fields}) =>
      sessionInsert({
        id: context.newId(),
        phase: 'focus',
        plannedMinutes: 25,
        startedAt: new Date(at - 25 * 60_000).toISOString(),
        endedAt: at.toISOString(),
        completed: true,
        ...fields,
      }),
    ),
  );

test('the week counts completed focus only, on the day it ended, with empty days', async () => {
  const {context} = await openTestDatabase();
  await record(context, [
    {at: new Date(2027, 2, 1, 0, 10)},
    {at: new Date(2027, 2, 1, 9), completed: false},
    {at: new Date(2027, 2, 1, 10), phase: 'short_break'},
    {at: new Date(2027, 1, 23, 0, 0)},
    {at: new Date(2027, 1, 22, 23, 59)},
  ]);
  const week = await readWeek(context, '2027-03-01');
  expect(week.map(day => day.focusMinutes)).toEqual([25, 0, 0, 0, 0, 0, 25]);
});

test('ten years come in small pages of whole days, each day once', async () => {
  const {context} = await openTestDatabase();
  await record(
    context,
    Array.from({length: 3650 * 7}, (_, index) => ({
      at: new Date(2017, 0, 1 + Math.floor(index / 7), 9 + (index % 7)),
    })),
  );
  const days = [];
  for (let next = NEWEST_DAY; next;) {
    const page = await readHistoryPage(context, next);
    expect(page.days.length).toBeLessThan(10);
    days.push(...page.days);
    next = page.earlierDay;
  }
  expect(days.map(day => day.focusMinutes)).toEqual(Array(3650).fill(175));
  expect(new Set(days.map(day => day.day)).size).toBe(3650);
});
