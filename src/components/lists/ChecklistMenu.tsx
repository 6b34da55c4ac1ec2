import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {
  useDeleteChecklistMutation,
  useRenameChecklistMutation,
} from '../../store/checklistsApi';
import {checklistNameSchema} from '../../types/checklists';
import type {Checklist} from '../../types/checklists';
import {countOf} from '../../utils/countOf';
import ConfirmModal from '../ConfirmModal';
import MenuModal from '../MenuModal';
import type {MenuAction} from '../MenuModal';
import NameModal from '../NameModal';

/** Which of a list's dialogs is open. */
export type ChecklistStep = 'menu' | 'rename' | 'delete';

interface ChecklistMenuProps {
  checklist: Checklist;
  step: ChecklistStep;
  /** Listed above Rename and Delete. */
  itemActions?: MenuAction[];
  onStep(step: ChecklistStep | undefined): void;
  onDeleted?(): void;
}

/** A list's menu, and the dialogs that it leads to. */
const ChecklistMenu = ({
  checklist: {id, name, total},
  step,
  itemActions = [],
  onStep,
  onDeleted,
}: ChecklistMenuProps) => {
  const isReadOnly = useIsReadOnly();
  const [rename] = useRenameChecklistMutation();
  const [deleteChecklist] = useDeleteChecklistMutation();
  const handleClose = () => onStep(undefined);

  const handleDelete = async () => {
    const outcome = await deleteChecklist(id);
    if (!outcome.error) {
      onDeleted?.();
    }
    return outcome;
  };

  if (step === 'rename') {
    return (
      <NameModal
        title="Rename list"
        actionLabel="Rename"
        schema={checklistNameSchema}
        initialName={name}
        onSubmit={typed => rename({id, name: typed})}
        onClose={handleClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmModal
        title={`Delete “${name}”?`}
        message={
          total === 0
            ? 'It has no items.'
            : `It holds ${countOf(total, 'item')}. This can't be undone.`
        }
        actionLabel="Delete"
        onConfirm={handleDelete}
        onClose={handleClose}
      />
    );
  }
  const actions: MenuAction[] = [
    ...itemActions,
    {label: 'Rename', icon: 'pencil-outline', onPress: () => onStep('rename')},
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onStep('delete'),
    },
  ];
  return (
    <MenuModal
      title={name}
      actions={actions.map(action => ({
        ...action,
        isDisabled: isReadOnly || action.isDisabled,
      }))}
      onClose={handleClose}
    />
  );
};

export default ChecklistMenu;
