import {formatWhen} from '../utils/formatWhen';
import {useToday} from './useToday';

/** `formatWhen`, for a caller that is redrawn when its "Today" becomes yesterday. */
export const useFormatWhen = () => {
  useToday();
  return formatWhen;
};
