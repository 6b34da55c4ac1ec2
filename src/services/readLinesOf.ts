import {parseHtml} from '../../common/html/parseHtml';
import {readStoredHtml} from '../../common/html/readHtml';
import {htmlToLines} from '../../common/pageHtml';
import {EMPTY_LINE} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {storable} from '../../common/storable';

/**
 * Any HTML as storable lines, never none. Our own format is read exactly, and
 * other markup as a paste is, with its hidden text too.
 */
export const readLinesOf = (html: string): Line[] => {
  const lines =
    htmlToLines(html) ?? readStoredHtml(parseHtml(storable(html))).lines;
  return lines.length > 0 ? lines : [EMPTY_LINE];
};
