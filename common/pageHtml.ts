import {EMPTY_LINE, nestLines, normaliseLines} from './pageLines';
import type {Line, LineItem, LineKind, TreeBuilder} from './pageLines';

const htmlBuilder: TreeBuilder<Line, string> = {
  line: ({kind, html}) => `<${kind}>${html}</${kind}>`,
  item: ({kind}, children) =>
    kind === 'checked' || kind === 'unchecked'
      ? `<li data-checked="${kind === 'checked'}">${children.join('')}</li>`
      : `<li>${children.join('')}</li>`,
  list: ({kind, start = 1}, items) =>
    kind === 'number'
      ? `<ol${start === 1 ? '' : ` start="${start}"`}>${items.join('')}</ol>`
      : `<ul>${items.join('')}</ul>`,
  quote: children => `<blockquote>${children.join('')}</blockquote>`,
};

/** The stored HTML of normalised lines. */
export const linesToHtml = (lines: readonly Line[]): string =>
  nestLines(lines, htmlBuilder).join('');

const BLOCK_TAG =
  /<(\/?)(p|h[123]|ul|ol|li|blockquote)(?: start="(\d{1,9})"| data-checked="(true|false)")?>/g;
const FOREIGN_INLINE =
  /<(?!\/?(?:strong|em|u|s)>|br \/>)|&(?!(?:amp|lt|gt);)|[\n\r]/;

/**
 * The lines of a stored page, or null unless it is exactly what `linesToHtml`
 * writes. It needs no DOM, so the app and the editor read a page alike.
 */
export const htmlToLines = (html: string): Line[] | null => {
  const lines: Line[] = [];
  const lists: {isNumbered: boolean; start?: number}[] = [];
  let item: LineItem | undefined;
  let isQuoted = false;
  let textStart = 0;

  for (let tag = BLOCK_TAG.exec(html); tag; tag = BLOCK_TAG.exec(html)) {
    const [whole, isClosing, name, start, checked] = tag;
    if (name === 'blockquote') {
      isQuoted = !isClosing;
    } else if (name === 'ul' || name === 'ol') {
      if (isClosing) {
        lists.pop();
      } else {
        const isNumbered = name === 'ol';
        lists.push({isNumbered, start: start ? Number(start) : undefined});
      }
    } else if (name === 'li') {
      const list = lists[lists.length - 1];
      if (!isClosing && list) {
        const box = checked === 'true' ? 'checked' : 'unchecked';
        const kind = list.isNumbered ? 'number' : checked ? box : 'bullet';
        item = {kind, depth: lists.length};
        if (list.start !== undefined) {
          item.start = list.start;
          list.start = undefined;
        }
      }
    } else if (isClosing) {
      lines.push({
        kind: name as LineKind,
        html: html.slice(textStart, tag.index),
        ...(isQuoted && {isQuoted}),
        ...(item && {item}),
      });
      item = undefined;
    }
    textStart = tag.index + whole.length;
  }

  const isOurs =
    !lines.some(line => FOREIGN_INLINE.test(line.html)) &&
    linesToHtml(normaliseLines(lines)) === html;
  if (!isOurs) {
    return null;
  }
  return lines.length > 0 ? lines : [EMPTY_LINE];
};
