import {
  useDeleteColumnMutation,
  useMoveColumnMutation,
  useRenameColumnMutation,
} from '../../store/boardsApi';
import {columnNameSchema} from '../../types/boards';
import type {Column} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import ConfirmModal from '../ConfirmModal';
import MenuModal from '../MenuModal';
import NameModal from '../NameModal';

export interface ColumnDialog {
  columnId: string;
  step: 'menu' | 'rename' | 'delete';
}

interface ColumnMenuProps {
  dialog: ColumnDialog;
  columns: Column[];
  onChange(dialog: ColumnDialog | undefined): void;
}

const ColumnMenu = ({dialog, columns, onChange}: ColumnMenuProps) => {
  const {columnId, step} = dialog;
  const [rename] = useRenameColumnMutation();
  const [move] = useMoveColumnMutation();
  const [remove] = useDeleteColumnMutation();
  const index = columns.findIndex(({id}) => id === columnId);
  if (index < 0) {
    return null;
  }
  const {name, cards} = columns[index];
  const heir = columns.find(({id}) => id !== columnId);
  const handleClose = () => onChange(undefined);
  const handleDelete = () => remove([columnId]);

  switch (step) {
    case 'rename':
      return (
        <NameModal
          title="Rename column"
          actionLabel="Rename"
          schema={columnNameSchema}
          initialName={name}
          onSubmit={next => rename([columnId, next])}
          onClose={handleClose}
        />
      );
    case 'delete':
      return (
        <ConfirmModal
          title={`Delete “${name}”?`}
          message={`Its ${countOf(cards.length, 'card')} will move to “${heir?.name}”.`}
          actionLabel="Delete"
          onConfirm={handleDelete}
          onClose={handleClose}
        />
      );
    case 'menu':
      return (
        <MenuModal
          title={name}
          onClose={handleClose}
          actions={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => onChange({columnId, step: 'rename'}),
            },
            {
              label: 'Move left',
              icon: 'arrow-left',
              isDisabled: index === 0,
              onPress: () => move([columnId, index - 1]),
            },
            {
              label: 'Move right',
              icon: 'arrow-right',
              isDisabled: index === columns.length - 1,
              onPress: () => move([columnId, index + 1]),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              // The service refuses the last column, so there is nothing to confirm.
              onPress:
                heir && cards.length > 0
                  ? () => onChange({columnId, step: 'delete'})
                  : handleDelete,
            },
          ]}
        />
      );
  }
};

export default ColumnMenu;
