import type {Node} from 'prosemirror-model';
import {htmlToRuns, runsToHtml} from '../../common/inlineHtml';
import type {MarkTag, Run} from '../../common/inlineHtml';
import type {Line} from '../../common/pageLines';
import {schema} from './schema';

let htmlOfNode = new WeakMap<Node, string>();

/** A weak map keeps the room of its dead entries, so each page starts a new one. */
export const forgetLineHtml = () => {
  htmlOfNode = new WeakMap();
};

/** The paragraph or heading that shows a line. */
export const lineToNode = ({kind, html}: Line): Node => {
  const children: Node[] = [];
  for (const run of htmlToRuns(html)) {
    const marks = run.marks.map(tag => schema.marks[tag].create());
    run.text.split('\n').forEach((text, index) => {
      if (index > 0) {
        children.push(schema.nodes.lineBreak.create(null, null, marks));
      }
      if (text) {
        children.push(schema.text(text, marks));
      }
    });
  }
  const node = schema.nodes[kind].create(null, children);
  htmlOfNode.set(node, html);
  return node;
};

/** The inline HTML of a paragraph or heading, worked out once for each node. */
export const nodeToHtml = (node: Node): string => {
  let html = htmlOfNode.get(node);
  if (html === undefined) {
    const runs: Run[] = node.children.map(child => ({
      text: child.textContent,
      marks: child.marks.map(mark => mark.type.name as MarkTag),
    }));
    html = runsToHtml(runs);
    htmlOfNode.set(node, html);
  }
  return html;
};
