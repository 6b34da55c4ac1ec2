import {addDays, dayOf, startOfDay} from '../../utils/localDays';
import {useClockReading} from './useClockReading';

const untilMidnight = (now: number) =>
  Date.parse(startOfDay(addDays(dayOf(now), 1))) - now;

export const useToday = () => dayOf(useClockReading(untilMidnight));
