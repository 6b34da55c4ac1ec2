import {undo} from 'prosemirror-history';
import {
  fromMarked,
  h1,
  li,
  p,
  run,
  select,
  storedHtml,
  type,
  ul,
} from '../__tests__/markedPage';
import {htmlToLines} from '../../common/pageHtml';
import {
  currentMatch,
  findFrom,
  findPlugin,
  findText,
  matchToSelect,
  stepFind,
} from './findMatches';
import {createPageState} from './pageState';
import {replaceMatches} from './replaceMatches';
import {titleOf} from './title';

const find = (html, query, {title = '', orWords = false} = {}) => {
  const state = createPageState(htmlToLines(html), title);
  return state.apply(findText(state, query, orWords));
};
const step = (state, by) => state.apply(stepFind(state, by));
const matchesOf = state => findPlugin.getState(state).matches;
const matchedTexts = state =>
  matchesOf(state).map(({from, to}) =>
    from < 0
      ? titleOf(state).slice(from, to || undefined)
      : state.doc.textBetween(from, to),
  );

describe('find', () => {
  test.each([
    [
      p('red<br />wine, red <br />wine'),
      'red wine',
      ['red\nwine', 'red \nwine'],
    ],
    [p('がか'), 'か', ['か']],
    [p('한 하'), '하', ['하']],
    [p('CA<em>FÉ</em>'), 'cafe', ['CAFÉ']],
  ])('in %s, %s matches %j', (html, query, expected) => {
    expect(matchedTexts(find(html, query))).toEqual(expected);
  });

  test('correcting each match and going on misses none', () => {
    let state = find(p('teh end').repeat(10), 'teh');
    for (let left = 10; left > 0; left -= 1) {
      const {from, to} = currentMatch(state);
      state = type(select(state, from, to), 'the');
      expect(storedHtml(state)).toBe(
        p('the end').repeat(11 - left) + p('teh end').repeat(left - 1),
      );
      state = step(state, 1);
    }
  });

  test('after a tap, Next and Previous start from the caret, which closing leaves alone', () => {
    const found = find(p('a1 a2 a3'), 'a');
    const tapped = select(found, matchesOf(found)[1].to + 1);
    expect(findPlugin.getState(step(tapped, 1)).current).toBe(2);
    expect(findPlugin.getState(step(tapped, -1)).current).toBe(1);
    expect(matchToSelect(found)).toEqual(matchesOf(found)[0]);
    expect(matchToSelect(tapped)).toBeUndefined();
  });

  test('it starts at the caret, and goes round through the title', () => {
    const page = fromMarked(p('a |b a'));
    const state = page.apply(findText(page, 'a'));
    expect(findPlugin.getState(state).current).toBe(1);
    const titled = find(p('tea'), 'tea', {title: 'Tea'});
    expect(currentMatch(step(step(titled, 1), 1))).toEqual({from: -3, to: 0});
  });

  test("a search's words are matched only where the page lacks its phrase", () => {
    const options = {title: 'Dentist', orWords: true};
    const page = p('Friday at nine, Friday');
    expect(matchedTexts(find(page, 'friday dent dentist', options))).toEqual([
      'Dentist',
      'Friday',
      'Friday',
    ]);
    expect(matchedTexts(find(page, 'friday at', options))).toEqual([
      'Friday at',
    ]);
    expect(matchedTexts(find(page, 'friday dentist'))).toEqual([]);
  });
});

describe('replace', () => {
  test.each([
    [p('resume Résumé RESUME'), 'resume', 'cv', p('cv Résumé cv'), 2],
    [p('cafe\u0301 cafe'), 'cafe', 'bar', p('cafe\u0301 bar'), 1],
    [p('cafe\u0301 cafe'), 'café', 'bar', p('bar cafe'), 1],
    [p('don’t Straße'), "don't", 'x', p('don’t Straße'), 0],
    [p('a b a<br />b'), 'a b', 'c', p('c a<br />b'), 1],
    [p('a  b c'), '  ', ' ', p('a b c'), 1],
    [p('a.c abc'), 'a.c', '$&<b>', p('$&amp;&lt;b&gt; abc'), 1],
    [p('👍 👍🏽'), '👍', 'ok', p('ok 👍🏽'), 1],
    [p('👨‍👩‍👧 👩'), '👩', 'x', p('👨‍👩‍👧 x'), 1],
    [p('🇩🇪🇸🇪 🇪🇸'), '🇪🇸', 'x', p('🇩🇪🇸🇪 x'), 1],
    [p('a a'), 'a', 'aa', p('aa aa'), 2],
    [p('a'), 'a', 'b\nc', p('b c'), 1],
    [p('<em>a</em>') + ul(li('a')), 'a', '', p('') + ul(li('')), 2],
    [
      h1('<em>x c</em>a<u>t y</u>') + ul(li('<s>cat</s>')),
      'cat',
      'dog',
      h1('<em>x dog</em><u> y</u>') + ul(li('<s>dog</s>')),
      2,
    ],
  ])('all in %s, of %j by %j', (html, query, text, expected, count) => {
    const state = find(html, query);
    const replacement = replaceMatches(state, text, true);
    const replaced = state.apply(replacement.tr);
    expect([storedHtml(replaced), replacement.count]).toEqual([
      expected,
      count,
    ]);
    expect(storedHtml(run(replaced, undo))).toBe(html);
  });

  test('all covers the title and every section, in one undo step', () => {
    const page = p('one cat').repeat(500);
    const state = find(page, 'cat', {title: 'Cat'});
    const {tr, count} = replaceMatches(state, 'dog', true);
    const replaced = state.apply(tr);
    expect([titleOf(replaced), storedHtml(replaced), count]).toEqual([
      'dog',
      p('one dog').repeat(500),
      501,
    ]);
    const undone = run(replaced, undo);
    expect([titleOf(undone), storedHtml(undone)]).toEqual(['Cat', page]);
  });

  test('one at a time reaches each match once, and passes other spellings', () => {
    let state = find(p('e é e'), 'e', {title: 'e e'});
    const counts = Array.from({length: 5}, () => {
      const {tr, end, count} = replaceMatches(state, 'ee', false);
      state = state.apply(tr);
      state = state.apply(findFrom(state, end));
      return count;
    });
    expect(counts).toEqual([1, 1, 1, 0, 1]);
    expect([titleOf(state), storedHtml(state)]).toEqual([
      'ee ee',
      p('ee é ee'),
    ]);
  });

  test('a result far past the limit is refused before it is built', () => {
    const state = find(p('a'.repeat(50_000)), 'a');
    expect(replaceMatches(state, 'b'.repeat(50_000), true)).toBeNull();
  });
});
