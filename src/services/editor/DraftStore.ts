import {pageTitleSchema} from '../../types/notebooks';
import {readPage} from '../PageContentService';
import {PAGE_MISSING_MESSAGE} from '../PageService';
import {keepVersion, readLinesOf, readVersion} from '../PageVersionService';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, checkChange} from '../write';
import {Draft} from './Draft';
import type {DraftOwner, SaveStatus} from './Draft';
import {createSnapshots} from './snapshots';

export type {SaveStatus};

export interface DraftEvents {
  /** A page's title or text was committed. */
  onSaved(pageId: string): void;
  /** Called once for a run of failed writes, with a message for the user. */
  onFailure(message: string): void;
}

export interface DraftsSnapshot {
  unsavedPageIds: readonly string[];
}

/** Keeps a page's draft in memory until it is released. */
export interface Hold {
  /** Null if there is no such page. */
  draft: Promise<Draft | null>;
  release(): void;
}

interface Entry {
  holds: Set<Hold>;
  reading: Promise<Draft | null>;
  draft?: Draft;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

/** The drafts of every page that is open or not yet saved. One serves the app. */
export const createDraftStore = (
  context: ServiceContext,
  events: DraftEvents,
) => {
  const entries = new Map<string, Entry>();
  const watchers = new Set<() => void>();
  let isActive = true;
  let lastId = 0;

  const allDrafts = () =>
    [...entries.values()].flatMap(({draft}) =>
      draft && !draft.isGone ? [draft] : [],
    );
  const tellWatchers = () => watchers.forEach(watcher => watcher());

  const snapshots = createSnapshots((): DraftsSnapshot => ({
    unsavedPageIds: allDrafts()
      .filter(draft => draft.status === 'unsaved')
      .map(draft => draft.pageId),
  }));

  const dropIfSpent = (pageId: string) => {
    const entry = entries.get(pageId);
    if (entry?.holds.size === 0 && (entry.draft?.isSpent ?? true)) {
      entries.delete(pageId);
    }
  };

  const owner: DraftOwner = {
    context,
    isAppActive: () => isActive,
    onChange: draft => {
      dropIfSpent(draft.pageId);
      tellWatchers();
      snapshots.refresh();
    },
    onSaved: draft => events.onSaved(draft.pageId),
    onFailure: (draft, message) => {
      const others = allDrafts().filter(other => other !== draft);
      if (!others.some(other => other.failure === message)) {
        events.onFailure(message);
      }
    },
  };

  const createEntry = (pageId: string): Entry => {
    const entry: Entry = {
      holds: new Set(),
      reading: readPage(context, pageId).then(
        page => page && (entry.draft = new Draft(pageId, page, owner)),
      ),
    };
    entries.set(pageId, entry);
    return entry;
  };

  const hold = (pageId: string): Hold => {
    const entry = entries.get(pageId) ?? createEntry(pageId);
    const held: Hold = {
      draft: entry.reading,
      release: () => {
        if (entry.holds.delete(held) && entry.holds.size === 0) {
          entry.draft?.save();
          dropIfSpent(pageId);
        }
      },
    };
    entry.holds.add(held);
    return held;
  };

  const changeDraft = async (
    pageId: string,
    change: (draft: Draft) => void | Promise<void>,
  ) => {
    const held = hold(pageId);
    try {
      const draft = await held.draft;
      if (!draft) {
        throw new Refusal(PAGE_MISSING_MESSAGE);
      }
      await change(draft);
      await draft.save();
    } finally {
      held.release();
    }
  };

  const flushAll = async () => {
    await Promise.all(allDrafts().map(draft => draft.save()));
  };

  return {
    subscribe: snapshots.subscribe,
    getSnapshot: snapshots.get,
    flushAll,

    /** While the app is not active its timers may stop, so nothing waits for one. */
    setAppActive: (isNowActive: boolean) => {
      isActive = isNowActive;
      flushAll();
      tellWatchers();
    },

    readUnsaved: () =>
      allDrafts()
        .filter(draft => draft.status !== 'saved')
        .map(({pageId, typedTitle, html}) => ({
          pageId,
          title: typedTitle.trim(),
          html,
        })),

    /** Rejects if it is refused. A failed write stays in the draft and is retried. */
    renamePage: async (pageId: string, input: string) => {
      const title = await checkChange(context, {
        schema: pageTitleSchema,
        input,
      });
      await changeDraft(pageId, draft => draft.setTitle(title));
    },

    /** Rejects, with the page unchanged, unless its present text is kept first. */
    restoreVersion: (pageId: string, versionId: number) =>
      changeDraft(pageId, async draft => {
        const version = await readVersion(context, pageId, versionId);
        if (!version) {
          throw new Refusal('That version no longer exists.');
        }
        await draft.save();
        const {title, lines} = draft;
        await keepVersion(context, pageId, {
          title,
          lines: lines ?? readLinesOf(draft.html),
        });
        draft.restore(version, ++lastId, lines);
      }),

    // The rest is for editor sessions.
    hold,
    isAppActive: owner.isAppActive,
    nextLoadId: () => ++lastId,
    /** Unlike `subscribe`, tells of every change to a draft or the app's activity. */
    watch: (watcher: () => void) => {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    countDrafts: () => entries.size,
  };
};
