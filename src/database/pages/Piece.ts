import {countWords} from '../../../common/countWords';
import {foldForSearch} from '../../../common/foldText';
import {htmlToText} from '../../../common/inlineHtml';
import {htmlToLines, linesToHtml} from '../../../common/pageHtml';
import {MAX_LIST_START, normaliseLines} from '../../../common/pageLines';
import type {Line, LineItem} from '../../../common/pageLines';
import {sanitiseInline} from '../../utils/sanitiseInline';

export const PAGE_DAMAGED_MESSAGE =
  "This page's text is damaged and can't be read.";

const LINE_TAGS_LENGTH = '<p></p>'.length;
const LINE_END = /<\/(?:p|h[123])>/g;
const TAG_BUT_BREAK = /<(?!br )[^>]*>/g;

/** About how many characters a line takes in stored HTML. */
export const weighLine = (line: Line) => line.html.length + LINE_TAGS_LENGTH;

/** Any other start would be written as HTML that can't be read back. */
const hasStorableStart = ({kind, start}: LineItem) =>
  start === undefined ||
  (kind === 'number' && start !== 1 && start <= MAX_LIST_START);

const toStorable = ({kind, isQuoted, html, item}: Line): Line => ({
  kind,
  isQuoted,
  html: sanitiseInline(html),
  item: !item || hasStorableStart(item) ? item : {...item, start: undefined},
});

/** The plain text of each line of a piece's HTML. A line break is a `\n`. */
const textsOf = (html: string): string[] =>
  html
    .replace(LINE_END, '\0')
    .replace(TAG_BUT_BREAK, '')
    .split('\0')
    .slice(0, -1)
    .map(htmlToText);

export interface TextCounts {
  words: number;
  characters: number;
}

export interface PieceRow extends TextCounts {
  id: number;
  lineCount: number;
  html: string;
}

/**
 * A few neighbouring lines of a page. Its content never changes, and its HTML
 * is a valid page by itself. It is made from lines or from a stored row, and
 * works out the other form only when that is first asked for.
 */
export class Piece {
  /** The row that it was read from or committed as. The row may since have gone. */
  id?: number;
  readonly lineCount: number;
  /** About the length of its HTML. */
  readonly weight: number;
  private knownLines?: readonly Line[];
  private knownHtml?: string;
  private knownTexts?: string[];
  private knownFolded?: string;
  private knownCounts?: TextCounts;

  constructor(source: Line[] | PieceRow) {
    if (Array.isArray(source)) {
      this.knownLines = source;
      this.lineCount = source.length;
      this.weight = source.reduce((sum, line) => sum + weighLine(line), 0);
    } else {
      this.id = source.id;
      this.knownHtml = source.html;
      this.knownCounts = source;
      this.lineCount = source.lineCount;
      this.weight = source.html.length;
    }
  }

  get lines(): readonly Line[] {
    this.knownLines ??= htmlToLines(this.html) ?? undefined;
    if (!this.knownLines) {
      throw new Error(PAGE_DAMAGED_MESSAGE);
    }
    return this.knownLines;
  }

  /** Sanitised, whatever the lines held. */
  get html(): string {
    return (this.knownHtml ??= linesToHtml(
      normaliseLines(this.lines.map(toStorable)),
    ));
  }

  get texts(): readonly string[] {
    return (this.knownTexts ??= textsOf(this.html));
  }

  get folded(): string {
    return (this.knownFolded ??= this.texts.map(foldForSearch).join('\n'));
  }

  get counts(): TextCounts {
    if (!this.knownCounts) {
      const text = this.texts.join('\n');
      this.knownCounts = {
        words: countWords(text),
        characters: text.length - (this.lineCount - 1),
      };
    }
    return this.knownCounts;
  }
}
