import {useState} from 'react';
import {useLongTask} from '../../hooks/useLongTask';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {withPickedFiles} from '../../native/pickFiles';
import type {ImportReport} from '../../services/sharing/importFiles';
import {NOTE_EXTENSIONS} from '../../services/sharing/noteFiles';
import {SHARE_FAILED_MESSAGE} from '../../services/sharing/shareFiles';
import {explainFailure} from '../../services/write';
import {importNoteFiles, shareWholeNotebook} from '../../store/sharing';
import {showToast} from '../../store/toastsSlice';
import {countOf} from '../../utils/countOf';
import {Cancelled} from '../../utils/pace';
import type {MenuAction} from '../MenuModal';
import ProgressModal from '../ProgressModal';
import ImportReportModal from './ImportReportModal';

const IMPORT_FAILED_MESSAGE = "Couldn't read those files.";
const UNREAD_PAGES_NAMED = 3;

const describeUnread = (labels: string[]) => {
  const named = labels.slice(0, UNREAD_PAGES_NAMED).map(label => `“${label}”`);
  const more = labels.length > named.length ? ' and others' : '';
  return `Left out ${countOf(labels.length, 'page')} that couldn't be read: ${named.join(', ')}${more}.`;
};

/**
 * Import files and Share notebook: the rows for a notebook's menu, and the
 * dialogs that they open, which must stay mounted after the menu has closed.
 */
export const useNotebookFiles = (notebookId: string) => {
  const dispatch = useStoreDispatch();
  const isReadOnly = useIsReadOnly();
  const {progress, run} = useLongTask();
  const [report, setReport] = useState<ImportReport>();
  const say = (message: string) => dispatch(showToast({message}));

  const importFiles = async () => {
    try {
      const done = await withPickedFiles(
        {isMultiple: true, extensions: NOTE_EXTENSIONS},
        files =>
          run('Importing files', pace =>
            dispatch(importNoteFiles({notebookId, files, pace})),
          ),
      );
      if (done?.stop || done?.pagesWithPictures || done?.passedOver.length) {
        setReport(done);
      } else if (done) {
        say(`Imported ${countOf(done.pages, 'page')}.`);
      }
    } catch (error) {
      say(explainFailure('Importing files', error, IMPORT_FAILED_MESSAGE));
    }
  };

  const share = async () => {
    try {
      const unread = await run('Sharing notebook', pace =>
        dispatch(shareWholeNotebook(notebookId, pace)),
      );
      if (unread.length > 0) {
        say(describeUnread(unread));
      }
    } catch (error) {
      if (!(error instanceof Cancelled)) {
        say(explainFailure('Sharing a notebook', error, SHARE_FAILED_MESSAGE));
      }
    }
  };

  const actions: (MenuAction | false)[] = [
    !isReadOnly && {
      label: 'Import files',
      icon: 'file-import-outline',
      onPress: importFiles,
    },
    {label: 'Share notebook', icon: 'share-variant-outline', onPress: share},
  ];
  const dialogs = (
    <>
      {progress && <ProgressModal {...progress} />}
      {report && (
        <ImportReportModal
          report={report}
          onClose={() => setReport(undefined)}
        />
      )}
    </>
  );
  return {actions, dialogs};
};
