import {useTimerSettingsQuery} from '../../store/focusApi';
import Overlay from '../Overlay';
import TimerSettingsForm from './TimerSettingsForm';

interface TimerSettingsModalProps {
  onClose(): void;
}

// The text lives inside the overlay, so a field is never a render behind it.
const TimerSettingsModal = ({onClose}: TimerSettingsModalProps) => {
  const {data: settings} = useTimerSettingsQuery();
  return settings ? (
    <Overlay>
      <TimerSettingsForm settings={settings} onClose={onClose} />
    </Overlay>
  ) : null;
};

export default TimerSettingsModal;
