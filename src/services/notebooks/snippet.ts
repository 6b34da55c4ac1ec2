/**
 * What a search result shows of a page, and where the page opens. Between them
 * the label and the snippet show every word of the query, and no text twice.
 */
import {findFolded} from '../../../common/foldText';
import type {TextRange} from '../../../common/foldText';
import {htmlToText} from '../../../common/inlineHtml';
import {sliceLines} from '../../database/pages/pageBody';
import type {PageBody} from '../../database/pages/pageBody';
import type {FoundPage} from '../../types/notebooks';

const LABEL_LENGTH = 60;
/** About what fits in a result's rows. Fragments share it. */
const SNIPPET_LENGTH = 110;
const LEAST_CONTEXT = 12;
const MOST_BEFORE = 30;

export interface Terms {
  typed: string;
  /** Folded, as are the words, of which there is each once. */
  phrase: string;
  words: readonly string[];
}

interface SearchedPage {
  title: string;
  firstLine: string;
  secondLine: string;
  body: PageBody;
  foldedLines: readonly string[];
}

/** A term where it was found. */
interface Spot extends TextRange {
  line: number;
  text: string;
}

/** The nearest offset at or before `at` that splits no surrogate pair. */
const wholeCharacter = (text: string, at: number) =>
  (text.codePointAt(at - 1) ?? 0) > 0xffff ? at - 1 : at;

/** Where to end a text: at a space between `least` and `most` if there is one. */
const endOfWord = (text: string, least: number, most: number) => {
  if (most >= text.length) {
    return text.length;
  }
  const space = text.lastIndexOf(' ', most);
  return space >= least ? space : wholeCharacter(text, most);
};

/** Where to start a text: after a space between `least` and `most` if there is one. */
const startOfWord = (text: string, least: number, most: number) => {
  const space = text.slice(least - 1, most).indexOf(' ');
  return space >= 0 ? least + space : wholeCharacter(text, least);
};

/** The ranges of all the words in a short text, with those that touch joined. */
const markWords = (text: string, words: readonly string[]): TextRange[] => {
  const marks: TextRange[] = [];
  const found = words.flatMap(word => findFolded(text, word));
  for (const range of found.sort((one, other) => one.from - other.from)) {
    const last = marks[marks.length - 1];
    if (last && range.from <= last.to) {
      last.to = Math.max(last.to, range.to);
    } else {
      marks.push(range);
    }
  }
  return marks;
};

/** The first line that holds all of the terms, and the first match of each in it. */
const findLine = (
  {body, foldedLines}: SearchedPage,
  terms: readonly string[],
  firstOffset: (text: string) => number = () => 0,
): Spot[] => {
  const [firstTerm, ...others] = terms;
  for (let line = 0; line < foldedLines.length; line += 1) {
    const folded = foldedLines[line];
    if (
      folded.includes(firstTerm) &&
      others.every(term => folded.includes(term))
    ) {
      const [found] = sliceLines(body, line, line + 1);
      const text = htmlToText(found?.html ?? '').replace(/\n/g, ' ');
      const start = firstOffset(text);
      const spots = terms.flatMap(term =>
        findFolded(text.slice(start), term, 1).map(({from, to}) => ({
          line,
          text,
          from: start + from,
          to: start + to,
        })),
      );
      if (spots.length === terms.length) {
        return spots;
      }
    }
  }
  return [];
};

/** The terms together in one line if they can be, else each where it first stands. */
const findWords = (
  page: SearchedPage,
  words: readonly string[],
  firstOffset?: (text: string) => number,
): Spot[] => {
  const together = findLine(page, words, firstOffset);
  const spots =
    together.length > 0
      ? together
      : words.flatMap(word => findLine(page, [word], firstOffset));
  return spots.sort(
    (one, other) => one.line - other.line || one.from - other.from,
  );
};

/** The text around each spot, with an ellipsis for what is left out. */
const cutSnippet = (
  spots: readonly Spot[],
  firstOffset: (text: string) => number,
) => {
  const groups: Spot[] = [];
  for (const spot of spots) {
    const last = groups[groups.length - 1];
    if (last?.line === spot.line && spot.from - last.to <= MOST_BEFORE) {
      last.to = Math.max(last.to, spot.to);
    } else {
      groups.push({...spot});
    }
  }
  const matched = groups.reduce((sum, {from, to}) => sum + to - from, 0);
  const room = Math.max(
    LEAST_CONTEXT,
    (SNIPPET_LENGTH - matched) / groups.length,
  );
  const before = Math.min(MOST_BEFORE, Math.floor(room / 2));
  let snippet = '';
  let shown = {line: -1, end: 0};
  groups.forEach(({line, text, from, to}, at) => {
    const next = groups[at + 1];
    const floor = Math.min(
      from,
      line === shown.line ? shown.end : firstOffset(text),
    );
    const start =
      from - before <= floor ? floor : startOfWord(text, from - before, from);
    const most = Math.floor(to + room - (from - start));
    const end = endOfWord(
      text,
      to,
      next?.line === line ? Math.min(most, next.from) : most,
    );
    const lead = at > 0 ? ' … ' : text.slice(0, start).trim() ? '…' : '';
    const isRunOn = line === shown.line && start === shown.end;
    snippet += (isRunOn ? '' : lead) + text.slice(start, end);
    snippet += !next && text.slice(end).trim() ? '…' : '';
    shown = {line, end};
  });
  return snippet.replace(/\s+/g, ' ').replace(/^… /, '…').trim();
};

/** The label, and for any line how much of its start the label already shows. */
const labelOf = ({title, firstLine}: SearchedPage) => {
  const shown =
    title ||
    firstLine.slice(0, endOfWord(firstLine, LABEL_LENGTH / 2, LABEL_LENGTH));
  const isCut = !title && shown !== firstLine;
  return {
    label: isCut ? `${shown}…` : shown || 'Untitled',
    repeatedLength: (text: string) => {
      const isRepeat = isCut
        ? text.trimStart().startsWith(shown)
        : text.trim() === shown;
      return isRepeat ? text.indexOf(shown) + shown.length : 0;
    },
  };
};

export const describeMatch = (
  page: SearchedPage,
  {typed, phrase, words}: Terms,
): Pick<
  FoundPage,
  'label' | 'labelMarks' | 'snippet' | 'snippetMarks' | 'match'
> => {
  const {label, repeatedLength} = labelOf(page);
  const [atPhrase] = findLine(page, [phrase]);
  const first: Spot | undefined = atPhrase ?? findWords(page, words)[0];

  // A word that the label's end cuts in two is shown whole in the snippet.
  const unlabelled = words.filter(
    word => findFolded(label, word, 1).length === 0,
  );
  const inLabel = words.filter(word => !unlabelled.includes(word));
  const isPhraseNew =
    atPhrase && atPhrase.from >= repeatedLength(atPhrase.text);
  const spots = isPhraseNew
    ? [atPhrase]
    : unlabelled.length > 0
      ? findWords(page, unlabelled)
      : findWords(page, inLabel, repeatedLength);
  const preview = [page.firstLine, page.secondLine].find(
    line => line && repeatedLength(line) === 0,
  );
  const snippet =
    spots.length > 0 ? cutSnippet(spots, repeatedLength) : (preview ?? '');

  return {
    label,
    labelMarks: markWords(label, words),
    snippet,
    snippetMarks: markWords(snippet, words),
    match: {
      // When only the title matches, find starts from the top.
      place: {line: first?.line ?? 0, offset: first?.from ?? 0},
      find: atPhrase ? atPhrase.text.slice(atPhrase.from, atPhrase.to) : typed,
    },
  };
};
