import type {Rule} from '../scope';

const STRUCTURE =
  'table,ul,ol,blockquote,pre,h1,h2,h3,h4,h5,h6,[role=heading],[style*="mso-list"]';
const MOST_LINES_IN_A_CELL = 4;

// Pages and mails use tables to place whole sections side by side.
const isLayoutRow = (row: Element) =>
  row.childElementCount < 2 ||
  !!row.querySelector(STRUCTURE) ||
  row.querySelectorAll('p,br').length >
    row.childElementCount * MOST_LINES_IN_A_CELL;

/** A row of data becomes one line with a tab between its cells. */
export const readTable: Rule = (tag, scope, {writer, simplified}) => {
  const {element, name, outer} = tag;
  if (name === 'table' && element.getAttribute('role') !== 'presentation') {
    simplified.add('tables');
  } else if (name === 'tr') {
    scope.isInRow = !isLayoutRow(element);
  } else if (outer.isInRow && (name === 'td' || name === 'th')) {
    if (element.previousElementSibling) {
      writer.nextCell();
    }
  }
};
