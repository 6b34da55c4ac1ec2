/**
 * An import is all or nothing. It is too large to plan in memory, so it is the one
 * write that keeps a transaction open over several steps. It holds the turn among
 * the writes throughout, and a failure, Cancel or a kill rolls every step back.
 */
import {inLongTransaction, runStatements} from '../../database/Connection';
import type {Connection} from '../../database/Connection';
import type {Statement} from '../../database/transaction';
import type {Pace} from '../../utils/pace';
import {reportError} from '../../utils/reportError';
import type {ServiceContext} from '../ServiceContext';
import {checkChange} from '../write';
import {Merge} from './Merge';
import type {ImportSummary, WriteStep} from './Merge';
import type {CheckedExport} from './readExport';

/** Statements gather until there are this many, or they carry this much text. */
const STEP_STATEMENTS = 200;
const STEP_LENGTH = 200_000;

const lengthOf = ({params = []}: Statement) =>
  params.reduce<number>((sum, value) => sum + String(value).length, 0);

const transactInSteps = (
  db: Connection,
  task: (write: WriteStep) => Promise<unknown>,
) =>
  inLongTransaction(db, async () => {
    let waiting: Statement[] = [];
    let length = 0;
    // On a full disk even a screen's read can make SQLite roll back, and later steps
    // would then commit one by one. Releasing the savepoint fails if that has happened.
    const flush = async () => {
      await runStatements(db, [
        {sql: 'RELEASE step'},
        ...waiting,
        {sql: 'SAVEPOINT step'},
      ]);
      waiting = [];
      length = 0;
    };
    await db.query('SAVEPOINT step');
    await task(async statements => {
      for (const statement of statements) {
        waiting.push(statement);
        length += lengthOf(statement);
      }
      if (waiting.length >= STEP_STATEMENTS || length >= STEP_LENGTH) {
        await flush();
      }
    });
    await flush();
  });

export interface ImportOffer {
  file: CheckedExport;
  /** What importing the file would do. */
  summary: ImportSummary;
}

/** Nothing is written. */
export const previewImport = (
  context: ServiceContext,
  file: CheckedExport,
  pace: Pace,
): Promise<ImportOffer> =>
  context.inTurn(async () => ({
    file,
    summary: await new Merge(context, file, pace).run(),
  }));

/** Open pages' drafts must be saved first, and read again afterwards. */
export const importData = (
  context: ServiceContext,
  {file, summary: {damagedPageIds}}: ImportOffer,
  pace: Pace,
) =>
  context.inTurn(async () => {
    await checkChange(context, {});
    const {db} = context;
    let summary!: ImportSummary;
    try {
      await transactInSteps(db, async write => {
        summary = await new Merge(context, file, pace, {
          write,
          damagedPageIds,
        }).run();
      });
      return summary;
    } finally {
      // The log has grown by all that was written, and would keep that room.
      await db
        .query('PRAGMA wal_checkpoint(TRUNCATE)')
        .catch(error => reportError('Emptying the log after an import', error));
    }
  });
