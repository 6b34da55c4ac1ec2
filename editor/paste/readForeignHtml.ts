import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {finishLines} from './finishLines';
import {LineWriter} from './LineWriter';
import {parseInert} from './parseInert';
import {readBlock} from './rules/blocks';
import {readCheckbox} from './rules/checkboxes';
import {readControl} from './rules/controls';
import {readHeading} from './rules/headings';
import {readHidden, readNonText} from './rules/hidden';
import {readImage} from './rules/images';
import {readLink} from './rules/links';
import {readList} from './rules/lists';
import {readMarks} from './rules/marks';
import {readQuote} from './rules/quotes';
import {readSpacing} from './rules/spacing';
import {readTable} from './rules/tables';
import {readWordList} from './rules/wordLists';
import type {Reading, Rule, Scope, Simplified} from './scope';
import {StyleSheet} from './styleSheet';

// In order: a rule sees what those before it made of the element.
const RULES: Rule[] = [
  readNonText,
  readBlock,
  readMarks,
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
};

const applyRules: Rule = (tag, scope, reading) => {
  for (const rule of reading.rules) {
    const standIn = rule(tag, scope, reading);
    if (standIn !== undefined) {
      return standIn;
    }
  }
};

/** Opens an element; `isRead` tells that a rule has dealt with its content. */
const enter = (element: Element, outer: Scope, reading: Reading) => {
  const name = element.localName;
  const classes = element.getAttribute('class') ?? '';
  const inline = element.getAttribute('style') ?? '';
  const style = reading.sheet.styleOf(name, classes, inline);
  const tag = {element, name, classes, style, outer};
  const scope: Scope = {...outer, layout: 'inline'};
  const standIn = applyRules(tag, scope, reading);
  reading.writer.separate(scope.layout, outer);
  if (standIn === '\n') {
    reading.writer.addBreak(scope);
  } else if (standIn) {
    reading.writer.write(standIn, scope);
  }
  return {scope, isRead: standIn !== undefined};
};

// A loop with its own stack, as markup may nest deeper than calls can.
const walk = (body: Element, reading: Reading, maxLength: number) => {
  const parents: {scope: Scope; next: Node | null}[] = [];
  let scope = PAGE_SCOPE;
  let node: Node | null = body;
  while (reading.writer.leastLength <= maxLength) {
    if (!node) {
      const parent = parents.pop();
      if (!parent) {
        return;
      }
      reading.writer.separate(scope.layout, parent.scope);
      ({scope, next: node} = parent);
    } else if (node instanceof Element) {
      parents.push({scope, next: node.nextSibling});
      const entered = enter(node, scope, reading);
      scope = entered.scope;
      node = entered.isRead ? null : node.firstChild;
    } else {
      if (node instanceof Text) {
        reading.writer.addText(node.data, scope);
      }
      node = node.nextSibling;
    }
  }
};

/** The lines of any HTML, none if it has no text, and what had to be simplified. */
const read = (
  html: string,
  rules: readonly Rule[],
  maxLength: number,
): {lines: Line[]; simplified: Simplified[]} => {
  const body = parseInert(html);
  const writer = new LineWriter();
  const simplified = new Set<Simplified>();
  const sheet = new StyleSheet(body);
  walk(
    body,
    {rules, writer, sheet, simplified, wordLists: new Map()},
    maxLength,
  );
  writer.end();
  return {
    lines: finishLines(writer.drafts, writer.hasBlocks),
    simplified: (['links', 'images', 'tables'] as const).filter(part =>
      simplified.has(part),
    ),
  };
};

/** Keeps hidden text too, as a stored page has no other copy of it. */
export const readForeignHtml = (html: string) => read(html, RULES, Infinity);

/**
 * Keeps what the person who copied it could see. It stops as soon as the lines
 * are more than a page can hold, so that their refusal is quick.
 */
export const readPastedHtml = (html: string) =>
  read(html, [readHidden, ...RULES], MAX_PAGE_LENGTH);
