import {foldText} from '../../common/foldText';
import {htmlToText} from '../../common/inlineHtml';
import {linesToHtml} from '../../common/pageHtml';
import {normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {sanitiseInline} from '../utils/sanitiseInline';

const PREVIEW_LENGTH = 120;

export {sanitiseInline};

/**
 * A line that remembers what has been worked out from it. Lines never change,
 * so a save does this work only for those that an edit has replaced.
 */
export interface CachingLine extends Line {
  sanitised?: Line;
  searchable?: {plain: string; folded: string};
}

/** Marks lines that were read from the database, and so are sanitised already. */
export const trustLines = (lines: readonly Line[]): CachingLine[] =>
  lines.map(line => ({...line, sanitised: line}));

const sanitised = (line: CachingLine) =>
  (line.sanitised ??= {...line, html: sanitiseInline(line.html)});

const searchable = (line: CachingLine) => {
  if (!line.searchable) {
    const plain = htmlToText(sanitised(line).html).replace(/\n/g, ' ');
    line.searchable = {plain, folded: foldText(plain)};
  }
  return line.searchable;
};

export const toStoredHtml = (lines: readonly CachingLine[]): string =>
  linesToHtml(normaliseLines(lines.map(sanitised)));

export const textLength = (lines: readonly CachingLine[]): number =>
  lines.reduce((sum, line) => sum + searchable(line).plain.length, 0);

/** The start of each of the first two lines that have text. */
export const toPreviews = (lines: readonly CachingLine[]): [string, string] => {
  const previews: string[] = [];
  for (let at = 0; at < lines.length && previews.length < 2; at += 1) {
    const text = searchable(lines[at]).plain.trim();
    if (text) {
      const start = Array.from(text.slice(0, 2 * PREVIEW_LENGTH));
      previews.push(start.slice(0, PREVIEW_LENGTH).join(''));
    }
  }
  return [previews[0] ?? '', previews[1] ?? ''];
};

export const toSearchText = (lines: readonly CachingLine[]) => {
  const texts = lines.map(searchable);
  return {
    foldedText: texts.map(text => text.folded).join('\n'),
    plainLines: JSON.stringify(texts.map(text => text.plain)),
  };
};
