import {Text} from 'react-native';
import {useClockReading} from '../../hooks/focus/useClockReading';
import {remainingMs} from '../../services/focus/timerRules';
import type {Timer, TimerSettings} from '../../types/focus';
import {countOf} from '../../utils/countOf';

interface CountdownProps {
  timer: Timer;
  settings: TimerSettings;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The only thing that is redrawn as the seconds pass. */
const Countdown = ({timer, settings}: CountdownProps) => {
  const now = useClockReading(time => {
    const left = remainingMs(timer, settings, time);
    return timer.status === 'running' && left > 0 ? left % 1000 || 1000 : null;
  });
  const total = Math.ceil(remainingMs(timer, settings, now) / 1000);
  const minutes = Math.floor(total / 60);
  const seconds = total % 60;
  return (
    <Text
      role="timer"
      aria-label={`${countOf(minutes, 'minute')} ${countOf(seconds, 'second')} left`}
      maxFontSizeMultiplier={1.2}
      className={`text-center font-semibold text-[80px] leading-[100px] ${timer.status === 'paused' ? 'text-soft-ink' : 'text-ink'}`}>
      {`${twoDigits(minutes)}:${twoDigits(seconds)}`}
    </Text>
  );
};

export default Countdown;
