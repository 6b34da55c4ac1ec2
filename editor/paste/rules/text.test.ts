import {linesToHtml} from '../../../common/pageHtml';
import {readPastedHtml} from '../readerScript';

const expectStored = (_, html, expected) =>
  expect(linesToHtml(readPastedHtml(html).lines)).toBe(expected);

describe('formats', () => {
  test.each([
    [
      'weights',
      '<span style="font-weight:600">a</span><span style="font-weight:500">b</span>',
      '<p><strong>a</strong>b</p>',
    ],
    [
      'resets',
      '<b style="font-weight:normal">a<i>b<span style="FONT-STYLE: normal !important">c</span></i></b>',
      '<p>a<em>b</em>c</p>',
    ],
    [
      'the font shorthand',
      `<span style="font:italic 700 12px/1.2 Arial">a<span style="font:12px 'Arial Bold'">b</span></span>`,
      '<p><strong><em>a</em></strong>b</p>',
    ],
    [
      'lines that add up',
      '<s><span style="text-decoration-line:underline">a</span><span style="text-decoration:none">b</span></s>',
      '<p><u><s>a</s></u><s>b</s></p>',
    ],
    [
      'Word ending an underline',
      '<u>a<span style="text-decoration:none;text-underline:none">b</span></u>',
      '<p><u>a</u>b</p>',
    ],
    [
      'class rules',
      '<style><!-- /* x */ span.s1, .s2 {font-weight: bold} @media print {p {font-style: italic}} .s3 {display: none} --></style><p><span class="s1">a</span><span class="s3">b</span></p>',
      '<p><strong>a</strong>b</p>',
    ],
    [
      'a link’s underline',
      '<a href="x"><u>a</u></a> <u><a href="x">b</a></u> <u>c <a href="x">d</a></u>',
      '<p>a b <u>c d</u></p>',
    ],
    [
      'a heading’s weight',
      '<h5 style="font-weight:700">a <b>b</b></h5>',
      '<h3>a <strong>b</strong></h3>',
    ],
    [
      'headings by role and style',
      '<p class="MsoTitle">a</p><div role="heading" aria-level="2">b</div><p class="title">c</p>',
      '<h1>a</h1><h2>b</h2><p>c</p>',
    ],
    [
      'quotes',
      '<blockquote>a<blockquote>b</blockquote></blockquote><p class="MsoIntenseQuoteCxSpFirst">c</p><p class="Paragraph"><span data-ccp-parastyle="Quote">d</span></p>',
      '<blockquote><p>a</p><p>b</p><p>c</p><p>d</p></blockquote>',
    ],
    [
      'a mail’s indent',
      '<blockquote style="margin:0 0 0 40px;border:none">a</blockquote>',
      '<p>a</p>',
    ],
  ])('%s', expectStored);
});

describe('spaces and lines', () => {
  test.each([
    [
      'a fragment’s edges',
      '<meta charset="utf-8"> a <b>b </b>',
      '<p> a <strong>b </strong></p>',
    ],
    [
      'the source’s layout',
      '<body>\r\n<!--StartFragment--><i>a\r\n  b</i><!--EndFragment-->\r\n</body>',
      '<p><em>a b</em></p>',
    ],
    [
      'no-break spaces',
      '<p>10&nbsp;km<span class="Apple-converted-space">&nbsp; </span>on&nbsp;</p>',
      '<p>10\u00a0km  on</p>',
    ],
    [
      'tabs',
      '<p>a<span class="Apple-tab-span">\t</span>b<span style="mso-tab-count:2">&nbsp; </span>c</p>',
      '<p>a\tb\t\tc</p>',
    ],
    [
      'empty lines',
      '<div>a<br></div><div><br></div><p><o:p>&nbsp;</o:p></p><p></p>b<br>c<br><br>d',
      '<p>a</p><p></p><p></p><p></p><p>b<br />c</p><p></p><p>d</p>',
    ],
    [
      'paragraph ends',
      '<p>a<span class="EOP">&nbsp;</span></p><p><span class="EOP">&nbsp;</span></p>b<span data-stringify-type="paragraph-break"></span>c',
      '<p>a</p><p></p><p>b</p><p>c</p>',
    ],
    [
      'code',
      '<pre>if a &lt; b:\n\n\t• c\n</pre>',
      '<p>if a &lt; b:</p><p></p><p>\t• c</p>',
    ],
    [
      'a code editor',
      '<div style="white-space:pre"><div>a</div><br><div><span>&nbsp; b</span></div></div>',
      '<p>a</p><p></p><p>  b</p>',
    ],
    [
      'kept line ends',
      '<p style="white-space:pre-line">a   b\nc</p>',
      '<p>a b</p><p>c</p>',
    ],
    [
      'display',
      '<div style="display:flex"><span>a</span><span>b</span></div><span style="display:block">c</span>d<div style="display:inline">e</div>',
      '<p>a b</p><p>c</p><p>de</p>',
    ],
    [
      'other scripts',
      '<p dir="rtl">שלום\u200f <b>مرحبا</b></p><p>\u3000你好<i>世界</i></p>',
      '<p>שלום\u200f <strong>مرحبا</strong></p><p>\u3000你好<em>世界</em></p>',
    ],
  ])('%s', expectStored);
});

describe('what has no format here', () => {
  test.each([
    [
      'a table',
      '<table><tr><th>a<th>b<th>c<tr><td><p>d<p>e<td><td>f<br>g</table>',
      '<p><strong>a</strong>\t<strong>b</strong>\t<strong>c</strong></p><p>d e\t\tf g</p>',
    ],
    [
      'a layout table',
      '<table><tr><td><h1>a</h1>b<td><table><tr><td>c<td>d</table></table>',
      '<h1>a</h1><p>b</p><p>c\td</p>',
    ],
    [
      'pictures',
      '<figure><img alt="A dog"><figcaption>a <img alt="👍🏽"><img alt=":wave:"></figcaption></figure>',
      '<p>a 👍🏽:wave:</p>',
    ],
    [
      'hidden text',
      'a<i hidden>x</i><i style="display:none">x</i><i style="position:absolute;width:1px;height:1px">x</i><a class="msocomanchor">[X1]</a><span aria-hidden="true">b</span>',
      '<p>ab</p>',
    ],
    [
      'fields',
      '<p>a<input value="b"><input type="password" value="x"><select><option>x<option selected>c</select><button>d</button></p>',
      '<p>a b c d</p>',
    ],
    [
      'terms and details',
      '<dl><dt>a<dd>b</dl><details><summary>c</summary>d</details>',
      '<p>a</p><p>b</p><p>c</p><p>d</p>',
    ],
    [
      'ruby',
      '<ruby>漢<rp>（</rp><rt>かん</rt><rp>）</rp></ruby>',
      '<p>漢(かん)</p>',
    ],
  ])('%s', expectStored);
});
