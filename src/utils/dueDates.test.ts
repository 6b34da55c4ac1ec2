import {isFlaggedOverdue, toPickerProps} from './dueDates';

test.each([
  ['2027-12-11', 'To Do', false],
  ['2027-12-12', 'To Do', true],
  ['2027-12-12', 'DONE', false],
  ['2027-12-12', 'Not done', true],
])('due 11 December, on %s in %s, red is %s', (today, column, isRed) => {
  expect(isFlaggedOverdue('2027-12-11', today, column)).toBe(isRed);
});

test.each([
  ['Los Angeles', 480, 'Etc/GMT+8'],
  ['London', 0, 'Etc/GMT+0'],
  ['Kathmandu', -345, 'Etc/GMT-6'],
  ['Kiritimati', -840, 'Etc/GMT-14'],
])('a picker keeps the offset that the app has in %s', (_, offset, zone) => {
  const spy = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(offset);
  const props = toPickerProps('2027-12-11');
  spy.mockRestore();
  expect(props).toEqual({
    value: new Date(2027, 11, 11, 12),
    timeZoneName: zone,
  });
});
