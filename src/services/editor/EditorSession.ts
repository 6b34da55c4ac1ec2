/**
 * The app's one editor: which page is wanted, and the web view that shows it.
 * It lives as long as the app. Between pages the web view waits, blank, so that
 * a tap costs only a read and a load, and what was still crossing the bridge
 * when a page closed is saved all the same.
 *
 * Everything that happens ends in `update`, which asks the link to show what is
 * wanted and works out the snapshot afresh.
 */
import type {ControlToEditor} from '../../../common/controlMessages';
import type {Line} from '../../../common/pageLines';
import type {ToApp, ToEditor} from '../../../common/protocol';
import type {Place} from '../../../common/syncMessages';
import {countText, linesOf} from '../../database/pages/pageBody';
import {reportError} from '../../utils/reportError';
import {Draft} from './Draft';
import type {SaveStatus} from './Draft';
import type {DraftStore, Hold, ReadOnlySource} from './DraftStore';
import {createMessageRouter, isSyncMessage} from './messageRouter';
import type {ShownPage} from './pageText';
import {createSnapshots} from './snapshots';
import {ViewLink} from './ViewLink';

const LOAD_TIMEOUT_MS = 10_000;
export const FLUSH_TIMEOUT_MS = 8000;
/** A page that kills each web view as it loads must not do so for ever. */
const MAX_DEATHS_IN_A_ROW = 3;

export interface EditorSnapshot {
  phase: 'idle' | 'loading' | 'ready' | 'failed' | 'missing';
  /** The page whose draft is on screen. */
  pageId: string | null;
  status: SaveStatus;
  /** The web view's React key. */
  viewKey: number;
  /** The web view may still show a page that was closed, so it must be hidden. */
  isCovered: boolean;
}

/** How one mounted web view reports to its session. */
export interface ViewHandle {
  receive(message: ToApp): void;
  died(): void;
  failed(): void;
  detach(): void;
}

interface Request extends ReadOnlySource {
  isReadOnly: boolean;
  place?: Place;
}

interface Wanted {
  request: Request;
  hold?: Hold;
  /** Unknown while it is being read, and null if there is no such page. */
  page?: ShownPage | null;
}

const isRepeat = (earlier: Request, {place, ...later}: Request) =>
  earlier.pageId === later.pageId &&
  earlier.versionId === later.versionId &&
  earlier.isReadOnly === later.isReadOnly &&
  (!place ||
    (place.line === earlier.place?.line &&
      place.offset === earlier.place.offset));

export type EditorSession = ReturnType<typeof createEditorSession>;

