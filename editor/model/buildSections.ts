import type {Node} from 'prosemirror-model';
import {nestLines, normaliseLines} from '../../common/pageLines';
import type {TreeBuilder} from '../../common/pageLines';
import type {DocLine} from './docLines';
import {schema} from './schema';

/** About two phone screens, in characters; a block's own row counts as 40. */
const SECTION_WEIGHT = 2500;
const weightOf = (block: Node) => block.nodeSize + 40;

interface Block {
  node: Node;
  opensSection?: boolean;
}

const wrap = (type: string, children: Block[], attrs?: object): Block => ({
  node: schema.nodes[type].create(
    attrs,
    children.map(child => child.node),
  ),
  opensSection: children[0].opensSection,
});

const blockBuilder: TreeBuilder<DocLine, Block> = {
  line: ({kind, node, opensSection}) => ({
    node:
      node.type.name === kind
        ? node
        : schema.nodes[kind].create(null, node.content),
    opensSection,
  }),
  item: ({kind}, children) =>
    wrap(
      'item',
      children,
      kind === 'checked' || kind === 'unchecked'
        ? {isChecked: kind === 'checked'}
        : undefined,
    ),
  list: ({kind, start}, items) =>
    kind === 'number'
      ? wrap('numberList', items, {start})
      : wrap('bulletList', items),
  quote: children => wrap('quote', children),
};

const splitIfHeavy = (blocks: Node[]): Node[][] => {
  const total = blocks.reduce((sum, block) => sum + weightOf(block), 0);
  if (total <= 2 * SECTION_WEIGHT) {
    return [blocks];
  }
  const parts: Node[][] = [];
  let weight = Infinity;
  for (const block of blocks) {
    if (weight >= SECTION_WEIGHT) {
      parts.push([]);
      weight = 0;
    }
    parts[parts.length - 1].push(block);
    weight += weightOf(block);
  }
  return parts;
};

/**
 * Nests any lines into sections. A boundary stays where it was unless it would
 * cut a list or quote, so that an edit redraws little.
 */
export const buildSections = (lines: readonly DocLine[]): Node[] => {
  const groups: Node[][] = [];
  for (const block of nestLines(normaliseLines(lines), blockBuilder)) {
    if (block.opensSection || groups.length === 0) {
      groups.push([]);
    }
    groups[groups.length - 1].push(block.node);
  }
  return groups
    .flatMap(splitIfHeavy)
    .map(blocks => schema.nodes.section.create(null, blocks));
};
