import {useState} from 'react';
import {isDamage} from '../database/pages/storedPieces';
import {withPickedFiles} from '../native/pickFiles';
import {
  changesAnything,
  describeImport,
} from '../services/transfer/describeTransfer';
import type {ImportOffer} from '../services/transfer/importData';
import {explainFailure} from '../services/write';
import {showToast} from '../store/toastsSlice';
import {checkImport, exportAll, runImport} from '../store/transfer';
import {Cancelled} from '../utils/pace';
import {useLongTask} from './useLongTask';
import type {TaskProgress} from './useLongTask';
import {useSingleFlight} from './useSingleFlight';
import {useStoreDispatch} from './useStore';

const EXPORT_FAILED_MESSAGE = "Couldn't export. Free some space and try again.";
const UNREADABLE_MESSAGE =
  "The file couldn't be read. Save it on this device, check that there is free space, and try again.";
const IMPORT_FAILED_MESSAGE =
  "It couldn't be saved. Free some space and try again.";
const DAMAGED_MESSAGE =
  'The data on this device is damaged. Export it, then reinstall the app and import both files.';

export interface TransferNotice {
  title: string;
  paragraphs: string[];
  /** Without one, the notice only informs. */
  action?: {label: string; onPress(): unknown};
}

/** TransferModal's props. */
export interface TransferDialogs {
  progress?: TaskProgress;
  notice?: TransferNotice;
  onClose(): void;
}

/** Export all data and Import data, with the dialogs that they show on the way. */
export const useTransfer = () => {
  const dispatch = useStoreDispatch();
  const {progress, run} = useLongTask();
  const [notice, setNotice] = useState<TransferNotice>();

  const startExport = useSingleFlight(async () => {
    try {
      const warnings = await dispatch(
        exportAll(task => run('Exporting', task)),
      );
      if (warnings.length > 0) {
        setNotice({title: 'About this export', paragraphs: warnings});
      }
    } catch (error) {
      if (!(error instanceof Cancelled)) {
        const message = explainFailure(
          'Exporting',
          error,
          EXPORT_FAILED_MESSAGE,
        );
        dispatch(showToast({message}));
      }
    }
  });

  const showFailure = (error: unknown, storageMessage: string) => {
    if (!(error instanceof Cancelled)) {
      const cause = explainFailure(
        'Importing',
        error,
        isDamage(error) ? DAMAGED_MESSAGE : storageMessage,
      );
      setNotice({
        title: "Couldn't import",
        paragraphs: [cause, 'Nothing was changed.'],
      });
    }
  };

  const ask = (offer: ImportOffer) => {
    const {summary} = offer;
    const onPress = () => {
      setNotice(undefined);
      return run('Importing', pace => dispatch(runImport(offer, pace))).catch(
        error => showFailure(error, IMPORT_FAILED_MESSAGE),
      );
    };
    const paragraphs = describeImport(summary);
    setNotice(
      changesAnything(summary)
        ? {
            title: 'Import this file?',
            paragraphs,
            action: {label: 'Import', onPress},
          }
        : {title: 'Nothing to import', paragraphs},
    );
  };

  const startImport = useSingleFlight(async () => {
    await withPickedFiles({extensions: ['.json']}, async ([picked]) =>
      ask(
        await run('Checking the file', pace =>
          dispatch(checkImport(picked, pace)),
        ),
      ),
    ).catch(error => showFailure(error, UNREADABLE_MESSAGE));
  });

  const dialogs: TransferDialogs = {
    progress,
    notice,
    onClose: () => setNotice(undefined),
  };
  return {startExport, startImport, dialogs};
};
