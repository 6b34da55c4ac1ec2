import {namesIn} from '../scope';
import type {Rule} from '../scope';

const BLOCKS = namesIn(
  'address article aside blockquote caption center dd details dialog dir div ' +
    'dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header ' +
    'hgroup hr legend li listing main menu nav ol p plaintext pre section ' +
    'summary table td textarea th tr ul xmp',
);
const BOXES = namesIn('button option text');

/** Tells blocks from inline text, by tag and then by `display`. */
export const readBlock: Rule = ({attributes, name, style, outer}, scope) => {
  const {display = ''} = style;
  scope.isFlex = /flex|grid/.test(display);
  if (name === 'div' && display.startsWith('inline')) {
    scope.layout = display === 'inline' ? 'inline' : 'apart';
  } else if (
    BLOCKS.has(name) ||
    (name !== 'br' &&
      /^(block|flex|grid|list-item|table-row)$/.test(display)) ||
    attributes['data-stringify-type'] === 'paragraph-break'
  ) {
    scope.layout = 'block';
  } else if (BOXES.has(name) || outer.isFlex || display === 'table-cell') {
    scope.layout = 'apart';
  }
};
