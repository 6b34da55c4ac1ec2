/**
 * Edits of the title. Whatever is put in it, the title stays one line within
 * its limit, and the rest becomes the first lines of the text, so nothing that
 * is typed or pasted there is refused or lost.
 */
import {Fragment} from 'prosemirror-model';
import type {Command, EditorState, Transaction} from 'prosemirror-state';
import {TextSelection} from 'prosemirror-state';
import type {Step} from 'prosemirror-transform';
import {runsToHtml} from '../../common/inlineHtml';
import {MAX_TITLE_LENGTH} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {LINE_ENDING} from '../../common/pageText';
import {storable} from '../../common/storable';
import type {Place} from '../../common/syncMessages';
import type {DocLine} from '../model/docLines';
import {lineToNode} from '../model/lineNodes';
import {applyLineEdit, spanBetween} from '../model/lineSpan';
import {schema} from '../model/schema';
import {changeTitle, setCaretInTitle, titleState} from '../model/title';
import {asOwnUndoStep} from './lineCommand';
import {isPlain} from './lineFormats';

const WITHIN_LIMIT = new RegExp(`^[^\\n]{0,${MAX_TITLE_LENGTH}}`, 'u');
const UNSPACED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
/** The text that the segmenter is shown past the limit, to know the word there. */
const LOOK_AHEAD = 40;

/** Where the title ends in a line, and where what is left over starts. */
const titleEdge = (text: string) => {
  const fitting = WITHIN_LIMIT.exec(text)?.[0] ?? '';
  const limit = fitting.length;
  if (limit === text.length || /\s/.test(text[limit])) {
    return {end: limit, rest: Math.min(limit + 1, text.length)};
  }
  // A word or an address that no space parts goes to the text whole.
  const wordStart = fitting.search(/\S*$/);
  if (!UNSPACED_SCRIPT.test(fitting.slice(wordStart))) {
    return {end: Math.max(wordStart - 1, 0), rest: wordStart};
  }
  const words = new Intl.Segmenter(undefined, {granularity: 'word'});
  const word = words.segment(text.slice(0, limit + LOOK_AHEAD));
  const end = word.containing(limit)?.index ?? limit;
  return {end, rest: end};
};

const plainLine = (text: string): Line => ({
  kind: 'p',
  html: runsToHtml([{text, marks: []}]),
});

const toDocLine = (line: Line): DocLine => ({
  ...line,
  node: lineToNode({...line, html: storable(line.html)}),
});

const paragraph = (content: Fragment): DocLine => ({
  kind: 'p',
  node: schema.nodes.p.create(null, content),
});

const isBlank = (line: DocLine) =>
  isPlain(line) && line.node.content.size === 0;

const openingSpan = ({doc}: Transaction) => {
  const {from} = TextSelection.atStart(doc);
  return spanBetween(doc, from, from);
};

/**
 * Makes the first of `lines` the title, as far as it fits, and puts the rest
 * above the text. The caret is a place in `lines`, or null if it is not there.
 */
const flowFromTitle = (
  state: EditorState,
  tr: Transaction,
  lines: readonly Line[],
  caret: Place | null,
): Transaction => {
  const before = titleState(state);
  const [first, ...flowing] = lines.map(toDocLine);
  const text = first.node.textContent;
  const {end, rest} = titleEdge(text);
  const gap = text.slice(end, rest);
  const isCaretFlowing = !!caret && (caret.line > 0 || caret.offset > end);
  const overflow = first.node.content.cut(rest);
  const hasOverflow = overflow.size > 0 || (isCaretFlowing && caret.line === 0);
  const overflowGap = hasOverflow ? gap : before.overflowGap;

  changeTitle(tr, before, {
    text: text.slice(0, end),
    hasCaret: !!caret && !isCaretFlowing,
    ...(caret && flowing.length === 0 && !isCaretFlowing && {overflowGap}),
  });
  if (!hasOverflow && flowing.length === 0) {
    return tr;
  }

  const span = openingSpan(tr);
  const [top, ...below] = span.lines;
  if (flowing.length === 0 && before.overflowGap !== undefined) {
    const space = before.overflowGap && schema.text(before.overflowGap);
    const joint = Fragment.from(space || null);
    flowing.push(paragraph(overflow.append(joint).append(top.node.content)));
  } else {
    if (hasOverflow) {
      flowing.unshift(paragraph(overflow));
    }
    if (!isBlank(top)) {
      flowing.push({...top, opensSection: false});
    }
  }

  const edit = {lines: flowing.concat(below), caret: {line: 0, offset: 0}};
  if (isCaretFlowing) {
    edit.caret = {
      line: caret.line - (hasOverflow ? 0 : 1),
      offset: Math.max(caret.offset - (caret.line === 0 ? rest : 0), 0),
    };
  }
  applyLineEdit(tr, span, edit);
  return isCaretFlowing ? tr.scrollIntoView() : tr;
};

