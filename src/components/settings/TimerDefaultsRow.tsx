import {useState} from 'react';
import {useIsReadOnly} from '../../hooks/useStore';
import {useTimerSettingsQuery} from '../../store/focusApi';
import TimerSettingsModal from '../focus/TimerSettingsModal';
import GroupedRow from './GroupedRow';

const TimerDefaultsRow = () => {
  const isReadOnly = useIsReadOnly();
  const {data: settings} = useTimerSettingsQuery();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <GroupedRow
        icon="timer-outline"
        title="Timer defaults"
        detail={
          settings &&
          `Focus ${settings.focusMin} min · Breaks ${settings.shortBreakMin} and ${settings.longBreakMin} min`
        }
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && <TimerSettingsModal onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default TimerDefaultsRow;
