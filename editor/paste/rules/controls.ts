import type {Rule} from '../scope';

const SHOWS_VALUE =
  /^(text|search|email|url|tel|number|date|time|submit|button)$/;

/** A form's fields give the text that they show, and ruby its reading. */
export const readControl: Rule = ({element, name}, scope) => {
  if (
    name === 'input' &&
    SHOWS_VALUE.test((element as HTMLInputElement).type)
  ) {
    scope.layout = 'apart';
    return element.getAttribute('value')?.replace(/\s+/g, ' ');
  }
  if (name === 'select') {
    const chosen =
      element.querySelector('[selected]') ?? element.querySelector('option');
    scope.layout = 'apart';
    return chosen?.textContent?.replace(/\s+/g, ' ').trim() ?? '';
  }
  if (name === 'rt') {
    const reading = element.textContent?.replace(/\s+/g, ' ').trim();
    return reading ? `(${reading})` : '';
  }
};
