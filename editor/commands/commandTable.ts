import {redo, undo} from 'prosemirror-history';
import type {Command, EditorState} from 'prosemirror-state';
import type {CommandName} from '../../common/controlMessages';
import type {MarkTag} from '../../common/inlineHtml';
import {schema} from '../model/schema';
import {indent, outdent} from './indent';
import {insertLineBreak} from './insert';
import {asOwnUndoStep} from './lineCommand';
import type {Coverage} from './lineCommand';
import {
  clearFormatting,
  formatCoverage,
  headingFormat,
  listFormat,
  quoteFormat,
  toggleFormat,
} from './lineFormats';
import type {LineFormat} from './lineFormats';
import {markCoverage, toggleMark} from './marks';
import {moveDown, moveUp} from './moveLines';

interface ToolbarCommand {
  /** With no `dispatch`, only says whether it could act. */
  run: Command;
  coverage?(state: EditorState): Coverage;
}

export const inOneUndoStep =
  (command: Command): Command =>
  (state, dispatch) =>
    command(state, dispatch && (tr => dispatch(asOwnUndoStep(tr))));

const markEntry = (tag: MarkTag): ToolbarCommand => ({
  run: inOneUndoStep(toggleMark(schema.marks[tag])),
  coverage: state => markCoverage(state, schema.marks[tag]),
});

const formatEntry = (format: LineFormat): ToolbarCommand => ({
  run: inOneUndoStep(toggleFormat(format)),
  coverage: state => formatCoverage(state, format),
});

export const COMMANDS: Record<CommandName, ToolbarCommand> = {
  bold: markEntry('strong'),
  italic: markEntry('em'),
  underline: markEntry('u'),
  strike: markEntry('s'),
  h1: formatEntry(headingFormat('h1')),
  h2: formatEntry(headingFormat('h2')),
  h3: formatEntry(headingFormat('h3')),
  bullet: formatEntry(listFormat('bullet')),
  number: formatEntry(listFormat('number')),
  checkbox: formatEntry(listFormat('unchecked')),
  quote: formatEntry(quoteFormat),
  indent: {run: inOneUndoStep(indent)},
  outdent: {run: inOneUndoStep(outdent)},
  moveUp: {run: inOneUndoStep(moveUp)},
  moveDown: {run: inOneUndoStep(moveDown)},
  lineBreak: {run: inOneUndoStep(insertLineBreak)},
  clear: {run: inOneUndoStep(clearFormatting)},
  undo: {run: undo},
  redo: {run: redo},
};
