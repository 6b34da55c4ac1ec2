// The `sizeLimit` plugin has the last word on a page's size. These checks come
// before it so that a paste which no page could hold is refused quickly.
import {linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH, normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {LINE_ENDING} from '../commands/insert';

const MOST_LINES = Math.ceil(MAX_PAGE_LENGTH / '<p></p>'.length);

export const isTooMuchText = (text: string): boolean =>
  text.length > MAX_PAGE_LENGTH ||
  text.split(LINE_ENDING, MOST_LINES).length === MOST_LINES;

/**
 * Adds up the least that a rich paste would store, without parsing it. Only
 * letters count, as its plain text also holds list markers and indents.
 */
export const isTooMuchMarkup = (html: string, text: string): boolean =>
  text.replace(/\P{L}+/gu, '').length +
    (text.match(/\p{L}.*/gu)?.length ?? 0) * '<br />'.length +
    (html.match(/<li[\s>]/gi)?.length ?? 0) * '<li></li>'.length >
  MAX_PAGE_LENGTH;

export const areTooManyLines = (lines: readonly Line[]): boolean =>
  linesToHtml(normaliseLines(lines)).length > MAX_PAGE_LENGTH;
