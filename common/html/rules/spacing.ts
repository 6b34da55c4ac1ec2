import {FROM_MARKDOWN, namesIn, readCount} from '../scope';
import type {Rule, Scope} from '../scope';

const PREFORMATTED = namesIn('pre textarea listing plaintext xmp');
const MAX_TABS = 20;
const SPACES = new Map<string | undefined, Scope['spaces']>([
  ['normal', 'collapse'],
  ['nowrap', 'collapse'],
  ['collapse', 'collapse'],
  ['pre-line', 'keepLines'],
  ['preserve-breaks', 'keepLines'],
  ['pre', 'keep'],
  ['pre-wrap', 'keep'],
  ['preserve', 'keep'],
  ['break-spaces', 'keep'],
]);

/** White-space modes, and the elements that stand for a break, space or tab. */
export const readSpacing: Rule = (tag, scope) => {
  const {element, attributes, name, classes, style} = tag;
  const mode = style['white-space'];
  if (PREFORMATTED.has(name)) {
    scope.spaces = 'keep';
    scope.isCode = true;
  } else if (scope.layout === 'block' && !classes) {
    scope.isVerbatim ||= mode === 'pre-wrap' || mode === 'preserve';
  }
  scope.spaces = SPACES.get(mode) ?? scope.spaces;
  if (FROM_MARKDOWN in attributes) {
    scope.isVerbatim = true;
    scope.spaces = name === 'li' ? scope.spaces : 'keep';
  }

  if (name === 'br') {
    return classes === 'Apple-interchange-newline' ? '' : '\n';
  }
  // Editors write an empty line as a bare paragraph; Word Online ends each
  // paragraph with a space that only holds it open.
  if (
    (name === 'p' &&
      element.children.length === 0 &&
      !('style' in attributes)) ||
    /\bEOP\b/.test(classes)
  ) {
    return '\n';
  }
  if (/\b(Apple-tab-span|TabChar)\b/.test(classes)) {
    scope.spaces = 'keep';
  }
  const tabs = readCount(style['mso-tab-count']?.split(' ')[0]);
  if (tabs) {
    return '\t'.repeat(Math.min(tabs, MAX_TABS));
  }
};
