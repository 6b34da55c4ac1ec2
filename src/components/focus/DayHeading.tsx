import moment from 'moment';
import {View} from 'react-native';
import type {FocusDay} from '../../types/focus';
import {countOf} from '../../utils/countOf';
import {addDays} from '../../utils/localDays';
import Typography from '../Typography';

interface DayHeadingProps {
  day: FocusDay;
  today: string;
}

const nameOf = (day: string, today: string) => {
  const date = moment(day);
  const dated = date.isSame(today, 'year') ? 'ddd, MMM D' : 'ddd, ll';
  return (
    {[today]: 'Today', [addDays(today, -1)]: 'Yesterday'}[day] ??
    date.format(dated)
  );
};

const DayHeading = ({day, today}: DayHeadingProps) => (
  <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pb-2 pt-4">
    <Typography role="heading" variant="name">
      {nameOf(day.day, today)}
    </Typography>
    <Typography variant="caption" tone="softInk">
      {`${countOf(day.focusCount, 'focus session')} · ${day.focusMinutes} min`}
    </Typography>
  </View>
);

export default DayHeading;
