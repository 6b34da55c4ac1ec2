import {useCallback, useState} from 'react';
import {View} from 'react-native';
import BackHeader from '../../components/BackHeader';
import ConfirmModal from '../../components/ConfirmModal';
import MenuModal from '../../components/MenuModal';
import DeletedList from '../../components/notebooks/DeletedList';
import PageRow from '../../components/notebooks/PageRow';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {restoreDeletedPage} from '../../store/notebookEdits';
import {useNotebookQuery} from '../../store/notebooksApi';
import {
  useDeletePageForGoodMutation,
  useDeletedPagesQuery,
} from '../../store/pagesApi';
import type {PageSummary} from '../../types/notebooks';

const DeletedPagesScreen = ({
  navigation,
  route,
}: ScreenProps<'DeletedPages'>) => {
  const {notebookId} = route.params;
  const dispatch = useStoreDispatch();
  const isReadOnly = useIsReadOnly();
  const query = useDeletedPagesQuery(notebookId);
  const {data: notebook} = useNotebookQuery(notebookId);
  // A deleted notebook is restored or deleted whole, from its own row.
  const hasMenus = !isReadOnly && !notebook?.deletedAt;
  const [deleteForGood] = useDeletePageForGoodMutation();
  const [chosen, setChosen] = useState<PageSummary>();
  const [toDelete, setToDelete] = useState<PageSummary>();

  const renderRow = useCallback(
    ({item}: {item: PageSummary}) => (
      <PageRow
        page={item}
        onPress={({id}) => navigation.navigate('DeletedPage', {pageId: id})}
        onOptions={hasMenus ? setChosen : undefined}
      />
    ),
    [hasMenus, navigation],
  );

  return (
    <View className="flex-1">
      <BackHeader
        title={notebook?.deletedAt ? notebook.name : 'Deleted pages'}
      />
      <DeletedList noun="page" query={query} renderRow={renderRow} />
      {chosen && (
        <MenuModal
          title={chosen.label}
          onClose={() => setChosen(undefined)}
          actions={[
            {
              label: 'Restore',
              icon: 'restore',
              onPress: () => dispatch(restoreDeletedPage(chosen.id)),
            },
            {
              label: 'Delete for good',
              icon: 'delete-forever-outline',
              isDestructive: true,
              onPress: () => setToDelete(chosen),
            },
          ]}
        />
      )}
      {toDelete && (
        <ConfirmModal
          title={`Delete “${toDelete.label}” for good?`}
          message="Its text and its earlier versions can't be brought back."
          actionLabel="Delete"
          onConfirm={() => deleteForGood(toDelete.id)}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </View>
  );
};

export default DeletedPagesScreen;
