import {htmlToLines} from '../../common/pageHtml';
import type {Line} from '../../common/pageLines';
import {sanitiseInline} from './storedText';

/** Any HTML as storable lines, never none. Foreign markup keeps its text. */
export const readLinesOf = (html: string): Line[] =>
  htmlToLines(html) ?? [{kind: 'p', html: sanitiseInline(html)}];
