import type {Run} from '../../common/inlineHtml';
import type {ItemKind, LineKind} from '../../common/pageLines';
import type {Layout, Scope, SourceItem} from './scope';

/** A line as the source gave it, before `finishLines` tidies it. */
export interface Draft {
  kind: LineKind;
  runs: Run[];
  isQuoted: boolean;
  isVerbatim: boolean;
  isCode: boolean;
  item?: SourceItem;
}

const SOURCE_SPACES = /[ \t\n\r\f]{2,}|[\t\n\r\f]/g;
// Editors write a no-break space wherever a plain one would collapse. Only one
// that stands alone inside a text was meant to bind two words.
const NO_BREAK_SPACES = /(\S\u00a0(?=\S))|\u00a0/g;

const FILLER = /[\u00a0\u200b\ufeff]/;

const withoutFillers = (text: string) =>
  !FILLER.test(text)
    ? text
    : text
        .replace(NO_BREAK_SPACES, (_, binding) => binding ?? ' ')
        .replace(/^\u200b+$|\ufeff/g, '');

/** Lays text out in lines as a browser would. */
export class LineWriter {
  readonly drafts: Draft[] = [];
  hasBlocks = false;
  /** The stored HTML of the lines so far can be no shorter than this. */
  leastLength = 0;
  private line?: Draft;
  /** Collapsed space, written only if more text follows on the line. */
  private space?: Run;
  private isSpaceTyped = false;
  private tabs = '';
  private marker?: ItemKind;

  addText(text: string, scope: Scope) {
    // Line ends between blocks lay out the source, whatever the white-space mode.
    if (
      !this.line &&
      scope.layout === 'block' &&
      !scope.isCode &&
      !text.trim() &&
      text.includes('\n')
    ) {
      return;
    }

    const rows = scope.spaces === 'collapse' ? [text] : text.split(/\r\n?|\n/);
    rows.forEach((row, index) => {
      if (index > 0) {
        this.addBreak(scope);
        this.separate('block', scope);
      }
      if (scope.spaces === 'keep') {
        this.write(scope.isVerbatim ? row : withoutFillers(row), scope);
      } else {
        this.addCollapsed(row, scope);
      }
    });
  }

  addBreak(scope: Scope) {
    if (scope.isInRow) {
      this.separate('apart', scope);
    } else if (
      !scope.isVerbatim &&
      !scope.item &&
      /^\n?$/.test(this.lastText())
    ) {
      // A break with no text before it leaves an empty line.
      this.endLine();
      this.open({...scope, kind: 'p'});
      this.endLine();
    } else {
      this.space = undefined;
      this.open(scope).runs.push({text: '\n', marks: scope.marks});
    }
  }

  /** Adds text exactly as it is. */
  write(text: string, scope: Scope) {
    if (!text) {
      return;
    }
    const {space, tabs} = this;
    const lastText = this.lastText();
    const isEdgeSpace = !this.line && !this.hasBlocks && this.isSpaceTyped;
    const {runs, item} = this.open(scope);
    const size = text.trim().length;
    const tags = item ? '<li><p></p></li>' : '<p></p>';
    this.leastLength += size && runs.length === 0 ? size + tags.length : size;
    if (tabs) {
      runs.push({text: tabs, marks: []});
    } else if (
      space &&
      (isEdgeSpace || !/^$|[\n\t]/.test(lastText.slice(-1)))
    ) {
      runs.push(space);
    }
    runs.push({text, marks: scope.marks});
    this.space = undefined;
    this.isSpaceTyped = false;
    this.tabs = '';
  }

  /** Called at both edges of an element, with the scope that it stands in. */
  separate(layout: Layout, outer: Scope) {
    if (layout === 'block' && !outer.isInRow) {
      this.endLine();
    } else if (layout !== 'inline' && this.lastText().slice(-1) !== ' ') {
      this.space ??= {text: ' ', marks: outer.marks};
    }
  }

  nextCell() {
    this.tabs += this.line ? '\t' : '';
  }

  /** A bullet or box drawn ahead of the text makes its line an item. */
  addMarker(kind: ItemKind, scope: Scope) {
    if (scope.item && !scope.item.hasLine) {
      scope.item.kind = kind;
    } else if (!this.line && !scope.isInRow) {
      this.marker = kind;
    }
  }

  end() {
    if (!this.hasBlocks && this.space && this.isSpaceTyped) {
      this.line?.runs.push(this.space);
    }
    this.dropLastBreak();
  }

  private addCollapsed(text: string, scope: Scope) {
    const collapsed = text.replace(SOURCE_SPACES, ' ');
    const words = collapsed.replace(/^ | $/g, '');
    // White space that holds a line end only lays out the source.
    const addSpace = (edge: string) => {
      this.space ??= {text: ' ', marks: scope.marks};
      this.isSpaceTyped ||= !/[\n\r]/.test(edge);
    };
    if (collapsed.startsWith(' ')) {
      addSpace(text.slice(0, text.length - text.trimStart().length));
    }
    this.write(withoutFillers(words), scope);
    if (words && collapsed.endsWith(' ')) {
      addSpace(text.slice(text.trimEnd().length));
    }
  }

  private open(scope: Scope): Draft {
    this.line ??= this.continueItem(scope) ?? this.startLine(scope);
    return this.line;
  }

  private lastText() {
    const runs = this.line?.runs;
    return runs?.[runs.length - 1]?.text ?? '';
  }

  // A block's last break ends its line without starting another.
  private dropLastBreak() {
    if (this.lastText() === '\n') {
      this.line?.runs.pop();
    }
  }

  private endLine() {
    this.dropLastBreak();
    this.hasBlocks = true;
    this.line = this.space = this.marker = undefined;
    this.tabs = '';
  }

  // An item holds one paragraph, so its further blocks follow a line break.
  private continueItem({item, isQuoted}: Scope) {
    const last = this.drafts[this.drafts.length - 1];
    if (item && last?.item === item && last.isQuoted === isQuoted) {
      last.runs.push({text: '\n', marks: []});
      return last;
    }
  }

  private startLine(scope: Scope) {
    const {kind, isQuoted, isVerbatim, isCode, item} = scope;
    const draft: Draft = {kind, isQuoted, isVerbatim, isCode, runs: []};
    if (item && !item.hasLine) {
      item.hasLine = true;
      draft.item = item;
    } else if (this.marker) {
      draft.item = {kind: this.marker, depth: (item?.depth ?? 0) + 1};
    }
    this.drafts.push(draft);
    return draft;
  }
}
