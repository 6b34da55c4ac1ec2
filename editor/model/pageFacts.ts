import type {Node} from 'prosemirror-model';
import type {Heading} from '../../common/controlMessages';
import {countWords} from '../../common/countWords';
import {linesOfSections} from './docLines';
import {placeAt} from './places';

/** Enough of a heading to fill a row of the outline. */
const HEADING_START = /^.{0,200}/u;

/** The headings that have text, and the index of the one that a position is under. */
export const outlineOf = (doc: Node, position: number) => {
  const headings: Heading[] = [];
  linesOfSections(doc.children).forEach(({kind, node}, line) => {
    const words = kind !== 'p' && node.textContent.replace(/\s+/g, ' ').trim();
    if (words) {
      const text = HEADING_START.exec(words)?.[0] ?? '';
      headings.push({line, level: Number(kind[1]), text});
    }
  });
  const {line} = placeAt(doc, position);
  const current = headings.filter(heading => heading.line <= line).length - 1;
  return {headings, current};
};

const wordsOfSection = new WeakMap<Node, number>();

/** The words of the text, counted once for each section. */
export const wordCountOf = (doc: Node): number => {
  let segmenter: Intl.Segmenter | undefined;
  const countUnspaced = (run: string) => {
    segmenter ??= new Intl.Segmenter(undefined, {granularity: 'word'});
    return [...segmenter.segment(run)].filter(part => part.isWordLike).length;
  };
  return doc.children.reduce((total, section) => {
    const count =
      wordsOfSection.get(section) ??
      countWords(
        section.textBetween(0, section.content.size, '\n'),
        countUnspaced,
      );
    wordsOfSection.set(section, count);
    return total + count;
  }, 0);
};
