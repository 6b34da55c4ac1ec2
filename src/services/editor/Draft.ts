import {htmlToLines} from '../../../common/pageHtml';
import type {Splice} from '../../../common/pageLines';
import {createRepeater} from '../../../common/repeat';
import type {Place} from '../../../common/syncMessages';
import {NO_ROW_CHANGED} from '../../database/transaction';
import {pageTitleSchema} from '../../types/notebooks';
import {savePage} from '../PageContentService';
import type {StoredPage} from '../PageContentService';
import type {PageText} from '../PageVersionService';
import type {ServiceContext} from '../ServiceContext';
import {toStoredHtml, trustLines} from '../storedText';
import type {CachingLine} from '../storedText';
import {Refusal, SAVE_FAILED_MESSAGE} from '../write';
import {createSaveTimer} from './saveTimer';
import {VersionKeeper} from './VersionKeeper';

const FIRST_RETRY_MS = 1000;

export type SaveStatus = 'saved' | 'saving' | 'unsaved';
export type Lines = readonly CachingLine[];

export interface DraftOwner {
  context: ServiceContext;
  isAppActive(): boolean;
  onChange(draft: Draft): void;
  onSaved(draft: Draft): void;
  onFailure(draft: Draft, message: string): void;
}

/** A patch as one load sees it: the text it was made on, and the result. */
export interface Edit {
  loadId: number;
  before: Lines;
  after: Lines;
  splice: Splice;
  place: Place;
}

/**
 * The app's own copy of a page, which saves itself. Its parts are replaced and
 * never changed, so a part is saved exactly when it is the one last committed.
 */
export class Draft {
  /** As typed, which may be too long to store. */
  typedTitle: string;
  titleError: string | null = null;
  /** The latest title that could be stored. */
  title: string;
  /** Unknown for HTML that is not in our format, until the editor has read it. */
  lines?: Lines;
  place: Place;
  /** Why the last write failed. */
  failure: string | null = null;
  /** Its page was deleted for good. */
  isGone = false;

  readonly versions = new VersionKeeper();
  private stored: {title: string; lines?: Lines; place: Place};
  private cachedHtml?: string;
  /** The load or restore that made `lines`. Later ones have higher ids. */
  private authorId = 0;
  /** Counts texts that were kept as versions because they crossed newer text. */
  private crossings = {seen: 0, written: 0};
  private isWritingText = false;
  private lastWrite = Promise.resolve();
  private nextWrite?: Promise<void>;
  private writesUnderWay = 0;
  private readonly timer = createSaveTimer(() => this.save());
  private readonly retries = createRepeater(FIRST_RETRY_MS, () => this.save());

  constructor(
    readonly pageId: string,
    {title, html, place}: StoredPage,
    private readonly owner: DraftOwner,
  ) {
    const lines = htmlToLines(html);
    this.typedTitle = this.title = title;
    this.lines = lines ? trustLines(lines) : undefined;
    this.place = place;
    this.cachedHtml = html;
    this.stored = {title, lines: this.lines, place};
  }

  get html(): string {
    return (this.cachedHtml ??= toStoredHtml(this.lines ?? []));
  }

  private get hasChanges() {
    return (
      this.lines !== this.stored.lines ||
      this.title !== this.stored.title ||
      this.crossings.seen > this.crossings.written
    );
  }

  get status(): SaveStatus {
    if (this.titleError || (this.failure && this.hasChanges)) {
      return 'unsaved';
    }
    return this.hasChanges || this.isWritingText ? 'saving' : 'saved';
  }

  /** Nothing would be lost by forgetting it. */
  get isSpent() {
    return this.isGone || (this.status === 'saved' && !this.writesUnderWay);
  }

  /** Takes the editor's reading of foreign HTML. This is not an edit. */
  seed(lines: Lines) {
    if (!this.lines) {
      this.lines = this.stored.lines = lines;
      this.cachedHtml = undefined;
    }
  }

  /**
   * An edit made on text that has since been replaced can't be merged. The later
   * author's text becomes the page, and the other is kept as a version.
   */
  edit({loadId, before, after, splice, place}: Edit) {
    const isCrossing = before !== this.lines;
    if (isCrossing && loadId < this.authorId) {
      this.keepCrossed(after, loadId);
    } else {
      if (isCrossing && this.lines) {
        this.keepCrossed(this.lines);
      }
      this.versions.noteSplice(before, splice);
      this.setLines(after, loadId);
      this.place = place;
    }
    this.changed();
  }

