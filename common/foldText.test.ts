import {createHash} from 'node:crypto';
import fc from 'fast-check';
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

test.each([
  ['が か か\u3099', 'か', ['か']],
  ['が か か\u3099', 'が', ['が', 'か\u3099']],
  ['ｶﾞ ｶ', 'ガ', ['ｶﾞ']],
  ['한 하 \u1112\u1161\u11ab', '하', ['하']],
  ['한 하 \u1112\u1161\u11ab', '한', ['한', '\u1112\u1161\u11ab']],
  ['하', 'ㅏ', []],
  ['red \nwine, red\u00a0wine', 'red wine', ['red \nwine', 'red\u00a0wine']],
  ['a b  c   d', '  ', ['  ', '   ']],
  ['\u200fde\u200dn\u{e0041}t', 'dent', ['de\u200dn\u{e0041}t']],
  ['Maße', 's', ['ß']],
  ['a.c abc (x)', 'a.c', ['a.c']],
  ['😀😁', '😁', ['😁']],
])('in %j, %j matches whole characters', (text, query, expected) => {
  expect(matches(text, query)).toEqual(expected);
});

test('find has a match exactly where search would', () => {
  const unit = fc.constantFrom(
    ...'aSß\u0301\u200bかが\u3099ﾞ하한ㅎㅏ\u1112\u1161\u11abΣ😀ﬁ\u0bc6\u0bbe',
  );
  const property = fc.property(
    fc.string({unit}),
    fc.string({unit, maxLength: 2}).map(foldText).filter(Boolean),
    (text, query) => {
      const ranges = findFolded(text, query);
      expect(ranges.length > 0).toBe(foldText(text).includes(query));
      for (const {from, to} of ranges) {
        expect(foldText(text.slice(from, to))).toContain(query);
      }
    },
  );
  fc.assert(property, {seed: 1, numRuns: 5000});
});

// When this fails, add a migration that folds `page_search` and `folded_title`
// again, and only then change the digest.
test('folding is as it was when the stored text was folded', () => {
  // Blocks in which a newer Unicode has nothing left to change.
  const blocks = [
    [0, 0x6ff],
    [0x1e00, 0x206f],
    [0x3000, 0x318f],
    [0xfb00, 0xffef],
  ];
  const folded = blocks.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, at) =>
      foldText(String.fromCharCode(first + at)),
    ),
  );
  expect(createHash('sha1').update(folded.join('|')).digest('hex')).toBe(
    'e3775ec12284b977b1015837d21e85e97f39efc5',
  );
});
