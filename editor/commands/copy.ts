import type {EditorState} from 'prosemirror-state';
import {numberLines} from '../../common/numberLines';
import {normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {sectionLines, toLine} from '../model/docLines';
import {selectedSpan} from '../model/lineSpan';
import {withContent} from './cutLines';
import {PLAIN} from './lineFormats';

/**
 * The selection as lines. Words from inside one line come without its format,
 * and a list that is copied from its middle keeps its numbers.
 */
export const copiedLines = (state: EditorState): Line[] => {
  const {lines, from, to, isWholePage, firstLine} = selectedSpan(state);
  const copied = lines
    .slice(from.line, to.line + 1)
    .map((line, index, all) =>
      withContent(
        line,
        line.node.content.cut(
          index === 0 ? from.offset : 0,
          index === all.length - 1 ? to.offset : undefined,
        ),
      ),
    );

  const last = copied.length - 1;
  const numbers = numberLines(state.doc.children.flatMap(sectionLines));
  const start = numbers[firstLine + from.line].count ?? 1;
  if (copied[0].item && start !== 1) {
    copied[0].item = {...copied[0].item, start};
  }
  if (!isWholePage && (last === 0 || to.offset === 0)) {
    copied[last] = {...copied[last], ...PLAIN};
  }
  return normaliseLines(copied.map(toLine));
};
