import type Sqlite from 'better-sqlite3';
import type {ServiceContext} from '../src/services/ServiceContext';

// For the benchmarks, which are type-checked.
export const openTestDatabase: (file?: string) => Promise<{
  sqlite: Sqlite.Database;
  clock: {time: number};
  context: ServiceContext;
}>;
