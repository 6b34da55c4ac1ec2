import {findFolded, foldText} from './foldText';

const matches = (text, query) =>
  findFolded(text, foldText(query)).map(({from, to}) => text.slice(from, to));

test.each([
  ['Café, CAFE, cafe\u0301', 'cafe', ['Café', 'CAFE', 'cafe\u0301']],
  ['Große Straße', 'STRASSE', ['Straße']],
  ['ΟΔΟΣ οδός', 'οδος', ['ΟΔΟΣ', 'οδός']],
  ['İstanbul', 'istanbul', ['İstanbul']],
  ['שָׁלוֹם', 'שלום', ['שָׁלוֹם']],
  ['😀 it’s', "it's", ['it’s']],
  ['한국어 노트', '노트', ['노트']],
  ['काम कम', 'कम', ['कम']],
  ['100% a_b', '%', ['%']],
  ['anything', '', []],
])('in %s, %s matches', (text, query, expected) => {
  expect(matches(text, query)).toEqual(expected);
});
