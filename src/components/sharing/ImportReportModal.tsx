import {useState} from 'react';
import {View} from 'react-native';
import type {ImportReport} from '../../services/sharing/importFiles';
import {countOf} from '../../utils/countOf';
import Button from '../Button';
import SheetModal from '../SheetModal';
import Typography from '../Typography';

/** An export with many pictures would otherwise bury the other reasons. */
const NAMES_SHOWN = 8;

const PassedOverFiles = ({
  reason,
  names,
}: {
  reason: string;
  names: string[];
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const shown = isOpen ? names : names.slice(0, NAMES_SHOWN);
  return (
    <View className="gap-1">
      <Typography>{reason}</Typography>
      <Typography variant="caption" tone="softInk">
        {shown.join('\n')}
      </Typography>
      {shown.length < names.length && (
        <Button
          label={`Show all ${countOf(names.length, 'file')}`}
          kind="plain"
          className="-ml-5 self-start"
          onPress={() => setIsOpen(true)}
        />
      )}
    </View>
  );
};

interface ImportReportModalProps {
  report: ImportReport;
  onClose(): void;
}

/** What came in, and what was passed over and why. */
const ImportReportModal = ({report, onClose}: ImportReportModalProps) => {
  const {pages, pagesWithPictures, passedOver, stop} = report;
  const reasons = [...new Set(passedOver.map(file => file.reason))];
  return (
    <SheetModal
      title={
        pages > 0
          ? `Imported ${countOf(pages, 'page')}`
          : 'Nothing was imported'
      }
      onClose={onClose}>
      <View className="gap-4 px-5 py-2">
        {stop && (
          <Typography>
            {`${stop.reason} That left out ${countOf(stop.filesLeft, 'file')}.`}
          </Typography>
        )}
        {pagesWithPictures > 0 && (
          <Typography>
            {`Pictures were left out of ${countOf(pagesWithPictures, 'page')}.`}
          </Typography>
        )}
        {passedOver.length > 0 && (
          <Typography variant="label" role="heading">
            {`Passed over ${countOf(passedOver.length, 'file')}`}
          </Typography>
        )}
        {reasons.map(reason => (
          <PassedOverFiles
            key={reason}
            reason={reason}
            names={passedOver
              .filter(file => file.reason === reason)
              .map(file => file.name)}
          />
        ))}
      </View>
    </SheetModal>
  );
};

export default ImportReportModal;
