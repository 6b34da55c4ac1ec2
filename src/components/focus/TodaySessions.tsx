import {View} from 'react-native';
import {useToday} from '../../hooks/useToday';
import {useFocusDayQuery} from '../../store/focusApi';
import ReadState from '../ReadState';
import Typography from '../Typography';
import DayHeading from './DayHeading';
import SessionRow from './SessionRow';

const TodaySessions = () => {
  const today = useToday();
  const query = useFocusDayQuery(today);
  return (
    <ReadState query={query}>
      {day => (
        <View>
          <DayHeading day={day} today={today} />
          {day.sessions
            .filter(session => session.phase === 'focus')
            .map(session => (
              <SessionRow key={session.id} session={session} />
            ))}
          {day.focusCount === 0 && (
            <Typography tone="softInk" className="px-1">
              Each focus session that you finish is listed here.
            </Typography>
          )}
        </View>
      )}
    </ReadState>
  );
};

export default TodaySessions;
