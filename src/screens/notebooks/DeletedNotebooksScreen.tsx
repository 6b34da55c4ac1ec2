import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import ConfirmModal from '../../components/ConfirmModal';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import {LIST_WINDOW} from '../../components/listWindow';
import ReadState from '../../components/ReadState';
import {useUnsavedPageIds} from '../../hooks/editor/useDrafts';
import {useFormatWhen} from '../../hooks/useToday';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {
  useDeleteNotebookForGoodMutation,
  useDeletedNotebooksQuery,
  useNotebookContentsQuery,
} from '../../store/notebooksApi';
import {restoreDeletedNotebook} from '../../store/notebookEdits';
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
  const {bottom} = useSafeAreaInsets();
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
      <ReadState query={query}>
        {notebooks =>
          notebooks.length > 0 ? (
            <FlatList
              windowSize={LIST_WINDOW}
              data={notebooks}
              renderItem={renderRow}
              contentContainerClassName="p-4"
              ListFooterComponent={<View style={{height: bottom}} />}
            />
          ) : (
            <EmptyState
              icon="delete-restore"
              title="No deleted notebooks"
              message="A notebook that you delete stays here until you restore it or delete it for good."
            />
          )
        }
      </ReadState>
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
