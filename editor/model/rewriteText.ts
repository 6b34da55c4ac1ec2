// ProseMirror's own methods make a step for each run of text, and a transaction
// keeps a document for each step. Over a whole page that takes time and memory
// that grow with the square of its size, so these make any change in one step.
import {Fragment} from 'prosemirror-model';
import type {Mark, Node} from 'prosemirror-model';
import {TextSelection} from 'prosemirror-state';
import type {Transaction} from 'prosemirror-state';
import {stepTo} from './lineSpan';

/**
 * Gives each line between two positions the content that `rewrite` returns, as
 * one step. `start` is the position of the line's text. The caller sets the
 * selection afterwards.
 */
export const rewriteLines = (
  tr: Transaction,
  from: number,
  to: number,
  rewrite: (line: Node, start: number) => Fragment,
): Transaction => {
  const visit = (node: Node, start: number): Node => {
    if (node.isTextblock) {
      return node.copy(rewrite(node, start));
    }
    let children: Node[] | undefined;
    node.forEach((child, offset, index) => {
      const position = start + offset;
      if (position < to && position + child.nodeSize > from) {
        const changed = visit(child, position + 1);
        if (changed !== child) {
          children ??= [...node.children];
          children[index] = changed;
        }
      }
    });
    return children ? node.copy(Fragment.fromArray(children)) : node;
  };
  stepTo(tr, visit(tr.doc, 0));
  return tr;
};

/** Changes the marks of all the selected text, and keeps it selected. */
export const changeSelectedMarks = (
  tr: Transaction,
  change: (marks: readonly Mark[]) => readonly Mark[],
): Transaction => {
  const {from, to, anchor, head, empty} = tr.selection;
  if (empty) {
    return tr;
  }
  rewriteLines(tr, from, to, ({content}, start) => {
    const first = Math.max(from - start, 0);
    const last = Math.min(to - start, content.size);
    const selected = content.cut(first, last).content;
    const marked = selected.map(run => run.mark(change(run.marks)));
    return marked.every((run, index) => run === selected[index])
      ? content
      : content
          .cut(0, first)
          .append(Fragment.fromArray(marked))
          .append(content.cut(last));
  });
  return tr.setSelection(
    TextSelection.between(tr.doc.resolve(anchor), tr.doc.resolve(head)),
  );
};
