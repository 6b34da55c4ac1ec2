// A paste writes each link's address in brackets after its text, and its toast
// offers to take those out. The page may hold the same addresses already, and
// may be edited before the tap, which moves every position. So the pasted ones
// are told from the page's own by how many of those stand before and after them.
import type {Node} from 'prosemirror-model';
import type {Command, EditorState} from 'prosemirror-state';
import {inBrackets} from '../../common/addresses';
import type {TextRange} from '../../common/foldText';
import {editTitle} from '../commands/editTitle';
import {asOwnUndoStep} from '../commands/lineCommand';
import {isInTitle} from '../model/findMatches';
import {titleOf, titleState} from '../model/title';
import {visitLines} from '../view/addresses';

const BRACKETED = / \((?:[^\s()]|\([^\s()]*\))*\)/g;

interface Paste {
  docBefore: Node;
  titleBefore: string;
  added: Set<string>;
  ownAhead: number;
  ownBehind: number;
}

// All the states of one page share its array of plugins, so that stands for the page.
const lastPastes = new WeakMap<object, Paste>();

/** In the page's order. The title's positions are negative, as find's are. */
const findBracketed = (state: EditorState, wanted: Set<string>) => {
  const ranges: TextRange[] = [];
  const lookThrough = (text: string, start: number) => {
    for (const {0: found, index} of text.matchAll(BRACKETED)) {
      if (wanted.has(found)) {
        ranges.push({from: start + index, to: start + index + found.length});
      }
    }
  };
  lookThrough(titleOf(state), -titleOf(state).length);
  visitLines(state.doc, 0, state.doc.content.size, lookThrough);
  return ranges;
};

/** Notes the addresses that a paste over `replaced` is about to add to this state. */
export const notePaste = (
  state: EditorState,
  addresses: string[],
  replaced: TextRange,
) => {
  if (addresses.length > 0) {
    const added = new Set(addresses.map(inBrackets));
    const own = findBracketed(state, added);
    lastPastes.set(state.plugins, {
      docBefore: state.doc,
      titleBefore: titleOf(state),
      added,
      ownAhead: own.filter(({to}) => to <= replaced.from).length,
      ownBehind: own.filter(({from}) => from >= replaced.to).length,
    });
  }
};

/** Takes out the addresses that the last paste added after its links, and no others. */
export const removeAddresses: Command = (state, dispatch) => {
  const paste = lastPastes.get(state.plugins);
  const {text, hasCaret} = titleState(state);
  if (!paste || (paste.titleBefore === text && paste.docBefore.eq(state.doc))) {
    return false;
  }
  const all = findBracketed(state, paste.added);
  const end = Math.max(all.length - paste.ownBehind, 0);
  const pasted = all.slice(paste.ownAhead, end);
  const {tr} = state;
  let title = text;
  for (const range of pasted.reverse()) {
    if (isInTitle(range)) {
      title =
        title.slice(0, text.length + range.from) +
        title.slice(text.length + range.to);
    } else {
      tr.delete(range.from, range.to);
    }
  }
  if (title !== text) {
    editTitle(state, title, hasCaret ? title.length : null, tr);
  }
  if (pasted.length > 0) {
    dispatch?.(asOwnUndoStep(tr));
  }
  return pasted.length > 0;
};
