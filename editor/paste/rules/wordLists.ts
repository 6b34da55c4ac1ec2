import type {ItemKind} from '../../../common/pageLines';
import {readCount} from '../scope';
import type {Rule} from '../scope';
import {newList, nextItem} from './lists';
import {boxOfGlyph} from './typedMarkers';

// Wingdings draws these letters as boxes.
const WINGDINGS_BOXES = {unchecked: /^[opqr¨]$/, checked: /^[xýþ]$/};

const isComment = (node: Node, start: string) =>
  node instanceof Comment && node.data.startsWith(start);

/** The nodes that draw a paragraph's marker for readers without Word's lists. */
const findMarker = (paragraph: Element): ChildNode[] => {
  const walker = paragraph.ownerDocument.createTreeWalker(paragraph);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (isComment(node, '[if !supportLists')) {
      const nodes: ChildNode[] = [];
      for (let next = node.nextSibling; next; next = next.nextSibling) {
        if (isComment(next, '[endif')) {
          return nodes;
        }
        nodes.push(next);
      }
    } else if (node instanceof Element) {
      if (/mso-list:\s*ignore/i.test(node.getAttribute('style') ?? '')) {
        return [node];
      }
    } else if (node instanceof Text && node.data.trim()) {
      break;
    }
  }
  return [];
};

const symbolBox = (marker: string, nodes: Node[]): ItemKind | undefined => {
  // Symbol fonts' letters also come moved up to the private use area.
  const letter = String.fromCharCode(marker.charCodeAt(0) % 0xf000);
  const isWingdings = nodes.some(node =>
    /wingdings(?! [23])/i.test((node as Partial<Element>).outerHTML ?? ''),
  );
  return (['unchecked', 'checked'] as const).find(
    kind => isWingdings && WINGDINGS_BOXES[kind].test(letter),
  );
};

/** Word's list paragraphs, and PowerPoint's, whose markers are plain text. */
export const readWordList: Rule = (tag, scope, {sheet, wordLists, writer}) => {
  const {element, name, style} = tag;
  const slideMarker = style['mso-special-format'];
  if (slideMarker?.includes('bullet')) {
    writer.addMarker(slideMarker.includes('num') ? 'number' : 'bullet', scope);
    return '';
  }
  const [, id, level] =
    /(l\d+)\s+level(\d)/.exec(style['mso-list'] ?? '') ?? [];
  if (!id || name === 'li' || scope.layout !== 'block') {
    return;
  }
  const nodes = findMarker(element);
  const marker = nodes
    .map(node => (node instanceof Comment ? '' : node.textContent))
    .join('')
    .trim();
  const rule = sheet.ruleFor(`@list ${id}:level${level}`);
  const isNumbered = rule
    ? !/bullet|image|none/.test(rule['mso-level-number-format'] ?? '')
    : /\p{N}|\p{L}./u.test(marker);

  if (scope.kind !== 'p') {
    // A heading stays one, and its number is part of how it is cited.
    nodes.forEach(node => node.remove());
    element.prepend(isNumbered ? `${marker} ` : '');
    return;
  }
  nodes.forEach(node => node.remove());
  const list = wordLists.get(id) ?? newList('number');
  wordLists.set(id, list);
  const number = readCount(/(\d{1,9})\D{0,9}$/.exec(marker)?.[1]);
  scope.item = {
    ...nextItem(list, Number(level), number),
    kind: isNumbered
      ? 'number'
      : (boxOfGlyph(marker) ?? symbolBox(marker, nodes) ?? 'bullet'),
  };
};
