import {View} from 'react-native';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useIsReadOnly} from '../../hooks/useStore';
import {placeInCycle} from '../../services/focus/timerRules';
import {useCommandTimerMutation} from '../../store/focusApi';
import {SHADOWS} from '../../theme/shadows';
import {PHASE_LABELS} from '../../types/focus';
import type {Timer, TimerSettings} from '../../types/focus';
import Button from '../Button';
import Typography from '../Typography';
import Countdown from './Countdown';

const STATUS_LABELS = {
  idle: 'Up next',
  running: 'In progress',
  paused: 'Paused',
};

interface TimerPanelProps {
  timer: Timer;
  settings: TimerSettings;
  onStarted(): void;
}

const TimerPanel = ({timer, settings, onStarted}: TimerPanelProps) => {
  const isReadOnly = useIsReadOnly();
  const [command] = useCommandTimerMutation();
  const isRunning = timer.status === 'running';
  const place = `${placeInCycle(timer, settings)} of ${settings.longBreakEvery}`;

  const handleToggle = useSingleFlight(async () => {
    if (isRunning) {
      await command('pause');
    } else if (!(await command('start')).error) {
      onStarted();
    }
  });
  const handleSkip = useSingleFlight(() => command('skip'));

  return (
    <View className="rounded-xl bg-surface p-5" style={SHADOWS.resting}>
      <Typography
        role="heading"
        variant="heading"
        tone="accent"
        className="mx-8 mt-2 text-center">
        {PHASE_LABELS[timer.phase]}
      </Typography>
      <Typography variant="caption" tone="softInk" className="text-center">
        {timer.phase === 'focus' ? place : `${place} done`}
      </Typography>
      <Countdown timer={timer} settings={settings} />
      <Typography variant="caption" tone="softInk" className="text-center">
        {STATUS_LABELS[timer.status]}
      </Typography>
      <Button
        label={isRunning ? 'Pause' : 'Start'}
        disabled={isReadOnly}
        className="mt-6 py-3.5"
        onPress={handleToggle}
      />
      <View className="mt-3 flex-row gap-3">
        <Button
          label="Reset"
          kind="quiet"
          disabled={isReadOnly || timer.status === 'idle'}
          className="flex-1"
          onPress={() => command('reset')}
        />
        <Button
          label="Skip"
          kind="quiet"
          disabled={isReadOnly}
          className="flex-1"
          onPress={handleSkip}
        />
      </View>
    </View>
  );
};

export default TimerPanel;
