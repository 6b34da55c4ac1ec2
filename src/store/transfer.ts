import {writeThemeFlag} from '../native/flags';
import {shareFile} from '../native/share';
import {recordExport} from '../services/settings/AppStateService';
import {
  describeExport,
  describeImported,
} from '../services/transfer/describeTransfer';
import {importData, previewImport} from '../services/transfer/importData';
import type {ImportOffer} from '../services/transfer/importData';
import {readExport} from '../services/transfer/readExport';
import {nameExport, writeExport} from '../services/transfer/writeExport';
import type {ExportGaps} from '../services/transfer/writeExport';
import type {PickedFile} from '../types/files';
import {stageOf} from '../utils/pace';
import type {Pace} from '../utils/pace';
import {reportError} from '../utils/reportError';
import {readAllAgain} from './api';
import type {Thunk} from './createStore';
import {settingsApi} from './settingsApi';
import {themeChosen} from './themeSlice';
import {showToast} from './toastsSlice';

/** Runs a task under a progress dialog. */
type ShowingProgress = <Result>(
  task: (pace: Pace) => Promise<Result>,
) => Promise<Result>;

/** Writes the export and offers it. Resolves to what the user must be warned of. */
export const exportAll =
  (showingProgress: ShowingProgress): Thunk<Promise<string[]>> =>
  async (dispatch, _, context) => {
    let gaps: ExportGaps = {pages: [], kinds: []};
    const shared = await shareFile(
      {name: nameExport(context), type: 'application/json'},
      async write => {
        gaps = await showingProgress(pace =>
          writeExport(context, context.drafts, write, pace),
        );
      },
    );
    if (shared.wasTaken) {
      // An export is the way out when nothing can be written, so it stands anyway.
      await recordExport(context).catch(error =>
        reportError('Noting the time of an export', error),
      );
      dispatch(settingsApi.util.invalidateTags(['LastExport']));
    }
    return describeExport(gaps, shared);
  };

/** Checks the whole file and says what importing it would do. Nothing is written. */
export const checkImport =
  (picked: PickedFile, pace: Pace): Thunk<Promise<ImportOffer>> =>
  async (_dispatch, _, context) => {
    const file = await readExport(picked, stageOf(pace, 0, 0.9));
    await context.drafts.flushAll();
    return previewImport(context, file, stageOf(pace, 0.9, 1));
  };

export const runImport =
  (offer: ImportOffer, pace: Pace): Thunk<Promise<void>> =>
  async (dispatch, _, context) => {
    try {
      const summary = await context.drafts.replacingPages(() =>
        importData(context, offer, pace),
      );
      const {theme} = summary.settings;
      if (theme) {
        dispatch(themeChosen(theme));
        writeThemeFlag(theme);
      }
      // The chime's setting may have changed under a running timer.
      context.timerWatch.refresh();
      dispatch(showToast({message: describeImported(summary)}));
    } finally {
      // After a failure too, since a screen may have read rows that were rolled back.
      dispatch(readAllAgain());
    }
  };
