import type {TransferDialogs} from '../../hooks/useTransfer';
import DialogFrame from '../DialogFrame';
import Overlay from '../Overlay';
import ProgressModal from '../ProgressModal';
import Typography from '../Typography';

/** Whichever dialog an export or an import needs at the moment, if any. */
const TransferModal = ({progress, notice, onClose}: TransferDialogs) => {
  if (progress) {
    return <ProgressModal {...progress} />;
  }
  if (!notice) {
    return null;
  }
  const {title, paragraphs, action} = notice;
  return (
    <Overlay key={title}>
      <DialogFrame
        title={title}
        actionLabel={action?.label ?? 'OK'}
        hasCancel={!!action}
        onAction={action?.onPress ?? onClose}
        onClose={onClose}>
        {paragraphs.map(paragraph => (
          <Typography key={paragraph} tone="softInk">
            {paragraph}
          </Typography>
        ))}
      </DialogFrame>
    </Overlay>
  );
};

export default TransferModal;
