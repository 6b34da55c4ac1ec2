import sanitizeHtml from 'sanitize-html';
import {MARK_TAGS} from '../../common/inlineHtml';
import {storable} from '../../common/storable';

const INLINE_ONLY: sanitizeHtml.IOptions = {
  allowedTags: [...MARK_TAGS, 'br'],
  allowedAttributes: {},
  parseStyleAttributes: false,
};

/** A line's inline HTML, reduced to the toolbar's marks and to storable text. */
export const sanitiseInline = (html: string): string => {
  const text = storable(html);
  // With none of these characters, sanitize-html would return its input.
  const clean = /[<>&]/.test(text) ? sanitizeHtml(text, INLINE_ONLY) : text;
  return clean.replace(/\r\n?|\n/g, '<br />');
};
