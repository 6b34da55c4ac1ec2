import {
  useDeleteBoardMutation,
  useRenameBoardMutation,
} from '../../store/boardsApi';
import {boardNameSchema} from '../../types/boards';
import type {BoardSummary} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import ConfirmModal from '../ConfirmModal';
import MenuModal from '../MenuModal';
import NameModal from '../NameModal';

export interface BoardDialog {
  board: BoardSummary;
  step: 'menu' | 'rename' | 'delete';
}

interface BoardMenuProps {
  dialog: BoardDialog;
  onChange(dialog: BoardDialog | undefined): void;
}

const BoardMenu = ({dialog: {board, step}, onChange}: BoardMenuProps) => {
  const [rename] = useRenameBoardMutation();
  const [remove] = useDeleteBoardMutation();
  const handleClose = () => onChange(undefined);

  switch (step) {
    case 'rename':
      return (
        <NameModal
          title="Rename board"
          actionLabel="Rename"
          schema={boardNameSchema}
          initialName={board.name}
          onSubmit={name => rename([board.id, name])}
          onClose={handleClose}
        />
      );
    case 'delete':
      return (
        <ConfirmModal
          title={`Delete “${board.name}”?`}
          message={`It holds ${countOf(board.cardCount, 'card')}. This can't be undone.`}
          actionLabel="Delete"
          onConfirm={() => remove([board.id])}
          onClose={handleClose}
        />
      );
    case 'menu':
      return (
        <MenuModal
          title={board.name}
          onClose={handleClose}
          actions={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => onChange({board, step: 'rename'}),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => onChange({board, step: 'delete'}),
            },
          ]}
        />
      );
  }
};

export default BoardMenu;
