/**
 * Parsed HTML as plain data. The editor fills it from the browser's parser and
 * the app, which has no DOM, from htmlparser2, so one set of rules serves both.
 */
export interface HtmlElement {
  /** In lower case. A comment is named `#comment` and has the attribute `text`. */
  name: string;
  attributes: Readonly<Record<string, string | undefined>>;
  children: HtmlNode[];
  parent?: HtmlElement;
}

export type HtmlNode = HtmlElement | string;

export const COMMENT = '#comment';

export const addElement = (
  parent: HtmlElement,
  name: string,
  attributes: HtmlElement['attributes'],
): HtmlElement => {
  const element = {name, attributes, children: [], parent};
  parent.children.push(element);
  return element;
};

export const childElements = ({children}: HtmlElement): HtmlElement[] =>
  children.filter(
    (child): child is HtmlElement =>
      typeof child !== 'string' && child.name !== COMMENT,
  );

/**
 * Visits what `root` holds in reading order, until `visit` returns true. It
 * keeps its own stack, as markup may nest deeper than calls can.
 */
export const visitNodes = (
  root: HtmlElement,
  visit: (node: HtmlNode) => boolean | void,
) => {
  const open = [{nodes: root.children, next: 0}];
  while (open.length > 0) {
    const level = open[open.length - 1];
    const node = level.nodes[level.next++];
    if (node === undefined) {
      open.pop();
    } else if (visit(node)) {
      return;
    } else if (typeof node !== 'string') {
      open.push({nodes: node.children, next: 0});
    }
  }
};

export const findElement = (
  root: HtmlElement,
  test: (element: HtmlElement) => boolean,
): HtmlElement | undefined => {
  let found: HtmlElement | undefined;
  visitNodes(root, node => {
    found = typeof node !== 'string' && test(node) ? node : undefined;
    return !!found;
  });
  return found;
};

export const textOf = (root: HtmlElement): string => {
  let text = '';
  visitNodes(root, node => {
    text += typeof node === 'string' ? node : '';
  });
  return text;
};

/** An element's text on one line. */
export const wordsOf = (root: HtmlElement): string =>
  textOf(root).replace(/\s+/g, ' ').trim();

const NESTING_TAG =
  /<(\/?)(?:(div|section|article|center|blockquote|table|[uod]l)|(span|font|strong|em|su[bp]|[biusq]))(?=[\s/>])/gi;
const MAX_NESTING = 200;

/**
 * Parsers take quadratic time over very deep markup, so tags past a depth that
 * no document needs become empty ones, which keep their text apart as before.
 */
export const limitNesting = (html: string): string => {
  const depths = new Map<string, number>();
  return html.replace(NESTING_TAG, (start, slash, block, inline) => {
    const name = (block ?? inline).toLowerCase();
    const before = depths.get(name) ?? 0;
    const after = Math.max(before + (slash ? -1 : 1), 0);
    depths.set(name, after);
    if (Math.max(before, after) > MAX_NESTING) {
      return block ? '<hr' : '<wbr';
    }
    return start;
  });
};
