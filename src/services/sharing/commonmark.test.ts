/** @jest-environment jsdom */
import {tests as examples} from 'commonmark-spec';
import {linesToHtml} from '../../../common/pageHtml';
import {readNote} from './readNote';

// docs/markdown.md gives the reason for each.
const DIFFERENT = [
  '201 words',
  ...[254, 263, 286, 287, 288, 290, 300, 320, 321, 325].map(
    number => `${number} formats`,
  ),
  '353 words',
  '494 words',
];

const BLOCKS = /^(p|h\d|li|[uo]l|blockquote|div|pre|br|hr|t[rdh]|textarea)$/;
const FORMATS = {
  bold: 'strong, b',
  italic: 'em, i',
  strike: 's, del',
  heading1: 'h1',
  heading2: 'h2',
  heading3: 'h3, h4, h5, h6',
  quote: 'blockquote',
  bullet: 'ul > li',
  number: 'ol > li',
  nested: 'li li',
};
const ADDRESS = / \((https?:\/\/|mailto:)([^\s()]|\([^\s()]*\))*\)/g;

/** The words that a browser shows, and the formats of each of their characters. */
const show = html => {
  const {body} = new DOMParser().parseFromString(`<body>${html}`, 'text/html');
  let text = '';
  const formats = [];
  const visit = node => {
    if (node.nodeType === node.TEXT_NODE) {
      const held = Object.keys(FORMATS)
        .filter(format => node.parentElement.closest(FORMATS[format]))
        .join();
      const own = node.data.replace(ADDRESS, '');
      text += own;
      formats.push(...Array.from(own.replace(/\s/g, ''), () => held));
    } else if (!/^(script|style)$/.test(node.localName)) {
      const gap = BLOCKS.test(node.localName) ? ' ' : '';
      text += gap;
      node.childNodes.forEach(visit);
      text += gap;
    }
  };
  visit(body);
  return {words: text.split(/\s+/).filter(Boolean), formats};
};

test('the examples of CommonMark give the words and formats of their HTML', () => {
  const differences = examples.flatMap(example => {
    const [markdown, html] = [example.markdown, example.html].map(text =>
      text.replace(/→/g, '\t'),
    );
    // With a title of its own, the page keeps a leading heading in its text.
    const {lines} = readNote('a.md', `---\ntitle: A\n---\n${markdown}`);
    const [ours, theirs] = [linesToHtml(lines), html].map(show);
    return ['words', 'formats']
      .filter(part => ours[part].join('|') !== theirs[part].join('|'))
      .slice(0, 1)
      .map(part => `${example.number} ${part}`);
  });
  expect(examples).toHaveLength(652);
  expect(differences).toEqual(DIFFERENT);
});
