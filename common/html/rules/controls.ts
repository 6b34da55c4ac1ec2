import {findElement, wordsOf} from '../htmlTree';
import type {Rule} from '../scope';

const SHOWS_VALUE =
  /^(text|search|email|url|tel|number|date|time|submit|button)$/i;

/** A form's fields give the text that they show, and ruby its reading. */
export const readControl: Rule = ({element, attributes, name}, scope) => {
  if (name === 'input' && SHOWS_VALUE.test(attributes.type ?? 'text')) {
    scope.layout = 'apart';
    return attributes.value?.replace(/\s+/g, ' ');
  }
  if (name === 'select') {
    const chosen =
      findElement(element, option => 'selected' in option.attributes) ??
      findElement(element, option => option.name === 'option');
    scope.layout = 'apart';
    return chosen ? wordsOf(chosen) : '';
  }
  if (name === 'rt') {
    const reading = wordsOf(element);
    return reading && `(${reading})`;
  }
};
