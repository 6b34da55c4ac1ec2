import {useIsReadOnly} from '../../hooks/useStore';
import {useFormatWhen} from '../../hooks/useToday';
import {useTransfer} from '../../hooks/useTransfer';
import {useLastExportTimeQuery} from '../../store/settingsApi';
import GroupedRow from './GroupedRow';
import TransferModal from './TransferModal';

const EXPORT_DETAIL =
  'One JSON file, without earlier versions of pages, the running timer or your subscription';

/** Export all data and Import data. */
const DataRows = () => {
  const {startExport, startImport, dialogs} = useTransfer();
  const {data: lastTime, isSuccess} = useLastExportTimeQuery();
  const isReadOnly = useIsReadOnly();
  const formatWhen = useFormatWhen();
  const last = lastTime
    ? `Last export: ${formatWhen(lastTime)}`
    : 'No export yet';
  return (
    <>
      <GroupedRow
        icon="export-variant"
        title="Export all data"
        detail={isSuccess ? `${last}\n${EXPORT_DETAIL}` : EXPORT_DETAIL}
        onPress={startExport}
      />
      <GroupedRow
        icon="import"
        title="Import data"
        detail={
          isReadOnly
            ? 'Off in read-only mode'
            : 'Adds what an export file holds'
        }
        onPress={isReadOnly ? undefined : startImport}
      />
      <TransferModal {...dialogs} />
    </>
  );
};

export default DataRows;
