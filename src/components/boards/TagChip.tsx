import {View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import type {Tag} from '../../types/boards';
import Typography from '../Typography';

interface TagChipProps {
  tag: Tag;
}

const TagChip = ({tag}: TagChipProps) => {
  const {ink, tint} = usePalette().palette.swatches[tag.color];
  return (
    <View
      className="max-w-full shrink rounded-md px-2 py-0.5"
      style={{backgroundColor: tint}}>
      <Typography variant="caption" numberOfLines={1} style={{color: ink}}>
        {tag.name}
      </Typography>
    </View>
  );
};

export default TagChip;
