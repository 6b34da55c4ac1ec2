import {memo} from 'react';
import {View} from 'react-native';
import {useOpenPage} from '../../hooks/editor/useOpenPage';
import {usePalette} from '../../hooks/usePalette';
import {useFormatWhen} from '../../hooks/useToday';
import {dismissKeyboard} from '../../native/keyboard';
import type {FoundPage} from '../../types/notebooks';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Typography from '../Typography';
import MarkedText from './MarkedText';

interface SearchResultRowProps {
  result: FoundPage;
}

const SearchResultRow = ({result}: SearchResultRowProps) => {
  const {pageId, label, snippet, match} = result;
  const openPage = useOpenPage();
  const formatWhen = useFormatWhen();
  const {swatches} = usePalette().palette;

  const handlePress = () => {
    dismissKeyboard();
    openPage({pageId, ...match});
  };

  return (
    <ListRow
      title={<MarkedText text={label} marks={result.labelMarks} />}
      onPress={handlePress}>
      {!!snippet && (
        <Typography tone="softInk" numberOfLines={3}>
          <MarkedText text={snippet} marks={result.snippetMarks} />
        </Typography>
      )}
      <View className="mt-0.5 flex-row items-center gap-1.5">
        <Icon
          name="notebook-outline"
          size={16}
          color={swatches[result.notebookColor].ink}
        />
        <Typography
          variant="caption"
          tone="softInk"
          numberOfLines={1}
          className="shrink">
          {result.notebookName}
        </Typography>
        <Typography
          variant="caption"
          tone="softInk"
          className="shrink-0">{`· ${formatWhen(result.updatedAt)}`}</Typography>
      </View>
    </ListRow>
  );
};

export default memo(SearchResultRow);
