import {boundedText, requiredText} from './textRules';

const name = requiredText('Name', 5);

test.each([
  ['  milk \n', 'milk'],
  ['😀😀😀😀😀', '😀😀😀😀😀'],
  ['a\0b', 'ab'],
  ['a\ud83d', 'a\ufffd'],
])('%j is kept as %j', (typed, stored) => {
  expect(name.parse(typed)).toBe(stored);
});

test.each([
  ['', "Name can't be blank."],
  [' \u00a0\u200b\t', "Name can't be blank."],
  ['\0', "Name can't be blank."],
  ['abcdef', 'Name is 1 character over the limit of 5.'],
  ['😀'.repeat(8), 'Name is 3 characters over the limit of 5.'],
])('%j is refused: %s', (typed, message) => {
  expect(name.safeParse(typed).error.issues[0].message).toBe(message);
});

test('bounded text keeps its spaces', () => {
  expect(boundedText('Text', 5).parse(' a ')).toBe(' a ');
});
