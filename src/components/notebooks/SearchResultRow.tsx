import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import {dismissKeyboard} from '../../native/keyboard';
import type {SearchResult} from '../../types/notebooks';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Typography from '../Typography';
import MarkedText from './MarkedText';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
}

const SearchResultRow = ({result, query}: SearchResultRowProps) => {
  const {pageId, label, snippet, place} = result;
  const navigation = useNavigation();
  const {swatches} = usePalette().palette;

  const handlePress = () => {
    dismissKeyboard();
    navigation.navigate(
      'PageEditor',
      place ? {pageId, place, find: query} : {pageId},
    );
  };

  return (
    <ListRow
      title={<MarkedText text={label} match={result.labelMatch} />}
      onPress={handlePress}>
      {!!snippet && snippet !== label && (
        <Typography tone="softInk" numberOfLines={3}>
          <MarkedText text={snippet} match={result.snippetMatch} />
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
          className="flex-1">
          {result.notebookName}
        </Typography>
      </View>
    </ListRow>
  );
};

export default memo(SearchResultRow);
