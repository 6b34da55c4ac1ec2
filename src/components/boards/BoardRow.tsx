import {memo} from 'react';
import {useFormatWhen} from '../../hooks/useToday';
import type {BoardSummary} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import RecordRow from '../RecordRow';
import type {RowProps} from '../RecordRow';

const BoardRow = (props: RowProps<BoardSummary>) => {
  const formatWhen = useFormatWhen();
  const {cardCount, updatedAt} = props.item;
  return (
    <RecordRow
      {...props}
      icon="view-column-outline"
      facts={[countOf(cardCount, 'card'), formatWhen(updatedAt)]}
    />
  );
};

// The list is read again after each change inside a board.
export default memo(BoardRow);
