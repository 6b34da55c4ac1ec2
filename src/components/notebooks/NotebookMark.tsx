import {View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import type {ColorName} from '../../types/colors';
import Icon from '../Icon';

interface NotebookMarkProps {
  color: ColorName;
}

/** The icon of a notebook's row, small enough for a header. */
const NotebookMark = ({color}: NotebookMarkProps) => {
  const {tint, ink} = usePalette().palette.swatches[color];
  return (
    <View
      testID="notebook-mark"
      className="mr-1 h-7 w-7 items-center justify-center rounded-full"
      style={{backgroundColor: tint}}>
      <Icon name="notebook-outline" size={16} color={ink} />
    </View>
  );
};

export default NotebookMark;
