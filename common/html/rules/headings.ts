import {LINE_KINDS} from '../../pageLines';
import {readCount, setMark} from '../scope';
import type {Rule, Tag} from '../scope';
import {paragraphStyleOf} from './paragraphStyles';

const levelOf = (tag: Tag) => {
  const {attributes, name, classes, style} = tag;
  if (attributes.role === 'heading') {
    return readCount(attributes['aria-level']) ?? 2;
  }
  const styleName = paragraphStyleOf(tag);
  if (styleName === 'title' && classes !== styleName) {
    return 1;
  }
  const [, level] = /^h(?:eading)?([1-9])$/.exec(styleName || name) ?? [];
  return readCount(level ?? (name === 'p' ? style['mso-outline-level'] : ''));
};

/** Headings by tag, role or Word style. Levels past the third become the third. */
export const readHeading: Rule = (tag, scope) => {
  const level = levelOf(tag);
  if (level) {
    scope.layout = 'block';
    // An item can't be a heading, so there it is bold instead. Elsewhere the
    // element's own weight is only how a heading looks.
    scope.kind = scope.item ? 'p' : LINE_KINDS[Math.min(level, 3)];
    setMark(scope, 'strong', !!scope.item);
  }
};
