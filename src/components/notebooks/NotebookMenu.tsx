import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useDrafts} from '../../hooks/editor/useDrafts';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {
  useDeleteNotebookMutation,
  useNotebookContentsQuery,
  useRecolorNotebookMutation,
  useRenameNotebookMutation,
} from '../../store/notebooksApi';
import {notebookNameSchema} from '../../types/notebooks';
import type {Notebook, NotebookContents} from '../../types/notebooks';
import {countOf} from '../../utils/countOf';
import ColorPicker from '../ColorPicker';
import RecordMenu from '../RecordMenu';
import type {MenuStep} from '../RecordMenu';
import SheetModal from '../SheetModal';

const describeLoss = (contents?: NotebookContents) => {
  if (!contents) {
    return "All its pages go with it. This can't be undone.";
  }
  const {pages, deletedPages, unsavedPages} = contents;
  if (pages + deletedPages === 0) {
    return 'It has no pages.';
  }
  const deleted = deletedPages
    ? ` and ${countOf(deletedPages, 'deleted page')}`
    : '';
  const unsaved = unsavedPages
    ? `, with changes to ${countOf(unsavedPages, 'page')} not yet saved`
    : '';
  return `It holds ${countOf(pages, 'page')}${deleted}${unsaved}. This can't be undone.`;
};

export interface NotebookDialog {
  notebook: Notebook;
  step: MenuStep;
}

interface NotebookMenuProps {
  dialog: NotebookDialog;
  onChange(dialog: NotebookDialog | undefined): void;
  onDeleted?(): void;
}

const NotebookMenu = ({dialog, onChange, onDeleted}: NotebookMenuProps) => {
  const {notebook, step} = dialog;
  const {id} = notebook;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const {unsavedPageIds} = useDrafts().getSnapshot();
  const {data: contents} = useNotebookContentsQuery({id, unsavedPageIds});
  const [rename] = useRenameNotebookMutation();
  const [recolor] = useRecolorNotebookMutation();
  const [remove] = useDeleteNotebookMutation();
  const handleStep = (next?: MenuStep) =>
    onChange(next && {notebook, step: next});

  if (step === 'recolor') {
    return (
      <SheetModal title="Colour" onClose={() => handleStep()}>
        <View className="px-5 py-3">
          <ColorPicker
            value={notebook.color}
            onChange={color => {
              handleStep();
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
          onPress: () => handleStep('recolor'),
        },
        {
          label: 'Deleted pages',
          icon: 'delete-restore',
          onPress: () => navigation.navigate('DeletedPages', {notebookId: id}),
        },
      ]}
      warning={describeLoss(contents)}
      step={step}
      onStep={handleStep}
      onRename={name => rename({id, name})}
      onDelete={() => remove(id)}
      onDeleted={onDeleted}
    />
  );
};

export default NotebookMenu;
