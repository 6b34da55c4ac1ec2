import {memo} from 'react';
import {View} from 'react-native';
import {useLocalClock} from '../../hooks/useToday';
import {PHASE_LABELS} from '../../types/focus';
import type {CompletedSession} from '../../types/focus';
import {dayOf, localTime, timeFormat} from '../../utils/localDays';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Typography from '../Typography';

interface SessionRowProps {
  session: CompletedSession;
  onDelete?(session: CompletedSession): void;
}

const SessionRow = ({session, onDelete}: SessionRowProps) => {
  useLocalClock();
  const isFocus = session.phase === 'focus';
  const label = PHASE_LABELS[session.phase];
  // It is listed under the day that it ended, which a pause may put much later.
  const isWithinDay = dayOf(session.startedAt) === dayOf(session.endedAt);
  const start = localTime(session.startedAt).format(
    isWithinDay ? timeFormat() : `MMM D, ${timeFormat()}`,
  );
  return (
    <View className="mb-2 flex-row items-center gap-3 rounded-xl bg-surface py-2 pl-4 pr-1">
      <Icon
        name={isFocus ? 'timer-outline' : 'coffee-outline'}
        tone={isFocus ? 'accent' : 'softInk'}
      />
      <View accessible className="flex-1">
        <Typography variant={isFocus ? 'label' : 'body'}>
          {`${label} · ${session.plannedMinutes} min`}
        </Typography>
        <Typography variant="caption" tone="softInk">
          {`${start} – ${localTime(session.endedAt).format(timeFormat())}`}
        </Typography>
      </View>
      {onDelete && (
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${label.toLowerCase()} session from ${start}`}
          onPress={() => onDelete(session)}
        />
      )}
    </View>
  );
};

export default memo(SessionRow);
