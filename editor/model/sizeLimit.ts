import type {Node} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {docToLines, sectionLines, toLine} from './docLines';

/** No position costs more HTML than a break inside all four marks: 50. */
const ALWAYS_FITS = MAX_PAGE_LENGTH / 50;

const lengthOfSection = new WeakMap<Node, number>();

/** A little over where sections cut a list or quote, whose tags then count twice. */
const mostLength = (doc: Node) =>
  doc.children.reduce((total, section) => {
    const length =
      lengthOfSection.get(section) ??
      linesToHtml(sectionLines(section).map(toLine)).length;
    lengthOfSection.set(section, length);
    return total + length;
  }, 0);

const htmlLength = (doc: Node) => linesToHtml(docToLines(doc)).length;

/** Refuses, whole, any change that grows the stored page past its limit. */
export const sizeLimit = new Plugin({
  filterTransaction: ({doc, docChanged}, state) =>
    !docChanged ||
    doc.content.size <= ALWAYS_FITS ||
    mostLength(doc) <= MAX_PAGE_LENGTH ||
    htmlLength(doc) <= Math.max(MAX_PAGE_LENGTH, htmlLength(state.doc)),
});
