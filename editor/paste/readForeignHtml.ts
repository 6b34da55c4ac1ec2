import {readStoredHtml, readVisibleHtml} from '../../common/html/readHtml';
import {parseInert} from './parseInert';

export const readForeignHtml = (html: string) =>
  readStoredHtml(parseInert(html));

export const readPastedHtml = (html: string) =>
  readVisibleHtml(parseInert(html));
