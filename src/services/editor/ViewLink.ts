/**
 * The app's end of the bridge to one web view. Messages can be lost, repeated
 * or late, so the editor numbers them and this takes each number once, in order.
 *
 * Every patch names the load that it was made on, and is applied to the text of
 * that load, never to whichever page is open by then. A load keeps its draft in
 * memory until the editor confirms a later one, since only then can no more
 * patches come of it. Nothing arrives from a web view that has been unmounted.
 */
import type {ToEditor} from '../../../common/protocol';
import {createRepeater} from '../../../common/repeat';
import type {Patch, Revised, SyncToApp} from '../../../common/syncMessages';
import {bodyToHtml, lineCount} from '../../database/pages/pageBody';
import {Draft} from './Draft';
import type {DraftStore, Hold} from './DraftStore';
import {applyPatch, isSameText, repairBody} from './pageText';
import type {PageText, ShownPage} from './pageText';

const RESEND_LOAD_MS = 500;
const RESEND_FINISH_MS = 100;

/** One showing of a page, or of none. */
interface Load {
  id: number;
  page: ShownPage | null;
  /** The text that the editor has for it. */
  text?: PageText;
  hold?: Hold;
  /** The editor will refuse it, or it opens at the wrong place. */
  isStale?: boolean;
}

export interface LinkOwner {
  post(message: ToEditor): void;
  /** The editor page started again by itself, and has lost what it had. */
  onRestart(): void;
  /** Whether the user is still at this draft, so that its save can wait. */
  isInUse(draft: Draft): boolean;
}

export class ViewLink {
  /** The load that the editor last confirmed. A new web view shows no page. */
  private confirmed: Load = {id: 0, page: null};
  private latest = this.confirmed;
  /** The message of the latest load, until it is confirmed. */
  private unconfirmed?: ToEditor;
  private readonly loads = new Map<number, Load>();
  /** Every revision up to this one has been taken, in order. */
  private revision = 0;
  private readonly early = new Map<number, Revised>();
  private lastAllowedRevision: number;
  private instance?: string;
  private finishing?: {request: number; revision?: number};
  private onFinished: ((isConfirmed: boolean) => void)[] = [];
  private requests = 0;
  private readonly loader = createRepeater(RESEND_LOAD_MS, () =>
    this.postLoad(),
  );
  private readonly finisher = createRepeater(RESEND_FINISH_MS, () =>
    this.postFinish(),
  );

  constructor(
    private readonly drafts: DraftStore,
    private readonly owner: LinkOwner,
    private isLocked: boolean,
  ) {
    this.lastAllowedRevision = isLocked ? 0 : Infinity;
  }

  get shown() {
    return this.confirmed.page;
  }

  /** A later message has come, so an earlier one is known to be on its way. */
  get isBehind() {
    return this.early.size > 0;
  }

  isShowing(page: ShownPage | null) {
    return !this.unconfirmed && this.shown === page;
  }

  /** Loads the page, unless the editor has or is getting exactly its text. */
  show(page: ShownPage | null) {
    const {latest} = this;
    const isCurrent =
      latest.page === page &&
      isSameText(latest.text, page?.text) &&
      !latest.isStale;
    if (isCurrent || !this.instance) {
      return;
    }
    const id = latest.id + 1;
    const hold =
      page instanceof Draft ? this.drafts.hold(page.pageId) : undefined;
    this.latest = {id, page, text: page?.text, hold};
    this.loads.set(id, this.latest);
    this.unconfirmed = page
      ? {
          type: 'load',
          loadId: id,
          pageId: page.pageId,
          revision: this.revision,
          title: page.text.title,
          html: bodyToHtml(page.text.body),
          place: page.place,
          isReadOnly: !hold,
        }
      : {type: 'close', loadId: id};
    this.loader.restart();
    this.postLoad();
  }

  markStale(page: ShownPage) {
    if (this.latest.page === page) {
      this.latest.isStale = true;
    }
  }

  /** Edits made before the editor confirms the lock are still taken. */
  setLocked(isLocked: boolean) {
    this.isLocked = isLocked;
    this.lastAllowedRevision = Infinity;
    this.postEditable();
    if (isLocked) {
      this.finish();
    }
  }

