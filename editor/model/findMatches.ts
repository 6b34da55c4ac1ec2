import type {Node} from 'prosemirror-model';
import {Plugin, TextSelection} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import {findFolded, foldText} from '../../common/foldText';
import type {TextRange} from '../../common/foldText';
import {sectionLines} from './docLines';

export interface FindState {
  matches: TextRange[];
  /** An index into `matches`. */
  current: number;
  search(doc: Node): TextRange[];
}

/** Searches again only the sections that it has not seen. */
const searchFor = (query: string) => {
  const folded = foldText(query);
  const known = new WeakMap<Node, TextRange[]>();
  const shift = (ranges: TextRange[], by: number) =>
    ranges.map(({from, to}) => ({from: from + by, to: to + by}));
  return (doc: Node) => {
    const found: TextRange[][] = [];
    doc.forEach((section, start) => {
      const ranges =
        known.get(section) ??
        sectionLines(section).flatMap(({node, offset}) =>
          shift(findFolded(node.textContent, folded), offset),
        );
      known.set(section, ranges);
      found.push(shift(ranges, start));
    });
    return found.flat();
  };
};

const startingAt = (
  search: FindState['search'],
  doc: Node,
  position: number,
): FindState => {
  const matches = search(doc);
  const next = matches.findIndex(match => match.to > position);
  return {search, matches, current: Math.max(next, 0)};
};

export const findPlugin: Plugin<FindState | null> =
  new Plugin<FindState | null>({
    state: {
      init: () => null,
      apply: (tr, find) => {
        const given: FindState | null | undefined = tr.getMeta(findPlugin);
        if (given !== undefined) {
          return given;
        }
        return find && tr.docChanged
          ? startingAt(find.search, tr.doc, tr.selection.from)
          : find;
      },
    },
  });

// The caret goes before the match, so that a stray key can't type over it.
const show = (state: EditorState, find: FindState | null): Transaction => {
  const tr = state.tr.setMeta(findPlugin, find);
  const match = find?.matches[find.current];
  return match ? tr.setSelection(TextSelection.create(tr.doc, match.from)) : tr;
};

/** Goes to the first match from the caret on. An empty query ends the find. */
export const findText = (state: EditorState, query: string): Transaction =>
  show(
    state,
    query
      ? startingAt(searchFor(query), state.doc, state.selection.from)
      : null,
  );

/** Goes to the next or previous match, round the ends of the page. */
export const stepFind = (state: EditorState, step: number): Transaction => {
  const find = findPlugin.getState(state);
  const count = find?.matches.length;
  return count
    ? show(state, {...find, current: (find.current + step + count) % count})
    : state.tr;
};
