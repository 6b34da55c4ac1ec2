import {isFlaggedOverdue} from './dueDates';

test.each([
  ['2027-12-11', 'To Do', false],
  ['2027-12-12', 'To Do', true],
  ['2027-12-12', 'DONE', false],
  ['2027-12-12', 'Not done', true],
])('due 11 December, on %s in %s, red is %s', (today, column, isRed) => {
  expect(isFlaggedOverdue('2027-12-11', today, column)).toBe(isRed);
});
