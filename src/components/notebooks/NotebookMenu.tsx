import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {deleteNotebookWithUndo} from '../../store/notebookEdits';
import {
  useRecolorNotebookMutation,
  useRenameNotebookMutation,
  useSetAddsAtTopMutation,
} from '../../store/notebooksApi';
import {notebookNameSchema} from '../../types/notebooks';
import type {Notebook} from '../../types/notebooks';
import ColorPicker from '../ColorPicker';
import type {MenuAction} from '../MenuModal';
import RecordMenu from '../RecordMenu';
import type {MenuSteps} from '../RecordMenu';
import SheetModal from '../SheetModal';

interface NotebookMenuProps extends MenuSteps {
  notebook: Notebook;
  /** Import files and Share notebook, whose work outlasts the menu. */
  fileActions?: readonly (MenuAction | false)[];
  onDeleted?(): void;
}

const NotebookMenu = ({
  notebook,
  step,
  fileActions = [],
  onStep,
  onDeleted,
}: NotebookMenuProps) => {
  const {id, addsAtTop} = notebook;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const dispatch = useStoreDispatch();
  const [rename] = useRenameNotebookMutation();
  const [recolor] = useRecolorNotebookMutation();
  const [setAddsAtTop] = useSetAddsAtTopMutation();

  if (step === 'recolor') {
    return (
      <SheetModal title="Colour" onClose={() => onStep(undefined)}>
        <View className="px-5 py-3">
          <ColorPicker
            value={notebook.color}
            onChange={color => {
              onStep(undefined);
              recolor({id, color});
            }}
          />
        </View>
      </SheetModal>
    );
  }
  return (
    <RecordMenu
      noun="notebook"
      name={notebook.name}
      schema={notebookNameSchema}
      actions={[
        !isReadOnly && {
          label: 'Change colour',
          icon: 'palette-outline',
          onPress: () => onStep('recolor'),
        },
        !isReadOnly && {
          label: 'Add new pages at the top',
          icon: 'arrow-collapse-up',
          isChosen: addsAtTop,
          onPress: () => setAddsAtTop({id, addsAtTop: !addsAtTop}),
        },
        ...fileActions,
        {
          label: 'Deleted pages',
          icon: 'delete-restore',
          onPress: () => navigation.navigate('DeletedPages', {notebookId: id}),
        },
      ]}
      step={step}
      onStep={onStep}
      onRename={name => rename({id, name})}
      onDelete={() => dispatch(deleteNotebookWithUndo(notebook))}
      onDeleted={onDeleted}
    />
  );
};

export default NotebookMenu;
