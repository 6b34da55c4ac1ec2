import {useState} from 'react';
import {useTransfer} from '../../hooks/useTransfer';
import TransferModal from './TransferModal';

/** For a launch that found no database, though the app has run here before. */
const MissingDataModal = () => {
  const {startImport, dialogs} = useTransfer();
  const [isOpen, setIsOpen] = useState(true);

  if (!isOpen) {
    return <TransferModal {...dialogs} />;
  }

  const handleImport = () => {
    setIsOpen(false);
    return startImport();
  };

  return (
    <TransferModal
      notice={{
        title: "Your data wasn't found",
        paragraphs: [
          'The app has been used on this device before, but its data is missing, so it has started empty.',
          'If you have an export, you can import it now, or later from Settings.',
        ],
        action: {label: 'Import data', onPress: handleImport},
      }}
      onClose={() => setIsOpen(false)}
    />
  );
};

export default MissingDataModal;
