import type {Connection} from '../database/Connection';
import type {SqlReply, SqlRequest} from './databaseWorker.web';

// A reloaded page may start before the old one has let go.
const LOCK_WAIT_MS = 1500;

let isClaimed = false;
let worker: Worker | undefined;

/** The storage pool serves one tab, and a second one's failure would clear it. */
const claimForThisTab = () =>
  new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('database', {signal: AbortSignal.timeout(LOCK_WAIT_MS)}, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() =>
        reject(
          new Error('The app is open in another tab. Close it and try again.'),
        ),
      );
  });

const ask = <Result>(request: SqlRequest) =>
  new Promise<Result>((resolve, reject) => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = ({data}: MessageEvent<SqlReply>) => {
      port1.close();
      if ('error' in data) {
        reject(new Error(data.error));
      } else {
        resolve(data.result as Result);
      }
    };
    worker?.postMessage(request, [port2]);
  });

const startWorker = () =>
  new Promise<Worker>((resolve, reject) => {
    const started = new Worker(
      new URL('./databaseWorker.web.ts', import.meta.url),
      {type: 'module'},
    );
    started.onmessage = () => resolve(started);
    started.onerror = () => reject(new Error("The database didn't load."));
  });

const connect = async (): Promise<Connection> => {
  if (!isClaimed) {
    await claimForThisTab();
    isClaimed = true;
  }
  worker ??= await startWorker();
  return {
    query: (sql, params) => ask({sql, params}),
    transact: statements => ask({statements}),
    run: statements => ask({statements, isStep: true}),
  };
};

let early: Promise<Connection> | undefined;

/** Lets the worker load SQLite while the app's own script is still loading. */
export const openDatabaseEarly = () => {
  early = connect().then(db => db.query('SELECT 1').then(() => db));
  // The launch that takes this over reports its failure.
  early.catch(() => {});
};

export const openDatabase = () => {
  const opening = early ?? connect();
  early = undefined;
  return opening;
};
