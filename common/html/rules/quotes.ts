import type {Rule} from '../scope';
import {paragraphStyleOf} from './paragraphStyles';

/** Quotes by tag or Word style. A quote inside a quote joins it. */
export const readQuote: Rule = (tag, scope) => {
  const {attributes, name, classes, style} = tag;
  // The Indent button of mail apps wraps text in a quote with no bar.
  const isIndent =
    style.border === 'none' && /^(0(px)? ){3}40px$/.test(style.margin ?? '');
  // Slack draws a quote's bar on a list itself.
  scope.isQuoted ||=
    classes.includes('rich_text_list') && attributes['data-border'] === '1';
  scope.isQuoted ||=
    name === 'blockquote'
      ? !isIndent
      : /^((intense|block)?quote|blocktext)$/.test(paragraphStyleOf(tag));
};
