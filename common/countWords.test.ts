import {countWords} from './countWords';

test.each([
  ['', 0],
  [' \t\n', 0],
  ["It's a well-known 3.5 km walk", 6],
  ['one—two - three … 😀', 3],
  ['no\u00a0break\nhere', 3],
  ['Привет, мир', 2],
  ['مرحبا بالعالم', 2],
  ['안녕하세요 세계', 2],
  ['你好，世界。', 4],
  ['お茶とcake𠮷', 5],
  ['วันนี้ฉันไปตลาดกับแม่', 6],
])('%j has %i words', (text, count) => {
  expect(countWords(text)).toBe(count);
});
