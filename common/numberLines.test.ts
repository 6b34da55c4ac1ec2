import {numberLines, spellNumber} from './numberLines';

const item = (kind, depth, start) => ({
  kind: 'p',
  html: '',
  item: {kind, depth, start},
});
const numbersOf = (...lines) => numberLines(lines).map(spellNumber);

test('a numbered list inside one other counts in letters', () => {
  expect(
    numbersOf(
      item('number', 1),
      item('bullet', 2),
      item('number', 3),
      item('number', 4),
      item('number', 3),
      item('number', 1),
    ),
  ).toEqual(['1', undefined, 'a', '1', 'b', '2']);
});

test('letters go on past z, and zero has none', () => {
  expect(
    numbersOf(
      item('number', 1),
      item('number', 2, 26),
      item('number', 2),
      item('number', 2, 0),
      item('number', 2),
    ),
  ).toEqual(['1', 'z', 'aa', '0', 'a']);
});
