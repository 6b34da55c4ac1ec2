import {htmlToLines} from '../pageHtml';
import {EMPTY_LINE} from '../pageLines';
import type {Line} from '../pageLines';
import {storable} from '../storable';
import {parseHtml} from './parseHtml';
import {readStoredHtml} from './readHtml';

/**
 * Any HTML as storable lines, never none. Our own format is read exactly, and
 * other markup as a paste is, with its hidden text too.
 */
export const readLinesOf = (html: string): Line[] => {
  const lines =
    htmlToLines(html) ?? readStoredHtml(parseHtml(storable(html))).lines;
  return lines.length > 0 ? lines : [EMPTY_LINE];
};
