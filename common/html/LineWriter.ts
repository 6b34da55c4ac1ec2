// Turns text and the edges of elements, given in reading order, into lines as a
// browser would show them. Text is never dropped or reordered. White space that
// a browser would collapse, and a table's tabs, wait here until more text
// follows on the same line, so no line starts or ends with them by accident.
import type {Run} from '../inlineHtml';
import type {ItemKind, LineKind} from '../pageLines';
import type {Layout, Scope, SourceItem} from './scope';

export interface SourceRun extends Run {
  /** Added after a link, and so no part of the source's own text. */
  isAddress?: boolean;
}

/** A point in what has been written: a line, and how many of its runs come before. */
export interface Position {
  line: number;
  run: number;
}

/** A line as the source gave it, before `finishLines` tidies it. */
export interface SourceLine {
  kind: LineKind;
  runs: SourceRun[];
  isQuoted: boolean;
  isVerbatim: boolean;
  /** Code, or a row that opens with empty cells, where a typed marker is only text. */
  isLiteral: boolean;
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

export class LineWriter {
  readonly sourceLines: SourceLine[] = [];
  hasBlocks = false;
  /** The stored HTML of the lines so far can be no shorter than this. */
  leastLength = 0;
  /** Whether a typed space comes before the first word, and after the last. */
  startsWithSpace = false;
  endsWithSpace = false;
  private line?: SourceLine;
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
    if (scope.isInRow && !text.trim() && (this.tabs || !this.line)) {
      // A no-break space only holds an empty cell open.
      return;
    }
    this.noteEdges(text);
    const {space, tabs} = this;
    const lastText = this.lastText();
    const isEdgeSpace = !this.line && !this.hasBlocks && this.isSpaceTyped;
    const {runs, item} = this.open(scope);
    const size = text.trim().length;
    const tags = item ? '<li><p></p></li>' : '<p></p>';
    this.leastLength += size && runs.length === 0 ? size + tags.length : size;
    if (tabs) {
      this.leastLength += tabs.length;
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

  addTabs(count: number) {
    this.tabs += '\t'.repeat(count);
  }

  isInLine() {
    return !!this.line;
  }

  here(): Position {
    const line = Math.max(this.sourceLines.length - 1, 0);
    return {line, run: this.sourceLines[line]?.runs.length ?? 0};
  }

  runsSince({line, run}: Position): SourceRun[] {
    return this.sourceLines
      .slice(line)
      .flatMap(({runs}, index) => runs.slice(index === 0 ? run : 0));
  }

  /** Puts an address straight after the last word, ahead of any space or break. */
  addAddress(address: SourceRun) {
    for (let line = this.sourceLines.length - 1; line >= 0; line -= 1) {
      const {runs} = this.sourceLines[line];
      for (let at = runs.length - 1; at >= 0; at -= 1) {
        const {text, marks} = runs[at];
        const words = text.trimEnd();
        if (words) {
          const space = {text: text.slice(words.length), marks};
          runs[at].text = words;
          runs.splice(at + 1, 0, address, ...(space.text ? [space] : []));
          return;
        }
      }
    }
  }

  /** The last piece of text on the open line. */
  lastText(): string {
    const runs = this.line?.runs ?? [];
    let at = runs.length - 1;
    while (at > 0 && !runs[at].text) {
      at -= 1;
    }
    return runs[at]?.text ?? '';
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
      if (!/[\n\r]/.test(edge)) {
        this.isSpaceTyped = true;
        // A space between two blocks is not in either.
        if (this.line || words) {
          this.noteEdges(' ');
        }
      }
    };
    if (collapsed.startsWith(' ')) {
      addSpace(text.slice(0, text.length - text.trimStart().length));
    }
    this.write(withoutFillers(words), scope);
    if (words && collapsed.endsWith(' ')) {
      addSpace(text.slice(text.trimEnd().length));
    }
  }

  private open(scope: Scope): SourceLine {
    this.line ??= this.continueItem(scope) ?? this.startLine(scope);
    return this.line;
  }

  private noteEdges(text: string) {
    if (this.leastLength === 0) {
      this.startsWithSpace ||= text.startsWith(' ');
    }
    this.endsWithSpace = text.endsWith(' ');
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
    const last = this.sourceLines[this.sourceLines.length - 1];
    if (item && last?.item === item && last.isQuoted === isQuoted) {
      last.runs.push({text: '\n', marks: []});
      return last;
    }
  }

  private startLine(scope: Scope) {
    const {kind, isQuoted, isVerbatim, isCode, isInRow, item} = scope;
    const isLiteral = isCode || (isInRow && !!this.tabs);
    const source: SourceLine = {
      kind,
      isQuoted,
      isVerbatim,
      isLiteral,
      runs: [],
    };
    if (item && !item.hasLine) {
      item.hasLine = true;
      source.item = item;
    } else if (this.marker) {
      source.item = {kind: this.marker, depth: (item?.depth ?? 0) + 1};
    }
    this.sourceLines.push(source);
    return source;
  }
}
