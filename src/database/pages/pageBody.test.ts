import fc from 'fast-check';
import sanitizeHtml from 'sanitize-html';
import {countWords} from '../../../common/countWords';
import {MARK_TAGS, htmlToText, runsToHtml} from '../../../common/inlineHtml';
import {htmlToLines, linesToHtml} from '../../../common/pageHtml';
import {
  ITEM_KINDS,
  LINE_KINDS,
  applySplice,
  normaliseLines,
} from '../../../common/pageLines';
import {sanitiseInline} from '../../utils/sanitiseInline';
import {
  bodyOf,
  bodyToHtml,
  countText,
  isLongerThan,
  lineCount,
  linesOf,
  sliceLines,
  spliceBody,
} from './pageBody';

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
      start: fc.constantFrom(undefined, 0, 1, 5, 1e9),
    }),
  },
  {requiredKeys: ['kind', 'html']},
);

test('whatever the lines hold, sanitising the whole stored page changes nothing', () => {
  const property = fc.property(fc.array(anyLine, {minLength: 1}), lines => {
    const html = bodyToHtml(bodyOf(lines));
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

test('an edit leaves the other pieces shared', () => {
  const page = bodyOf(htmlToLines('<p><em>old</em></p>'.repeat(1000)));
  const edited = spliceBody(page, {
    from: 500,
    removed: 1,
    lines: [{kind: 'p', html: 'new'}],
  });
  const changed = edited.filter(piece => !page.includes(piece));
  expect(changed).toHaveLength(1);
  expect(changed[0].lineCount).toBeLessThan(50);
});

test('after any edits, a body is the same as a plain list of its lines', () => {
  const line = fc.record(
    {
      kind: fc.constantFrom(...LINE_KINDS),
      html: fc.constantFrom(
        '',
        'a<br />&lt;b&gt;',
        '<em>long</em> words '.repeat(15),
      ),
      isQuoted: fc.boolean(),
      item: fc
        .record({
          kind: fc.constantFrom(...ITEM_KINDS),
          depth: fc.constantFrom(1, 1, 2, 3),
        })
        .chain(item =>
          fc.constantFrom(
            item,
            item.kind === 'number' ? {...item, start: 5} : item,
          ),
        ),
    },
    {requiredKeys: ['kind', 'html']},
  );
  const edit = fc.tuple(fc.nat(), fc.nat(6), fc.array(line));
  const property = fc.property(
    fc.array(edit, {size: 'medium', maxLength: 25}),
    edits => {
      let body = bodyOf([]);
      let lines = linesOf(body);
      for (const [at, most, added] of edits) {
        const from = at % (lines.length + 1);
        const removed = Math.min(
          most,
          lines.length - from,
          lines.length + added.length - 1,
        );
        const splice = {from, removed, lines: added};
        expect(sliceLines(body, from, from + removed)).toEqual(
          lines.slice(from, from + removed),
        );
        body = spliceBody(body, splice);
        lines = applySplice(lines, splice);
      }
      const html = linesToHtml(normaliseLines(lines));
      const texts = lines.map(({html: inline}) => htmlToText(inline));
      expect(bodyToHtml(body)).toBe(html);
      expect(lineCount(body)).toBe(lines.length);
      expect(countText(body)).toEqual({
        words: countWords(texts.join('\n')),
        characters: texts.join('').length,
      });
      expect(isLongerThan(body, html.length)).toBe(false);
      expect(isLongerThan(body, html.length - 1)).toBe(true);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 100, endOnFailure: true});
});
