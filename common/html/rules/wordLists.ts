import {COMMENT, findElement, textOf, visitNodes} from '../htmlTree';
import type {HtmlElement, HtmlNode} from '../htmlTree';
import {readCount} from '../scope';
import type {Rule} from '../scope';
import {newList, nextItem} from './lists';
import {boxOfGlyph} from './typedMarkers';

// Wingdings draws these letters as boxes.
const WINGDINGS_BOXES = {unchecked: /^[opqr¨]$/, checked: /^[xýþ]$/};

const isComment = (node: HtmlNode, start: string) =>
  typeof node !== 'string' &&
  node.name === COMMENT &&
  !!node.attributes.text?.startsWith(start);

/** Takes out the nodes that draw a paragraph's marker for readers without Word's lists. */
const takeMarker = (paragraph: HtmlElement): HtmlNode[] => {
  let marker: HtmlNode[] = [];
  visitNodes(paragraph, node => {
    if (typeof node === 'string') {
      return !!node.trim();
    }
    const {parent = paragraph, attributes} = node;
    const siblings = parent.children;
    if (isComment(node, '[if !supportLists')) {
      const start = siblings.indexOf(node) + 1;
      const count = siblings
        .slice(start)
        .findIndex(next => isComment(next, '[endif'));
      marker = siblings.splice(start, count);
      return true;
    }
    if (/mso-list:\s*ignore/i.test(attributes.style ?? '')) {
      // Its parent may be what names the marker's font.
      const whole =
        parent !== paragraph && siblings.length === 1 ? parent : node;
      const {children} = whole.parent ?? paragraph;
      marker = children.splice(children.indexOf(whole), 1);
      return true;
    }
  });
  return marker;
};

const usesFont = (drawn: HtmlElement, font: RegExp) =>
  !!findElement(drawn, ({attributes}) =>
    font.test(`${attributes.style} ${attributes.face}`),
  );

const wingdingsBox = (marker: string, drawn: HtmlElement) => {
  // Symbol fonts' letters also come moved up to the private use area.
  const letter = String.fromCharCode(marker.charCodeAt(0) % 0xf000);
  const isWingdings = usesFont(drawn, /wingdings(?! [23])/i);
  return (['unchecked', 'checked'] as const).find(
    kind => isWingdings && WINGDINGS_BOXES[kind].test(letter),
  );
};

/** Word's list paragraphs, and PowerPoint's, whose markers are plain text. */
export const readWordList: Rule = (tag, scope, {styles, wordLists, writer}) => {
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
  const drawn = {...element, children: takeMarker(element)};
  const marker = textOf(drawn).trim();
  const rule = styles.ruleFor(`@list ${id}:level${level}`);
  // Without its rule, a lone "o" or a symbol font's letter is taken for a bullet.
  const isNumbered = rule
    ? !/bullet|image|none/.test(rule['mso-level-number-format'] ?? '')
    : /\p{N}|\p{L}.|[A-Za-np-z]/u.test(marker) && !usesFont(drawn, /dings/i);

  if (scope.kind !== 'p') {
    // A heading stays one, and its number is part of how it is cited.
    element.children.unshift(isNumbered ? `${marker} ` : '');
    return;
  }

  const list = wordLists.get(id) ?? newList('number');
  wordLists.set(id, list);
  const number = readCount(/(\d{1,9})\D{0,9}$/.exec(marker)?.[1]);
  scope.item = {
    ...nextItem(list, Number(level), number),
    kind: isNumbered
      ? 'number'
      : (boxOfGlyph(marker) ?? wingdingsBox(marker, drawn) ?? 'bullet'),
  };
};
