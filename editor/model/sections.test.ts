import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {
  fromMarked,
  li,
  ol,
  p,
  quote,
  storedHtml,
  type,
  ul,
} from '../__tests__/markedPage';

const TEXT = 'a'.repeat(60);
const sectionsOf = html => fromMarked(p('|') + html).doc.children;

test.each([
  ['list', ol(li(TEXT, ul(li(TEXT))).repeat(500))],
  ['quote', quote(p(TEXT).repeat(1000))],
])('one long %s is cut into sections', (_, html) => {
  const sizes = sectionsOf(html).map(section => section.nodeSize);
  expect(Math.max(...sizes)).toBeLessThan(2500);
});

test('a short list stays whole on a long page', () => {
  const lists = sectionsOf((p(TEXT) + ul(li(TEXT).repeat(30))).repeat(20))
    .flatMap(section => section.children)
    .filter(block => !block.isTextblock);
  expect(lists.map(list => list.childCount)).toEqual(Array(20).fill(30));
});

test('a list in many sections can fill the page to its last character', () => {
  const list = ol(li('a'.repeat(3000)).repeat(600));
  const room = MAX_PAGE_LENGTH - list.length - p('').length;
  const state = fromMarked(p(`${'a'.repeat(room - 1)}|`) + list);
  const html = storedHtml(type(state, 'xy'));
  expect(html.length).toBe(MAX_PAGE_LENGTH);
  expect(html).toContain('ax</p>');
});
