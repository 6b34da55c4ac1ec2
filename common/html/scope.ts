import type {MarkTag} from '../inlineHtml';
import type {ItemKind, LineKind} from '../pageLines';
import type {Style, DocumentStyles} from './DocumentStyles';
import type {HtmlElement} from './htmlTree';
import type {LineWriter, Position, SourceRun} from './LineWriter';
import type {Shift} from './raisedText';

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

export interface SourceTable {
  row: number;
  /** The column of the row's latest cell, and the first that is free after it. */
  column: number;
  nextColumn: number;
  /** For each column, the last row that a cell has taken. */
  lastRows: number[];
}

export interface SourceLink {
  address: string;
  text: string;
  end: Position;
  /** The address as written after the text; empty where the text spells it. */
  run: SourceRun;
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
  /** Our own copy, or text from Markdown, so nothing in it is tidied or guessed. */
  isVerbatim: boolean;
  list?: SourceList;
  item?: SourceItem;
  table?: SourceTable;
  shift?: Shift;
}

/** What all the rules share while one document is read. */
export interface Reading {
  rules: readonly Rule[];
  writer: LineWriter;
  styles: DocumentStyles;
  simplified: Set<Simplified>;
  wordLists: Map<string, SourceList>;
  links: SourceLink[];
}

export interface Tag {
  element: HtmlElement;
  name: string;
  attributes: HtmlElement['attributes'];
  classes: string;
  style: Style;
  isStyled: boolean;
  /** The scope of its parent. */
  outer: Readonly<Scope>;
  /** What rules have left to do once its content is read. */
  atEnd: (() => void)[];
}

/**
 * Reads one kind of markup into `scope`. Text that it returns stands in for the
 * element's content, so '' drops the element.
 */
export type Rule = (tag: Tag, scope: Scope, reading: Reading) => string | void;

/** The attribute of a line or item that Markdown wrote, whose text is taken as typed. */
export const FROM_MARKDOWN = 'data-md';

export const namesIn = (names: string) => new Set(names.split(' '));

export const setMark = (scope: Scope, mark: MarkTag, isOn: boolean) => {
  if (scope.marks.includes(mark) !== isOn) {
    scope.marks = isOn
      ? [...scope.marks, mark]
      : scope.marks.filter(other => other !== mark);
  }
};

/** An attribute's value as a count that the page format can hold. */
export const readCount = (value: string | undefined) =>
  value && /^\d{1,9}$/.test(value) ? Number(value) : undefined;
