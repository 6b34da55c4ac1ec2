import type {Node} from 'prosemirror-model';
import type {
  Line,
  LineItem,
  LineKind,
  LineShape,
  Splice,
} from '../../common/pageLines';
import {sharedEnds} from '../../common/sharedEnds';
import {nodeToHtml} from './lineNodes';
import {schema} from './schema';

/** A line as the editor holds it: its shape, and the node that has its text. */
export interface DocLine extends LineShape {
  node: Node;
  opensSection?: boolean;
  /** Set by an edit on a line that it moves, which then takes the count of the list it joins. */
  hasMoved?: boolean;
  /** Set by an edit on a list's first item, to make the list count from 1. */
  restartsCount?: boolean;
}

export interface PlacedLine extends DocLine {
  /** Where its text starts, counted from the start of its section. */
  offset: number;
}

const linesOfSection = new WeakMap<Node, PlacedLine[]>();

const describeItem = (list: Node, index: number, depth: number): LineItem => {
  if (list.type === schema.nodes.numberList) {
    const {start} = list.attrs;
    return {kind: 'number', depth, ...(index === 0 && start !== 1 && {start})};
  }
  const {isChecked} = list.child(index).attrs;
  const box = isChecked ? 'checked' : 'unchecked';
  return {kind: isChecked === null ? 'bullet' : box, depth};
};

/** A section's lines in reading order, worked out once for each section. */
export const sectionLines = (section: Node): PlacedLine[] => {
  const known = linesOfSection.get(section);
  if (known) {
    return known;
  }
  const lines: PlacedLine[] = [];
  const visit = (
    parent: Node,
    start: number,
    isQuoted: boolean,
    item?: LineItem,
  ) =>
    parent.forEach((node, childOffset, index) => {
      const offset = start + childOffset + 1;
      if (node.isTextblock) {
        const kind = node.type.name as LineKind;
        const opensSection = lines.length === 0;
        lines.push({kind, isQuoted, item, node, offset, opensSection});
      } else if (node.type === schema.nodes.item) {
        const depth = (item?.depth ?? 0) + 1;
        visit(node, offset, isQuoted, describeItem(parent, index, depth));
      } else {
        visit(node, offset, isQuoted || node.type === schema.nodes.quote, item);
      }
    });
  visit(section, 1, false);
  linesOfSection.set(section, lines);
  return lines;
};

/** The lines of a run of sections. `concat` joins long arrays much faster than `flatMap`. */
export const linesOfSections = (sections: readonly Node[]): PlacedLine[] =>
  ([] as PlacedLine[]).concat(...sections.map(sectionLines));

export const toLine = ({kind, isQuoted, item, node}: DocLine): Line => ({
  kind,
  html: nodeToHtml(node),
  ...(isQuoted && {isQuoted}),
  ...(item && {item}),
});

export const docToLines = (doc: Node): Line[] =>
  linesOfSections(doc.children).map(toLine);

/** How many lines come before the section at `index`. */
export const linesBefore = (doc: Node, index: number): number =>
  doc.children
    .slice(0, index)
    .reduce((count, section) => count + sectionLines(section).length, 0);

const isSameLine = (a: DocLine, b: DocLine) =>
  a.isQuoted === b.isQuoted &&
  a.item?.kind === b.item?.kind &&
  a.item?.depth === b.item?.depth &&
  a.item?.start === b.item?.start &&
  a.node.eq(b.node);

/** Drops what two arrays share at both ends. */
const trimShared = <T>(
  before: readonly T[],
  after: readonly T[],
  isSame: (a: T, b: T) => boolean,
) => {
  const {head, tail} = sharedEnds(before, after, isSame);
  return {
    head,
    before: before.slice(head, before.length - tail),
    after: after.slice(head, after.length - tail),
  };
};

/** The smallest splice from one document to the next; null if no line differs. */
export const spliceBetween = (before: Node, after: Node): Splice | null => {
  const sections = trimShared(before.children, after.children, Object.is);
  const lines = trimShared(
    linesOfSections(sections.before),
    linesOfSections(sections.after),
    isSameLine,
  );
  if (lines.before.length + lines.after.length === 0) {
    return null;
  }
  return {
    from: linesBefore(before, sections.head) + lines.head,
    removed: lines.before.length,
    lines: lines.after.map(toLine),
  };
};
