import {useState} from 'react';
import {View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import {useIsReadOnly} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import DatePicker, {IS_DATE_DIALOG} from '../../native/DatePicker';
import {dismissKeyboard} from '../../native/keyboard';
import {useSetCardDueDateMutation} from '../../store/boardsApi';
import type {Card} from '../../types/boards';
import {formatDueDate, isFlaggedOverdue} from '../../utils/dueDates';
import Button from '../Button';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';
import FormSection from './FormSection';

interface DueDateFieldProps {
  card: Card;
}

const DueDateField = ({card: {id, dueDate, columnName}}: DueDateFieldProps) => {
  const isReadOnly = useIsReadOnly();
  const {isDark} = usePalette();
  const today = useToday();
  const [setDueDate] = useSetCardDueDateMutation();
  const [isPicking, setIsPicking] = useState(false);
  const isOverdue = !!dueDate && isFlaggedOverdue(dueDate, today, columnName);
  const shown = dueDate
    ? formatDueDate(dueDate, today) + (isOverdue ? ' · Overdue' : '')
    : 'None';

  const handlePress = () => {
    dismissKeyboard();
    setIsPicking(!isPicking);
  };
  const handleChoose = (day: string | null) => {
    setIsPicking(false);
    setDueDate({id, day});
  };

  const value = (
    <View className="min-h-11 flex-row items-center gap-2 rounded-lg bg-ground px-3 py-2">
      <Icon
        name="calendar-blank-outline"
        size={20}
        tone={isOverdue ? 'danger' : 'softInk'}
      />
      <Typography tone={isOverdue ? 'danger' : 'ink'} className="shrink">
        {shown}
      </Typography>
    </View>
  );

  return (
    <FormSection label="Due date">
      {isReadOnly ? (
        value
      ) : (
        <View className="flex-row items-center">
          <Tappable
            aria-label={`Due date: ${shown}`}
            className="flex-1"
            onPress={handlePress}>
            {value}
          </Tappable>
          {!!dueDate && (
            <Button
              label="Clear"
              kind="plain"
              onPress={() => handleChoose(null)}
            />
          )}
          {/* A calendar opens on today, and reports no tap on the day that it shows. */}
          {!dueDate && isPicking && !IS_DATE_DIALOG && (
            <Button
              label="Today"
              kind="plain"
              onPress={() => handleChoose(today)}
            />
          )}
        </View>
      )}
      {isPicking && !isReadOnly && (
        <DatePicker
          value={dueDate}
          isDark={isDark}
          onChange={day => setDueDate({id, day})}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSection>
  );
};

export default DueDateField;