  /** Replaces the page. `kept` is the text that is safe among its versions. */
  restore({title, lines}: PageText, authorId: number, kept?: Lines) {
    if (this.lines && this.lines !== kept) {
      this.keepCrossed(this.lines);
    }
    this.setLines(lines, authorId);
    this.place = {line: 0, offset: 0};
    this.setTitle(title);
  }

  setTitle(typed: string) {
    const checked = pageTitleSchema.safeParse(typed);
    this.typedTitle = typed;
    this.title = checked.data ?? this.title;
    this.titleError = checked.error?.issues[0].message ?? null;
    this.changed();
  }

  setPlace(place: Place) {
    if (place.line !== this.place.line || place.offset !== this.place.offset) {
      this.place = place;
      this.changed();
    }
  }

  /** Writes all that it holds, after any write under way. Never rejects. */
  save(): Promise<void> {
    this.timer.cancel();
    if (!this.nextWrite) {
      this.writesUnderWay += 1;
      const run = () => {
        this.nextWrite = undefined;
        return this.write().finally(() => {
          this.writesUnderWay -= 1;
          this.owner.onChange(this);
        });
      };
      this.lastWrite = this.nextWrite = this.lastWrite.then(run, run);
    }
    return this.nextWrite;
  }

  private setLines(lines: Lines, authorId: number) {
    this.lines = lines;
    this.authorId = authorId;
    this.cachedHtml = undefined;
  }

  private keepCrossed(lines: Lines, key?: number) {
    this.versions.keep({title: this.title, lines}, key);
    this.crossings.seen += 1;
  }

  private changed() {
    if (this.owner.isAppActive()) {
      this.timer.noteEdit();
    } else {
      this.save();
    }
    this.owner.onChange(this);
  }

  private async write() {
    const {lines, place, stored, hasChanges} = this;
    if (this.isGone) {
      return;
    }
    if (stored.lines && lines !== stored.lines) {
      const page = {title: stored.title, lines: stored.lines};
      this.versions.noteSave(page, this.owner.context.now());
    }
    this.isWritingText = hasChanges;
    try {
      if (hasChanges || place !== stored.place) {
        await this.commit();
      }
      this.clearFailure();
    } catch (error) {
      // Losing only the place is not worth a warning.
      if (hasChanges) {
        this.fail(error);
      }
    }
    this.isWritingText = false;
    if (hasChanges && this.stored !== stored) {
      this.owner.onSaved(this);
    }
  }

  /** Versions go in the page's own transaction, or wait if they don't fit. */
  private async commit() {
    const {title, lines, place, stored} = this;
    const {seen, written} = this.crossings;
    const writeWith = async (versions: PageText[]) => {
      await savePage(this.owner.context, this.pageId, {
        place,
        title: title === stored.title ? undefined : title,
        lines: lines === stored.lines ? undefined : lines,
        versions,
      });
      this.stored = {title, lines: lines ?? this.stored.lines, place};
      this.versions.markWritten(versions);
    };
    const versions = this.versions.list();
    try {
      await writeWith(versions);
      this.crossings.written = seen;
    } catch (error) {
      if (versions.length > 0) {
        await writeWith([]);
      }
      // Crossed text is typing that is stored nowhere else, so it has to fit.
      if (versions.length === 0 || seen > written) {
        throw error;
      }
    }
  }

  private clearFailure() {
    this.failure = null;
    this.retries.stop();
  }

  private fail(error: unknown) {
    const wasFailing = this.failure;
    const isRefused = error instanceof Refusal;
    this.isGone = error instanceof Error && error.message === NO_ROW_CHANGED;
    this.failure = isRefused ? error.message : SAVE_FAILED_MESSAGE;
    // The same text would only be refused again; the next edit tries anew.
    if (isRefused || this.isGone) {
      this.retries.stop();
    } else {
      this.retries.start();
    }
    if (!this.isGone && this.failure !== wasFailing) {
      this.owner.onFailure(this, this.failure);
    }
  }
}
