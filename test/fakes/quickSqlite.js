import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {DocumentDirectoryPath} from './documents';

// Follows cpp/sqliteBridge.cpp and cpp/JSIHelper.cpp of quick-sqlite 8.2.7.

const bindable = params =>
  params.flatMap(value => {
    if (typeof value === 'object' && value !== null) {
      return [];
    }
    const isWhole = typeof value === 'boolean' || Number.isInteger(value);
    return [isWhole ? BigInt(value) : (value ?? null)];
  });

let current;
let path;

// The file is reopened on demand, so that each test can start without one.
const sqliteHandle = () => {
  if (!current) {
    current = new Sqlite(path);
    current.pragma('foreign_keys = OFF');
  }
  return current;
};

export const closeSqlite = () => {
  current?.close();
  current = undefined;
};

const execute = (sql, params = []) => {
  try {
    const sqlite = sqliteHandle();
    const statement = sqlite.prepare(sql);
    const values = bindable(params);
    const rows = statement.reader ? statement.all(values) : [];
    if (!statement.reader) {
      statement.run(values);
    }
    return {
      // As sqlite3_changes: a read reports the count of the last write.
      rowsAffected: sqlite.prepare('SELECT changes()').pluck().get(),
      rows: {_array: rows, length: rows.length, item: index => rows[index]},
    };
  } catch (error) {
    throw new Error(
      `[react-native-quick-sqlite] SQL execution error: ${error.message}`,
    );
  }
};

export const open = ({name, location = ''}) => {
  mkdirSync(join(DocumentDirectoryPath, location), {recursive: true});
  path = join(DocumentDirectoryPath, location, name);
  return {execute};
};
