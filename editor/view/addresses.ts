// An address is ordinary text. It is shown as one by decoration alone, and the
// page never follows it: it only tells the app which address is at hand.
import type {Node} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import type {EditorState} from 'prosemirror-state';
import {Mapping, StepMap} from 'prosemirror-transform';
import {Decoration, DecorationSet} from 'prosemirror-view';
import type {EditorView} from 'prosemirror-view';
import {findAddresses} from '../../common/addresses';
import type {ControlToApp} from '../../common/controlMessages';

/** Past this size of change, decorating afresh is quicker than mending. */
const LARGE_CHANGE = 20_000;

/** Calls `visit` with the text of each line in a range that could hold an address. */
export const visitLines = (
  doc: Node,
  from: number,
  to: number,
  visit: (text: string, start: number) => void,
) =>
  doc.nodesBetween(from, to, (node, position) => {
    if (
      node.isTextblock &&
      node.children.some(({text}) => text?.includes(':'))
    ) {
      visit(node.textBetween(0, node.content.size, '', '\n'), position + 1);
    }
    return !node.isTextblock;
  });

const decorateLines = (doc: Node, from: number, to: number) => {
  const decorations: Decoration[] = [];
  visitLines(doc, from, to, (text, start) => {
    for (const {index, address} of findAddresses(text)) {
      const at = start + index;
      decorations.push(
        Decoration.inline(
          at,
          at + address.length,
          {class: 'address'},
          {address},
        ),
      );
    }
  });
  return decorations;
};

const decoratePage = (doc: Node) =>
  DecorationSet.create(doc, decorateLines(doc, 0, doc.content.size));

/** Carries the decorations over an edit, reading only the lines that it changed. */
const redecorate = (set: DecorationSet, before: Node, doc: Node) => {
  const start = before.content.findDiffStart(doc.content);
  const end = before.content.findDiffEnd(doc.content);
  if (start === null || end === null) {
    return set;
  }
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  const [removed, added] = [end.a, end.b].map(to => to + overlap - start);
  if (removed + added > LARGE_CHANGE) {
    return decoratePage(doc);
  }
  const [$start, $end] = [start, start + added].map(at => doc.resolve(at));
  const from = $start.parent.isTextblock ? $start.start() : start;
  const to = $end.parent.isTextblock ? $end.end() : $end.pos;
  const change = new Mapping([new StepMap([start, removed, added])]);
  const moved = set.map(change, doc);
  return moved
    .remove(moved.find(from, to))
    .add(doc, decorateLines(doc, from, to));
};

/** Marks addresses, and reports the one at the caret or under a tap. */
export const addressPlugin = (report: (message: ControlToApp) => void) => {
  let decorated: {doc: Node; set: DecorationSet} | undefined;
  let offered: string | null = null;

  const decorations = ({doc}: EditorState) => {
    if (decorated?.doc !== doc) {
      const set = decorated
        ? redecorate(decorated.set, decorated.doc, doc)
        : decoratePage(doc);
      decorated = {doc, set};
    }
    return decorated.set;
  };

  const offer = (found?: Decoration) => {
    const address: string | null = found?.spec.address ?? null;
    if (address !== offered) {
      offered = address;
      report({type: 'link', address});
    }
  };

  const followCaret = (view: EditorView, isTyping: boolean) => {
    const {from, to} = view.state.selection;
    // An address that is still being typed is not offered at every key.
    const found = decorations(view.state)
      .find(from, to)
      .find(each => each.from <= from && to + Number(isTyping) <= each.to);
    // Find and the outline move the caret too, which offers nothing new.
    const isEditing = view.editable && view.hasFocus();
    offer(isEditing || found?.spec.address === offered ? found : undefined);
  };

  /** Outside editing, the first tap on an address offers it and raises no keyboard. */
  const handlePress = (view: EditorView, event: MouseEvent) => {
    if (view.editable && view.hasFocus()) {
      return false;
    }
    const element = (event.target as Element).closest('.address');
    const at = element && view.posAtDOM(element, 0);
    const [found] = at ? decorations(view.state).find(at + 1, at + 1) : [];
    const isFirstTap = !!found && found.spec.address !== offered;
    offer(found);
    if (isFirstTap) {
      event.preventDefault();
    }
    return isFirstTap;
  };

  return new Plugin({
    props: {decorations, handleDOMEvents: {mousedown: handlePress}},
    view: () => ({
      update: (view, before) => {
        const isTyping = view.state.doc !== before.doc;
        if (isTyping || !view.state.selection.eq(before.selection)) {
          followCaret(view, isTyping);
        }
      },
      destroy: () => offer(),
    }),
  });
};
