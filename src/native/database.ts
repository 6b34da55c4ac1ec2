import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from 'react-native-quick-sqlite';
import type {QuickSQLiteConnection} from 'react-native-quick-sqlite';
import {connectionOver} from '../database/Connection';
import type {Connection} from '../database/Connection';

const FOLDER = 'database';

let sqlite: QuickSQLiteConnection | undefined;

export const openDatabase = async (): Promise<Connection> => {
  // quick-sqlite's `location` is relative to the same documents folder.
  // Android's backup is switched off in the manifest instead.
  await mkdir(`${DocumentDirectoryPath}/${FOLDER}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  // Opening it again would leak the first handle.
  const opened = (sqlite ??= open({name: 'content.sqlite', location: FOLDER}));
  // Android 12 and older give SQLite no folder for temporary files, and it needs
  // one to replace a page of a few thousand words.
  opened.execute('PRAGMA temp_store = MEMORY');
  // On iOS a plain fsync stops at the drive's cache, which a power cut empties.
  opened.execute('PRAGMA fullfsync = ON');

  // Only the synchronous call: a write must end before the app is suspended,
  // and executeBatch reports success when its COMMIT fails.
  return connectionOver((sql, params) => {
    const {rows, rowsAffected} = opened.execute(sql, params);
    return {rows: rows?._array ?? [], changes: rowsAffected};
  });
};
