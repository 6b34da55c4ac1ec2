import type {ZodType} from 'zod';
import {useIsReadOnly} from '../hooks/useStore';
import type {Outcome} from '../store/api';
import ConfirmModal from './ConfirmModal';
import MenuModal from './MenuModal';
import type {MenuAction} from './MenuModal';
import NameModal from './NameModal';

/** Which of a record's dialogs is open. A notebook draws `recolor` itself. */
export type MenuStep = 'menu' | 'rename' | 'recolor' | 'delete';

export interface MenuSteps {
  step: MenuStep;
  /** Undefined closes the menu. */
  onStep(step: MenuStep | undefined): void;
}

interface RecordMenuProps extends MenuSteps {
  /** What the record is, in lower case. */
  noun: string;
  name: string;
  schema: ZodType<string>;
  /** Listed between Rename and Delete. */
  actions?: readonly (MenuAction | false)[];
  /** What deleting will do. Without it, Delete asks nothing. */
  warning?: string;
  onRename(name: string): Promise<Outcome>;
  onDelete(): Promise<Outcome>;
  onDeleted?(): void;
}

/** The menu of a board, column, list or notebook, and the dialogs that it leads to. */
const RecordMenu = ({
  noun,
  name,
  schema,
  actions = [],
  warning,
  step,
  onStep,
  onRename,
  onDelete,
  onDeleted,
}: RecordMenuProps) => {
  const isReadOnly = useIsReadOnly();
  const handleClose = () => onStep(undefined);
  const handleDelete = async () => {
    const outcome = await onDelete();
    if (!outcome.error) {
      onDeleted?.();
    }
    return outcome;
  };

  if (step === 'rename') {
    return (
      <NameModal
        title={`Rename ${noun}`}
        actionLabel="Rename"
        schema={schema}
        initialName={name}
        onSubmit={onRename}
        onClose={handleClose}
      />
    );
  }
  if (step === 'delete' && warning) {
    return (
      <ConfirmModal
        title={`Delete “${name}”?`}
        message={warning}
        actionLabel="Delete"
        onConfirm={handleDelete}
        onClose={handleClose}
      />
    );
  }
  return (
    <MenuModal
      title={name}
      onClose={handleClose}
      actions={[
        !isReadOnly && {
          label: 'Rename',
          icon: 'pencil-outline',
          onPress: () => onStep('rename'),
        },
        ...actions,
        !isReadOnly && {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: warning ? () => onStep('delete') : handleDelete,
        },
      ]}
    />
  );
};

export default RecordMenu;
