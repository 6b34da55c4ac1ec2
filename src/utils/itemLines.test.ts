import {itemLinesOf} from './itemLines';

test.each([
  'oats\ngreen tea\nfigs',
  ' oats \r\n\r\ngreen tea\r\nfigs\r\n',
  '- oats\n* green tea\n  + figs\n- ',
  '•oats\n•\tgreen tea\n◦ figs',
  '1. oats\n2) green tea\n10. figs',
  '- [ ] oats\n- [x] green tea\n☐ figs',
  'oats\n\u200b\ngreen tea\n \u2060 \u200e\nfigs',
  '- oats\n- \u200b\n- green tea\n- figs',
])('%j is three items', text => {
  expect(itemLinesOf(text)).toEqual(['oats', 'green tea', 'figs']);
});

test.each([
  [
    '-5 degrees\n1.5 kg flour\n*bold*',
    ['-5 degrees', '1.5 kg flour', '*bold*'],
  ],
  ['1. typed by hand\n', ['1. typed by hand']],
  ['1. typed by hand\n\u200b', ['1. typed by hand']],
  [' \n ', []],
])('%j keeps what is no bullet', (text, items) => {
  expect(itemLinesOf(text)).toEqual(items);
});
