import {readVisibleHtml} from '../../common/html/readHtml';
import type {ReadHtml} from '../../common/html/readHtml';
import {htmlOfPastedMarkdown} from '../../common/markdown/pastedMarkdown';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {LINE_ENDING} from '../../common/pageText';
import {parseInert} from './parseInert';

const LEAST_LINE_LENGTH = '<p></p>'.length;
const MOST_LINES = Math.ceil(MAX_PAGE_LENGTH / LEAST_LINE_LENGTH);

/**
 * Adds up the least that a paste would store, without reading it, so that one
 * which no page could hold is refused quickly. `sizeLimit` has the last word.
 */
export const isTooMuch = (text: string, html = ''): boolean => {
  // A rich paste's plain text also holds markers and indents, so only letters count.
  const leastLength = html
    ? text.replace(/\P{L}+/gu, '').length +
      (text.match(/\p{L}.*/gu)?.length ?? 0) * '<br />'.length +
      (html.match(/<li[\s>]/gi)?.length ?? 0) * '<li></li>'.length
    : text.length +
      (text.split(LINE_ENDING, MOST_LINES).length - 1) *
        (LEAST_LINE_LENGTH - '\r\n'.length);
  return leastLength > MAX_PAGE_LENGTH;
};

export const readPastedHtml = (html: string): ReadHtml =>
  readVisibleHtml(parseInert(html));

/** Reads a text as Markdown, if it clearly is. */
export const readPastedMarkdown = (text: string): ReadHtml | undefined => {
  const html = htmlOfPastedMarkdown(text);
  const read = html ? readPastedHtml(html) : undefined;
  return read?.lines.length ? read : undefined;
};
