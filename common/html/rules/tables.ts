import {childElements, findElement} from '../htmlTree';
import type {HtmlElement} from '../htmlTree';
import {namesIn, readCount} from '../scope';
import type {Rule, SourceTable, Tag} from '../scope';

const STRUCTURE = namesIn('table ul ol blockquote pre h1 h2 h3 h4 h5 h6');
const MOST_LINES_IN_A_CELL = 4;
const MOST_COLUMNS_IN_A_CELL = 100;

// Pages and mails use tables to place whole sections side by side.
const isLayoutRow = (row: HtmlElement, isUnderSpan: boolean) => {
  const cells = childElements(row).length;
  let linesLeft = cells * MOST_LINES_IN_A_CELL;
  return (
    (cells < 2 && !isUnderSpan) ||
    !!findElement(
      row,
      ({name, attributes}) =>
        STRUCTURE.has(name) ||
        attributes.role === 'heading' ||
        !!attributes.style?.includes('mso-list') ||
        ((name === 'p' || name === 'br') && --linesLeft < 0),
    )
  );
};

const isRow = ({name, attributes, style}: Tag) =>
  name === 'tr' || attributes.role === 'row' || style.display === 'table-row';

const isCell = ({name, attributes, style}: Tag) =>
  name === 'td' ||
  name === 'th' ||
  /^((grid)?cell|(column|row)header)$/.test(attributes.role ?? '') ||
  style.display === 'table-cell';

/** Finds a cell its column, past those that cells of earlier rows reach down into. */
const placeCell = (table: SourceTable, {attributes}: Tag) => {
  const {lastRows, row} = table;
  while (lastRows[table.nextColumn] >= row) {
    table.nextColumn += 1;
  }
  const column = table.nextColumn;
  const width = readCount(attributes.colspan) || 1;
  const height = readCount(attributes.rowspan) || 1;
  table.nextColumn += Math.min(width, MOST_COLUMNS_IN_A_CELL);
  for (let at = column; at < table.nextColumn; at += 1) {
    lastRows[at] = row + height - 1;
  }
  return column;
};

const newTable = (): SourceTable => ({
  row: 0,
  column: 0,
  nextColumn: 0,
  lastRows: [],
});

/** A row of data becomes one line, with as many tabs before a cell as columns. */
export const readTable: Rule = (tag, scope, {writer, simplified}) => {
  const {element, attributes, name, outer} = tag;
  if (name === 'table') {
    scope.table = newTable();
    if (attributes.role !== 'presentation') {
      simplified.add('tables');
    }
  } else if (isRow(tag)) {
    const table = (scope.table ??= newTable());
    table.row += 1;
    table.column = table.nextColumn = 0;
    const isUnderSpan = table.lastRows.some(last => last >= table.row);
    scope.layout = 'block';
    scope.isInRow = outer.isInRow || !isLayoutRow(element, isUnderSpan);
  } else if (outer.isInRow && outer.table && isCell(tag)) {
    const column = placeCell(outer.table, tag);
    writer.addTabs(column - outer.table.column);
    outer.table.column = column;
  }
};
