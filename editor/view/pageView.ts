import {Plugin} from 'prosemirror-state';
import type {EditorState} from 'prosemirror-state';
import {EditorView} from 'prosemirror-view';
import type {ControlToApp} from '../../common/controlMessages';
import {addressPlugin} from './addresses';
import {blockViews} from './blockViews';
import {clipboardProps} from './clipboard';
import {createComposedLines} from './composedLines';
import {isLongPage, pageDecorations} from './decorations';
import {draggingProps} from './dragging';
import {firstPaint} from './firstPaint';
import {keyboardProps} from './keyboard';
import {
  CARET_MARGIN,
  handlePressBelowText,
  revealItem,
  undoneTick,
} from './scrolling';
import {wideSelection} from './wideSelection';

interface PageViewOwner {
  isEditable(): boolean;
  onUpdate(before: EditorState): void;
  report(message: ControlToApp): void;
}

/** Commits a half-composed word. Losing focus is the one way that all engines do. */
export const endComposition = (view: EditorView) => {
  if (view.composing) {
    view.dom.blur();
    view.focus();
  }
};

/** A blank page has size 4: a section and a paragraph, each opened and closed. */
const isBlank = ({doc}: EditorState) => doc.content.size === 4;

export const createPageView = (
  state: EditorState,
  owner: PageViewOwner,
): EditorView => {
  const composedLines = createComposedLines();
  let isShowingTick = false;
  const view: EditorView = new EditorView(document.body, {
    state,
    editable: owner.isEditable,
    nodeViews: blockViews,
    decorations: pageDecorations,
    scrollMargin: CARET_MARGIN,
    scrollThreshold: CARET_MARGIN,
    attributes: current => ({
      role: 'textbox',
      'aria-label': 'Page text',
      'aria-multiline': 'true',
      'aria-readonly': String(!owner.isEditable()),
      autocapitalize: 'sentences',
      class: isLongPage(current) ? 'is-long' : '',
      ...(isBlank(current) &&
        owner.isEditable() && {'aria-placeholder': 'Start writing'}),
    }),
    // A tap ticks a box without the caret, which may be screens away.
    handleScrollToSelection: () => isShowingTick,
    handleDOMEvents: {mousedown: handlePressBelowText},
    plugins: [
      new Plugin({props: keyboardProps()}),
      new Plugin({props: composedLines.props}),
      new Plugin({props: draggingProps}),
      addressPlugin(owner.report),
      firstPaint(state),
      wideSelection,
      new Plugin({
        props: clipboardProps(owner.report, () => endComposition(view)),
      }),
    ],
    dispatchTransaction: tr => {
      if (composedLines.isWaiting()) {
        return;
      }
      const before = view.state;
      const after = before.apply(tr);
      const tick = undoneTick(tr);
      isShowingTick = tick !== undefined;
      view.updateState(after);
      if (after === before) {
        // Only the size limit turns a transaction down.
        owner.report({type: 'tooLarge'});
      } else {
        owner.onUpdate(before);
      }
      if (tick !== undefined) {
        revealItem(view, tick);
      }
    },
  });
  return view;
};
