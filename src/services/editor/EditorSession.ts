import type {Line} from '../../../common/pageLines';
import type {ToApp, ToEditor} from '../../../common/protocol';
import type {Place} from '../../../common/syncMessages';
import type {Draft, SaveStatus} from './Draft';
import type {DraftStore, Hold} from './DraftStore';
import {createSnapshots} from './snapshots';
import {ViewLink} from './ViewLink';

const LOAD_TIMEOUT_MS = 10_000;
const LEAVE_TIMEOUT_MS = 500;
/** A page that kills each web view as it loads must not do so for ever. */
const MAX_DEATHS_IN_A_ROW = 3;

export interface EditorSnapshot {
  phase: 'loading' | 'ready' | 'failed' | 'missing';
  /** The page whose title and text are on screen. */
  pageId: string | null;
  title: string;
  titleError: string | null;
  status: SaveStatus;
  /** The web view's React key. */
  viewKey: number;
}

/** How one mounted web view reports to its session. */
export interface ViewHandle {
  receive(message: ToApp): void;
  died(): void;
  failed(): void;
  detach(): void;
}

export type EditorSession = ReturnType<typeof createEditorSession>;

/** One editor screen: which page it is on, and the web view that shows it. */
export const createEditorSession = (
  drafts: DraftStore,
  {isLocked}: {isLocked: boolean},
) => {
  let wanted: {pageId: string; hold: Hold; draft?: Draft | null} | undefined;
  let link: ViewLink | undefined;
  let viewKey = 0;
  let deaths = 0;
  let hasFailed = false;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;

  const onScreen = () => link?.shown?.draft ?? wanted?.draft;

  const readPhase = (): EditorSnapshot['phase'] => {
    if (wanted?.draft === null || wanted?.draft?.isGone) {
      return 'missing';
    }
    if (wanted?.draft && link?.isShowing(wanted.draft)) {
      return 'ready';
    }
    return hasFailed ? 'failed' : 'loading';
  };

  const snapshots = createSnapshots((): EditorSnapshot => {
    const draft = onScreen();
    const status = draft?.status ?? 'saved';
    return {
      phase: readPhase(),
      pageId: draft?.pageId ?? null,
      title: draft?.typedTitle ?? '',
      titleError: draft?.titleError ?? null,
      status: status === 'saved' && link?.isBehind ? 'saving' : status,
      viewKey,
    };
  });

  const stopLoadTimer = () => {
    clearTimeout(loadTimer);
    loadTimer = undefined;
  };

  const update = () => {
    if (wanted?.draft) {
      link?.show(wanted.draft);
    }
    const phase = readPhase();
    // A phone loads nothing in the background, so that time must not count.
    if (phase === 'loading' && wanted && drafts.isAppActive()) {
      loadTimer ??= setTimeout(fail, LOAD_TIMEOUT_MS);
    } else {
      stopLoadTimer();
    }
    if (phase === 'ready') {
      hasFailed = false;
      deaths = 0;
    }
    snapshots.refresh();
  };

  const fail = () => {
    hasFailed = true;
    update();
  };

  const dropLink = () => {
    onScreen()?.save();
    link?.retire();
    link = undefined;
  };

  const remount = () => {
    dropLink();
    stopLoadTimer();
    hasFailed = false;
    viewKey += 1;
    update();
  };

  const releasePage = () => {
    onScreen()?.save();
    wanted?.hold.release();
    wanted = undefined;
    hasFailed = false;
    stopLoadTimer();
  };

  const open = (pageId: string, place?: Place) => {
    if (wanted?.pageId === pageId && wanted.draft && !place) {
      return;
    }
    releasePage();
    stopWatching ??= drafts.watch(update);
    const page: typeof wanted = {pageId, hold: drafts.hold(pageId)};
    wanted = page;
    page.hold.draft.then(
      draft => {
        if (wanted === page) {
          draft?.versions.beginSpell();
          if (draft && place) {
            draft.setPlace(place);
            link?.markStale(draft);
          }
          page.draft = draft;
          update();
        }
      },
      () => wanted === page && fail(),
    );
    update();
  };

  const attachView = (post: (message: ToEditor) => void): ViewHandle => {
    dropLink();
    const ifCurrent = (action: () => void) => () => {
      if (link === own) {
        action();
      }
    };
    const failed = ifCurrent(() => {
      dropLink();
      fail();
    });
    const died = ifCurrent(() =>
      ++deaths > MAX_DEATHS_IN_A_ROW ? failed() : remount(),
    );
    const isInUse = (draft: Draft) => draft === wanted?.draft;
    const own: ViewLink = new ViewLink(
      drafts,
      {post, onChange: update, onRestart: died, isInUse},
      isLocked,
    );
    link = own;
    update();
    return {
      receive: message => own.receive(message),
      died,
      failed,
      detach: ifCurrent(() => {
        dropLink();
        update();
      }),
    };
  };

  return {
    subscribe: snapshots.subscribe,
    getSnapshot: snapshots.get,
    open,
    attachView,
    readLines: (): readonly Line[] => onScreen()?.lines ?? [],

    setTitle: (title: string) => {
      if (!isLocked) {
        onScreen()?.setTitle(title);
      }
    },

    setLocked: (isNowLocked: boolean) => {
      if (isNowLocked !== isLocked) {
        isLocked = isNowLocked;
        onScreen()?.save();
        link?.setLocked(isLocked);
      }
    },

    retry: () => {
      deaths = 0;
      remount();
      if (wanted && !wanted.draft) {
        open(wanted.pageId);
      }
    },

    /** Writes at once, and resolves when the web view is no longer needed. */
    leave: async () => {
      onScreen()?.save();
      let timer: typeof loadTimer;
      await new Promise<void>(resolve => {
        timer = setTimeout(resolve, LEAVE_TIMEOUT_MS);
        (link?.finish() ?? Promise.resolve()).then(resolve);
      });
      clearTimeout(timer);
      onScreen()?.save();
    },

    close: () => {
      releasePage();
      stopWatching?.();
      stopWatching = undefined;
    },
  };
};