/** `onRest` is called after a flush or a close, when the user may be leaving. */
export const createEditorSession = (drafts: DraftStore, onRest = () => {}) => {
  const router = createMessageRouter();
  let wanted: Wanted | undefined;
  let view: {link: ViewLink; post(message: ToEditor): void} | undefined;
  let viewKey = 0;
  let deaths = 0;
  let hasFailed = false;
  let isCovered = false;
  let isLocked = false;
  let isReceiving = false;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;

  /** While turning pages, the old one stays until the new one is confirmed. */
  const onScreen = () => (!isCovered && view?.link.shown) || wanted?.page;

  /** Only the open page needs this. Others were saved on leaving, and a late patch saves them again. */
  const saveWanted = () =>
    wanted?.page instanceof Draft ? wanted.page.save() : undefined;

  const readPhase = (): EditorSnapshot['phase'] => {
    if (!wanted) {
      return 'idle';
    }
    const {page} = wanted;
    if (page === null || (page instanceof Draft && page.isGone)) {
      return 'missing';
    }
    if (page && view?.link.isShowing(page)) {
      return 'ready';
    }
    return hasFailed ? 'failed' : 'loading';
  };

  const snapshots = createSnapshots((): EditorSnapshot => {
    const page = onScreen();
    const draft = page instanceof Draft ? page : undefined;
    const status = draft?.status ?? 'saved';
    return {
      phase: readPhase(),
      pageId: draft?.pageId ?? null,
      status: status === 'saved' && view?.link.isBehind ? 'saving' : status,
      viewKey,
      isCovered,
    };
  });

  const stopLoadTimer = () => {
    clearTimeout(loadTimer);
    loadTimer = undefined;
  };

  const update = () => {
    // Waits until all queued patches are applied, so that the page loads again once at most.
    if (isReceiving) {
      return;
    }
    const page = wanted ? wanted.page : null;
    if (page !== undefined) {
      view?.link.show(page);
    }
    const phase = readPhase();
    // A phone loads nothing in the background, so that time must not count.
    if (phase === 'loading' && drafts.isAppActive()) {
      loadTimer ??= setTimeout(fail, LOAD_TIMEOUT_MS);
    } else {
      stopLoadTimer();
    }
    if (phase === 'ready') {
      hasFailed = false;
      deaths = 0;
    }
    isCovered &&= phase !== 'ready' && !!view && !view.link.isShowing(null);
    snapshots.refresh();
  };

  const fail = () => {
    hasFailed = true;
    update();
  };

  const dropView = () => {
    const link = view?.link;
    saveWanted();
    view = undefined;
    link?.end();
  };

  const replaceView = () => {
    dropView();
    stopLoadTimer();
    hasFailed = false;
    viewKey += 1;
    update();
  };

  /** Each page gets a fresh count of deaths, and a fresh web view after a failure. */
  const want = (next?: Wanted) => {
    const last = wanted;
    saveWanted();
    isCovered ||= !next || next.request.isReadOnly || !last?.hold;
    wanted = next;
    last?.hold?.release();
    deaths = 0;
    stopLoadTimer();
    // On closing, a silent web view is left alone, as it may yet deliver a patch.
    if (hasFailed && (next || !view)) {
      replaceView();
    } else {
      update();
    }
  };

  const read = async (request: Request) => {
    const {pageId, place, isReadOnly} = request;
    const hold = isReadOnly ? undefined : drafts.hold(pageId);
    const own: Wanted = {request, hold};
    want(own);
    try {
      own.page = await (hold?.draft ?? drafts.readFixed(request));
    } catch (error) {
      reportError('Reading a page', error);
      hasFailed ||= wanted === own;
    }
    if (wanted === own && own.page instanceof Draft) {
      own.page.versions.startVisit();
      if (place) {
        view?.link.markStale(own.page);
        own.page.setPlace(place);
      }
    }
    update();
  };

  const show = (request: Request) => {
    if (!wanted || !isRepeat(wanted.request, request)) {
      read(request);
    }
  };

  const attachView = (post: (message: ToEditor) => void): ViewHandle => {
    dropView();
    const ifCurrent =
      <Args extends unknown[]>(action: (...args: Args) => void) =>
      (...args: Args) => {
        if (view?.link === link) {
          action(...args);
        }
      };
    const failed = ifCurrent(() => {
      dropView();
      fail();
    });
    const died = ifCurrent(() =>
      ++deaths > MAX_DEATHS_IN_A_ROW ? failed() : replaceView(),
    );
    const link: ViewLink = new ViewLink(
      drafts,
      {post, onRestart: died, isInUse: draft => draft === wanted?.page},
      isLocked,
    );
    view = {link, post};
    update();
    return {
      receive: ifCurrent((message: ToApp) => {
        // A waiting web view that starts is a healthy one.
        if (message.type === 'ready' && !wanted) {
          deaths = 0;
        }
        // Listeners come first, so that the colours are sent before the page.
        router.deliver(message);
        if (isSyncMessage(message)) {
          isReceiving = true;
          try {
            link.receive(message);
          } finally {
            isReceiving = false;
          }
          update();
        }
      }),
      died,
      failed,
      detach: ifCurrent(() => {
        dropView();
        update();
      }),
    };
  };

  /**
   * Saves all that was typed. Resolves true once the editor has confirmed its
   * last change and the write has been tried, or false if that takes too long.
   */
  const flush = async (): Promise<boolean> => {
    const saveAll = async () => {
      saveWanted();
      const isConfirmed = !hasFailed && (await view?.link.finish()) !== false;
      await saveWanted();
      return isConfirmed;
    };
    let timer: typeof loadTimer;
    const isDone = await Promise.race([
      saveAll(),
      new Promise<false>(resolve => {
        timer = setTimeout(() => resolve(false), FLUSH_TIMEOUT_MS);
      }),
    ]);
    clearTimeout(timer);
    onRest();
    return isDone;
  };

  drafts.watch(update);
  return {
    subscribe: snapshots.subscribe,
    getSnapshot: snapshots.get,
    attachView,
    on: router.on,
    send: (message: ControlToEditor) => view?.post(message),
    readTitle: () => onScreen()?.text.title.trim() ?? '',
    readLines: (): readonly Line[] => linesOf(onScreen()?.text.body ?? []),
    countWords: () => countText(onScreen()?.text.body ?? []).words,
    flush,

    open: (pageId: string, place?: Place) =>
      show({pageId, place, isReadOnly: false}),

    openReadOnly: (source: ReadOnlySource) =>
      show({...source, isReadOnly: true}),

    close: () => {
      want();
      onRest();
    },

    /** False if there is any doubt, since the caller may delete the page. */
    isLeftBlank: async (pageId: string) =>
      (await flush()) && drafts.isBlank(pageId),

    setLocked: (isNowLocked: boolean) => {
      if (isNowLocked !== isLocked) {
        isLocked = isNowLocked;
        saveWanted();
        view?.link.setLocked(isLocked);
      }
    },

    retry: () => {
      hasFailed = true;
      if (wanted) {
        read(wanted.request);
      }
    },
  };
};
