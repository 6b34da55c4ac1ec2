import fc from 'fast-check';
import sanitizeHtml from 'sanitize-html';
import {MARK_TAGS, runsToHtml} from '../../common/inlineHtml';
import {htmlToLines} from '../../common/pageHtml';
import {ITEM_KINDS, LINE_KINDS, applySplice} from '../../common/pageLines';
import {sanitiseInline, toStoredHtml, trustLines} from './storedText';

jest.mock('sanitize-html', () => jest.fn(jest.requireActual('sanitize-html')));

const WHOLE_PAGE = {
  allowedTags: [
    ...MARK_TAGS,
    ...LINE_KINDS,
    'br',
    'ul',
    'ol',
    'li',
    'blockquote',
  ],
  allowedAttributes: {ol: ['start'], li: ['data-checked']},
};

const anyText = fc.string({unit: 'binary'});
const untrustedHtml = fc
  .array(
    fc.oneof(
      anyText,
      fc.constantFrom(
        ...'< > & " \0 \ud83d \ude00 \n \r \t &amp; &nbsp; &#10; &#0; &#xd800; &lt <!-- --> <![CDATA['.split(
          ' ',
        ),
        ...'<em> </em> <strong> </s> <br> </br> <p> </p> </li> </ul> <script> </script> <textarea> <svg> <xmp> <title>'.split(
          ' ',
        ),
        '<u onclick="x">',
        '<img src=x onerror=y>',
      ),
    ),
  )
  .map(parts => parts.join(''));

const anyLine = fc.record(
  {
    kind: fc.constantFrom(...LINE_KINDS),
    html: untrustedHtml,
    isQuoted: fc.boolean(),
    item: fc.record({
      kind: fc.constantFrom(...ITEM_KINDS),
      depth: fc.integer({min: 1, max: 8}),
    }),
  },
  {requiredKeys: ['kind', 'html']},
);

test('whatever the lines hold, sanitising the whole stored page changes nothing', () => {
  const property = fc.property(fc.array(anyLine, {minLength: 1}), lines => {
    const html = toStoredHtml(lines);
    expect(sanitizeHtml(html, WHOLE_PAGE)).toBe(html);
    expect(htmlToLines(html)).toHaveLength(lines.length);
    expect(html).not.toMatch(/[\0\ud800-\udfff]/u);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});

test('sanitising never changes what the editor writes', () => {
  const run = fc.record({
    text: fc
      .oneof(anyText, fc.string())
      .map(text => text.replace(/[\0\r]/g, '')),
    marks: fc.subarray([...MARK_TAGS]),
  });
  const property = fc.property(fc.array(run), runs => {
    const html = runsToHtml(runs);
    expect(sanitiseInline(html)).toBe(html);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});

test('half of a surrogate pair is replaced, and its neighbours are kept', () => {
  expect(sanitiseInline('a\ude00😀\ude00\ud83db')).toBe(
    'a\ufffd😀\ufffd\ufffdb',
  );
});

test('only a changed line is sanitised, and only once', () => {
  const page = trustLines(htmlToLines('<p><em>old</em></p>'.repeat(1000)));
  const edited = applySplice(page, {
    from: 500,
    removed: 1,
    lines: [{kind: 'p', html: '<em>new</em>'}],
  });
  sanitizeHtml.mockClear();
  toStoredHtml(edited);
  toStoredHtml(edited);
  expect(sanitizeHtml.mock.calls.map(([html]) => html)).toEqual([
    '<em>new</em>',
  ]);
});
