import {useState} from 'react';
import {View} from 'react-native';
import BackHeader from '../../components/BackHeader';
import ConfirmModal from '../../components/ConfirmModal';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import DeletedList from '../../components/notebooks/DeletedList';
import {useUnsavedPageIds} from '../../hooks/editor/useDrafts';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {useFormatWhen} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/routes';
import {restoreDeletedNotebook} from '../../store/notebookEdits';
import {
  useDeleteNotebookForGoodMutation,
  useDeletedNotebooksQuery,
  useNotebookContentsQuery,
} from '../../store/notebooksApi';
import type {Notebook, NotebookContents} from '../../types/notebooks';
import {countOf} from '../../utils/countOf';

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

interface DeleteForGoodProps {
  notebook: Notebook;
  onClose(): void;
}

const DeleteForGood = ({notebook: {id, name}, onClose}: DeleteForGoodProps) => {
  const unsavedPageIds = useUnsavedPageIds();
  const {data: contents} = useNotebookContentsQuery({id, unsavedPageIds});
  const [deleteForGood] = useDeleteNotebookForGoodMutation();
  return (
    <ConfirmModal
      title={`Delete “${name}” for good?`}
      message={describeLoss(contents)}
      actionLabel="Delete"
      onConfirm={() => deleteForGood(id)}
      onClose={onClose}
    />
  );
};

const DeletedNotebooksScreen = ({
  navigation,
}: ScreenProps<'DeletedNotebooks'>) => {
  const dispatch = useStoreDispatch();
  const formatWhen = useFormatWhen();
  const isReadOnly = useIsReadOnly();
  const query = useDeletedNotebooksQuery();
  const [toDelete, setToDelete] = useState<Notebook>();

  const renderRow = ({item: notebook}: {item: Notebook}) => (
    <ListRow
      title={notebook.name}
      facts={[
        countOf(notebook.pageCount, 'page'),
        formatWhen(notebook.deletedAt ?? notebook.createdAt),
      ]}
      trailing={
        !isReadOnly && (
          <>
            <IconButton
              icon="restore"
              tone="accent"
              label="Restore"
              onPress={() => dispatch(restoreDeletedNotebook(notebook))}
            />
            <IconButton
              icon="delete-forever-outline"
              label="Delete for good"
              onPress={() => setToDelete(notebook)}
            />
          </>
        )
      }
      onPress={() =>
        navigation.navigate('DeletedPages', {notebookId: notebook.id})
      }
    />
  );

  return (
    <View className="flex-1">
      <BackHeader title="Deleted notebooks" />
      <DeletedList noun="notebook" query={query} renderRow={renderRow} />
      {toDelete && (
        <DeleteForGood
          notebook={toDelete}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </View>
  );
};

export default DeletedNotebooksScreen;
