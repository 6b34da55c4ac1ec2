import {getTimeZone, uses24HourClock} from 'react-native-localize';
import type {LocalClock} from '../utils/localDays';

/** The phone's time zone and its 12- or 24-hour setting, as they are now. */
export const readPhoneClock = (): LocalClock => ({
  timeZone: getTimeZone(),
  is24Hour: uses24HourClock(),
});
