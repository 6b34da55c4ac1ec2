import {Schema} from 'prosemirror-model';
import type {MarkSpec, Node} from 'prosemirror-model';
import type {MarkTag} from '../../common/inlineHtml';

const CHARACTERS_PER_ROW = 42;
const ROW_HEIGHT_EM = 1.5;
const LINE_PADDING_EM = 0.55;

/** A guess, which stands for a section until the browser has laid it out. */
const heightInEm = (node: Node): number =>
  node.isTextblock
    ? Math.ceil(node.nodeSize / CHARACTERS_PER_ROW) * ROW_HEIGHT_EM +
      LINE_PADDING_EM
    : node.children.reduce((sum, child) => sum + heightInEm(child), 0);

const markSpec = (tag: MarkTag, ...aliases: string[]): MarkSpec => ({
  toDOM: () => [tag, 0],
  parseDOM: [tag, ...aliases].map(name => ({tag: name})),
});

/**
 * The parse rules read only what the browser writes as the user types; pastes
 * and stored pages arrive as lines. Sections exist so that a long page can skip
 * the layout of what is off screen, and are never stored.
 */
export const schema = new Schema({
  nodes: {
    doc: {content: 'section+'},
    section: {
      content: '(line | list | quote)+',
      toDOM: node => {
        const style = `contain-intrinsic-height: auto ${heightInEm(node)}em`;
        return ['div', {class: 'section', style}, 0];
      },
    },
    p: {
      group: 'line',
      content: 'inline*',
      toDOM: () => ['p', {dir: 'auto'}, 0],
      parseDOM: [{tag: 'p'}],
    },
    ...Object.fromEntries(
      ['h1', 'h2', 'h3'].map(tag => [
        tag,
        {
          group: 'line',
          content: 'inline*',
          toDOM: () => [tag, {dir: 'auto'}, 0] as const,
          parseDOM: [{tag}],
        },
      ]),
    ),
    quote: {
      content: '(line | list)+',
      toDOM: () => ['blockquote', 0],
      parseDOM: [{tag: 'blockquote'}],
    },
    bulletList: {
      group: 'list',
      content: 'item+',
      toDOM: () => ['ul', 0],
      parseDOM: [{tag: 'ul'}],
    },
    numberList: {
      group: 'list',
      content: 'item+',
      attrs: {start: {default: 1}},
      toDOM: ({attrs}) => ['ol', attrs.start === 1 ? {} : attrs, 0],
      parseDOM: [{tag: 'ol'}],
    },
    item: {
      // Browsers may put a second paragraph here. Refusing it would drop its
      // text, so it is let in and then made an item of its own.
      content: 'p (p | list)*',
      attrs: {isChecked: {default: null}},
      toDOM: () => ['li', 0],
      parseDOM: [
        {tag: 'li[data-checked]', attrs: {isChecked: false}},
        {tag: 'li'},
      ],
    },
    text: {group: 'inline'},
    lineBreak: {
      group: 'inline',
      inline: true,
      selectable: false,
      linebreakReplacement: true,
      leafText: () => '\n',
      toDOM: () => ['br'],
      parseDOM: [{tag: 'br'}],
    },
  },
  marks: {
    strong: markSpec('strong', 'b'),
    em: markSpec('em', 'i'),
    u: markSpec('u'),
    s: markSpec('s', 'strike'),
  },
});
