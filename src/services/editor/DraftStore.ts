/**
 * The drafts of every page that is open or not yet saved. One store serves the
 * app, outside React, so a draft outlives its screen. A page has at most one
 * draft, and every change to its title or text goes through that draft, so an
 * older copy can never be written over a newer one.
 */
import {bodyToHtml} from '../../database/pages/pageBody';
import {pageTitleSchema} from '../../types/notebooks';
import {readPage} from '../notebooks/PageContentService';
import {PAGE_MISSING_MESSAGE} from '../notebooks/PageService';
import {listVersions, readVersion} from '../notebooks/PageVersionService';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, checkChange} from '../write';
import {Draft} from './Draft';
import type {DraftOwner, SaveStatus} from './Draft';
import {TOP_OF_PAGE, hasWords} from './pageText';
import type {ShownPage} from './pageText';
import {createSnapshots} from './snapshots';

export type {SaveStatus};

export const UNSAVED_PAGES_MESSAGE =
  "Some changes to your pages aren't saved yet. Free some space and try again.";

/** An earlier version of a page or, with no `versionId`, a deleted page. */
export interface ReadOnlySource {
  pageId: string;
  versionId?: number;
}

export interface DraftEvents {
  /** A page's title or text was committed. */
  onSaved(pageId: string): void;
  /** Called once for a run of failed writes, with a message for the user. */
  onFailure(message: string): void;
}

export interface DraftsSnapshot {
  /** Pages whose text or a version is only in memory, since a write failed. */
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

export const createDraftStore = (
  context: ServiceContext,
  events: DraftEvents,
) => {
  const entries = new Map<string, Entry>();
  const watchers = new Set<() => void>();
  let isActive = true;
  let lastWrite: Promise<unknown> = Promise.resolve();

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
    inTurn: task => (lastWrite = lastWrite.then(task, task)),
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

  const readStored = async (pageId: string) => {
    const page = await readPage(context, pageId);
    return (
      page && {
        text: {title: page.title, body: page.body},
        place: page.place,
      }
    );
  };

  const createEntry = (pageId: string): Entry => {
    const entry: Entry = {
      holds: new Set(),
      reading: readStored(pageId).then(
        page =>
          page &&
          (entry.draft = new Draft(pageId, page.text, page.place, owner)),
      ),
    };
    entries.set(pageId, entry);
    // Whoever asked hears of a failed read, and the next to ask reads again.
    entry.reading.catch(
      () => entries.get(pageId) === entry && entries.delete(pageId),
    );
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

  const withDraft = async <Result>(
    pageId: string,
    task: (draft: Draft | null) => Result | Promise<Result>,
  ) => {
    const held = hold(pageId);
    try {
      return await task(await held.draft);
    } finally {
      held.release();
    }
  };

  const changeDraft = <Result>(
    pageId: string,
    change: (draft: Draft) => Promise<Result>,
  ) =>
    withDraft(pageId, draft => {
      if (!draft) {
        throw new Refusal(PAGE_MISSING_MESSAGE);
      }
      return change(draft);
    });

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
        .map(({pageId, text}) => ({
          pageId,
          title: text.title.trim(),
          html: bodyToHtml(text.body),
        })),

    /** Rejects, with the title unchanged, if it is refused or can't be written. */
    renamePage: async (pageId: string, input: string) => {
      const title = await checkChange(context, {
        schema: pageTitleSchema,
        input,
      });
      await changeDraft(pageId, draft => draft.rename(title));
    },

    /** Rejects, with the page unchanged, unless its present text is kept too. */
    restoreVersion: (pageId: string, versionId: number) =>
      changeDraft(pageId, async draft => {
        await checkChange(context, {});
        const version = await readVersion(context, pageId, versionId);
        if (!version) {
          throw new Refusal('That version no longer exists.');
        }
        const {title} = version;
        const isTitleChanged = title.trim() !== draft.text.title.trim();
        await draft.restore(version);
        return {isTitleChanged, title};
      }),

    /**
     * Runs a task that rewrites pages in the database itself, such as an import.
     * Every draft is saved before it, writes nothing during it, and is read again
     * after it.
     */
    replacingPages: async <Result>(task: () => Promise<Result>) => {
      await flushAll();
      return owner.inTurn(async () => {
        if (allDrafts().some(draft => draft.status === 'unsaved')) {
          throw new Refusal(UNSAVED_PAGES_MESSAGE);
        }
        const result = await task();
        for (const [pageId, entry] of [...entries]) {
          const draft = await entry.reading;
          const page = await readStored(pageId);
          if (draft && page) {
            draft.adopt(page.text, page.place);
          }
        }
        return result;
      });
    },

    // The rest is for the editor's session.
    hold,
    isAppActive: owner.isAppActive,

    readFixed: async ({
      pageId,
      versionId,
    }: ReadOnlySource): Promise<ShownPage | null> => {
      const text = await (versionId === undefined
        ? withDraft(pageId, draft => draft?.text)
        : readVersion(context, pageId, versionId));
      // An id of its own keeps it apart from the page's Undo history.
      const id = `${pageId}/${versionId ?? 'deleted'}`;
      return text ? {pageId: id, text, place: TOP_OF_PAGE} : null;
    },

    /** Whether the page has no title and no words, now or in a version. */
    isBlank: (pageId: string) =>
      withDraft(
        pageId,
        async draft =>
          !!draft &&
          draft.versions.held.length === 0 &&
          (await listVersions(context, pageId)).length === 0 &&
          !draft.text.title.trim() &&
          !hasWords(draft.text.body),
      ),

    /** Unlike `subscribe`, tells of every change to a draft or the app's activity. */
    watch: (watcher: () => void) => {
      watchers.add(watcher);
    },
    countDrafts: () => entries.size,
  };
};
