import type {Command, EditorState} from 'prosemirror-state';
import type {ItemKind, LineKind, LineShape} from '../../common/pageLines';
import type {DocLine} from '../model/docLines';
import {applyLineEdit, selectedSpan} from '../model/lineSpan';
import {changeSelectedMarks} from '../model/rewriteText';
import {
  coverageOf,
  lineCommand,
  mapSelectedLines,
  selectedLines,
} from './lineCommand';
import type {Coverage} from './lineCommand';
import {selectedMarks} from './marks';

export interface LineFormat {
  isOn(line: LineShape): boolean;
  add(line: DocLine): DocLine;
  remove(line: DocLine): DocLine;
}

export const PLAIN = {kind: 'p', item: undefined, isQuoted: false} as const;

export const isPlain = (line: LineShape): boolean =>
  line.kind === 'p' && !line.item && !line.isQuoted;

export const isBox = (kind?: ItemKind): boolean =>
  kind === 'checked' || kind === 'unchecked';

export const headingFormat = (kind: LineKind): LineFormat => ({
  isOn: line => line.kind === kind,
  add: line => ({...line, kind, item: undefined}),
  remove: line => ({...line, kind: 'p'}),
});

export const listFormat = (kind: ItemKind): LineFormat => ({
  isOn: ({item}) => (isBox(kind) ? isBox(item?.kind) : item?.kind === kind),
  add: line => ({
    ...line,
    kind: 'p',
    item: {kind, depth: line.item?.depth ?? 1},
  }),
  remove: line => ({...line, item: undefined}),
});

export const quoteFormat: LineFormat = {
  isOn: line => !!line.isQuoted,
  add: line => ({...line, isQuoted: true}),
  remove: line => ({...line, isQuoted: false}),
};

export const formatCoverage = (
  state: EditorState,
  format: LineFormat,
): Coverage => coverageOf(selectedLines(selectedSpan(state)), format.isOn);

/** Removes a format that every selected line has; otherwise gives it to all. */
export const toggleFormat = (format: LineFormat): Command =>
  lineCommand(span =>
    mapSelectedLines(
      span,
      selectedLines(span).every(format.isOn)
        ? format.remove
        : line => (format.isOn(line) ? line : format.add(line)),
    ),
  );

/** Ticks the selected boxes, or unticks them if all are ticked. */
export const tickBoxes = lineCommand(
  span => {
    const isAnyOpen = selectedLines(span).some(
      line => line.item?.kind === 'unchecked',
    );
    const {add, isOn} = listFormat(isAnyOpen ? 'checked' : 'unchecked');
    return mapSelectedLines(span, line => (isOn(line) ? add(line) : line));
  },
  span => selectedLines(span).some(line => isBox(line.item?.kind)),
);

/**
 * Makes the selection plain text. Clearing marked words inside a line leaves
 * that line a heading or an item.
 */
export const clearFormatting: Command = (state, dispatch) => {
  const span = selectedSpan(state);
  const lines = selectedLines(span);
  const hasMarks = selectedMarks(state).some.length > 0;
  if (!hasMarks && lines.every(isPlain)) {
    return false;
  }
  if (dispatch) {
    const {from, to} = state.selection;
    const isPartOfLine =
      span.from.line === span.to.line &&
      span.to.offset - span.from.offset < lines[0].node.content.size;
    const {tr} = state;
    if (!hasMarks || !(isPartOfLine || from === to)) {
      const edit = mapSelectedLines(span, line => ({...line, ...PLAIN}));
      applyLineEdit(tr, span, edit);
    }
    dispatch(changeSelectedMarks(tr, () => []).setStoredMarks([]));
  }
  return true;
};
