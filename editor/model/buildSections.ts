import type {Node} from 'prosemirror-model';
import {nestLines, normaliseLines} from '../../common/pageLines';
import type {TreeBuilder} from '../../common/pageLines';
import type {DocLine} from './docLines';
import {schema} from './schema';

/** About two phone screens, in characters; a line's own row counts as 40. */
const SECTION_WEIGHT = 2500;
const weightOf = (lines: readonly DocLine[]) =>
  lines.reduce((sum, {node}) => sum + node.nodeSize + 40, 0);
const isHeavy = (lines: readonly DocLine[]) =>
  weightOf(lines) > 2 * SECTION_WEIGHT;

const blockBuilder: TreeBuilder<DocLine, Node> = {
  line: ({kind, node}) =>
    node.type.name === kind
      ? node
      : schema.nodes[kind].create(null, node.content),
  item: ({kind}, children) =>
    schema.nodes.item.create(
      kind === 'checked' || kind === 'unchecked'
        ? {isChecked: kind === 'checked'}
        : null,
      children,
    ),
  list: ({kind, start}, items) =>
    kind === 'number'
      ? schema.nodes.numberList.create({start}, items)
      : schema.nodes.bulletList.create(null, items),
  quote: children => schema.nodes.quote.create(null, children),
};

const splitBefore = (
  lines: readonly DocLine[],
  isStart: (line: DocLine, above: DocLine) => boolean | undefined,
): DocLine[][] => {
  const parts: DocLine[][] = [];
  lines.forEach((line, index) => {
    if (index === 0 || isStart(line, lines[index - 1])) {
      parts.push([]);
    }
    parts[parts.length - 1].push(line);
  });
  return parts;
};

const isOutermost = ({item}: DocLine) => !item || item.depth === 1;

const opensBlock = (line: DocLine, above: DocLine) =>
  line.isQuoted ? !above.isQuoted : above.isQuoted || !line.item || !above.item;

/** Cuts a list or quote only if it is heavy: a screen reader counts each part. */
const splitIfHeavy = (lines: DocLine[]): DocLine[][] => {
  if (!isHeavy(lines)) {
    return [lines];
  }
  const pieces = splitBefore(lines, opensBlock).flatMap(block =>
    isHeavy(block) ? splitBefore(block, isOutermost) : [block],
  );
  const parts: DocLine[][][] = [];
  let weight = Infinity;
  for (const piece of pieces) {
    if (weight >= SECTION_WEIGHT) {
      parts.push([]);
      weight = 0;
    }
    parts[parts.length - 1].push(piece);
    weight += weightOf(piece);
  }
  return parts.map(part => part.flat());
};

/**
 * Nests any lines into sections. A boundary stays where it was unless it would
 * part an item from its sub-list, so that an edit redraws little.
 */
export const buildSections = (lines: readonly DocLine[]): Node[] =>
  splitBefore(
    normaliseLines(lines),
    line => line.opensSection && isOutermost(line),
  )
    .flatMap(splitIfHeavy)
    .map(part =>
      schema.nodes.section.create(null, nestLines(part, blockBuilder)),
    );
