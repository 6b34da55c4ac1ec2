import type {Node} from 'prosemirror-model';
import {schema} from './schema';

/** A numbered list that an earlier section began, and the number it goes on from. */
export interface ContinuedList {
  from: number;
  to: number;
  start: number;
}

/** The numbered list that a section begins or ends with, in a quote or not. */
const listAtEdge = (section: Node, edge: 'firstChild' | 'lastChild') => {
  const block = section[edge];
  const isQuoted = block?.type === schema.nodes.quote;
  const node = isQuoted ? block[edge] : block;
  return node?.type === schema.nodes.numberList ? {node, isQuoted} : undefined;
};

/** Not kept in the document, where one new item would change every later section. */
export const continuedLists = (doc: Node): ContinuedList[] => {
  const lists: ContinuedList[] = [];
  let above: {next: number; isQuoted: boolean} | undefined;
  doc.forEach((section, position) => {
    const first = listAtEdge(section, 'firstChild');
    const last = listAtEdge(section, 'lastChild');
    let lastStart: number = last?.node.attrs.start;
    if (first?.node.attrs.start === 1 && first.isQuoted === above?.isQuoted) {
      const from = position + (first.isQuoted ? 2 : 1);
      lists.push({from, to: from + first.node.nodeSize, start: above.next});
      if (first.node === last?.node) {
        lastStart = above.next;
      }
    }
    above = last && {
      next: lastStart + last.node.childCount,
      isQuoted: last.isQuoted,
    };
  });
  return lists;
};
