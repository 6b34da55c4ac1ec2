import {TextSelection} from 'prosemirror-state';
import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {insertText} from '../commands/insert';
import {docToLines} from '../model/docLines';
import {createPageState} from '../model/pageState';
import {placeAt, positionOf} from '../model/places';

export * from './storedTags';

export const storedHtml = state => linesToHtml(docToLines(state.doc));

export const select = (state, anchor, head = anchor) =>
  state.apply(
    state.tr.setSelection(TextSelection.create(state.doc, anchor, head)),
  );

/** A state from stored HTML, in which `|` is the caret, or two a selection. */
export const fromMarked = html => {
  const marked = createPageState(htmlToLines(html)).doc;
  const places = [];
  marked.descendants((node, position) => {
    for (const {index} of node.text?.matchAll(/\|/g) ?? []) {
      const {line, offset} = placeAt(marked, position + index);
      const earlier = places.filter(place => place.line === line).length;
      places.push({line, offset: offset - earlier});
    }
  });
  const state = createPageState(htmlToLines(html.replace(/\|/g, '')));
  return select(state, ...places.map(place => positionOf(state.doc, place)));
};

export const toMarked = state => {
  const {from, to} = state.selection;
  const tr = state.tr.insertText('|', to);
  const opening = state.schema.text('|', state.doc.nodeAt(from)?.marks);
  return storedHtml(from === to ? tr : tr.insert(from, opening));
};

export const run = (state, command) => {
  let next = state;
  command(state, tr => {
    next = state.apply(tr);
  });
  return next;
};

/** Types as the view does: a transaction for each character. */
export const type = (state, text) =>
  [...text].reduce((before, character) => {
    const {$from, $to} = before.selection;
    return $from.sameParent($to)
      ? before.apply(
          before.tr.insertText(character).setMeta('uiEvent', 'input'),
        )
      : run(before, insertText(character));
  }, state);
