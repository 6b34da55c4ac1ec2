import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import type {Checklist} from '../../types/checklists';
import {percentOf} from '../../utils/progress';
import ListRow from '../ListRow';
import OptionsButton from '../OptionsButton';
import Typography from '../Typography';

interface ChecklistRowProps {
  checklist: Checklist;
  /** Absent in read-only mode. */
  onOptions?(id: string): void;
}

const ChecklistRow = ({checklist, onOptions}: ChecklistRowProps) => {
  const {id, name, done, total} = checklist;
  const navigation = useNavigation();
  const handleOptions = onOptions && (() => onOptions(id));
  return (
    <ListRow
      title={name}
      aria-label={`${name}, ${done} of ${total} done`}
      icon="format-list-checks"
      trailing={
        handleOptions && (
          <OptionsButton subject={name} onPress={handleOptions} />
        )
      }
      onPress={() => navigation.navigate('Checklist', {checklistId: id})}
      onLongPress={handleOptions}>
      <View className="flex-row items-center gap-3">
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-line">
          <View
            className="h-full bg-accent"
            style={{width: `${percentOf(checklist)}%`}}
          />
        </View>
        <Typography variant="caption" tone="softInk">
          {`${done}/${total}`}
        </Typography>
      </View>
    </ListRow>
  );
};

export default memo(ChecklistRow);
