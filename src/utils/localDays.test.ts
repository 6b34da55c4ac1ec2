import {formatWhen} from './formatWhen';
import {dayOf, setLocalClock, startOfDay} from './localDays';

afterEach(() => setLocalClock({is24Hour: false}));

test.each([
  ['Asia/Kathmandu', '2027-03-01', '2027-02-28T18:15'],
  ['Pacific/Kiritimati', '2027-03-01', '2027-02-28T10:00'],
  ['America/Los_Angeles', '2026-03-08', '2026-03-08T08:00'],
  ['America/Los_Angeles', '2026-03-09', '2026-03-09T07:00'],
  // Midnight is skipped, is put off for an hour, and comes twice.
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00'],
  ['America/Santiago', '2024-04-07', '2024-04-07T04:00'],
  ['America/Havana', '2024-11-03', '2024-11-03T04:00'],
])('in %s, %s starts at %s UTC', (timeZone, day, start) => {
  setLocalClock({timeZone, is24Hour: false});
  expect(startOfDay(day)).toBe(`${start}:00.000Z`);
  expect(dayOf(startOfDay(day))).toBe(day);
  expect(dayOf(Date.parse(startOfDay(day)) - 1) < day).toBe(true);
});

test.each([
  ['UTC', false, 'Today, 12:05 AM'],
  ['UTC', true, 'Today, 00:05'],
  ['America/New_York', true, 'Yesterday, 19:05'],
])('in %s, with 24 hours %s, a time reads %s', (timeZone, is24Hour, text) => {
  jest.useFakeTimers({now: new Date('2027-03-10T09:00Z')});
  setLocalClock({timeZone, is24Hour});
  expect(formatWhen('2027-03-10T00:05:30.000Z')).toBe(text);
});

test("a zone that the engine doesn't know is logged, and the engine's own is used", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  setLocalClock({timeZone: 'Nowhere/Known', is24Hour: false});
  expect(dayOf(new Date(2027, 2, 1, 23, 59))).toBe('2027-03-01');
  expect(warn).toHaveBeenCalledTimes(1);
});
