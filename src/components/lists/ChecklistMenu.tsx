import {
  useDeleteChecklistMutation,
  useRenameChecklistMutation,
} from '../../store/checklistsApi';
import {checklistNameSchema} from '../../types/checklists';
import type {Checklist} from '../../types/checklists';
import {describeHolding} from '../../utils/countOf';
import type {MenuAction} from '../MenuModal';
import RecordMenu from '../RecordMenu';
import type {MenuSteps} from '../RecordMenu';

interface ChecklistMenuProps extends MenuSteps {
  checklist: Checklist;
  actions?: MenuAction[];
  onDeleted?(): void;
}

const ChecklistMenu = ({checklist, ...menu}: ChecklistMenuProps) => {
  const [rename] = useRenameChecklistMutation();
  const [remove] = useDeleteChecklistMutation();
  return (
    <RecordMenu
      {...menu}
      noun="list"
      name={checklist.name}
      schema={checklistNameSchema}
      warning={describeHolding(checklist.total, 'item')}
      onRename={name => rename({id: checklist.id, name})}
      onDelete={() => remove(checklist.id)}
    />
  );
};

export default ChecklistMenu;
