/**
 * The app's own copy of a page, which saves itself. Whatever the user typed is
 * always in one of three places: stored, in `text`, or among the held versions.
 * The status is "saved" only when the last two hold nothing that is not stored,
 * and until then the draft stays in memory and keeps trying.
 *
 * `text` is replaced and never changed, so a part of it is saved exactly when
 * it is the very value that was last committed. An edit is taken first and
 * written later. A rename or restore is written first and taken only if that
 * worked, so a failed one leaves nothing to roll back.
 */
import {createRepeater} from '../../../common/repeat';
import type {Patch, Place} from '../../../common/syncMessages';
import {NO_ROW_CHANGED} from '../../database/transaction';
import {pageTitleSchema} from '../../types/notebooks';
import {reportError} from '../../utils/reportError';
import {savePage} from '../notebooks/PageContentService';
import type {NewVersion} from '../notebooks/PageVersionService';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, explainFailure} from '../write';
import {TOP_OF_PAGE, isSameText, repairBody} from './pageText';
import type {PageText} from './pageText';
import {createSaveTimer} from './saveTimer';
import {VersionKeeper} from './VersionKeeper';

const FIRST_RETRY_MS = 1000;

export type SaveStatus = 'saved' | 'saving' | 'unsaved';

export interface DraftOwner {
  context: ServiceContext;
  isAppActive(): boolean;
  /** Runs a task once every earlier write of any draft has ended. */
  inTurn<T>(task: () => Promise<T>): Promise<T>;
  onChange(draft: Draft): void;
  onSaved(draft: Draft): void;
  onFailure(draft: Draft, message: string): void;
}

export class Draft {
  /** Why the last save failed. */
  failure: string | null = null;
  /** Its page was deleted for good. */
  isGone = false;

  readonly versions: VersionKeeper;
  private stored: PageText & {place: Place};
  private isWritingText = false;
  private nextSave?: Promise<void>;
  private writesUnderWay = 0;
  private readonly timer = createSaveTimer(() => this.save());
  private readonly retries = createRepeater(FIRST_RETRY_MS, () => this.save());

  constructor(
    readonly pageId: string,
    public text: PageText,
    public place: Place,
    private readonly owner: DraftOwner,
  ) {
    this.stored = {...text, place};
    this.versions = new VersionKeeper(owner.context.now);
  }

  private get hasChanges() {
    return !isSameText(this.text, this.stored) || this.versions.held.length > 0;
  }

  get status(): SaveStatus {
    if (this.failure && this.hasChanges) {
      return 'unsaved';
    }
    return this.hasChanges || this.isWritingText ? 'saving' : 'saved';
  }

  /** Nothing would be lost by forgetting it. */
  get isSpent() {
    return this.isGone || (this.status === 'saved' && !this.writesUnderWay);
  }

  /**
   * Takes a patch that the editor made on `before`, giving `after`. If a restore
   * has replaced that text since, the two can't be merged, and the edited text
   * becomes a version.
   */
  edit(patch: Patch, before: PageText, after: PageText) {
    if (before.body === this.text.body) {
      // A rename stands, unless this patch changes the title too.
      const title = patch.title ?? this.text.title;
      this.versions.noteEdit(this.text, title, patch);
      this.text = {title, body: after.body};
      this.place = patch.place;
    } else {
      this.versions.keep(after);
    }
    this.saveSoon();
  }

  /** This is no edit: the stored text is left alone until the user changes it. */
  repair() {
    const body = repairBody(this.text.body);
    if (this.stored.body === this.text.body) {
      this.stored = {...this.stored, body};
    }
    this.text = {...this.text, body};
  }

  setPlace(place: Place) {
    if (place.line !== this.place.line || place.offset !== this.place.offset) {
      this.place = place;
      this.saveSoon();
    }
  }

