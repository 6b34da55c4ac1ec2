import type {ItemKind} from '../../pageLines';
import {namesIn, readCount} from '../scope';
import type {Rule, SourceList, Tag} from '../scope';

const LISTS = namesIn('ul ol menu dir');
const MAX_LEVEL = 99;

export const newList = (kind: ItemKind, depth = 1, start = 1): SourceList => ({
  kind,
  depth,
  start,
  counts: [],
});

/** The next item of a list, counted on from the last unless given a number. */
export const nextItem = (list: SourceList, level: number, given?: number) => {
  const {counts, kind, start} = list;
  const depth = Math.min(Math.max(level, 1), MAX_LEVEL);
  const first = counts.length === 0 ? start : 1;
  const number = given ?? (counts[depth] ?? first - 1) + 1;
  counts.length = depth;
  counts[depth] = number;
  return {kind, depth, number};
};

const statedKind = ({attributes, style}: Tag): ItemKind | undefined => {
  const type = attributes['data-list'] ?? style['list-style-type'];
  if (/\b(bullet|disc|circle|square)\b/.test(type ?? '')) {
    return 'bullet';
  }
  if (/\b(ordered|decimal|lower-|upper-|hebrew|arabic|cjk)/.test(type ?? '')) {
    return 'number';
  }
};

// Many editors write their lists flat, and give each item's level beside it.
const statedDepth = ({attributes, classes, style}: Tag) => {
  const indent = readCount(
    attributes['data-indent'] ?? /\bql-indent-(\d)/.exec(classes)?.[1],
  );
  return indent
    ? indent + 1
    : readCount(
        attributes['data-aria-level'] ??
          attributes['aria-level'] ??
          /level(\d)/.exec(style['mso-list'] ?? '')?.[1],
      );
};

/** Lists and items, whether a sub-list is inside its item, beside it or flat. */
export const readList: Rule = (tag, scope) => {
  const {element, attributes, name, outer} = tag;
  if (LISTS.has(name)) {
    scope.item = undefined;
    scope.list = newList(
      statedKind(tag) ?? (name === 'ol' ? 'number' : 'bullet'),
      statedDepth(tag) ?? (outer.item?.depth ?? outer.list?.depth ?? 0) + 1,
      readCount(attributes.start),
    );
  } else if (name === 'li') {
    const list = outer.list ?? newList('bullet');
    const isListStart = scope.isVerbatim && list.counts.length === 0;
    const kind = statedKind(tag) ?? list.kind;
    const depth = Math.max(statedDepth(tag) ?? 0, list.depth);
    // Some editors wrap a sub-list in an item of its own, which takes no number.
    const [first] = element.children;
    const isWrapper = typeof first === 'object' && LISTS.has(first.name);
    const value = readCount(attributes.value);
    const item = isWrapper ? {depth} : nextItem(list, depth, value);
    scope.item = {...item, kind, isListStart};
    if (kind !== 'number') {
      list.counts[depth] = 0;
    }
  }
};
