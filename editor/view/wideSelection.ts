// A long page lets the browser skip the sections that are off screen, but the
// browser stops skipping whatever is selected. Select all would lay out the whole
// page, and so would each change made to it. So while the selection is wide, the
// style sheet hides the text of sections outright, and this file marks those near the screen
// as the ones to show. A section that can be seen must never be hidden.
import {DOMSerializer} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import type {EditorState} from 'prosemirror-state';
import type {EditorView, NodeViewConstructor} from 'prosemirror-view';

const WIDE_CLASS = 'has-wide-selection';
/** About ten screens of text. */
const WIDE_SELECTION_SIZE = 10_000;
/** Scrolling runs ahead of its events, so this many screens each way are kept ready. */
const SCREENS_AHEAD = 3;

const isWide = ({selection}: EditorState) =>
  selection.to - selection.from > WIDE_SELECTION_SIZE;

const sectionsNearScreen = ({dom: {children}}: EditorView): Element[] => {
  const reach = SCREENS_AHEAD * window.innerHeight;
  let first = 0;
  let last = children.length - 1;
  while (first < last) {
    const middle = Math.floor((first + last) / 2);
    if (children[middle].getBoundingClientRect().bottom < -reach) {
      first = middle + 1;
    } else {
      last = middle;
    }
  }
  const near: Element[] = [];
  for (
    let section: Element | null = children[first];
    section && section.getBoundingClientRect().top < window.innerHeight + reach;
    section = section.nextElementSibling
  ) {
    near.push(section);
  }
  return near;
};

const markSection = (section: HTMLElement, isShown: boolean) => {
  section.toggleAttribute('data-near', isShown);
  // WebKit would otherwise lay it out a frame later, unnoticed.
  section.style.setProperty('content-visibility', isShown ? 'visible' : '');
};

/** A hidden section keeps the height that it last had, so that the page does not jump. */
const keepHeights = (entries: ResizeObserverEntry[]) => {
  for (const {target, contentRect} of entries) {
    if (contentRect.height > 0) {
      target.parentElement?.style.setProperty(
        'contain-intrinsic-height',
        `auto ${contentRect.height}px`,
      );
    }
  }
};

// Later, as a size that changes inside the observer's own call is reported as an error.
const heightKeeper = new ResizeObserver(entries =>
  setTimeout(() => keepHeights(entries)),
);

/** A section with its text in an inner element, so that hiding it restyles one element and not each line. */
export const sectionView: NodeViewConstructor = node => {
  const {dom} = DOMSerializer.renderSpec(
    document,
    node.type.spec.toDOM?.(node) ?? ['div'],
  );
  const contentDOM = dom.appendChild(document.createElement('div'));
  heightKeeper.observe(contentDOM);
  return {
    dom,
    contentDOM,
    // ProseMirror would redraw a section on seeing its mark or its height set.
    ignoreMutation: ({type}) => type === 'attributes',
    destroy: () => heightKeeper.unobserve(contentDOM),
  };
};

export const wideSelection = new Plugin({
  props: {
    nodeViews: {section: sectionView},
    // This is set before the browser is given the selection.
    attributes: state => ({class: isWide(state) ? WIDE_CLASS : ''}),
  },
  view: view => {
    let marked: Element[] = [];
    const show = (isOn: boolean) => {
      view.dom.classList.toggle(WIDE_CLASS, isOn);
      const near = isOn ? sectionsNearScreen(view) : [];
      const onScreen = near.find(
        each => each.getBoundingClientRect().bottom > 0,
      );
      const top = onScreen?.getBoundingClientRect().top ?? 0;
      // Select all has the second section laid out too, as it is beside the first.
      const shown = isOn
        ? [...near, ...view.dom.querySelectorAll(':scope > :nth-child(2)')]
        : [];
      for (const section of [...marked, ...shown]) {
        markSection(section as HTMLElement, shown.includes(section));
      }
      marked = shown;
      // A section above that shows for the first time had only a guessed height.
      const shift = (onScreen?.getBoundingClientRect().top ?? 0) - top;
      if (shift !== 0) {
        window.scrollBy(0, shift);
      }
    };
    const update = () => show(isWide(view.state));
    const listening = new AbortController();
    const {signal} = listening;
    // The system's own Select all lays out the page before the editor hears of it.
    view.dom.addEventListener(
      'selectstart',
      ({target}) => target === view.dom && show(true),
      {signal},
    );
    window.addEventListener('scroll', update, {signal});
    window.addEventListener('resize', update, {signal});
    return {update, destroy: () => listening.abort()};
  },
});
