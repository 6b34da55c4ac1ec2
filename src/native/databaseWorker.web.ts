import loadSqlite from '@sqlite.org/sqlite-wasm';
import {connectionOver} from '../database/Connection';
import type {Connection} from '../database/Connection';
import type {SqlRow, Statement} from '../database/transaction';
import {messageOf} from '../utils/messageOf';

export type SqlRequest =
  Statement | {statements: readonly Statement[]; isStep?: boolean};
export type SqlReply = {result: unknown} | {error: string};

const POOL = 'content';
const RELEASE_WAIT_MS = 100;
const RELEASE_TRIES = 30;

/**
 * The pool removes its folder when it can't take its files, and the worker of
 * a page that was just reloaded may still hold them. So try them first.
 */
const awaitPoolFiles = async (folder: FileSystemDirectoryHandle) => {
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      await awaitPoolFiles(entry);
      continue;
    }
    for (let tries = 1; ; tries += 1) {
      try {
        (
          await (entry as FileSystemFileHandle).createSyncAccessHandle()
        ).close();
        break;
      } catch (error) {
        if (tries === RELEASE_TRIES) {
          throw error;
        }
        await new Promise(resolve => setTimeout(resolve, RELEASE_WAIT_MS));
      }
    }
  }
};

const connect = async () => {
  const root = await navigator.storage.getDirectory();
  const [sqlite] = await Promise.all([
    loadSqlite(),
    root.getDirectoryHandle(POOL, {create: true}).then(awaitPoolFiles),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({directory: POOL});
  const db = new pool.OpfsSAHPoolDb('/content.sqlite');
  // With no shared memory, this is the only way to a write-ahead log.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return connectionOver((sql, params) => ({
    rows: db.selectObjects(
      sql,
      params?.length ? params : undefined,
    ) as SqlRow[],
    changes: db.changes(),
  }));
};

let connecting: Promise<Connection> | undefined;

onmessage = async ({data, ports: [port]}: MessageEvent<SqlRequest>) => {
  const reply = (message: SqlReply) => port.postMessage(message);
  try {
    connecting ??= connect().catch(error => {
      connecting = undefined;
      throw error;
    });
    const connection = await connecting;
    reply({
      result: await ('statements' in data
        ? connection[data.isStep ? 'run' : 'transact'](data.statements)
        : connection.query(data.sql, data.params)),
    });
  } catch (error) {
    reply({error: messageOf(error)});
  }
};

postMessage('loaded');
