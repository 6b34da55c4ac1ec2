/**
 * A page's title lives in the editor's state beside the document, so that it
 * shares the document's history without moving any of its positions. It is not
 * an attribute of the document, because the view draws the whole page again
 * when one of those changes.
 */
import type {Node} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import {Step, StepResult} from 'prosemirror-transform';

export interface Title {
  text: string;
  /** While true, the state's selection is only where the caret last was in the text. */
  hasCaret: boolean;
  /**
   * The white space between the title and the words that it has just pushed
   * into the text. More words that are pushed out join those on their line.
   */
  overflowGap?: string;
}

/** Changes the title and leaves the document as it is. */
class TitleStep extends Step {
  constructor(
    readonly before: Title,
    readonly after: Title,
  ) {
    super();
  }

  apply(doc: Node) {
    return StepResult.ok(doc);
  }

  invert() {
    return new TitleStep(this.after, this.before);
  }

  map() {
    return this;
  }

  toJSON() {
    return {stepType: 'title', before: this.before, after: this.after};
  }
}

const applyToTitle = (tr: Transaction, title: Title): Title => {
  const step = tr.steps.filter(each => each instanceof TitleStep).pop();
  if (step) {
    return step.after;
  }
  const hasCaret: boolean =
    tr.getMeta(titlePlugin) ?? (title.hasCaret && !tr.selectionSet);
  return hasCaret !== title.hasCaret ||
    (tr.docChanged && 'overflowGap' in title)
    ? {text: title.text, hasCaret}
    : title;
};

declare module 'prosemirror-state' {
  interface EditorStateConfig {
    title?: string;
  }
}

export const titlePlugin: Plugin<Title> = new Plugin<Title>({
  state: {
    init: ({title = ''}) => ({text: title, hasCaret: false}),
    apply: applyToTitle,
  },
});

export const titleState = (state: EditorState): Title =>
  titlePlugin.getState(state) ?? {text: '', hasCaret: false};

export const titleOf = (state: EditorState): string => titleState(state).text;

export const changeTitle = (tr: Transaction, before: Title, after: Title) =>
  tr.step(new TitleStep(before, after));

/** Says whether the caret is in the title. Setting a selection takes it out too. */
export const setCaretInTitle = (tr: Transaction, hasCaret: boolean) =>
  tr.setMeta(titlePlugin, hasCaret);
