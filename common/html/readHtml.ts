// Reads any HTML into a page's lines. Rules say what each element means,
// `LineWriter` lays the text out, and `finishLines` makes the lines storable.
// Whatever the markup, the words come out in their order and say the same.
import {MAX_PAGE_LENGTH} from '../pageLines';
import type {Line} from '../pageLines';
import {DocumentStyles, NO_STYLE} from './DocumentStyles';
import {finishLines} from './finishLines';
import type {HtmlElement} from './htmlTree';
import {LineWriter} from './LineWriter';
import {readBlock} from './rules/blocks';
import {readCheckbox} from './rules/checkboxes';
import {readControl} from './rules/controls';
import {readFormula} from './rules/formulas';
import {readHeading} from './rules/headings';
import {readHidden, readNonText} from './rules/hidden';
import {readImage} from './rules/images';
import {readLink} from './rules/links';
import {readList} from './rules/lists';
import {readMarks} from './rules/marks';
import {readQuote} from './rules/quotes';
import {readRaised} from './rules/raised';
import {readSpacing} from './rules/spacing';
import {readTable} from './rules/tables';
import {readWordList} from './rules/wordLists';
import type {Reading, Rule, Scope, Simplified, Tag} from './scope';

export interface ReadHtml {
  /** None if the HTML has no text. */
  lines: Line[];
  /** What a page has no format for; `links` means that addresses were added. */
  simplified: Simplified[];
  /** The addresses that were added after links' texts. */
  addresses: string[];
  /** Whether the source has a space at that edge. Only a fragment's lines keep it. */
  startsWithSpace: boolean;
  endsWithSpace: boolean;
}

// In order: a rule sees what those before it made of the element.
const RULES: Rule[] = [
  readNonText,
  readBlock,
  readMarks,
  readFormula,
  readSpacing,
  readLink,
  readQuote,
  readList,
  readHeading,
  readWordList,
  readCheckbox,
  readTable,
  readImage,
  readControl,
  readRaised,
];

const PAGE_SCOPE: Scope = {
  marks: [],
  kind: 'p',
  spaces: 'collapse',
  layout: 'inline',
  isQuoted: false,
  isInLink: false,
  isInRow: false,
  isCode: false,
  isFlex: false,
  isVerbatim: false,
  list: undefined,
  item: undefined,
  table: undefined,
  shift: undefined,
};

const applyRules: Rule = (tag, scope, reading) => {
  for (const rule of reading.rules) {
    const standIn = rule(tag, scope, reading);
    if (standIn !== undefined) {
      return standIn;
    }
  }
};

/** Opens an element. `next` is the index of the first child that is left to read. */
const enter = (element: HtmlElement, outer: Scope, reading: Reading) => {
  const {name, attributes} = element;
  const classes = attributes.class ?? '';
  const style = reading.styles.styleOf(name, classes, attributes.style ?? '');
  const tag: Tag = {
    element,
    name,
    attributes,
    classes,
    style,
    isStyled: style !== NO_STYLE,
    outer,
    atEnd: [],
  };
  const scope: Scope = {...outer, layout: 'inline'};
  const standIn = applyRules(tag, scope, reading);
  reading.writer.separate(scope.layout, outer);
  if (standIn === '\n') {
    reading.writer.addBreak(scope);
  } else if (standIn) {
    reading.writer.write(standIn, scope);
  }
  return {tag, scope, next: standIn === undefined ? 0 : Infinity};
};

// A loop with its own stack, as markup may nest deeper than calls can.
const walk = (root: HtmlElement, reading: Reading, maxLength: number) => {
  const {writer} = reading;
  const open = [enter(root, PAGE_SCOPE, reading)];
  while (open.length > 0 && writer.leastLength <= maxLength) {
    const level = open[open.length - 1];
    const {tag, scope} = level;
    const node = tag.element.children[level.next++];
    if (node === undefined) {
      open.pop();
      tag.atEnd.reverse().forEach(finish => finish());
      writer.separate(scope.layout, tag.outer);
    } else if (typeof node === 'string') {
      writer.addText(node, scope);
    } else {
      open.push(enter(node, scope, reading));
    }
  }
};

const read = (
  root: HtmlElement,
  rules: readonly Rule[],
  maxLength: number,
): ReadHtml => {
  const writer = new LineWriter();
  const reading: Reading = {
    rules,
    writer,
    styles: new DocumentStyles(root),
    simplified: new Set(),
    wordLists: new Map(),
    links: [],
  };
  walk(root, reading, maxLength);
  writer.end();
  const addresses = reading.links
    .filter(link => link.run.text)
    .map(link => link.address);
  return {
    lines: finishLines(writer.sourceLines, writer.hasBlocks),
    simplified: (['links', 'images', 'tables'] as const).filter(part =>
      part === 'links' ? addresses.length > 0 : reading.simplified.has(part),
    ),
    addresses,
    startsWithSpace: writer.startsWithSpace,
    endsWithSpace: writer.endsWithSpace,
  };
};

/** Keeps hidden text too, as a stored page has no other copy of it. */
export const readStoredHtml = (root: HtmlElement): ReadHtml =>
  read(root, RULES, Infinity);

/**
 * Keeps what a reader of the source could see. It stops as soon as the lines
 * are more than a page can hold, so that their refusal is quick.
 */
export const readVisibleHtml = (root: HtmlElement): ReadHtml =>
  read(root, [readHidden, ...RULES], MAX_PAGE_LENGTH);
