import {memo} from 'react';
import {View} from 'react-native';
import type {Checklist} from '../../types/checklists';
import {percentOf} from '../../utils/progress';
import RecordRow from '../RecordRow';
import type {RowProps} from '../RecordRow';
import Typography from '../Typography';

const ChecklistRow = (props: RowProps<Checklist>) => {
  const {name, done, total} = props.item;
  return (
    <RecordRow
      {...props}
      aria-label={`${name}, ${done} of ${total} done`}
      icon="format-list-checks">
      <View className="flex-row items-center gap-3">
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-line">
          <View
            className="h-full bg-accent"
            style={{width: `${percentOf({done, total})}%`}}
          />
        </View>
        <Typography variant="caption" tone="softInk">
          {`${done}/${total}`}
        </Typography>
      </View>
    </RecordRow>
  );
};

export default memo(ChecklistRow);
