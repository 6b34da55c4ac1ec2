import {parseHtml} from '../../../common/html/parseHtml';
import {readVisibleHtml} from '../../../common/html/readHtml';
import {htmlToText} from '../../../common/inlineHtml';
import {readPastedHtml} from '../readerScript';

const textOf = ({lines}) => lines.map(line => htmlToText(line.html)).join('¶');

// The editor's parser and the app's must agree.
const expectText = (html, expected) => {
  expect(textOf(readPastedHtml(html))).toBe(expected);
  expect(textOf(readVisibleHtml(parseHtml(html)))).toBe(expected);
};

const link = (href, text) => `<a href="${href}">${text}</a>`;

test.each([
  [
    `${link('https://a.org/map', 'the map ')}is`,
    'the map (https://a.org/map) is',
  ],
  [link('mailto:a@b.org', 'Write'), 'Write (mailto:a@b.org)'],
  [link('mailto:a@b.org', 'a@b.org'), 'a@b.org'],
  [link('https://www.a.org/', 'At A.org.'), 'At A.org.'],
  [link('https://a.org/K%C3%A4se', 'a.org/Käse'), 'a.org/Käse'],
  [link('https://a.org/long', 'a.org/lo…'), 'a.org/lo… (https://a.org/long)'],
  [link('https://a.org/b_(c) d)', 'e'), 'e (https://a.org/b_(c)%20d%29)'],
  [
    link('https://a.org', 'b ') + link('https://a.org', '<b>c</b>'),
    'b c (https://a.org)',
  ],
  [
    `<p>${link('https://a.org', 'b')}</p>`.repeat(2),
    'b (https://a.org)¶b (https://a.org)',
  ],
  [`${link('https://a.org', '<h2>b</h2><p>c</p>')}d`, 'b¶c (https://a.org)¶d'],
  [`b${link('https://a.org', '<img>')}`, 'b'],
  [link('tel:1', 'a') + link('#b', 'b') + link('data:,https://c', 'c'), 'abc'],
])('the link in %s', expectText);

test.each([
  ['10<sup>6</sup> units, $19<sup>99</sup>', '10⁶ units, $19⁹⁹'],
  [
    'H<sub>2</sub>O x<sub>y</sub> 2<sup>q</sup> e<sup>-<i>iπ</i></sup>',
    'H₂O x_y 2^q e^(-iπ)',
  ],
  ['10<span style="vertical-align:super">−3 </span>m', '10⁻³ m'],
  ['<style>.s1{vertical-align:sub}</style>CO<span class="s1">2</span>', 'CO₂'],
  ['$19<span style="position:relative;top:-.75em">99</span>', '$19⁹⁹'],
  ['<sup><span style="vertical-align:super">2</span></sup>', '²'],
  ['2<sup>2<sup>n</sup></sup> 3<sup>1.5</sup>', '2^(2ⁿ) 3^1.5'],
  [
    '1<sup>st</sup> Acme<sup>®</sup> so<sup>[1]</sup> is <sup>small print</sup>',
    '1st Acme® so[1] is small print',
  ],
  [`1990<sup>${link('https://a.org', '2')}</sup>`, '1990² (https://a.org)'],
  ['He said <q>no</q>', 'He said “no”'],
])('the raised or quoted text in %s', expectText);

const ROOTS =
  '<math><semantics><mrow><mi>x</mi><mo>=</mo><mfrac><mrow><mo>−</mo><mi>b</mi><mo>±</mo><msqrt>' +
  '<msup><mi>b</mi><mn>2</mn></msup><mo>−</mo><mn>4</mn><mi>a</mi><mi>c</mi></msqrt></mrow>' +
  '<mrow><mn>2</mn><mi>a</mi></mrow></mfrac></mrow><annotation>x=\\frac</annotation></semantics></math>';
const PIECES =
  '<span aria-hidden="true"><span style="display:block">2a</span>b</span>';

test.each([
  ROOTS,
  `<span class="katex"><span class="katex-mathml">${ROOTS}</span>${PIECES}</span>`,
  `<mjx-container>${PIECES}<mjx-assistive-mml>${ROOTS}</mjx-assistive-mml></mjx-container>`,
  `<span class="mwe-math-element"><span style="display:none">${ROOTS}</span><img></span>`,
])('a typeset formula is one line, %#', formula => {
  expectText(`<p>So ${formula}.</p>`, 'So x = (−b ± √(b² − 4ac))/(2a).');
});

test.each([
  ['<mn>2</mn><mfrac><mn>1</mn><mn>2</mn></mfrac>', '2(1/2)'],
  [
    '<munderover><mo>∑</mo><mrow><mi>i</mi><mo>=</mo><mn>1</mn></mrow><mi>n</mi></munderover><msub><mi>x</mi><mi>i</mi></msub>',
    '∑ᵢ₌₁ⁿ xᵢ',
  ],
  ['<mi>sin</mi><mo>\u2061</mo><mo>(</mo><mi>x</mi><mo>)</mo>', 'sin(x)'],
  [
    '<mfrac><mn>1</mn><mrow><mi>a</mi><mi>b</mi><mi>c</mi></mrow></mfrac>',
    '1/(abc)',
  ],
  ['<mroot><mi>x</mi><mn>3</mn></mroot><mi>y</mi>', '(³√x)y'],
  [
    '<mtable><mtr><mtd><mn>1</mn></mtd><mtd><mn>2</mn></mtd></mtr><mtr><mtd><mn>3</mn></mtd></mtr></mtable>',
    '1, 2; 3',
  ],
  [
    '<mtr><mtd><mi>a</mi></mtd><mtd><mi></mi><mo>=</mo><mn>1</mn></mtd></mtr>',
    'a = 1',
  ],
  ['<mover><mi>AB</mi><mo>‾</mo></mover>', 'A\u0304B\u0304'],
])('the MathML %s', (markup, expected) => {
  expectText(`<math>${markup}</math>`, expected);
});

test.each([
  [
    '<tr><td></td><td>Q1</td><td>Q2</td></tr><tr><td>&nbsp;</td><td><p><br></p></td><td>30</td></tr>',
    '\tQ1\tQ2¶\t\t30',
  ],
  ['<tr><td colspan="2">a</td><td>b</td></tr>', 'a\t\tb'],
  ['<tr><td rowspan="2">a</td><td>b</td></tr><tr><td>c</td></tr>', 'a\tb¶\tc'],
  ['<tr><td></td><td>☐</td><td>b</td></tr>', '\t☐\tb'],
])('the cells in %s keep their columns', (rows, expected) => {
  expectText(`<table>${rows}</table>`, expected);
});

test('a table drawn with roles keeps its columns', () => {
  expectText(
    '<div role="row"><div role="cell"></div><div role="cell">a</div></div>',
    '\ta',
  );
});