  /**
   * Ends any composition. Resolves true once all that was typed has arrived, or
   * false if the web view goes first.
   */
  finish(): Promise<boolean> {
    return new Promise(resolve => {
      this.onFinished.push(resolve);
      const canEdit =
        this.lastAllowedRevision > this.revision &&
        [...this.loads.values()].some(load => load.hold);
      if (canEdit) {
        this.finishing = {request: ++this.requests};
        this.finisher.restart();
        this.postFinish();
      } else {
        this.endFinish(true);
      }
    });
  }

  /** The web view has gone. Letting go of its drafts saves them. */
  end() {
    this.loader.stop();
    this.endFinish(false);
    this.releaseLoadsBefore(Infinity);
  }

  receive(message: SyncToApp) {
    switch (message.type) {
      case 'ready':
        this.instance ??= message.instance;
        if (this.instance !== message.instance) {
          return this.owner.onRestart();
        }
        // The editor repeats `ready` until it hears something.
        return this.acknowledge();
      case 'place': {
        const page = this.loads.get(message.loadId)?.page;
        return page instanceof Draft ? page.setPlace(message.place) : undefined;
      }
      case 'finished':
        if (this.finishing?.request === message.request) {
          this.finishing.revision ??= message.revision;
        }
        break;
      default:
        this.takeInOrder(message);
    }
    if (this.revision >= (this.finishing?.revision ?? Infinity)) {
      this.endFinish(true);
    }
  }

  private takeInOrder(message: Revised) {
    if (message.revision > this.revision) {
      this.early.set(message.revision, message);
    }
    for (let next; (next = this.early.get(this.revision + 1));) {
      this.early.delete(++this.revision);
      const load = this.loads.get(next.loadId);
      if (load && next.type === 'patch') {
        this.patch(load, next);
      } else if (load && next.type === 'loaded') {
        this.confirm(load, next.isUnreadable);
      }
    }
    this.acknowledge();
  }

  /** A page is not parsed here on opening, so only the editor finds it unreadable. */
  private confirm(load: Load, isUnreadable = false) {
    const {page} = load;
    if (isUnreadable && page instanceof Draft) {
      page.repair();
    } else if (isUnreadable && page) {
      page.text = {...page.text, body: repairBody(page.text.body)};
    }
    this.confirmed = load;
    if (load === this.latest) {
      this.unconfirmed = undefined;
      this.loader.stop();
    }
    this.releaseLoadsBefore(load.id);
  }

  private patch(load: Load, patch: Patch) {
    const {page, text: before} = load;
    if (!page || !before) {
      return;
    }
    const after = applyPatch(before, patch);
    load.text = after;
    const isOutOfStep = patch.from + patch.removed > lineCount(before.body);
    if (isOutOfStep || load !== this.latest) {
      this.markStale(page);
    }
    if (page instanceof Draft && patch.revision <= this.lastAllowedRevision) {
      page.edit(patch, before, after);
      if (this.isLocked || !this.owner.isInUse(page)) {
        page.save();
      }
    }
  }

  private endFinish(isConfirmed: boolean) {
    if (this.isLocked) {
      this.lastAllowedRevision = Math.min(
        this.lastAllowedRevision,
        this.revision,
      );
    }
    this.finishing = undefined;
    this.finisher.stop();
    this.onFinished.splice(0).forEach(resolve => resolve(isConfirmed));
  }

  private releaseLoadsBefore(id: number) {
    for (const load of this.loads.values()) {
      if (load.id < id) {
        this.loads.delete(load.id);
        load.hold?.release();
      }
    }
  }

  private post(message: ToEditor) {
    if (this.instance) {
      this.owner.post(message);
    }
  }

  private acknowledge() {
    this.post({type: 'ack', loadId: this.latest.id, revision: this.revision});
  }

  private postEditable() {
    this.post({type: 'editable', isEditable: !this.isLocked});
  }

  private postLoad() {
    this.postEditable();
    if (this.unconfirmed) {
      this.post(this.unconfirmed);
    }
  }

  private postFinish() {
    if (this.finishing) {
      const {request} = this.finishing;
      this.post({type: 'finish', loadId: this.latest.id, request});
    }
  }
}
