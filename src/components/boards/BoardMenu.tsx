import {
  useDeleteBoardMutation,
  useRenameBoardMutation,
} from '../../store/boardsApi';
import {boardNameSchema} from '../../types/boards';
import type {BoardSummary} from '../../types/boards';
import {describeHolding} from '../../utils/countOf';
import RecordMenu from '../RecordMenu';
import type {MenuSteps} from '../RecordMenu';

interface BoardMenuProps extends MenuSteps {
  board: BoardSummary;
}

const BoardMenu = ({board, ...steps}: BoardMenuProps) => {
  const [rename] = useRenameBoardMutation();
  const [remove] = useDeleteBoardMutation();
  return (
    <RecordMenu
      {...steps}
      noun="board"
      name={board.name}
      schema={boardNameSchema}
      warning={describeHolding(board.cardCount, 'card')}
      onRename={name => rename({id: board.id, name})}
      onDelete={() => remove(board.id)}
    />
  );
};

export default BoardMenu;
