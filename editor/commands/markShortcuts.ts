// Stars also multiply, and stand for any name in a path, so a pair of them is
// taken as a format only where a writer would use one. In doubt, they stay.
import type {EditorState, Transaction} from 'prosemirror-state';
import type {MarkTag} from '../../common/inlineHtml';
import {schema} from '../model/schema';

const FENCED_TEXT = /(?:^|[^*~])(\*{1,3}|~~)([^\s*~](?:[^*~]*[^\s*~])?)\1$/u;
const FENCE_MARKS: Record<string, MarkTag[]> = {
  '*': ['em'],
  '**': ['strong'],
  '***': ['strong', 'em'],
  '~~': ['s'],
};

/** The start of a line, a space, an opening bracket or quotation mark, a dash or a wide stop. */
const BEFORE_A_WORD =
  /(?:^|[\s\p{Ps}\p{Pi}–—…¿¡、。\uff01\uff0c\uff1a\uff1b\uff1f])["']*$/u;
/** Chinese, Japanese and Thai have no spaces to show where a word starts. */
const AFTER_CASELESS_LETTER = /[\p{Lo}\p{Lm}]\p{M}*$/u;
const OPERATOR = /[-+=/^×÷]/;
const BROKEN_START = /^(?:[,;:/\\=|\p{Pe}]|\.(?!\.))/u;
const BROKEN_END = /[/\\+=^|_\p{Ps}]$/u;
/** As in the phone code `*123*`, the patterns `*a,*b` and the sums `a *b+c*d` and `(*p)*2`. */
const NOT_PROSE = /^\P{L}*$|[,;-]$|[+=^]|^[^(]*\)/u;

const isEmphasis = (before: string, fence: string, text: string) => {
  if (BROKEN_START.test(text) || BROKEN_END.test(text) || text.includes('\n')) {
    return false;
  }
  return fence === '*'
    ? BEFORE_A_WORD.test(before) && !NOT_PROSE.test(text)
    : BEFORE_A_WORD.test(before) ||
        (AFTER_CASELESS_LETTER.test(before) && !OPERATOR.test(text));
};

/** Formats the fenced words that `typed`, the line up to the caret, ends with. */
export const markShortcut = (
  state: EditorState,
  typed: string,
): Transaction | null => {
  const match = /[*~]$/.test(typed) && FENCED_TEXT.exec(typed);
  if (!match) {
    return null;
  }
  const [, fence, text] = match;
  const before = typed.slice(0, -text.length - 2 * fence.length);
  if (!isEmphasis(before, fence, text)) {
    return null;
  }
  const end = state.selection.from - fence.length;
  const start = end - text.length;
  const {tr} = state;
  for (const tag of FENCE_MARKS[fence]) {
    tr.addMark(start, end, schema.marks[tag].create());
  }
  return tr
    .delete(end, end + fence.length)
    .delete(start - fence.length, start)
    .setStoredMarks(state.selection.$from.marks());
};
