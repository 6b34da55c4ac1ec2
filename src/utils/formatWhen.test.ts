import {formatWhen} from './formatWhen';

jest.useFakeTimers({now: new Date(2027, 2, 10, 0, 30)});

test.each([
  [new Date(2027, 2, 10, 0, 5), 'Today, 12:05 AM'],
  [new Date(2027, 2, 9, 23, 50), 'Yesterday, 11:50 PM'],
  [new Date(2027, 2, 8, 9, 0), 'Mar 8, 9:00 AM'],
  [new Date(2026, 11, 31, 9, 0), 'Dec 31, 2026, 9:00 AM'],
  // The device's clock was once ahead.
  [new Date(2027, 2, 11, 9, 0), 'Mar 11, 9:00 AM'],
])('%s reads %s', (date, text) => {
  expect(formatWhen(date.toISOString())).toBe(text);
});