/** Sets the title to what its field holds. `caret` is an offset in `text`. */
export const editTitle = (
  state: EditorState,
  text: string,
  caret: number | null,
  tr = state.tr,
): Transaction => {
  const toCaret = storable(text.slice(0, caret ?? 0)).split(LINE_ENDING);
  const line = toCaret.length - 1;
  return flowFromTitle(
    state,
    tr,
    text.split(LINE_ENDING).map(plainLine),
    caret === null ? null : {line, offset: toCaret[line].length},
  );
};

/** Pastes over a part of the title. A list or quote goes to the text whole. */
export const pasteInTitle = (
  state: EditorState,
  pasted: readonly Line[],
  from: number,
  to: number,
): Transaction => {
  const {text} = titleState(state);
  const isBlock = pasted.length > 1 && (pasted[0].item || pasted[0].isQuoted);
  const [first, ...others] = isBlock ? [plainLine(''), ...pasted] : pasted;
  const [head, tail] = [text.slice(0, from), text.slice(to)].map(plainLine);
  const {size} = toDocLine(others[others.length - 1] ?? first).node.content;
  const lines: Line[] = [{kind: 'p', html: head.html + first.html}, ...others];
  // The rest of the title follows what was pasted, so that words keep their order.
  const last = isBlock ? 0 : others.length;
  lines[last] = {...lines[last], html: lines[last].html + tail.html};
  return asOwnUndoStep(
    flowFromTitle(state, state.tr, lines, {
      line: others.length,
      offset: others.length > 0 ? size : from + size,
    }),
  );
};

/** The steps that take a transaction back. */
export const stepsBack = (tr: Transaction): Step[] =>
  tr.steps.map((step, index) => step.invert(tr.docs[index])).reverse();

/** Swaps the change that led to `state` for another from the same start, as a new undo step. */
export const inPlaceOf = (
  made: Transaction,
  wanted: Transaction,
  {tr}: EditorState,
): Transaction => {
  [...stepsBack(made), ...wanted.steps].forEach(step => tr.step(step));
  tr.setSelection(TextSelection.create(tr.doc, wanted.selection.head));
  return asOwnUndoStep(wanted.scrolledIntoView ? tr.scrollIntoView() : tr);
};

const isAtTextStart = ({doc, selection}: EditorState) =>
  selection.empty && selection.from === TextSelection.atStart(doc).from;

/** From the very start of the text, takes the caret to the title. */
export const goToTitle: Command = (state, dispatch) => {
  if (!isAtTextStart(state)) {
    return false;
  }
  dispatch?.(setCaretInTitle(state.tr, true));
  return true;
};

/** As `goToTitle`, once the first line has no format left. An empty one goes. */
export const backspaceToTitle: Command = (state, dispatch) => {
  if (!isAtTextStart(state)) {
    return false;
  }
  const {tr} = state;
  const span = openingSpan(tr);
  const [top, ...below] = span.lines;
  if (!isPlain(top)) {
    return false;
  }
  if (isBlank(top) && below.length > 0) {
    applyLineEdit(tr, span, {lines: below, caret: {line: 0, offset: 0}});
  }
  dispatch?.(setCaretInTitle(tr, true));
  return true;
};
