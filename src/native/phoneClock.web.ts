import type {LocalClock} from '../utils/localDays';

// react-native-localize's browser build keeps the first zone that it reads.
export const readPhoneClock = (): LocalClock => {
  const {timeZone, hour12} = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {timeZone, is24Hour: !hour12};
};
