import {htmlToText} from '../../common/inlineHtml';
import {linesToHtml} from '../../common/pageHtml';
import {normaliseLines} from '../../common/pageLines';
import type {ItemKind, Line} from '../../common/pageLines';

const BOXES: Partial<Record<ItemKind, string>> = {
  unchecked: '<span data-box>☐ </span>',
  checked: '<span data-box>☑ </span>',
};

const withVisibleParts = (line: Line): Line => {
  const box = (line.item && BOXES[line.item.kind]) ?? '';
  // HTML draws no empty block, and no line after a block's last break.
  const filler = /^$|\n$/.test(htmlToText(line.html)) ? '<br />' : '';
  return {...line, html: box + line.html + filler};
};

/** Lines as HTML that other apps show in full and `readPastedHtml` reads back. */
export const linesToClipboardHtml = (lines: readonly Line[]): string => {
  const html = linesToHtml(normaliseLines(lines).map(withVisibleParts)).replace(
    /<li data-checked/g,
    '<li style="list-style-type: none" data-checked',
  );
  return `<div style="white-space: pre-wrap">${html}</div>`;
};
