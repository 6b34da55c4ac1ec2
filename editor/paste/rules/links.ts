import {setMark} from '../scope';
import type {Rule} from '../scope';

/** A link keeps its text, without the underline that only showed it was one. */
export const readLink: Rule = (tag, scope, {simplified}) => {
  const {element, name, classes, outer} = tag;
  const isLink = name === 'a' && element.hasAttribute('href');
  if (isLink) {
    simplified.add('links');
  }
  if (isLink || outer.isInLink || classes.includes('MsoHyperlink')) {
    const isInUnderlinedText =
      outer.marks.includes('u') &&
      (outer.isInLink || !!(element.previousSibling ?? element.nextSibling));
    scope.isInLink = true;
    setMark(scope, 'u', isInUnderlinedText);
  }
};
