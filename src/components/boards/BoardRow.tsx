import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {BoardSummary} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import {formatWhen} from '../../utils/formatWhen';
import ListRow from '../ListRow';
import OptionsButton from '../OptionsButton';

interface BoardRowProps {
  board: BoardSummary;
  /** Absent in read-only mode. */
  onOptions?(board: BoardSummary): void;
}

const BoardRow = ({board, onOptions}: BoardRowProps) => {
  const {id, name, cardCount, updatedAt} = board;
  const navigation = useNavigation();
  const handleOptions = onOptions && (() => onOptions(board));
  return (
    <ListRow
      title={name}
      facts={[countOf(cardCount, 'card'), formatWhen(updatedAt)]}
      icon="view-column-outline"
      trailing={
        handleOptions && (
          <OptionsButton subject={name} onPress={handleOptions} />
        )
      }
      onPress={() => navigation.navigate('Board', {boardId: id})}
      onLongPress={handleOptions}
    />
  );
};

// The list is read again after each change inside a board.
export default memo(BoardRow);
