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
import type {MenuSteps} from '../RecordMenu';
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

interface NotebookMenuProps extends MenuSteps {
  notebook: Notebook;
  onDeleted?(): void;
}

const NotebookMenu = ({
  notebook,
  step,
  onStep,
  onDeleted,
}: NotebookMenuProps) => {
  const {id} = notebook;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const {unsavedPageIds} = useDrafts().getSnapshot();
  const {data: contents} = useNotebookContentsQuery({id, unsavedPageIds});
  const [rename] = useRenameNotebookMutation();
  const [recolor] = useRecolorNotebookMutation();
  const [remove] = useDeleteNotebookMutation();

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
        {
          label: 'Deleted pages',
          icon: 'delete-restore',
          onPress: () => navigation.navigate('DeletedPages', {notebookId: id}),
        },
      ]}
      warning={describeLoss(contents)}
      step={step}
      onStep={onStep}
      onRename={name => rename({id, name})}
      onDelete={() => remove(id)}
      onDeleted={onDeleted}
    />
  );
};

export default NotebookMenu;
