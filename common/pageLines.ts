export const MAX_PAGE_LENGTH = 2_000_000;
/** In code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_LIST_DEPTH = 8;
export const MAX_LIST_START = 999_999_999;
export const PAGE_TOO_LARGE_MESSAGE =
  'That would take the page past its limit of 2,000,000 characters, formatting included. Nothing was changed.';

export const LINE_KINDS = ['p', 'h1', 'h2', 'h3'] as const;
export const ITEM_KINDS = ['bullet', 'number', 'unchecked', 'checked'] as const;

export type LineKind = (typeof LINE_KINDS)[number];
export type ItemKind = (typeof ITEM_KINDS)[number];

export interface LineItem {
  kind: ItemKind;
  /** 1 for an item of an outermost list. */
  depth: number;
  /** Opens a numbered list that counts from something other than 1. */
  start?: number;
}

/** All that a line is, apart from its text. */
export interface LineShape {
  kind: LineKind;
  isQuoted?: boolean;
  item?: LineItem;
}

/** One paragraph or heading. A page is a flat list of these, never empty. */
export interface Line extends LineShape {
  html: string;
}

/** Replaces `removed` lines at index `from` with `lines`. */
export interface Splice {
  from: number;
  removed: number;
  lines: Line[];
}

export const EMPTY_LINE: Line = {kind: 'p', html: ''};

export const applySplice = (lines: readonly Line[], splice: Splice): Line[] =>
  lines
    .slice(0, splice.from)
    .concat(splice.lines, lines.slice(splice.from + splice.removed));

/**
 * Makes any lines storable: an item is a paragraph, at most one level below the
 * item before it and at most MAX_LIST_DEPTH deep. Siblings stay siblings, and
 * lines that were already right keep their identity.
 */
export const normaliseLines = <L extends LineShape>(
  lines: readonly L[],
): L[] => {
  let openDepths: number[] = [];
  return lines.map((line, index) => {
    const {item} = line;
    if (!item || !line.isQuoted !== !lines[index - 1]?.isQuoted) {
      openDepths = [];
    }
    if (!item) {
      return line;
    }
    openDepths = [...openDepths.filter(open => open < item.depth), item.depth];
    const depth = Math.min(openDepths.length, MAX_LIST_DEPTH);
    return depth === item.depth && line.kind === 'p'
      ? line
      : {...line, kind: 'p', item: {...item, depth}};
  });
};

export interface TreeBuilder<L, N> {
  line(line: L): N;
  item(item: LineItem, children: N[]): N;
  list(firstItem: LineItem, items: N[]): N;
  quote(children: N[]): N;
}

/** Groups normalised lines into quotes, lists and items; returns the top level. */
export const nestLines = <L extends LineShape, N>(
  lines: readonly L[],
  build: TreeBuilder<L, N>,
): N[] => {
  let at = 0;

  const nextItem = (isQuoted: boolean) =>
    at < lines.length && !!lines[at].isQuoted === isQuoted
      ? lines[at].item
      : undefined;

  const readList = (first: LineItem, isQuoted: boolean): N => {
    const items: N[] = [];
    let item: LineItem | undefined = first;
    do {
      const children = [build.line(lines[at++])];
      let next = nextItem(isQuoted);
      while (next && next.depth > first.depth) {
        children.push(readList(next, isQuoted));
        next = nextItem(isQuoted);
      }
      items.push(build.item(item, children));
      item = next;
    } while (
      item?.depth === first.depth &&
      item.start === undefined &&
      (item.kind === 'number') === (first.kind === 'number')
    );
    return build.list(first, items);
  };

  const readBlock = (isQuoted: boolean): N => {
    const item = nextItem(isQuoted);
    return item ? readList(item, isQuoted) : build.line(lines[at++]);
  };

  const readQuote = (): N => {
    const children: N[] = [];
    while (lines[at]?.isQuoted) {
      children.push(readBlock(true));
    }
    return build.quote(children);
  };

  const blocks: N[] = [];
  while (at < lines.length) {
    blocks.push(lines[at].isQuoted ? readQuote() : readBlock(false));
  }
  return blocks;
};
