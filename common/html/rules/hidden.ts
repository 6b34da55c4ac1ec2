import type {Style} from '../DocumentStyles';
import {namesIn} from '../scope';
import type {Rule} from '../scope';

const NOT_TEXT = namesIn(
  'script style title template noscript noframes noembed iframe xml datalist ' +
    'rp desc defs metadata annotation annotation-xml #comment',
);
// Word's comment anchors, and markers that apps draw beside their real lists.
const NOT_TEXT_CLASS =
  /\b(msocomanchor|msocomoff|ListMarkerWrappingSpan|list-bullet-todo|list-counter-wrapper|MathJax_Preview)\b/;

const isUnseen = (style: Style) =>
  style.display === 'none' ||
  style.visibility === 'hidden' ||
  style['mso-hide'] === 'all' ||
  style['mso-special-character'] === 'comment' ||
  // Shrunk to a dot, for screen readers alone.
  (style.position === 'absolute' &&
    style.width === '1px' &&
    style.height === '1px');

/** Drops code, and the markup that only stands beside the text. */
export const readNonText: Rule = ({name, classes}) =>
  NOT_TEXT.has(name) || NOT_TEXT_CLASS.test(classes) ? '' : undefined;

/** Drops text that a reader of the source would not have seen. */
export const readHidden: Rule = ({attributes, style}) =>
  isUnseen(style) ||
  // `until-found` only folds a section away.
  attributes.hidden?.match(/^(?!until-found)/)
    ? ''
    : undefined;
