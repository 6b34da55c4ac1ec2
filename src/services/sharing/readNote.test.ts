import fc from 'fast-check';
import {MARK_TAGS, runsToHtml} from '../../../common/inlineHtml';
import {writeMarkdown} from '../../../common/markdown/writeMarkdown';
import {htmlToLines, linesToHtml} from '../../../common/pageHtml';
import {
  ITEM_KINDS,
  LINE_KINDS,
  normaliseLines,
} from '../../../common/pageLines';
import {
  done,
  h1,
  h2,
  li,
  ol,
  olFrom,
  open,
  p,
  quote,
  ul,
} from '../../../editor/__tests__/storedTags';
import {readNote} from './readNote';

const read = (text, path = 'Name.md') => {
  const {title, lines} = readNote(path, text);
  return [title, linesToHtml(lines)];
};

describe('Markdown in', () => {
  test.each([
    [
      'a tag that opens a row and never ends',
      '<script> tags are risky\n\n**Really**',
      p('&lt;script&gt; tags are risky') + p('<strong>Really</strong>'),
    ],
    ['a link with no scheme', '[a](www.a.org/b)', p('a (https://www.a.org/b)')],
    [
      'no-break spaces among markers',
      '##_A\n\n-_[_]_b_c\n__1._d\n\n>_e\n\n__f'.replaceAll('_', '\u00a0'),
      h2('A') +
        ul(open('b\u00a0c', ol(li('d')))) +
        quote(p('e')) +
        p('\u00a0\u00a0f'),
    ],
    ['a line end', 'a\nb<br>\nc', p('a<br />b<br />c')],
    [
      'marks',
      '**a** _b_ ~~c~~ <u>d</u> `*e*`',
      p('<strong>a</strong> <em>b</em> <s>c</s> <u>d</u> *e*'),
    ],
    [
      'tasks',
      '- [ ] a\n  - [X] b\n- \\[ ] c',
      ul(open('a', ul(done('b'))), li('[ ] c')),
    ],
    [
      'a table',
      '| | Q1 |\n|-|-|\n| | 30 |\n| a | b | c |',
      p('\t<strong>Q1</strong>') + p('\t30') + p('a\tb | c'),
    ],
    ['code', '```js\nif (a)\n\t# b\n```', p('if (a)') + p('\t# b')],
    [
      'links',
      '[a](https://a.org/ä) <https://b.org> [c](c.md) [d](javascript:d())',
      p('a (https://a.org/ä) https://b.org c d'),
    ],
    ['pictures', '![a](a.png) ![b](b.png)\n![c](c.png) d', p('d')],
    [
      'raw HTML',
      '<div onclick="a()">b<script>c()</script><sup>2</sup></div>',
      p('b²'),
    ],
    [
      'words in angle brackets',
      'List<String> and a <title> tag',
      p('List&lt;String&gt; and a &lt;title&gt; tag'),
    ],
    ['a footnote', 'a[^1]\n\n[^1]: Ibid.', p('a[^1]') + p('[^1]: Ibid.')],
    [
      'endless nesting',
      `${'>'.repeat(100)} a\n\nb`,
      quote(p('&gt;&gt; a')) + p('b'),
    ],
  ])('%s', (_, markdown, html) => {
    expect(read(markdown)).toEqual(['Name', html]);
  });
});

describe('a title', () => {
  const long = 'word '.repeat(30).trim();
  test.each([
    ['---\ntitle: A: b\n---\n# C', 'A: b', h1('C')],
    [
      '---\r\ntitle: "A \\"b\\""\r\ntags:\r\n  - c\r\n---\r\nd',
      'A "b"',
      p('d') + p('tags:') + p('  - c'),
    ],
    ["---\ntitle: 'It''s'\n---\n# It's\nb", "It's", p('b')],
    ['---\ntitle: >-\n  A\n  b\n---\n', 'A b', p('')],
    ['---\ntitle:\n---\n# A', 'A', p('')],
    ['\n# *A*\nb', 'A', p('b')],
    ['## A', 'Name', h2('A')],
    ['---\nNote: a\nand b\n\n---\nc', 'Name', p('Note: a<br />and b') + p('c')],
    [`# ${long}`, 'Name', h1(long)],
    [`---\ntitle: ${long}\n---\nb`, '', h1(long) + p('b')],
  ])('of %j is %j', (markdown, title, html) => {
    expect(read(markdown)).toEqual([title, html]);
  });

  test.each([
    ['Trips/Rome v1.2.MD', 'Rome v1.2'],
    ['Rome 0123456789abcdef0123456789abcdef.md', 'Rome'],
    ['Notes/Rome.textbundle/text.markdown', 'Rome'],
    ['Cafe\u0301.txt', 'Café'],
  ])('of the file %s is %s', (path, title) => {
    expect(read('a', path)[0]).toBe(title);
  });
});

