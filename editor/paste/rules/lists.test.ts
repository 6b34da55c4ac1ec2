import {linesToText} from '../../../common/pageText';
import {readPastedHtml} from '../readerScript';

const expectOutline = (_, html, expected) =>
  expect(linesToText(readPastedHtml(html).lines)).toBe(expected);

const wordItem = (marker, text, level = 1, font = 'Calibri') =>
  `<p style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='font-family:${font}'>` +
  `<span style='mso-list:Ignore'>${marker}<span>&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>`;

describe('lists', () => {
  test.each([
    [
      'a sub-list beside its item',
      '<ol><li>a</li><ul><ul><li>b</li></ul></ul><li>c</li></ol>',
      '1. a\n   - b\n2. c',
    ],
    [
      'a sub-list in an item of its own',
      '<ol><li>a</li><li><ol><li>b</li></ol></li><li>c</li></ol>',
      '1. a\n   1. b\n2. c',
    ],
    [
      'one list an item',
      '<ol><li data-aria-level="1">a</ol><ul><li data-aria-level="2">b</ul><ol start="2"><li data-aria-level="1">c</ol>',
      '1. a\n   - b\n2. c',
    ],
    [
      'a flat list',
      '<ol><li data-list="ordered">a<li data-list="bullet" class="ql-indent-1">b<li data-list="ordered">c</ol>',
      '1. a\n   - b\n2. c',
    ],
    [
      'a chat’s quoted list',
      '<ul class="p-rich_text_list" data-border="1"><li>a</ul><ul class="p-rich_text_list" data-border="1" data-indent="1"><li>b</ul>',
      '> - a\n>   - b',
    ],
    [
      'a kind given by style',
      '<ul><li style="list-style-type:lower-alpha">a</ul>',
      '1. a',
    ],
    [
      'blocks in an item',
      '<ul><li><h2>a</h2><p>b</p><pre>c\nd</pre></li></ul>',
      '- a\n  b\n  c\n  d',
    ],
    [
      'a count that goes on after a quote',
      '<ol start="4"><li>a<blockquote>b</blockquote><li>c</ol>',
      '4. a\n> b\n5. c',
    ],
    [
      'a count that starts again',
      '<ol><li>a<li>b</ol><ol><li>c</ol>',
      '1. a\n2. b\n\n1. c',
    ],
    [
      'line ends between items',
      '<ul style="white-space:pre">\n<li>a</li>\n<li>b</li>\n</ul>',
      '- a\n- b',
    ],
    [
      'typed bullets',
      '<p>\t•\ta</p><p><b>☑</b> b</p><p>☐ yes ☐ no</p><p>[x] c</p>',
      '- a\n- [x] b\n☐ yes ☐ no\n[x] c',
    ],
  ])('%s', expectOutline);
});

describe('checklists', () => {
  test.each([
    [
      'by role',
      '<ul><li role="checkbox" aria-checked="true"><img aria-roledescription="checkbox"><p>a</p><li aria-checked="false">b</ul>',
    ],
    [
      'by input',
      '<ul><li><p><input type="checkbox" checked> a<li><input type="checkbox"> b</ul>',
    ],
    [
      'by list',
      '<ul data-checked="true"><li>a</ul><ol><li data-list="unchecked">b</ol>',
    ],
    [
      'by custom property',
      '<ul style="--en-todo:true"><li style="--en-checked:true">a<li>b</ul>',
    ],
    [
      'by en-todo',
      '<div><en-todo checked="true"/>a</div><div><en-todo checked="false"/>b</div>',
    ],
    [
      'by class',
      '<ul><li><div class="checkbox checkbox-on"></div> a<li class="unchecked">b</ul>',
    ],
    ['by brackets', '<ul><li>[x]  a<li>[ ]  b</ul>'],
    [
      'by Word’s glyphs',
      wordItem('þ', 'a', 1, 'Wingdings') + wordItem('☐', 'b'),
    ],
  ])('%s', (name, html) => expectOutline(name, html, '- [x] a\n- [ ] b'));

  test('a tick’s strike is dropped, and a writer’s is kept', () => {
    const {lines} = readPastedHtml(
      '<ul data-checked="true"><li><s>a</s><li><s>b</s> c</ul>',
    );
    expect(lines.map(line => line.html)).toEqual(['a', '<s>b</s> c']);
  });

  test('a box that is no item’s own makes no checklist', () =>
    expectOutline(
      '',
      '<ul><li><input type="checkbox" class="list-bullet-todo">a</ul><input type="checkbox"><p>b</p>',
      '- a\nb',
    ));
});

describe('Word’s list paragraphs', () => {
  test.each([
    [
      'levels',
      wordItem('·', 'a') + wordItem('o', 'b', 2) + wordItem('一、', 'c', 3),
      '- a\n  - b\n    1. c',
    ],
    [
      'numbers',
      `${wordItem('3.', 'a')}<p>b</p>${wordItem('4.', 'c')}`,
      '3. a\nb\n4. c',
    ],
    [
      'letters',
      `${wordItem('a', 'a')}<p>b</p>${wordItem('b', 'c')}`,
      '1. a\nb\n2. c',
    ],
    [
      'a list rule',
      `<style>@list l0:level1 {mso-level-number-format:bullet}</style>${wordItem('Q:', 'a')}`,
      '- a',
    ],
    [
      'no comments',
      '<p style="mso-list:l1 level1"><span style="mso-list: Ignore">2)</span>a</p>',
      '2. a',
    ],
    [
      'a slide',
      '<div><span style="mso-special-format:bullet">•</span>a</div>',
      '- a',
    ],
  ])('%s', expectOutline);

  test('a numbered heading stays a heading', () => {
    const html = wordItem('2.1', 'a', 2).replace(/(<\/?)p\b/g, '$1h2');
    expect(readPastedHtml(html).lines).toEqual([{kind: 'h2', html: '2.1 a'}]);
  });
});
