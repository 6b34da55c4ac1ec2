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
  const walker = document.createTreeWalker(paragraph);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (isComment(node, '[if !supportLists')) {
      const nodes: ChildNode[] = [];
      for (let next = node.nextSibling; next; next = next.nextSibling) {
        if (isComment(next, '[endif')) {
          return nodes;
        }
        nodes.push(next);
      }
      break;
    } else if (node instanceof Element) {
      if (/mso-list:\s*ignore/i.test(node.getAttribute('style') ?? '')) {
        // Its parent may be what names the marker's font.
        const parent = node.parentElement;
        return [
          parent && parent !== paragraph && parent.childNodes.length === 1
            ? parent
            : node,
        ];
      }
    } else if (node instanceof Text && node.data.trim()) {
      break;
    }
  }
  return [];
};

const wingdingsBox = (marker: string, markup: string) => {
  // Symbol fonts' letters also come moved up to the private use area.
  const letter = String.fromCharCode(marker.charCodeAt(0) % 0xf000);
  const isWingdings = /wingdings(?! [23])/i.test(markup);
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
  const drawn = element.cloneNode() as Element;
  for (const node of findMarker(element)) {
    drawn.append(node);
  }
  const marker = drawn.textContent?.trim() ?? '';
  const rule = sheet.ruleFor(`@list ${id}:level${level}`);
  // Without its rule, a lone "o" or a symbol font's letter is taken for a bullet.
  const isNumbered = rule
    ? !/bullet|image|none/.test(rule['mso-level-number-format'] ?? '')
    : /\p{N}|\p{L}.|[A-Za-np-z]/u.test(marker) &&
      !/dings/i.test(drawn.innerHTML);

  if (scope.kind !== 'p') {
    // A heading stays one, and its number is part of how it is cited.

    element.prepend(isNumbered ? `${marker} ` : '');
    return;
  }

  const list = wordLists.get(id) ?? newList('number');
  wordLists.set(id, list);
  const number = readCount(/(\d{1,9})\D{0,9}$/.exec(marker)?.[1]);
  scope.item = {
    ...nextItem(list, Number(level), number),
    kind: isNumbered
      ? 'number'
      : (boxOfGlyph(marker) ??
        wingdingsBox(marker, drawn.innerHTML) ??
        'bullet'),
  };
};
