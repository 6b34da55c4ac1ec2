import {linesToHtml} from '../pageHtml';
import {readLinesOf} from './readLinesOf';

test.each([
  ['our own format', '<p> a\t</p><p></p>', '<p> a\t</p><p></p>'],
  ['nothing', '<script>a</script>', '<p></p>'],
  ['bare text', 'a < b & c\0', '<p>a &lt; b &amp; c</p>'],
  [
    'other markup',
    '<H4 onclick="a()">b</H4><ul><li><b>c<li hidden>d</ul><img src=e onerror=f()>g',
    '<h3>b</h3><ul><li><p><strong>c</strong></p></li><li><p><strong>d</strong></p></li></ul><p>g</p>',
  ],
])('%s is read as storable lines', (_, html, expected) => {
  expect(linesToHtml(readLinesOf(html))).toBe(expected);
});
