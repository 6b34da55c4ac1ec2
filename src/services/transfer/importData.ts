/**
 * An import is all or nothing. It is too large to plan in memory, so it
 * keeps a transaction open over several steps. It holds the turn among
 * the writes throughout, and a failure, Cancel or a kill rolls every step back.
 */
import {giveSpaceBack} from '../../database/giveSpaceBack';
import type {Pace} from '../../utils/pace';
import type {ServiceContext} from '../ServiceContext';
import {checkChange} from '../write';
import {transactInSteps, withSmallCache} from './longWork';
import {Merge} from './Merge';
import type {ImportSummary} from './Merge';
import type {CheckedExport} from './readExport';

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
    summary: await withSmallCache(context.db, () =>
      new Merge(context, file, pace).run(),
    ),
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
      await withSmallCache(db, () =>
        transactInSteps(db, async write => {
          summary = await new Merge(context, file, pace, {
            write,
            damagedPageIds,
          }).run();
        }),
      );
      return summary;
    } finally {
      // The log has grown by all that was written, even if it was rolled back.
      await giveSpaceBack(db);
    }
  });
