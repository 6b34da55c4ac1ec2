import type {Node} from 'prosemirror-model';
import type {EditorView, NodeView, NodeViewConstructor} from 'prosemirror-view';
import {isRightToLeft} from './textDirection';
import {asOwnUndoStep} from '../commands/lineCommand';

const firstLineText = (node: Node): string =>
  node.isTextblock ? node.textContent : firstLineText(node.child(0));

const setAttribute = (element: Element, name: string, value: string) => {
  if (element.getAttribute(name) !== value) {
    element.setAttribute(name, value);
  }
};

// `dir="auto"` can't do this: it skips children that have their own `dir`.
const followText = (element: HTMLElement, node: Node) =>
  setAttribute(
    element,
    'dir',
    isRightToLeft(firstLineText(node)) ? 'rtl' : 'ltr',
  );

const isBoxItem = (node: Node) => typeof node.attrs.isChecked === 'boolean';

/** An item or quote whose marker or rule stands on the side its text starts. */
const directedView = (tag: string, node: Node): NodeView => {
  const dom = document.createElement(tag);
  followText(dom, node);
  return {
    dom,
    contentDOM: dom,
    update: next => {
      if (isBoxItem(next)) {
        return false;
      }
      followText(dom, next);
      return true;
    },
  };
};

const boxView = (
  node: Node,
  view: EditorView,
  getPos: () => number | undefined,
): NodeView => {
  const dom = document.createElement('li');
  const box = dom.appendChild(document.createElement('span'));
  const contentDOM = dom.appendChild(document.createElement('div'));
  box.setAttribute('role', 'checkbox');
  box.setAttribute('contenteditable', 'false');

  let isChecked = false;
  const update = (next: Node) => {
    if (!isBoxItem(next)) {
      return false;
    }
    isChecked = next.attrs.isChecked;
    followText(dom, next);
    setAttribute(dom, 'data-checked', String(isChecked));
    setAttribute(box, 'aria-checked', String(isChecked));
    setAttribute(box, 'aria-label', firstLineText(next).trim() || 'Empty item');
    return true;
  };
  update(node);

  // Focus follows mousedown, also after a tap, and would raise the keyboard.
  box.addEventListener('mousedown', event => event.preventDefault());
  box.addEventListener('click', () => {
    const position = getPos();
    if (view.editable && position !== undefined) {
      const {tr} = view.state;
      view.dispatch(
        asOwnUndoStep(tr.setNodeAttribute(position, 'isChecked', !isChecked)),
      );
    }
  });

  return {dom, contentDOM, update, stopEvent: event => event.target === box};
};

export const blockViews: Record<string, NodeViewConstructor> = {
  quote: node => directedView('blockquote', node),
  item: (node, view, getPos) =>
    isBoxItem(node) ? boxView(node, view, getPos) : directedView('li', node),
};
