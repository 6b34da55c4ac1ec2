import type {Fragment} from 'prosemirror-model';
import type {LineShape} from '../../common/pageLines';
import type {DocLine} from '../model/docLines';
import type {LineSpan} from '../model/lineSpan';
import {PLAIN} from './lineFormats';

/** A span with its selected text taken out, which leaves one line in two parts. */
export interface Cut {
  before: DocLine[];
  line: DocLine;
  head: Fragment;
  tail: Fragment;
  after: DocLine[];
}

export const withContent = (line: DocLine, content: Fragment): DocLine => ({
  ...line,
  node: line.node.copy(content),
});

/** The shape of a new line under this one: an open box, no second heading. */
export const shapeAfter = ({isQuoted, item}: LineShape): LineShape => ({
  kind: 'p',
  isQuoted,
  item: item && {
    kind: item.kind === 'checked' ? 'unchecked' : item.kind,
    depth: item.depth,
  },
});

/** The two lines that a cut line becomes when something parts them. */
export const partLine = ({line, head, tail}: Cut): [DocLine, DocLine] => {
  const fresh = {...shapeAfter(line), node: line.node};
  if (tail.size === 0) {
    return [line, fresh];
  }
  const lower = {...fresh, kind: line.kind};
  if (head.size > 0) {
    return [line, lower];
  }
  // All the text moves down, with its heading or tick; the number stays above.
  return line.item?.kind === 'number'
    ? [line, lower]
    : [
        {...line, ...fresh},
        {...lower, item: line.item},
      ];
};

export const cutSelection = ({lines, from, to, isWholePage}: LineSpan): Cut => {
  const first = lines[from.line];
  const last = lines[to.line];
  const tail = last.node.content.cut(to.offset);
  let line = first;
  if (isWholePage && from.line < to.line) {
    line = {...first, ...PLAIN};
  } else if (from.offset === 0 && (tail.size > 0 || to.offset === 0)) {
    // Nothing of the first line is left, so the last keeps its own format.
    line = {...last, opensSection: first.opensSection};
  }
  return {
    before: lines.slice(0, from.line),
    line,
    head: first.node.content.cut(0, from.offset),
    tail,
    after: lines.slice(to.line + 1),
  };
};