  /** Writes all that it holds, after any write under way. Never rejects. */
  save(): Promise<void> {
    this.timer.cancel();
    return (this.nextSave ??= this.inTurn(() => {
      this.nextSave = undefined;
      return this.writeChanges();
    }));
  }

  /** Rejects, with the title unchanged, unless the new one is stored. */
  rename(title: string) {
    return this.inTurn(async () => {
      await this.write({...this.stored, title}, this.place, []);
      this.text = {...this.text, title};
      this.owner.onSaved(this);
    });
  }

  /** Rejects, with the page unchanged, unless both it and `version` are stored. */
  restore(version: PageText) {
    return this.inTurn(async () => {
      const replaced = this.text;
      await this.write(version, TOP_OF_PAGE, [
        ...this.versions.held,
        {...replaced, createdAt: timestamp(this.owner.context)},
      ]);
      this.adopt(version, TOP_OF_PAGE, replaced);
      this.owner.onSaved(this);
    });
  }

  /**
   * Takes text that has been stored in place of `replaced`. Whatever was typed
   * while that was being written becomes a version.
   */
  adopt(text: PageText, place: Place, replaced: PageText = this.stored) {
    if (!isSameText(this.text, replaced)) {
      this.versions.keep(this.text);
    }
    this.text = text;
    this.place = place;
    this.stored = {...text, place};
    this.versions.noteReplacement();
    this.clearFailure();
    this.saveSoon();
  }

  private inTurn(task: () => Promise<void>) {
    this.writesUnderWay += 1;
    return this.owner.inTurn(task).finally(() => {
      this.writesUnderWay -= 1;
      this.owner.onChange(this);
    });
  }

  private saveSoon() {
    if (this.owner.isAppActive()) {
      this.timer.noteEdit();
    } else {
      this.save();
    }
    this.owner.onChange(this);
  }

  private async writeChanges() {
    const {text, place, stored, hasChanges} = this;
    if (this.isGone) {
      return;
    }
    this.isWritingText = hasChanges;
    try {
      if (hasChanges || place !== stored.place) {
        await this.writeWithVersions(text, place);
      }
      this.clearFailure();
    } catch (error) {
      if (hasChanges) {
        this.fail(error);
      } else {
        // Losing only the place is not worth a warning.
        reportError('Saving the place in a page', error);
      }
    }
    this.isWritingText = false;
    if (hasChanges && this.stored !== stored) {
      this.owner.onSaved(this);
    }
  }

  /**
   * A page is never written without its held versions, since that would erase
   * the only stored copy of what was removed. A title past its limit is refused,
   * but only after the text has been saved under the title that it had.
   */
  private async writeWithVersions(text: PageText, place: Place) {
    const {error} = pageTitleSchema.safeParse(text.title);
    const title = error ? this.stored.title : text.title;
    await this.write({...text, title}, place, this.versions.held);
    if (error) {
      throw new Refusal(error.issues[0].message);
    }
  }

  private async write(
    {title, body}: PageText,
    place: Place,
    versions: readonly NewVersion[],
  ) {
    const {stored} = this;
    await savePage(this.owner.context, this.pageId, {
      place,
      title: title === stored.title ? undefined : title,
      body: body === stored.body ? undefined : body,
      versions: versions.map(held => ({...held, title: held.title.trim()})),
    });
    this.stored = {title, body, place};
    this.versions.markWritten(versions);
  }

  private clearFailure() {
    this.failure = null;
    this.retries.stop();
  }

  private fail(error: unknown) {
    this.isGone = error instanceof Error && error.message === NO_ROW_CHANGED;
    if (this.isGone) {
      this.retries.stop();
      return;
    }
    const earlier = this.failure;
    this.failure = explainFailure('Saving a page', error);
    // The same text would only be refused again; the next edit tries anew.
    if (error instanceof Refusal) {
      this.retries.stop();
    } else {
      this.retries.start();
    }
    if (this.failure !== earlier) {
      this.owner.onFailure(this, this.failure);
    }
  }
}
