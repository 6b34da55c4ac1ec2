/**
 * Decides which earlier states of a page become versions, and holds them until
 * they are written. It sees every edit before the draft applies it, so a version
 * is the page as it was on screen, whether or not that was ever saved.
 *
 * A page is kept before the first edit of a visit, and before a run of removals
 * that takes much of it. A run lasts until something is typed, however many
 * saves come in between.
 */
import {htmlToText} from '../../../common/inlineHtml';
import type {Line, Splice} from '../../../common/pageLines';
import {sharedEnds} from '../../../common/sharedEnds';
import {countText, lineCount, sliceLines} from '../../database/pages/pageBody';
import {MAX_VERSIONS} from '../notebooks/PageVersionService';
import type {NewVersion} from '../notebooks/PageVersionService';
import {hasWords, isSameText} from './pageText';
import type {PageText} from './pageText';

/** An edit after a pause this long starts a new visit. */
const VISIT_GAP_MS = 5 * 60_000;
/** A run that removes this many characters is kept on a page of any size. */
const BULK_REMOVAL = 100;
/** Fewer characters than this are a correction, even on an almost empty page. */
const SMALLEST_KEPT_REMOVAL = 10;

/** Each line's text, with one character for its end. */
const textsOf = (lines: readonly Line[]) =>
  lines.map(line => `${htmlToText(line.html)}\n`);

/** Removes one occurrence from `texts` for each of `others`. */
const withoutMatches = (texts: string[], others: string[]) => {
  const counts = new Map<string, number>();
  others.forEach(text => counts.set(text, (counts.get(text) ?? 0) + 1));
  return texts.filter(text => {
    const count = counts.get(text) ?? 0;
    counts.set(text, count - 1);
    return count <= 0;
  });
};

const compare = (before: string, after: string) => {
  const {head, tail} = sharedEnds(before, after, Object.is);
  return {
    removed: before.length - head - tail,
    added: after.length - head - tail,
  };
};

/** Counts an edit's characters. Lines that only moved or changed format count for nothing. */
const measureEdit = (page: PageText, title: string, splice: Splice) => {
  const {from, removed, lines} = splice;
  const before = textsOf(sliceLines(page.body, from, from + removed));
  const after = textsOf(lines);
  const inTitle = compare(page.title, title);
  const inText = compare(
    withoutMatches(before, after).join(''),
    withoutMatches(after, before).join(''),
  );
  return {
    removed: inTitle.removed + inText.removed,
    added: inTitle.added + inText.added,
  };
};

/** Its characters, with one for each break between lines. */
const lengthOf = ({body}: PageText) =>
  countText(body).characters + lineCount(body) - 1;

export class VersionKeeper {
  /** Oldest first. */
  held: readonly NewVersion[] = [];
  private run?: {before: PageText; removed: number; isKept: boolean};
  private lastEditAt = -Infinity;

  constructor(private readonly now: () => number) {}

  /** The next edit keeps the page as it is now. */
  startVisit() {
    this.lastEditAt = -Infinity;
  }

  /** The page's text was replaced, so the count of removed characters starts again. */
  noteReplacement() {
    this.run = undefined;
    this.startVisit();
  }

  /** Called before `page` is given this title and splice. */
  noteEdit(page: PageText, title: string, splice: Splice) {
    if (this.now() - this.lastEditAt >= VISIT_GAP_MS && hasWords(page.body)) {
      this.keep(page);
    }
    this.lastEditAt = this.now();

    const {removed, added} = measureEdit(page, title, splice);
    if (removed > 0) {
      this.extendRun(page, removed);
    }
    // What was just added is not in the run's version, so it needs a new run.
    if (added > 0) {
      this.run = undefined;
    }
  }

  keep(text: PageText) {
    if (this.held.some(held => isSameText(held, text))) {
      return;
    }
    const createdAt = new Date(this.now()).toISOString();
    const held = [...this.held, {...text, createdAt}];
    if (held.length > MAX_VERSIONS) {
      // The first is the page from before saving began to fail, so it stays too.
      const lengths = held.map(lengthOf);
      held.splice(lengths[1] === Math.max(...lengths) ? 2 : 1, 1);
    }
    this.held = held;
  }

  markWritten(written: readonly NewVersion[]) {
    this.held = this.held.filter(version => !written.includes(version));
  }

  private extendRun(page: PageText, removed: number) {
    const run = (this.run ??= {before: page, removed: 0, isKept: false});
    run.removed += removed;
    if (
      !run.isKept &&
      (run.removed >= BULK_REMOVAL ||
        (run.removed >= SMALLEST_KEPT_REMOVAL &&
          run.removed > lengthOf(run.before) / 2))
    ) {
      run.isKept = true;
      this.keep(run.before);
    }
  }
}
