import {useIsReadOnly} from '../../hooks/useStore';
import {
  useDeleteColumnMutation,
  useRenameColumnMutation,
} from '../../store/boardsApi';
import {columnNameSchema} from '../../types/boards';
import type {Column} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import RecordMenu from '../RecordMenu';
import type {MenuSteps} from '../RecordMenu';

// An empty column goes without a question, and the service refuses the last one.
const describeMove = ({cards}: Column, heir?: Column) =>
  heir && cards.length > 0
    ? `Its ${cards.length === 1 ? 'card' : countOf(cards.length, 'card')} will move to “${heir.name}”.`
    : undefined;

interface ColumnMenuProps extends MenuSteps {
  column: Column;
  /** All of the board's, in order. */
  columns: Column[];
  onMove(index: number): void;
}

const ColumnMenu = ({column, columns, onMove, ...steps}: ColumnMenuProps) => {
  const {id} = column;
  const isReadOnly = useIsReadOnly();
  const [rename] = useRenameColumnMutation();
  const [remove] = useDeleteColumnMutation();
  const index = columns.indexOf(column);
  return (
    <RecordMenu
      {...steps}
      noun="column"
      name={column.name}
      schema={columnNameSchema}
      actions={[
        {
          label: 'Move left',
          icon: 'arrow-left',
          isDisabled: isReadOnly || index === 0,
          onPress: () => onMove(index - 1),
        },
        {
          label: 'Move right',
          icon: 'arrow-right',
          isDisabled: isReadOnly || index === columns.length - 1,
          onPress: () => onMove(index + 1),
        },
      ]}
      warning={describeMove(column, columns[index === 0 ? 1 : 0])}
      onRename={name => rename({id, name})}
      onDelete={() => remove(id)}
    />
  );
};

export default ColumnMenu;
