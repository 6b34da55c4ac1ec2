import {reportError} from './reportError';

const logged = error => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  reportError('Saving a page', error);
  const [line] = warn.mock.lastCall;
  warn.mockRestore();
  return line;
};

const thrownBy = action => {
  try {
    action();
  } catch (error) {
    return error;
  }
};

test('the log has the place, the kind, the stack and each cause', () => {
  const cause = new Error('database or disk is full');
  const line = logged(new TypeError("It didn't work, it can't", {cause}));
  expect(line).toMatch(
    /^Saving a page failed\. TypeError: It didn't work, it can't\n.*reportError\.test/,
  );
  expect(line).toContain('Caused by: Error: database or disk is full');
});

test.each([
  thrownBy(() => JSON.parse('my "secret" diary')),
  new Error('near "secret\n    at home": syntax error'),
  new Error('Failed', {cause: new Error("No file named 'a secret’s day'")}),
  'a secret',
  {title: 'secret'},
])('the text that an error quotes stays out of the log: %#', error => {
  expect(logged(error)).not.toMatch(/secret|home/);
});
