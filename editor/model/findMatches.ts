/**
 * Find in page. Matches are kept in reading order, as ranges of the document.
 * The title stands before the document, so its matches have negative positions,
 * counted back from its end.
 */
import type {Node} from 'prosemirror-model';
import {Plugin, TextSelection} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import {findFolded, foldText, foldWords} from '../../common/foldText';
import type {TextRange} from '../../common/foldText';
import {sectionLines} from './docLines';
import {titleOf, titleState} from './title';

type Search = (state: EditorState) => TextRange[];

export interface FindState {
  query: string;
  orWords: boolean;
  search: Search;
  matches: TextRange[];
  /** An index into `matches`. */
  current: number;
  /** False once an edit or a tap has taken the caret from the current match. */
  isAtMatch: boolean;
}

export const isInTitle = ({from}: TextRange) => from < 0;

/** Puts ranges in order, and drops each that overlaps an earlier one. */
const withoutOverlaps = (ranges: TextRange[]): TextRange[] => {
  let end = -Infinity;
  return ranges
    .sort((a, b) => a.from - b.from || b.to - a.to)
    .filter(({from, to}) => {
      const isApart = from >= end;
      end = isApart ? to : end;
      return isApart;
    });
};

/** Where any of the folded terms occurs in lines of text that start at given offsets. */
const findTerms = (
  lines: readonly {text: string; offset: number}[],
  terms: readonly string[],
): TextRange[] => {
  const ranges: TextRange[] = [];
  for (const term of terms) {
    for (const {text, offset} of lines) {
      for (const {from, to} of findFolded(text, term)) {
        ranges.push({from: from + offset, to: to + offset});
      }
    }
  }
  return terms.length > 1 ? withoutOverlaps(ranges) : ranges;
};

const textsOf = (section: Node) =>
  sectionLines(section).map(({node, offset}) => ({
    text: node.textContent,
    offset,
  }));

/** Searches again only the sections that it has not seen. */
const searchFor = (terms: readonly string[]): Search => {
  const known = new WeakMap<Node, TextRange[]>();
  return state => {
    const text = titleOf(state);
    const found = findTerms([{text, offset: -text.length}], terms);
    state.doc.forEach((section, start) => {
      const ranges = known.get(section) ?? findTerms(textsOf(section), terms);
      known.set(section, ranges);
      for (const {from, to} of ranges) {
        found.push({from: from + start, to: to + start});
      }
    });
    return found;
  };
};

const caretOf = (state: EditorState) =>
  titleState(state).hasCaret ? -Infinity : state.selection.from;

/** The first match that passes a test; past the last, the page's first. */
const firstWhere = (
  matches: readonly TextRange[],
  test: (match: TextRange) => boolean,
) => Math.max(matches.findIndex(test), 0);

export const findPlugin: Plugin<FindState | null> =
  new Plugin<FindState | null>({
    state: {
      init: () => null,
      apply: (tr, find, before, state) => {
        const given: FindState | null | undefined = tr.getMeta(findPlugin);
        if (given !== undefined) {
          return given;
        }
        if (find && tr.docChanged) {
          const matches = find.search(state);
          const caret = caretOf(state);
          const current = firstWhere(matches, match => match.to > caret);
          return {...find, matches, current, isAtMatch: false};
        }
        return find?.isAtMatch && !state.selection.eq(before.selection)
          ? {...find, isAtMatch: false}
          : find;
      },
    },
  });

export const currentMatch = (state: EditorState): TextRange | undefined => {
  const find = findPlugin.getState(state);
  return find?.matches[find.current];
};

// The caret goes before the match, so that a stray key can't type over it.
const goToMatch = (state: EditorState, find: FindState): Transaction => {
  const tr = state.tr.setMeta(findPlugin, {...find, isAtMatch: true});
  const match = find.matches[find.current];
  if (!match) {
    return tr;
  }
  return tr.setSelection(
    isInTitle(match)
      ? TextSelection.atStart(tr.doc)
      : TextSelection.create(tr.doc, match.from),
  );
};

/**
 * Goes to the first match from the caret on. An empty query ends the find. With
 * `orWords`, a page that lacks the phrase matches each of its words instead. Asking
 * again for the present find changes nothing.
 */
export const findText = (
  state: EditorState,
  query: string,
  orWords = false,
): Transaction => {
  if (!query) {
    return state.tr.setMeta(findPlugin, null);
  }
  const present = findPlugin.getState(state);
  if (present?.query === query && present.orWords === orWords) {
    return state.tr;
  }
  let search = searchFor([foldText(query)]);
  let matches = search(state);
  if (orWords && matches.length === 0) {
    search = searchFor(foldWords(query));
    matches = search(state);
  }
  const isAtTop =
    state.selection.from === TextSelection.atStart(state.doc).from;
  const caret = isAtTop ? -Infinity : caretOf(state);
  const current = firstWhere(matches, match => match.to > caret);
  return goToMatch(state, {
    query,
    orWords,
    search,
    matches,
    current,
    isAtMatch: true,
  });
};

/** Goes to the first match that starts at or after a position, or round to the first. */
export const findFrom = (state: EditorState, position: number): Transaction => {
  const find = findPlugin.getState(state);
  return find
    ? goToMatch(state, {
        ...find,
        current: firstWhere(find.matches, match => match.from >= position),
      })
    : state.tr;
};

/** Goes to the match after or before the caret, round the ends of the page. */
export const stepFind = (state: EditorState, step: 1 | -1): Transaction => {
  const find = findPlugin.getState(state);
  if (!find?.matches.length) {
    return state.tr;
  }
  const {matches, current, isAtMatch} = find;
  const caret = isAtMatch ? matches[current].from : caretOf(state);
  const next = firstWhere(matches, match => match.from >= caret);
  const index = isAtMatch || step < 0 ? next + step : next;
  return goToMatch(state, {
    ...find,
    current: (index + matches.length) % matches.length,
  });
};

/** The match that closing the find leaves selected: none if the caret has left it. */
export const matchToSelect = (state: EditorState): TextRange | undefined =>
  findPlugin.getState(state)?.isAtMatch ? currentMatch(state) : undefined;
