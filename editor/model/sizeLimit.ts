import type {Node} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {sectionLines, toLine} from './docLines';

/** No position costs more HTML than a break inside all four marks: 50. */
const ALWAYS_FITS = MAX_PAGE_LENGTH / 50;

const lengthOfSection = new WeakMap<Node, number>();

const htmlLength = (doc: Node) =>
  doc.children.reduce((total, section) => {
    const length =
      lengthOfSection.get(section) ??
      linesToHtml(sectionLines(section).map(toLine)).length;
    lengthOfSection.set(section, length);
    return total + length;
  }, 0);

/** Refuses, whole, any change that grows the stored page past its limit. */
export const sizeLimit = new Plugin({
  filterTransaction: ({doc, docChanged}, state) =>
    !docChanged ||
    doc.content.size <= ALWAYS_FITS ||
    htmlLength(doc) <= MAX_PAGE_LENGTH ||
    htmlLength(doc) <= htmlLength(state.doc),
});
