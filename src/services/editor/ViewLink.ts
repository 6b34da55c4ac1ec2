import {EMPTY_LINE, applySplice} from '../../../common/pageLines';
import type {ToApp, ToEditor} from '../../../common/protocol';
import {createRepeater} from '../../../common/repeat';
import type {Revised} from '../../../common/syncMessages';
import type {Draft, Lines} from './Draft';
import type {DraftStore, Hold} from './DraftStore';

const RESEND_LOAD_MS = 500;
const RESEND_FINISH_MS = 100;
/** How long a web view that has gone is still listened to. */
const AFTERLIFE_MS = 5000;

/** One showing of a page, with the text that the editor has for it. */
interface Load {
  id: number;
  draft: Draft;
  hold: Hold;
  lines?: Lines;
  /** The editor will refuse it, or it opens at the wrong place. */
  isStale?: boolean;
}

export interface LinkOwner {
  post(message: ToEditor): void;
  onChange(): void;
  /** The editor page started again by itself, and has lost what it had. */
  onRestart(): void;
  /** Whether the user is still at this draft, so that its save can wait. */
  isInUse(draft: Draft): boolean;
}

/** The app's end of the bridge to one web view. */
export class ViewLink {
  /** The load that the editor last confirmed. */
  shown?: Load;
  private pending?: Load & {message: ToEditor};
  private readonly loads = new Map<number, Load>();
  /** Every revision up to this one has been taken, in order. */
  private revision = 0;
  private readonly early = new Map<number, Revised>();
  private lastAllowedRevision: number;
  private instance?: string;
  private life: 'live' | 'retired' | 'over' = 'live';
  private finishing?: {request: number; revision?: number};
  private onFinished: (() => void)[] = [];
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

  private get latest() {
    return this.pending ?? this.shown;
  }

  /** A later message has come, so an earlier one is known to be on its way. */
  get isBehind() {
    return this.early.size > 0;
  }

  isShowing(draft: Draft) {
    return !this.pending && this.shown?.draft === draft;
  }

  /** Loads the draft, unless the editor has or is getting exactly its text. */
  show(draft: Draft) {
    const {latest} = this;
    const isCurrent =
      latest?.draft === draft &&
      latest.lines === draft.lines &&
      !latest.isStale;
    if (isCurrent || !this.instance) {
      return;
    }
    const id = this.drafts.nextLoadId();
    const {pageId, lines, html, place} = draft;
    const {revision} = this;
    this.pending = {
      id,
      draft,
      lines,
      hold: this.drafts.hold(pageId),
      message: {type: 'load', pageId, loadId: id, revision, html, place},
    };
    this.loads.set(id, this.pending);
    this.loader.restart();
    this.postLoad();
  }

  markStale(draft: Draft) {
    if (this.latest?.draft === draft) {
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

  /** Ends any composition, and resolves once all that was typed has arrived. */
  finish(): Promise<void> {
    return new Promise(resolve => {
      this.onFinished.push(resolve);
      if (this.latest) {
        this.finishing = {request: ++this.requests};
        this.finisher.restart();
        this.postFinish();
      } else {
        this.endFinish();
      }
    });
  }

  /** The web view has gone, but what it sent may still be crossing. */
  retire() {
    this.life = 'retired';
    this.loader.stop();
    this.endFinish();
    if (this.loads.size > 0) {
      setTimeout(() => {
        this.life = 'over';
        this.releaseLoadsBefore(Infinity);
      }, AFTERLIFE_MS);
    }
  }

  receive(message: ToApp) {
    if (this.life === 'over') {
      return;
    }
    if (message.type === 'ready') {
      this.instance ??= message.instance;
      if (this.instance !== message.instance) {
        this.owner.onRestart();
      }
    } else if (message.type === 'loaded' || message.type === 'patch') {
      this.takeInOrder(message);
    } else if (message.type === 'place') {
      this.loads.get(message.loadId)?.draft.setPlace(message.place);
    } else if (message.type !== 'finished') {
      return;
    } else if (this.finishing && this.finishing.request === message.request) {
      this.finishing.revision ??= message.revision;
    }
    if (this.revision >= (this.finishing?.revision ?? Infinity)) {
      this.endFinish();
    }
    this.owner.onChange();
  }

  private takeInOrder(message: Revised) {
    if (message.revision > this.revision) {
      this.early.set(message.revision, message);
    }
    for (let next; (next = this.early.get(this.revision + 1));) {
      this.early.delete(++this.revision);
      const load = this.loads.get(next.loadId);
      if (load?.draft.pageId !== next.pageId) {
        continue;
      }
      if (next.type === 'loaded') {
        this.confirm(load, next.lines);
      } else {
        this.patch(load, next);
      }
    }
    const {pageId, loadId} = message;
    this.post({type: 'ack', pageId, loadId, revision: this.revision});
  }

  private confirm(load: Load, foreignLines?: Lines) {
    if (!load.lines && foreignLines?.length) {
      load.lines = foreignLines;
      load.draft.seed(foreignLines);
    }
    if (!load.lines) {
      return;
    }
    this.shown = load;
    if (this.pending === load) {
      this.pending = undefined;
      this.loader.stop();
    }
    // Messages are taken in order, so nothing more can come of earlier loads.
    this.releaseLoadsBefore(load.id);
  }

  private patch(load: Load, patch: Extract<Revised, {type: 'patch'}>) {
    const {draft, lines: before} = load;
    if (!before) {
      return;
    }
    const spliced = applySplice(before, patch);
    const after = spliced.length > 0 ? spliced : [EMPTY_LINE];
    load.lines = after;
    const isOutOfStep = patch.from + patch.removed > before.length;
    if (isOutOfStep || load !== this.latest) {
      this.markStale(draft);
    }
    if (patch.revision <= this.lastAllowedRevision) {
      const {loadId, place} = patch;
      draft.edit({loadId, before, after, splice: patch, place});
      if (this.isLocked || this.life !== 'live' || !this.owner.isInUse(draft)) {
        draft.save();
      }
    }
  }

  private endFinish() {
    if (this.isLocked && this.life === 'live') {
      this.lastAllowedRevision = Math.min(
        this.lastAllowedRevision,
        this.revision,
      );
    }
    this.finishing = undefined;
    this.finisher.stop();
    this.onFinished.splice(0).forEach(resolve => resolve());
  }

  private releaseLoadsBefore(id: number) {
    for (const load of this.loads.values()) {
      if (load.id < id) {
        this.loads.delete(load.id);
        load.hold.release();
      }
    }
  }

  private post(message: ToEditor) {
    if (this.instance && this.life === 'live') {
      this.owner.post(message);
    }
  }

  private postEditable() {
    this.post({type: 'editable', isEditable: !this.isLocked});
  }

  private postLoad() {
    this.postEditable();
    if (this.pending) {
      this.post(this.pending.message);
    }
  }

  private postFinish() {
    const {latest, finishing} = this;
    if (latest && finishing) {
      const {id: loadId, draft} = latest;
      const {request} = finishing;
      this.post({type: 'finish', pageId: draft.pageId, loadId, request});
    }
  }
}
