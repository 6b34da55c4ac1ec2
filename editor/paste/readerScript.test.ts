import fc from 'fast-check';
import {readStoredHtml} from '../../common/html/readHtml';
import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {parseInert} from './parseInert';
import {readPastedHtml} from './readerScript';

// jsdom parses as browsers do, except that it has no limit on a tree's depth
// and no named properties on forms.
const stored = html => linesToHtml(readPastedHtml(html).lines);

test.each([
  ['a script', '<p>a<script>b()</script></p>'],
  ['a handler', '<p onclick="b()" style="background:url(//b)">a</p>'],
  ['a frame', '<iframe src="//b">b</iframe>a<frameset>'],
  ['a style sheet', '<style>@import "//b"; p {color: red}</style>a'],
  ['a head', '<head><title>b</title><link href="//b"></head><body>a'],
  ['an address', '<a href="javascript:b()">a</a><img src=b onerror=b()>'],
  ['a drawing', '<svg><title>b</title><script>b</script><text>a</text></svg>'],
  ['a template', '<template>b</template><noscript>b</noscript>a<!-- b -->'],
  [
    'a misleading name',
    '<img name="body"><img name="querySelectorAll"><form><input type="hidden" name="firstChild">a</form>',
  ],
])('nothing is left of %s', (_, html) => {
  expect(stored(html)).toBe('<p>a</p>');
});

test.each(['', ' \n', '<p> </p><div><br></div>', '<img src="a">', '<br>'])(
  '%j has no lines',
  html => {
    expect(readPastedHtml(html).lines).toEqual([]);
  },
);

test.each([
  ['<p><a name="top">a</a><img alt="🙂"></p>', []],
  ['<table role="presentation"><tr><td><img></table>', ['images']],
  ['<table><tr><td><a href="https://b.org">a</a></table>', ['links', 'tables']],
])('%s simplifies %j', (html, parts) => {
  expect(readPastedHtml(html).simplified).toEqual(parts);
});

test.each([
  ['<div>a', '<p>a</p>'.repeat(3000)],
  ['<span>a', `<p>${'a'.repeat(3000)}</p>`],
  ['<x-y>a', `<p>${'a'.repeat(3000)}</p>`],
])('%s nested 3000 deep keeps its text', (opening, expected) => {
  expect(stored(opening.repeat(3000))).toBe(expected);
});

test('hidden text is left out of a paste, but kept in a stored page', () => {
  const html =
    '<p>a<span style="display:none"> b</span></p><p hidden>c</p>' +
    '<p style="visibility:hidden">d<script>e()</script></p>';
  expect(stored(html)).toBe('<p>a</p>');
  expect(linesToHtml(readStoredHtml(parseInert(html)).lines)).toBe(
    '<p>a b</p><p>c</p><p>d</p>',
  );
});

test('a paste is read up to the limit, and just past it if there is more', () => {
  const full = `<p>${'a'.repeat(MAX_PAGE_LENGTH / 4 - 7)}</p>`.repeat(4);
  const over = `${full}<p>b</p><p>c</p>`;
  expect(stored(full)).toHaveLength(MAX_PAGE_LENGTH);
  expect(stored(over).slice(MAX_PAGE_LENGTH)).toBe('<p>b</p>');
  expect(readStoredHtml(parseInert(over)).lines).toHaveLength(6);
});

test('a list deeper than 8 is flattened', () => {
  const {lines} = readPastedHtml('<ul><li>a'.repeat(10));
  expect(lines.map(line => line.item.depth).join('')).toBe('1234567888');
});

test('any mix of tags gives a storable page with every word in order', () => {
  const names = 'p div h1 h5 ul ol li blockquote pre b i a span br dl dd td';
  const tag = fc.constantFrom(
    ...names.split(' ').flatMap(name => [`<${name}>`, `</${name}>`]),
    '<ol start="4">',
    '<li aria-level="3" value="7">',
    '<li data-checked="true">',
    '<p style="mso-list:l0 level2">',
    '<div style="white-space:pre-wrap">',
    '<input type="checkbox">',
    '&#13;\n',
  );
  const tags = fc.array(tag, {maxLength: 4}).map(all => all.join(''));
  fc.assert(
    fc.property(fc.array(tags, {minLength: 1, maxLength: 12}), gaps => {
      const words = gaps.map((_, index) => `w${index};`);
      const html = stored(gaps.map((gap, at) => gap + words[at]).join(''));
      expect(htmlToLines(html)).not.toBeNull();
      expect(html.match(/w\d+;/g)).toEqual(words);
    }),
    {seed: 3, numRuns: 1500},
  );
});
