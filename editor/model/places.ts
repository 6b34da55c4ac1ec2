import type {Node} from 'prosemirror-model';
import type {Place} from '../../common/syncMessages';
import {linesBefore, sectionLines} from './docLines';

/** The index of the section that holds a position. */
export const sectionIndexAt = (doc: Node, position: number): number =>
  Math.min(doc.resolve(position).index(0), doc.childCount - 1);

/** The line and offset at a position; between lines, the nearest before it. */
export const placeAt = (doc: Node, position: number): Place => {
  const index = sectionIndexAt(doc, position);
  const inSection = position - doc.resolve(0).posAtIndex(index);
  const lines = sectionLines(doc.child(index));
  const after = lines.findIndex(line => line.offset > inSection);
  const line = after < 0 ? lines.length - 1 : Math.max(after - 1, 0);
  const {offset, node} = lines[line];
  return {
    line: linesBefore(doc, index) + line,
    offset: Math.max(0, Math.min(inSection - offset, node.content.size)),
  };
};

/** The position of a place; past the end of its line or the page, that end. */
export const positionOf = (doc: Node, place: Place): number => {
  let start = 0;
  let index = 0;
  let remaining = place.line;
  let lines = sectionLines(doc.child(0));
  while (remaining >= lines.length && index < doc.childCount - 1) {
    remaining -= lines.length;
    start += doc.child(index).nodeSize;
    index += 1;
    lines = sectionLines(doc.child(index));
  }
  const {offset, node} = lines[Math.min(remaining, lines.length - 1)];
  return start + offset + Math.min(place.offset, node.content.size);
};
