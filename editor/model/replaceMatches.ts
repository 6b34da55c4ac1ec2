/**
 * Replace. Find is generous about accents and white space, but only text that
 * is spelled as the query, letter case aside, is ever replaced. However many
 * matches there are, the document changes in one step, made in one pass.
 */
import {Fragment} from 'prosemirror-model';
import type {Node} from 'prosemirror-model';
import {TextSelection} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import type {TextRange} from '../../common/foldText';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {LINE_ENDING} from '../../common/pageText';
import {storable} from '../../common/storable';
import {editTitle} from '../commands/editTitle';
import {asOwnUndoStep} from '../commands/lineCommand';
import {findPlugin, isInTitle} from './findMatches';
import {placeAt, positionOf} from './places';
import {rewriteLines} from './rewriteText';
import {schema} from './schema';
import {titleOf} from './title';

export interface Replacement {
  tr: Transaction;
  count: number;
  /** Where the first of the matches ends afterwards, to go on finding from. */
  end: number;
}

const shiftRanges = (ranges: readonly TextRange[], by: number) =>
  ranges.map(({from, to}) => ({from: from + by, to: to + by}));

/** Matches the query in either Unicode form, but not under a further accent. */
const spellingOf = (query: string) => {
  const forms = ['NFC', 'NFD']
    .map(form => query.normalize(form))
    .concat(query)
    .map(form => form.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(`(?:${forms.join('|')})(?!\\p{M})`, 'giu');
};

const EMOJI =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/u;

/** Leaves out a part that is only a piece of one emoji, as 👩 is of a family. */
const wholeEmoji = (text: string, parts: TextRange[]) => {
  const characters = new Intl.Segmenter().segment(text);
  const isEdge = (at: number) =>
    (characters.containing(at)?.index ?? at) === at;
  return parts.filter(({from, to}) => isEdge(from) && isEdge(to));
};

/** The parts of the matches in `text` that have the query's spelling. */
const spelledParts = (
  text: string,
  matches: readonly TextRange[],
  spelling: RegExp,
): TextRange[] => {
  const parts: TextRange[] = [];
  for (const {from, to} of matches) {
    const match = text.slice(from, to);
    for (let at = spelling.exec(match); at; at = spelling.exec(match)) {
      parts.push({from: from + at.index, to: from + spelling.lastIndex});
    }
  }
  return EMOJI.test(spelling.source) ? wholeEmoji(text, parts) : parts;
};

/** The new text takes the format of the first character that it replaces. */
const replaceInLine = (
  line: Node,
  parts: readonly TextRange[],
  text: string,
): Fragment => {
  const children: Node[] = [];
  let next = 0;
  let done = 0;
  line.forEach((child, offset) => {
    const end = offset + child.nodeSize;
    const old = child.textContent;
    let result = '';
    done = Math.max(done, offset);
    for (; parts[next]?.from < end; next += 1) {
      result += old.slice(done - offset, parts[next].from - offset) + text;
      done = parts[next].to;
    }
    result += old.slice(done - offset);
    if (result === old) {
      children.push(child);
    } else if (result) {
      children.push(schema.text(result, child.marks));
    }
  });
  return Fragment.fromArray(children);
};

/** Rewrites the lines that hold the matches, keeping the caret's line and offset. */
const rewriteMatchedLines = (
  tr: Transaction,
  matches: readonly TextRange[],
  rewrite: (line: Node, matches: TextRange[]) => Fragment,
) => {
  const place = placeAt(tr.doc, tr.selection.from);
  const {to} = matches[matches.length - 1];
  let next = 0;
  rewriteLines(tr, matches[0].from, to, (line, start) => {
    const first = next;
    while (matches[next]?.from < start + line.content.size) {
      next += 1;
    }
    return next > first
      ? rewrite(line, shiftRanges(matches.slice(first, next), -start))
      : line.content;
  });
  tr.setSelection(TextSelection.create(tr.doc, positionOf(tr.doc, place)));
};

/**
 * Replaces the current match, or every match, as one undo step. Null if the
 * result is plainly past the page's limit, which is not worth building.
 */
export const replaceMatches = (
  state: EditorState,
  typed: string,
  isAll: boolean,
): Replacement | null => {
  const {
    query = '',
    matches = [],
    current = 0,
  } = findPlugin.getState(state) ?? {};
  const chosen = isAll ? matches : matches.slice(current, current + 1);
  const text = storable(typed).split(LINE_ENDING).join(' ');
  const spelling = spellingOf(query);

  let count = 0;
  const isTooLarge = () => count * text.length > MAX_PAGE_LENGTH;
  const replace = (line: Node, inLine: readonly TextRange[]) => {
    const parts = spelledParts(line.textContent, inLine, spelling);
    count += parts.length;
    return parts.length > 0 && !isTooLarge()
      ? replaceInLine(line, parts, text)
      : line.content;
  };

  const {tr, doc} = state;
  const inText = chosen.filter(match => !isInTitle(match));
  if (inText.length > 0) {
    rewriteMatchedLines(tr, inText, replace);
  }

  const title = titleOf(state);
  const inTitle = shiftRanges(chosen.filter(isInTitle), title.length);
  if (inTitle.length > 0) {
    const line = schema.nodes.p.create(null, schema.text(title));
    const {textContent} = line.copy(replace(line, inTitle));
    if (textContent !== title) {
      editTitle(state, textContent, null, tr);
    }
  }

  // What follows a match in the title keeps its distance from the title's end.
  const growth = inTitle.length > 0 ? 0 : tr.doc.nodeSize - doc.nodeSize;
  const end = (chosen[0]?.to ?? 0) + growth;
  return isTooLarge() ? null : {tr: asOwnUndoStep(tr), count, end};
};