test('a text file is taken as typed', () => {
  expect(read('# a\r\n\r\n\t*b* <i>\r \r\r', 'Name.TXT')).toEqual([
    'Name',
    p('# a') + p('') + p('\t*b* &lt;i&gt;'),
  ]);
});

describe('Markdown out', () => {
  test('is what a person would write', () => {
    const html = [
      p(
        '<em>Take <strong>two</strong> now</em>, 2 * 3 snake_case [1] a &lt; b &amp; c',
      ),
      h2('Steps'),
      ol(li('a', ul(done('b'), open('c'))), li('d<br />e')),
      quote(p('<s>f</s> <u>g</u>'), olFrom(3)(li('h'))),
      p('# not *a* heading'),
    ].join('');
    expect(
      writeMarkdown(
        'Plan',
        htmlToLines(linesToHtml(readNote('a.md', html).lines)),
      ),
    ).toBe(
      `# Plan

*Take **two** now*, 2 * 3 snake_case [1] a < b & c

## Steps

1. a
   - [x] b
   - [ ] c
2. d${'  '}
   e

> ~~f~~ <u>g</u>
>
> 3. h

\\# not \\*a\\* heading
`,
    );
  });

  const PIECES = [
    ...[
      'a',
      'b c',
      ' ',
      '  ',
      '    ',
      '\t',
      '\n',
      '\u00a0',
      '\u200b',
      '\ufeff',
      '\u2028',
      '\v',
      '\f',
      '\u3000',
    ],
    ...'*_~`\\#-+=>|<[]()!&:@.1'.split(''),
    ...[
      '**',
      '~~~',
      '---',
      '1. ',
      '2) ',
      '- ',
      '[x] ',
      '-\u00a0',
      '#\u00a0',
      '1.\u00a0',
      '[ ]',
      '• ',
      '☐ ',
      '[^a]: b',
      '[a]: b',
    ],
    ...[
      '<b>',
      '</u>',
      '<div',
      '<!--',
      '<br>',
      '&amp;',
      '&#32;',
      'a@b.c',
      'https://a.org/_b_',
    ],
    ...['😀', 'שלום', '中', '「', 'title: a'],
  ];
  const text = fc.string({unit: fc.constantFrom(...PIECES), maxLength: 4});
  const marks = fc.oneof(fc.constant([]), fc.subarray([...MARK_TAGS]));
  const item = fc.record(
    {
      kind: fc.constantFrom(...ITEM_KINDS),
      depth: fc.integer({min: 1, max: 8}),
      start: fc.constantFrom(0, 2, 3, 999999999),
    },
    {requiredKeys: ['kind', 'depth']},
  );
  const line = fc.record(
    {
      kind: fc.constantFrom('p', ...LINE_KINDS),
      html: fc.array(fc.record({text, marks}), {maxLength: 3}).map(runsToHtml),
      isQuoted: fc.constant(true),
      item,
    },
    {requiredKeys: ['kind', 'html']},
  );
  const page = fc
    .array(line, {minLength: 1, maxLength: 10})
    .map(lines => htmlToLines(linesToHtml(normaliseLines(lines))))
    .filter(lines => lines !== null);
  const title = text.map(any => any.replace(/[\n\u2028]/g, '').trim());

  test('any page comes back the same', () => {
    fc.assert(
      fc.property(title, page, (name, lines) => {
        expect(read(writeMarkdown(name, lines))).toEqual([
          name,
          linesToHtml(lines),
        ]);
      }),
      {seed: 16, numRuns: 1000},
    );
  });
});
