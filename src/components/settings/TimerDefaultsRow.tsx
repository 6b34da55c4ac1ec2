import {useState} from 'react';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useGetTimerSettingsQuery} from '../../store/focusApi';
import TimerSettingsModal from '../focus/TimerSettingsModal';
import GroupedRow from './GroupedRow';

const TimerDefaultsRow = () => {
  const isReadOnly = useIsReadOnly();
  const {data: settings} = useGetTimerSettingsQuery();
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
        isDisabled={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimerSettingsModal onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default TimerDefaultsRow;
