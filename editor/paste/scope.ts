import type {MarkTag} from '../../common/inlineHtml';
import type {ItemKind, LineKind} from '../../common/pageLines';
import type {LineWriter} from './LineWriter';
import type {Style, StyleSheet} from './styleSheet';

export type Simplified = 'links' | 'images' | 'tables';

/** How an element stands to its neighbours; `apart` is a word's distance. */
export type Layout = 'inline' | 'apart' | 'block';

export interface SourceList {
  kind: ItemKind;
  depth: number;
  start: number;
  /** The last number given at each depth, for lists that nest by attribute. */
  counts: number[];
}

export interface SourceItem {
  kind: ItemKind;
  depth: number;
  number?: number;
  /** Its number opens a new list, even where it follows on from the last. */
  isListStart?: boolean;
  hasLine?: boolean;
}

/** What an element's ancestors, and the element itself, make of its text. */
export interface Scope {
  marks: readonly MarkTag[];
  kind: LineKind;
  spaces: 'collapse' | 'keepLines' | 'keep';
  layout: Layout;
  isQuoted: boolean;
  isInLink: boolean;
  isInRow: boolean;
  isCode: boolean;
  isFlex: boolean;
  /** Written as our editor copies it, so nothing in it is tidied or guessed. */
  isVerbatim: boolean;
  list?: SourceList;
  item?: SourceItem;
}

/** What all the rules share while one document is read. */
export interface Reading {
  rules: readonly Rule[];
  writer: LineWriter;
  sheet: StyleSheet;
  simplified: Set<Simplified>;
  wordLists: Map<string, SourceList>;
}

export interface Tag {
  element: Element;
  name: string;
  classes: string;
  style: Style;
  /** The scope of its parent. */
  outer: Readonly<Scope>;
}

/**
 * Reads one kind of markup into `scope`. Text that it returns stands in for the
 * element's content, so '' drops the element.
 */
export type Rule = (tag: Tag, scope: Scope, reading: Reading) => string | void;

export const namesIn = (names: string) => new Set(names.split(' '));

export const setMark = (scope: Scope, mark: MarkTag, isOn: boolean) => {
  if (scope.marks.includes(mark) !== isOn) {
    scope.marks = isOn
      ? [...scope.marks, mark]
      : scope.marks.filter(other => other !== mark);
  }
};

/** An attribute's value as a count that the page format can hold. */
export const readCount = (value: string | null | undefined) =>
  value && /^\d{1,9}$/.test(value) ? Number(value) : undefined;
