import moment from 'moment';
import {View} from 'react-native';
import {useFocusWeekQuery} from '../../store/focusApi';
import {SHADOWS} from '../../theme/shadows';
import {countOf} from '../../utils/countOf';
import ReadState from '../ReadState';
import Typography from '../Typography';

const TALLEST_BAR = 96;
const SHORTEST_BAR = 4;

interface WeekBarsProps {
  today: string;
}

const WeekBars = ({today}: WeekBarsProps) => {
  const query = useFocusWeekQuery(today);
  const minutes = query.data?.map(day => day.focusMinutes) ?? [];
  const total = minutes.reduce((sum, each) => sum + each, 0);
  const most = Math.max(1, ...minutes);
  return (
    <ReadState query={query}>
      {week => (
        <View className="rounded-xl bg-surface p-4" style={SHADOWS.resting}>
          <Typography role="heading" variant="name">
            Last 7 days
          </Typography>
          <Typography variant="caption" tone="softInk">
            {`${countOf(total, 'minute')} of focus`}
          </Typography>
          <View className="mt-4 flex-row items-end">
            {week.map(({day, focusMinutes}) => (
              <View
                key={day}
                accessible
                role="img"
                aria-label={`${moment(day).format('dddd')}, ${countOf(focusMinutes, 'minute')}`}
                className="flex-1 items-center gap-1">
                <Typography variant="tab" tone="softInk">
                  {focusMinutes}
                </Typography>
                <View
                  className={`w-6 rounded ${focusMinutes > 0 ? 'bg-accent' : 'bg-line'}`}
                  style={{
                    height: Math.max(
                      SHORTEST_BAR,
                      (focusMinutes / most) * TALLEST_BAR,
                    ),
                  }}
                />
                <Typography
                  variant="tab"
                  tone={day === today ? 'ink' : 'softInk'}>
                  {moment(day).format('ddd')}
                </Typography>
              </View>
            ))}
          </View>
        </View>
      )}
    </ReadState>
  );
};

export default WeekBars;
