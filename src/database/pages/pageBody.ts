/**
 * A page's text in memory: a list of pieces, never empty and never changed. An
 * edit makes a new list that shares every piece it did not touch, so that the
 * edit, and the save and the version that follow it, cost a piece and not a page.
 *
 * A piece never starts inside a list item. That is what lets each be read alone,
 * and lets `joinPieces` give exactly the HTML of the page's lines.
 */
import {EMPTY_LINE, applySplice} from '../../../common/pageLines';
import type {Line, Splice} from '../../../common/pageLines';
import {Piece, weighLine} from './Piece';
import type {TextCounts} from './Piece';

export type PageBody = readonly Piece[];

const SMALLEST_TARGET = 300;
const PREVIEW_LENGTH = 120;

/**
 * A save writes one piece and the list of all of them, so the two cost least
 * together when pieces grow with the square root of the page.
 */
const targetWeight = (pageWeight: number) =>
  Math.max(SMALLEST_TARGET, 1.6 * Math.sqrt(pageWeight));

const isNested = (line?: Line) => (line?.item?.depth ?? 1) > 1;

const weighLines = (lines: readonly Line[]) =>
  lines.reduce((sum, line) => sum + weighLine(line), 0);

/** Cuts lines into pieces of about the same weight, near `target`. */
const cut = (lines: readonly Line[], target: number): Piece[] => {
  const weight = weighLines(lines);
  const share = weight / Math.max(1, Math.round(weight / target));
  const pieces: Piece[] = [];
  let start = 0;
  let filled = 0;
  lines.forEach((line, at) => {
    const added = weighLine(line);
    if (at > start && filled + added / 2 > share && !isNested(line)) {
      pieces.push(new Piece(lines.slice(start, at)));
      start = at;
      filled = 0;
    }
    filled += added;
  });
  return start < lines.length
    ? [...pieces, new Piece(lines.slice(start))]
    : pieces;
};

export const bodyOf = (lines: readonly Line[]): PageBody =>
  cut(lines.length > 0 ? lines : [EMPTY_LINE], targetWeight(weighLines(lines)));

/** About the length of its HTML. */
export const weigh = (body: PageBody): number =>
  body.reduce((sum, piece) => sum + piece.weight, 0);

export const lineCount = (body: PageBody): number =>
  body.reduce((sum, piece) => sum + piece.lineCount, 0);

/** The pieces that hold lines `from` to `to`, at least one, and where they start. */
const locate = (body: PageBody, from: number, to: number) => {
  let first = 0;
  let firstLine = 0;
  while (first < body.length - 1 && firstLine + body[first].lineCount <= from) {
    firstLine += body[first].lineCount;
    first += 1;
  }
  let end = first + 1;
  let endLine = firstLine + body[first].lineCount;
  while (end < body.length && endLine < to) {
    endLine += body[end].lineCount;
    end += 1;
  }
  return {first, end, firstLine};
};

export const linesOf = (body: PageBody): Line[] =>
  body.flatMap(piece => piece.lines);

/** As `linesOf(body).slice(from, to)`, reading only the pieces that it needs. */
export const sliceLines = (
  body: PageBody,
  from: number,
  to: number,
): Line[] => {
  const {first, end, firstLine} = locate(body, from, to);
  return linesOf(body.slice(first, end)).slice(
    from - firstLine,
    to - firstLine,
  );
};

/** The body after an edit. One that would have no lines gets an empty one. */
export const spliceBody = (body: PageBody, splice: Splice): PageBody => {
  const found = locate(body, splice.from, splice.from + splice.removed);
  let {first} = found;
  let lines = applySplice(linesOf(body.slice(first, found.end)), {
    ...splice,
    from: splice.from - found.firstLine,
  });
  const target = targetWeight(weigh(body) + weighLines(splice.lines));
  // A nested item must stay with its parent, and scraps would pile up.
  const isScrap = lines.length > 0 && weighLines(lines) < target / 8;
  if (first > 0 && (isNested(lines[0]) || isScrap)) {
    first -= 1;
    lines = body[first].lines.concat(lines);
  }
  const pieces = body
    .slice(0, first)
    .concat(cut(lines, target), body.slice(found.end));
  return pieces.length > 0 ? pieces : bodyOf([]);
};

/** Joins pieces' HTML, mending each quote and list that a cut went through. */
export const joinPieces = (htmls: readonly string[]): string =>
  htmls
    .join('\n')
    .replace(/<\/blockquote>\n<blockquote>/g, '\n')
    .replace(/<\/(ul|ol)>\n<\1>|\n/g, '');

export const bodyToHtml = (body: PageBody): string =>
  joinPieces(body.map(piece => piece.html));

/** Whether its HTML passes `limit`. It is never longer than its pieces, so they are summed first. */
export const isLongerThan = (body: PageBody, limit: number): boolean =>
  body.reduce((sum, piece) => sum + piece.html.length, 0) > limit &&
  bodyToHtml(body).length > limit;

/** Words, and characters without formats or the ends of lines. */
export const countText = (body: PageBody): TextCounts => {
  const total = {words: 0, characters: 0};
  for (const {counts} of body) {
    total.words += counts.words;
    total.characters += counts.characters;
  }
  return total;
};

/** The start of each of the first two lines that have text. */
export const previewsOf = (body: PageBody): [string, string] => {
  const previews: string[] = [];
  for (let at = 0; at < body.length && previews.length < 2; at += 1) {
    const texts = body[at].counts.characters > 0 ? body[at].texts : [];
    const written = texts.map(text => text.trim()).filter(Boolean);
    for (const text of written.slice(0, 2)) {
      const start = Array.from(text.slice(0, 2 * PREVIEW_LENGTH));
      previews.push(
        start.slice(0, PREVIEW_LENGTH).join('').replace(/\n/g, ' '),
      );
    }
  }
  return [previews[0] ?? '', previews[1] ?? ''];
};
