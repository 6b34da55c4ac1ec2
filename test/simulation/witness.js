const SAVE_MS = 2000;
const KILL_LOSS_MS = 3000;
/** The longest that a fair bridge takes, resends included. */
const CROSSING_MS = 1000;

/**
 * Watches from outside. It records every text that an editor ever showed and
 * which it grew from, and judges the database against that record alone.
 */
export const createWitness = () => {
  let texts = [];
  const restoredPageIds = new Set();
  const watchOf = view =>
    (view.watch ??= {sent: new Map(), arrived: new Set(), inOrder: 0});

  const matching = (pageId, htmls) =>
    texts.filter(text => text.pageId === pageId && htmls.includes(text.html));

  /** The texts that these are, or grew from. */
  const lineage = (pageId, htmls) => {
    const found = new Set(matching(pageId, htmls));
    found.forEach(text => text.parents.forEach(parent => found.add(parent)));
    return found;
  };

  const observer = {
    onOpen: ({view, page}) => {
      watchOf(view).parents = matching(page.pageId, [page.html]);
      if (view.watch.parents.length === 0) {
        throw new Error(`A page opened with text it never had: ${page.html}`);
      }
    },
    onPost: (editor, {type, revision}) => {
      const watch = type === 'patch' && watchOf(editor.view);
      if (watch && !watch.sent.has(revision)) {
        const {view, page} = editor;
        const text = {
          pageId: page.pageId,
          html: editor.html(),
          parents: watch.parents,
          view,
          typedAt: Date.now(),
        };
        texts.push(text);
        watch.sent.set(revision, text);
        watch.parents = [text];
      }
    },
    onArrival: (view, {type, revision}) => {
      const watch = watchOf(view);
      if (type === 'patch' || type === 'loaded') {
        watch.arrived.add(revision);
      }
      while (watch.arrived.has(watch.inOrder + 1)) {
        const text = watch.sent.get(++watch.inOrder);
        if (text) {
          text.reachedAt = Date.now();
          text.hasOutlivedView = !view.isMounted;
        }
      }
    },
  };

  /** Fails unless each text that `isDue` picks, or a later form of it, is stored. */
  const expectStored = (phone, promise, isDue) => {
    for (const pageId of phone.pageIds) {
      const {html} = phone.stored(pageId);
      const onPage = lineage(pageId, [html]);
      if (onPage.size === 0) {
        throw new Error(`A page holds text that it never had: ${html}`);
      }
      for (const text of texts) {
        if (
          text.pageId !== pageId ||
          !text.view ||
          onPage.has(text) ||
          !isDue(text)
        ) {
          continue;
        }
        // Only text that crossed a restore or a newer web view may be a version.
        const mayBeVersion =
          text.hasOutlivedView || restoredPageIds.has(pageId);
        if (
          !mayBeVersion ||
          !lineage(pageId, phone.everKept(pageId)).has(text)
        ) {
          throw new Error(`${promise}\nTyped:  ${text.html}\nStored: ${html}`);
        }
      }
    }
  };

  const hasReached = text => text.reachedAt !== undefined;

  return {
    observer,
    expectStored,
    hasReached,
    notePage: (pageId, html) => texts.push({pageId, html, parents: []}),
    noteRestore: pageId => restoredPageIds.add(pageId),
    /** After a kill, what is stored is all that there is. */
    noteKill: () => {
      texts = texts.map(({pageId, html}) => ({pageId, html, parents: []}));
    },

    /** The database at any moment is what a kill at that moment would leave. */
    judge: (phone, {isFair, isActive, isSoundSince}) => {
      const now = Date.now();
      const screen = phone.session?.getSnapshot();
      const pending = phone.drafts.readUnsaved();
      const isShownSaved = ({pageId}) =>
        screen?.pageId === pageId
          ? screen.status === 'saved'
          : !pending.some(draft => draft.pageId === pageId);
      const isOnSoundDisk = text => text.typedAt >= isSoundSince;

      expectStored(
        phone,
        'Saved was shown for text that is not stored.',
        text => hasReached(text) && isShownSaved(text),
      );
      expectStored(
        phone,
        'Text was in the app too long unsaved.',
        text =>
          isOnSoundDisk(text) &&
          now - text.reachedAt >= (isActive ? SAVE_MS : 0),
      );
      expectStored(
        phone,
        'A kill would lose more than 3 seconds.',
        text =>
          isFair &&
          isOnSoundDisk(text) &&
          now - text.typedAt >= KILL_LOSS_MS &&
          (text.view.goneAt ?? now) - text.typedAt >= CROSSING_MS,
      );
    },
  };
};
