import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {
  useRecolorNotebookMutation,
  useRenameNotebookMutation,
} from '../../store/notebooksApi';
import {notebookNameSchema} from '../../types/notebooks';
import type {Notebook} from '../../types/notebooks';
import ColorPicker from '../ColorPicker';
import MenuModal from '../MenuModal';
import NameModal from '../NameModal';
import SheetModal from '../SheetModal';
import DeleteNotebookModal from './DeleteNotebookModal';

/** Which of a notebook's dialogs is open. */
export interface NotebookDialog {
  notebook: Notebook;
  step: 'menu' | 'rename' | 'recolor' | 'delete';
}

interface NotebookMenuProps {
  dialog: NotebookDialog;
  onChange(dialog: NotebookDialog | undefined): void;
  onDeleted?(): void;
}

/** A notebook's menu, and the dialogs that it leads to. */
const NotebookMenu = ({dialog, onChange, onDeleted}: NotebookMenuProps) => {
  const {notebook, step} = dialog;
  const {id} = notebook;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [rename] = useRenameNotebookMutation();
  const [recolor] = useRecolorNotebookMutation();
  const handleClose = () => onChange(undefined);
  const goTo = (next: NotebookDialog['step']) => () =>
    onChange({notebook, step: next});

  switch (step) {
    case 'rename':
      return (
        <NameModal
          title="Rename notebook"
          actionLabel="Rename"
          schema={notebookNameSchema}
          initialName={notebook.name}
          onSubmit={name => rename({id, name})}
          onClose={handleClose}
        />
      );
    case 'recolor':
      return (
        <SheetModal title="Colour" onClose={handleClose}>
          <View className="px-5 py-3">
            <ColorPicker
              value={notebook.color}
              onChange={color => {
                handleClose();
                recolor({id, color});
              }}
            />
          </View>
        </SheetModal>
      );
    case 'delete':
      return (
        <DeleteNotebookModal
          notebook={notebook}
          onDeleted={onDeleted}
          onClose={handleClose}
        />
      );
    case 'menu':
      return (
        <MenuModal
          title={notebook.name}
          onClose={handleClose}
          actions={[
            !isReadOnly && {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: goTo('rename'),
            },
            !isReadOnly && {
              label: 'Change colour',
              icon: 'palette-outline',
              onPress: goTo('recolor'),
            },
            {
              label: 'Deleted pages',
              icon: 'delete-restore',
              onPress: () =>
                navigation.navigate('DeletedPages', {notebookId: id}),
            },
            !isReadOnly && {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: goTo('delete'),
            },
          ]}
        />
      );
  }
};

export default NotebookMenu;
