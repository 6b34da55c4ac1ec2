import {htmlToText} from '../../../common/inlineHtml';
import type {Line, Splice} from '../../../common/pageLines';
import {sharedEnds} from '../../../common/sharedEnds';
import {MAX_VERSIONS} from '../PageVersionService';
import type {PageText} from '../PageVersionService';
import {textLength, toPreviews} from '../storedText';

const SPELL_GAP_MS = 5 * 60_000;
const ALWAYS_MUCH = 500;
const NEVER_MUCH = 10;

const textOf = (lines: readonly Line[]) =>
  lines.map(line => htmlToText(line.html)).join('\n');

/** The characters between what two texts share at their starts and ends. */
const countReplaced = (before: string, after: string): number => {
  const {head, tail} = sharedEnds(before, after, Object.is);
  return before.length - head - tail;
};

/** Decides which of a page's earlier states are kept, until they are written. */
export class VersionKeeper {
  private readonly waiting = new Map<unknown, PageText>();
  private removed = 0;
  private lastSaveAt = -Infinity;

  beginSpell() {
    this.lastSaveAt = -Infinity;
  }

  noteSplice(before: readonly Line[], {from, removed, lines}: Splice) {
    const replaced = before.slice(from, from + removed);
    this.removed += countReplaced(textOf(replaced), textOf(lines));
  }

  /** Called as a save is about to replace the stored text. */
  noteSave(stored: PageText, now: number) {
    const isNewSpell = now - this.lastSaveAt >= SPELL_GAP_MS;
    const removesMuch =
      this.removed >= ALWAYS_MUCH ||
      (this.removed >= NEVER_MUCH &&
        this.removed * 2 >= textLength(stored.lines));
    if ((isNewSpell || removesMuch) && toPreviews(stored.lines)[0]) {
      this.keep(stored);
    }
    this.lastSaveAt = now;
    this.removed = 0;
  }

  /** A later text with the same key takes the place of one still waiting. */
  keep(text: PageText, key: unknown = text.lines) {
    this.waiting.set(key, text);
    if (this.waiting.size > MAX_VERSIONS) {
      // The oldest stays: it is the page from before the trouble began.
      this.waiting.delete([...this.waiting.keys()][1]);
    }
  }

  list(): PageText[] {
    return [...this.waiting.values()];
  }

  markWritten(written: readonly PageText[]) {
    for (const [key, text] of this.waiting) {
      if (written.includes(text)) {
        this.waiting.delete(key);
      }
    }
  }
}
