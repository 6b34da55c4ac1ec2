import {useEffect} from 'react';
import {dismissKeyboard} from '../native/keyboard';
import type {Outcome} from '../store/api';
import DialogFrame from './DialogFrame';
import Overlay from './Overlay';
import Typography from './Typography';

interface ConfirmModalProps {
  title: string;
  message: string;
  actionLabel: string;
  /** Return the mutation's promise: the dialog stays if it fails. */
  onConfirm(): Promise<Outcome> | void;
  onClose(): void;
}

const ConfirmModal = ({message, onConfirm, ...frame}: ConfirmModalProps) => {
  useEffect(dismissKeyboard, []);

  const handleAction = async () => {
    if (!(await onConfirm())?.error) {
      frame.onClose();
    }
  };

  return (
    <Overlay>
      <DialogFrame {...frame} isDestructive onAction={handleAction}>
        <Typography tone="softInk">{message}</Typography>
      </DialogFrame>
    </Overlay>
  );
};

export default ConfirmModal;
