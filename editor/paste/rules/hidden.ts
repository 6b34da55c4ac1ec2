import {namesIn} from '../scope';
import type {Rule} from '../scope';
import type {Style} from '../styleSheet';

const NOT_TEXT = namesIn(
  'script style title template noscript noframes noembed iframe xml datalist ' +
    'rp desc defs metadata annotation annotation-xml',
);
// Text for screen readers, and markers that Word Online draws beside real lists.
const UNSEEN_CLASS = /\b(sr-only|visually-?hidden|ListMarkerWrappingSpan)\b/;

const isUnseen = (style: Style) =>
  style.display === 'none' ||
  style.visibility === 'hidden' ||
  style['mso-hide'] === 'all' ||
  (style.position === 'absolute' &&
    style.width === '1px' &&
    style.height === '1px');

/** Drops what a reader of the source would not have seen. */
export const readHidden: Rule = ({element, name, classes, style}) => {
  if (
    NOT_TEXT.has(name) ||
    isUnseen(style) ||
    UNSEEN_CLASS.test(classes) ||
    // `until-found` only folds a section away.
    element.getAttribute('hidden')?.match(/^(?!until-found)/)
  ) {
    return '';
  }
};
