import type {EditorState} from 'prosemirror-state';
import {numberLines} from '../../common/numberLines';
import {normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {linesOfSections, toLine} from '../model/docLines';
import {selectedSpan} from '../model/lineSpan';
import {withContent} from './cutLines';
import {coversWholeLines, lastSelectedLine} from './lineCommand';
import {PLAIN} from './lineFormats';

/**
 * The selection as lines. Part of one line's text comes without its format, and
 * a list that is copied from its middle keeps its numbers.
 */
export const copiedLines = (state: EditorState): Line[] => {
  const span = selectedSpan(state);
  const {lines, from, to, firstLine} = span;
  const areWhole = coversWholeLines(span);
  const copied = lines.slice(
    from.line,
    (areWhole ? lastSelectedLine(span) : to.line) + 1,
  );
  if (!areWhole) {
    const last = copied.length - 1;
    const {content} = copied[last].node;
    const isPlainText =
      last === 0 ? to.offset - from.offset < content.size : to.offset === 0;
    copied[last] = {
      ...withContent(copied[last], content.cut(0, to.offset)),
      ...(isPlainText && PLAIN),
    };
    copied[0] = withContent(copied[0], copied[0].node.content.cut(from.offset));
  }

  const {item} = copied[0];
  if (item?.kind === 'number') {
    const numbers = numberLines(linesOfSections(state.doc.children));
    const start = numbers[firstLine + from.line].count;
    copied[0] = {...copied[0], item: start === 1 ? item : {...item, start}};
  }
  return normaliseLines(copied.map(toLine));
};
