const SAVE_MS = 2000;
const KILL_LOSS_MS = 3000;
/** The longest that a fair bridge takes, resends included. */
const CROSSING_MS = 1000;
/** The longest that any one message is on its way. */
const LONGEST_DELAY_MS = 3000;

/** A page's characters, with one for each end of a line. */
const charactersOf = html =>
  html
    .replace(/<\/(p|h\d)>|<br \/>/g, '\n')
    .replace(/<.*?>/g, '')
    .replace(/&\w+;/g, '&')
    .slice(0, -1);

const isBulk = (before, after) => {
  const {length} = charactersOf(before.html);
  const removed = length - charactersOf(after.html).length;
  return (
    /\S/.test(charactersOf(before.html)) &&
    (removed >= 100 || (removed >= 10 && removed * 2 > length))
  );
};

/** Whether every character of `part` is in `whole`, in order. */
const holdsAllOf = (whole, part) => {
  const wanted = charactersOf(part);
  let found = 0;
  for (const unit of charactersOf(whole).split('')) {
    found += unit === wanted[found] ? 1 : 0;
  }
  return found === wanted.length;
};

/** Each line is looked for alone, since a line that moved is still there. */
const givesBack = (version, html) =>
  html.split(/(?<=<\/(?:p|h\d)>)/).every(line => holdsAllOf(version, line));

/**
 * Watches from outside. It records every text that an editor ever showed and
 * which it grew from, and judges the database against that record alone.
 */
export const createWitness = () => {
  let texts = [];
  let bulkRemovals = [];
  const titles = new Map();
  const restoreTimes = new Map();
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

  /** Follows a row of removing keys, and notes when it has taken much. */
  const followRemoval = (watch, text, isRemoving) => {
    // Backspace first takes a line's formats off, which removes no text.
    const isFormatOnly =
      charactersOf(text.html) === charactersOf(watch.previous.html);
    if (!isRemoving || (isFormatOnly && !watch.removal)) {
      watch.removal = undefined;
      return;
    }
    const {openedAt} = watch;
    const removal = (watch.removal ??= {before: watch.previous, openedAt});
    if (!removal.after && isBulk(removal.before, text)) {
      removal.after = text;
      bulkRemovals.push(removal);
    }
  };

  const observer = {
    onOpen: ({view, page}) => {
      const parents = matching(page.pageId.split('/')[0], [page.html]);
      if (parents.length === 0) {
        throw new Error(`A page opened with text it never had: ${page.html}`);
      }
      Object.assign(watchOf(view), {
        parents,
        previous: {html: page.html},
        removal: undefined,
        openedAt: Date.now(),
      });
    },
    onPost: (editor, {type, revision, title}) => {
      const watch = type === 'patch' && watchOf(editor.view);
      if (watch && !watch.sent.has(revision)) {
        const {view, page} = editor;
        const text = {
          pageId: page.pageId,
          html: editor.html(),
          title,
          parents: watch.parents,
          view,
          typedAt: Date.now(),
        };
        texts.push(text);
        watch.sent.set(revision, text);
        watch.parents = [text];
        followRemoval(watch, text, editor.isRemoving);
        watch.previous = text;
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
          // A restore may rightly replace a title.
          if (text.title !== undefined && !restoreTimes.has(text.pageId)) {
            titles.set(text.pageId, text);
          }
        }
      }
    },
  };

  /** Fails unless each text that `isDue` picks, or a later form of it, is stored. */
  const expectStored = (phone, promise, isDue) => {
    for (const pageId of phone.pageIds) {
      const {title, html} = phone.stored(pageId);
      const onPage = lineage(pageId, [html]);
      if (onPage.size === 0) {
        throw new Error(`A page holds text that it never had: ${html}`);
      }
      let inVersions;
      for (const text of texts) {
        if (
          text.pageId !== pageId ||
          !text.view ||
          onPage.has(text) ||
          !isDue(text)
        ) {
          continue;
        }
        // Only a restore may move text from the page to a version.
        const kept = restoreTimes.has(pageId) ? phone.everKept(pageId) : [];
        if (!(inVersions ??= lineage(pageId, kept)).has(text)) {
          throw new Error(`${promise}\nTyped:  ${text.html}\nStored: ${html}`);
        }
      }
      const titled = titles.get(pageId);
      if (titled && isDue(titled) && titled.title !== title) {
        throw new Error(
          `${promise}\nTitle:  ${titled.title}\nStored: ${title}`,
        );
      }
    }
  };

  /** Fails unless what each due bulk removal took is in a stored version. */
  const expectRecoverable = (phone, isDue) => {
    for (const removal of bulkRemovals.filter(each => !each.isKept)) {
      const {before, after, openedAt} = removal;
      // Keys pressed on text that a restore has replaced remove nothing from the page.
      const isCrossed =
        restoreTimes.get(after.pageId) >= openedAt - LONGEST_DELAY_MS;
      if (!isCrossed && isDue(after)) {
        const kept = phone.everKept(after.pageId);
        // The run may have begun earlier, at a text that this one came from.
        removal.isKept = [...lineage(after.pageId, [before.html])].some(
          ({html}) => kept.includes(html) && givesBack(html, before.html),
        );
        if (!removal.isKept) {
          throw new Error(
            `Removed text can't be got back.\nBefore: ${before.html}\nAfter:  ${after.html}\nKept:   ${kept.join('\n        ')}`,
          );
        }
      }
    }
  };

  const hasReached = text => text.reachedAt !== undefined;

  return {
    observer,
    expectStored,
    expectRecoverable,
    hasReached,
    countBulkRemovals: () => bulkRemovals.length,
    notePage: (pageId, html) => texts.push({pageId, html, parents: []}),
    /** Returns what to call when the restore has ended. */
    noteRestore: pageId => {
      titles.delete(pageId);
      restoreTimes.set(pageId, Infinity);
      return () => restoreTimes.set(pageId, Date.now());
    },
    /** After a kill, what is stored is all that there is. */
    noteKill: () => {
      texts = texts.map(({pageId, html}) => ({pageId, html, parents: []}));
      bulkRemovals = [];
      titles.clear();
    },

    /** The database at any moment is what a kill at that moment would leave. */
    judge: (phone, {isFair, isActive, isSoundSince}) => {
      const now = Date.now();
      const screen = phone.screen();
      const pending = phone.drafts.readUnsaved();
      const isShownSaved = text =>
        hasReached(text) &&
        (screen.pageId === text.pageId
          ? screen.status === 'saved'
          : !pending.some(draft => draft.pageId === text.pageId));
      const isOnSoundDisk = text => text.typedAt >= isSoundSince;
      const isOverdue = text =>
        isOnSoundDisk(text) && now - text.reachedAt >= (isActive ? SAVE_MS : 0);

      expectStored(
        phone,
        'Saved was shown for text that is not stored.',
        isShownSaved,
      );
      expectStored(phone, 'Text was in the app too long unsaved.', isOverdue);
      expectStored(
        phone,
        'A kill would lose more than 3 seconds.',
        text =>
          isFair &&
          isOnSoundDisk(text) &&
          now - text.typedAt >= KILL_LOSS_MS &&
          (text.view.goneAt ?? now) - text.typedAt >= CROSSING_MS,
      );
      expectRecoverable(phone, text => isShownSaved(text) || isOverdue(text));
    },
  };
};
