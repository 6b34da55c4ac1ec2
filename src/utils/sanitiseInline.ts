import sanitizeHtml from 'sanitize-html';
import {MARK_TAGS, htmlToRuns, runsToHtml} from '../../common/inlineHtml';
import {storable} from '../../common/storable';

const INLINE_ONLY: sanitizeHtml.IOptions = {
  allowedTags: [...MARK_TAGS, 'br'],
  allowedAttributes: {},
  parseStyleAttributes: false,
};

/** A line's inline HTML, reduced to the toolbar's marks and to storable text. */
export const sanitiseInline = (html: string): string => {
  const text = storable(html);
  // sanitize-html would return such a line unchanged, and is slow.
  const isOurs = !/[<>&]/.test(text) || runsToHtml(htmlToRuns(text)) === text;
  const clean = isOurs ? text : sanitizeHtml(text, INLINE_ONLY);
  return clean.replace(/\r\n?|\n/g, '<br />');
};
