// Updates a database, and kills itself just before a statement's nth turn.
import Sqlite from 'better-sqlite3';
import {connectionOver} from '../../src/database/Connection';
import {prepareDatabase} from '../../src/database/prepareDatabase';
import {executeOn} from '../testDatabase';

const [file, statement, count] = process.argv.slice(2);
const sqlite = new Sqlite(file);
let seen = 0;

prepareDatabase(
  connectionOver((sql, params) => {
    if (sql.includes(statement) && ++seen === Number(count)) {
      process.kill(process.pid, 'SIGKILL');
    }
    // With so small a cache, unfinished work reaches the disk, as a large library's does.
    sqlite.pragma('cache_size = 5');
    return executeOn(sqlite)(sql, params);
  }),
);
