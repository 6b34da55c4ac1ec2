import {htmlToLines} from '../../common/pageHtml';
import {readToApp, readToEditor} from '../../common/protocol';
import {connectionOver} from '../../src/database/Connection';
import {bodyOf} from '../../src/database/pages/pageBody';
import {createDraftStore} from '../../src/services/editor/DraftStore';
import {createEditorSession} from '../../src/services/editor/EditorSession';
import {createNotebook} from '../../src/services/notebooks/NotebookService';
import {savePage} from '../../src/services/notebooks/PageContentService';
import {addPage} from '../../src/services/notebooks/PageService';
import {createServiceContext} from '../../src/services/ServiceContext';
import {executeOn, openTestDatabase} from '../testDatabase';
import {recordDisk} from './recordDisk';
import {createSimulatedEditor} from './simulatedEditor';

export const wait = ms => jest.advanceTimersByTimeAsync(ms);
const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));
const writeHtml = (context, pageId, html) =>
  savePage(context, pageId, {
    body: bodyOf(htmlToLines(html)),
    place: {line: 0, offset: 0},
  });

/**
 * The app below React, with its waiting web view, on real SQLite and Jest's fake
 * timers. `route(message)` gives a delay for each copy of a message that arrives.
 */
export const startPhone = async (pageHtmls, observer = {}) => {
  const {sqlite, clock, context: setUp} = await openTestDatabase();
  jest.useFakeTimers({now: clock.time});
  const notebookId = await createNotebook(setUp, {
    name: 'Notes',
    color: 'sage',
  });
  const pageIds = [];
  for (const html of pageHtmls) {
    const id = await addPage(setUp, notebookId);
    await writeHtml(setUp, id, html);
    pageIds.push(id);
  }

  const prepared = new Map();
  const execute = executeOn({
    prepare: sql =>
      prepared.get(sql) ?? prepared.set(sql, sqlite.prepare(sql)).get(sql),
  });
  const disk = connectionOver((sql, params) => {
    if (sql === 'COMMIT' && phone.isDiskFailing) {
      throw new Error('disk I/O error');
    }
    return execute(sql, params);
  });
  const record = await recordDisk({...setUp, db: disk}, pageIds);
  const transact = async statements => {
    if (phone.writeDelay) {
      await sleep(phone.writeDelay);
    }
    await disk.transact(statements);
    await record.update(statements);
    phone.commits += 1;
  };

  const send = (message, read, deliver) => {
    const json = JSON.stringify(message);
    for (const delay of phone.route(message)) {
      setTimeout(() => deliver(read(json)), delay);
    }
  };

  const mountView = () => {
    const view = {isMounted: true};
    view.handle = phone.session.attachView(message =>
      send(
        message,
        readToEditor,
        copy => view.isMounted && view.editor.receive(copy),
      ),
    );
    const deliver = copy => {
      // Neither phone delivers a message once its web view has been unmounted.
      if (view.isMounted) {
        observer.onArrival?.(view, copy);
        view.handle.receive(copy);
      }
    };
    view.editor = createSimulatedEditor(
      message => view.isMounted && send(message, readToApp, deliver),
      observer,
    );
    view.editor.view = view;
    phone.view = view;
    phone.editor = view.editor;
  };

  const unmountView = () => {
    phone.view.isMounted = false;
    phone.view.goneAt ??= Date.now();
    phone.view.handle.detach();
  };

  const phone = {
    sqlite,
    notebookId,
    pageIds,
    route: () => [5],
    isDiskFailing: false,
    writeDelay: 0,
    isExpired: false,
    commits: 0,
    toasts: [],
    log: jest.spyOn(console, 'warn').mockReset().mockImplementation(),
    savedPageIds: [],

    /** Also stands for a kill: nothing but the database is left. */
    launch: () => {
      jest.clearAllTimers();
      phone.context = createServiceContext({
        db: {query: disk.query, transact},
        now: () => Date.now(),
        newId: setUp.newId,
      });
      phone.drafts = createDraftStore(phone.context, {
        onSaved: pageId => phone.savedPageIds.push(pageId),
        onFailure: message => phone.toasts.push(message),
      });
      const session = createEditorSession(phone.drafts);
      let {viewKey} = session.getSnapshot();
      phone.session = session;
      session.setLocked(phone.isExpired);
      mountView();
      session.subscribe(() => {
        if (viewKey !== session.getSnapshot().viewKey) {
          ({viewKey} = session.getSnapshot());
          unmountView();
          mountView();
        }
      });
    },

    /** Returns how long the screen had to stay. */
    leave: async () => {
      const start = Date.now();
      let hasLeft = false;
      phone.session.flush().then(() => (hasLeft = true));
      await wait(0);
      while (!hasLeft) {
        await wait(10);
      }
      phone.session.close();
      await wait(0);
      return Date.now() - start;
    },

    /** SQLite itself refuses to grow by more than `spareBlocks` of 4 KB. */
    fillDisk: (spareBlocks = 0) => {
      sqlite.exec('VACUUM');
      const used = sqlite.pragma('page_count', {simple: true});
      sqlite.pragma(`max_page_count = ${used + spareBlocks}`);
    },
    freeDisk: () => sqlite.pragma('max_page_count = 1000000'),

    /** Changes a page behind its draft's back, as an import does. */
    overwrite: (pageId, html) => writeHtml(phone.context, pageId, html),

    /** A dead process is silent, even if the app leaves its web view mounted. */
    killView: () => {
      const {view} = phone;
      view.isMounted = false;
      view.goneAt ??= Date.now();
      view.editor.kill();
      view.handle.died();
    },

    setExpired: isExpired => {
      const start = isExpired ? 0 : Date.now();
      sqlite
        .prepare('UPDATE entitlement SET trial_started_at = ?')
        .run(new Date(start).toISOString());
      phone.isExpired = isExpired;
      phone.session.setLocked(isExpired);
    },

    screen: () => phone.session.getSnapshot(),
    stored: record.stored,
    versions: record.versions,
    everKept: record.everKept,
  };
  phone.launch();
  return phone;
};

/** A phone whose editor is ready on the first of the pages. */
export const startEditing = async (...pageHtmls) => {
  const phone = await startPhone(pageHtmls);
  phone.session.open(phone.pageIds[0]);
  await wait(50);
  return phone;
};
