/**
 * Making the elements of a long page takes longer than anything else in opening
 * it. So its first paint has only the sections round the selection's ends, and an
 * empty box of about the right height for each of the others, which are drawn
 * straight afterwards. The state is whole from the start, so edits need not wait.
 */
import {DOMSerializer} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import type {EditorState} from 'prosemirror-state';
import {Decoration, DecorationSet} from 'prosemirror-view';
import type {EditorView, NodeViewConstructor} from 'prosemirror-view';
import {isLongPage, sectionsAtSelection} from './decorations';
import {catchUpWithCaret} from './keyboard';
import {holdingCaretStill} from './scrolling';
import {sectionView} from './wideSelection';

/** A web view that is out of sight gets no frames. */
const LONGEST_WAIT_MS = 100;

const UNDRAWN = {isUndrawn: true};

const isUndrawn = (decorations: readonly Decoration[]) =>
  decorations.some(({spec}) => spec === UNDRAWN);

const undrawnSections = (state: EditorState): DecorationSet => {
  const drawn = sectionsAtSelection(state);
  const decorations: Decoration[] = [];
  state.doc.forEach(({nodeSize}, start, index) => {
    if (!drawn.has(index)) {
      decorations.push(Decoration.node(start, start + nodeSize, {}, UNDRAWN));
    }
  });
  return DecorationSet.create(state.doc, decorations);
};

const sectionOrBox: NodeViewConstructor = (
  node,
  view,
  getPos,
  outer,
  inner,
) => {
  if (!isUndrawn(outer)) {
    return sectionView(node, view, getPos, outer, inner);
  }
  const {dom} = DOMSerializer.renderSpec(
    document,
    node.type.spec.toDOM?.(node) ?? ['div'],
  );
  dom.classList.add('is-undrawn');
  return {dom, update: (_, decorations) => isUndrawn(decorations)};
};

/** It must come before `wideSelection`, whose view of a section it wraps. */
export const firstPaint = (opened: EditorState) => {
  let isWhole = !isLongPage(opened);

  const drawRest = (view: EditorView) => {
    if (!isWhole && !view.isDestroyed) {
      // Drawing resets the browser's selection to the state's, which may be behind.
      catchUpWithCaret();
      isWhole = true;
      holdingCaretStill(view, () => view.updateState(view.state));
    }
  };

  return new Plugin({
    props: {
      nodeViews: {section: sectionOrBox},
      decorations: state => (isWhole ? null : undrawnSections(state)),
    },
    view: view => {
      // The app shows the web view once it hears of the load, which takes a frame.
      requestAnimationFrame(() =>
        requestAnimationFrame(() => setTimeout(() => drawRest(view))),
      );
      setTimeout(() => drawRest(view), LONGEST_WAIT_MS);
      return {};
    },
  });
};
