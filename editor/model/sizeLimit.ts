import type {Node} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {docToLines, sectionLines, toLine} from './docLines';

/** One position gives at most 50 characters of HTML, so a document this small always fits. */
const ALWAYS_FITS = MAX_PAGE_LENGTH / 50;

const lengthOfSection = new WeakMap<Node, number>();

/** An upper bound on the HTML's length. A list or quote that sections cut counts its tags twice. */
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
