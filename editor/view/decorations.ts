import type {EditorState} from 'prosemirror-state';
import {Decoration, DecorationSet} from 'prosemirror-view';
import {continuedLists} from '../model/continuedLists';
import {currentMatch, findPlugin, isInTitle} from '../model/findMatches';
import {sectionIndexAt} from '../model/places';
import {schema} from '../model/schema';
import {titleOf} from '../model/title';

/** From about 15,000 words, the browser may skip sections that are off screen. */
const LONG_PAGE_SIZE = 90_000;
/** Matches this far from the current one are screens away, and stay unmarked. */
const MARKED_MATCHES = 300;

export const isLongPage = ({doc}: EditorState): boolean =>
  doc.content.size > LONG_PAGE_SIZE;

/** The indexes of the sections at and beside the selection's ends. */
export const sectionsAtSelection = ({doc, selection}: EditorState) =>
  new Set(
    [selection.from, selection.to]
      .map(position => sectionIndexAt(doc, position))
      .flatMap(index => [index - 1, index, index + 1]),
  );

/**
 * The browser misplaces typing and selections in skipped text, so the sections
 * at and beside the selection's ends, and at the page's ends, are always laid out.
 */
const liveSections = (state: EditorState): Decoration[] => {
  const live = sectionsAtSelection(state)
    .add(0)
    .add(state.doc.childCount - 1);
  const decorations: Decoration[] = [];
  state.doc.forEach(({nodeSize}, start, index) => {
    if (live.has(index)) {
      decorations.push(
        Decoration.node(start, start + nodeSize, {class: 'is-live'}),
      );
    }
  });
  return decorations;
};

const matchClass = (isCurrent: boolean) =>
  isCurrent ? 'match is-current' : 'match';

const matchMarks = (state: EditorState): Decoration[] => {
  const {matches = [], current = 0} = findPlugin.getState(state) ?? {};
  return matches
    .slice(Math.max(current - MARKED_MATCHES, 0), current + MARKED_MATCHES)
    .filter(match => !isInTitle(match))
    .map(match =>
      Decoration.inline(match.from, match.to, {
        class: matchClass(match === matches[current]),
      }),
    );
};

/** The title's text, with its matches marked. */
export const markedTitle = (state: EditorState): (string | HTMLElement)[] => {
  const title = titleOf(state);
  const parts: (string | HTMLElement)[] = [];
  let done = 0;
  for (const match of findPlugin.getState(state)?.matches ?? []) {
    if (!isInTitle(match)) {
      break;
    }
    const mark = document.createElement('span');
    const [from, to] = [match.from, match.to].map(at => at + title.length);
    mark.className = matchClass(match === currentMatch(state));
    mark.textContent = title.slice(from, to);
    parts.push(title.slice(done, from), mark);
    done = to;
  }
  return [...parts, title.slice(done)];
};

const listNumbers = ({doc}: EditorState): Decoration[] =>
  continuedLists(doc).map(({from, to, start}) =>
    Decoration.node(from, to, {start: String(start)}),
  );

/** A quote that spans sections is drawn without a gap between its parts. */
const continuedQuotes = ({doc}: EditorState): Decoration[] => {
  const {quote} = schema.nodes;
  const decorations: Decoration[] = [];
  doc.forEach(({firstChild, nodeSize}, start, index) => {
    if (
      firstChild?.type === quote &&
      doc.maybeChild(index - 1)?.lastChild?.type === quote
    ) {
      decorations.push(
        Decoration.node(start, start + nodeSize, {class: 'continues-quote'}),
      );
    }
  });
  return decorations;
};

export const pageDecorations = (state: EditorState): DecorationSet =>
  DecorationSet.create(state.doc, [
    ...liveSections(state),
    ...listNumbers(state),
    ...continuedQuotes(state),
    ...matchMarks(state),
  ]);
