import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import ConfirmModal from '../../components/ConfirmModal';
import EmptyState from '../../components/EmptyState';
import {LIST_WINDOW} from '../../components/listWindow';
import MenuModal from '../../components/MenuModal';
import PageRow from '../../components/notebooks/PageRow';
import ReadState from '../../components/ReadState';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {restoreDeletedPage} from '../../store/pageMoves';
import {
  useDeletePageForGoodMutation,
  useDeletedPagesQuery,
} from '../../store/pagesApi';
import type {PageSummary} from '../../types/notebooks';

const DeletedPagesScreen = ({route}: ScreenProps<'DeletedPages'>) => {
  const dispatch = useStoreDispatch();
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const query = useDeletedPagesQuery(route.params.notebookId);
  const [deleteForGood] = useDeletePageForGoodMutation();
  const [chosen, setChosen] = useState<PageSummary>();
  const [doomed, setDoomed] = useState<PageSummary>();

  const renderRow = useCallback(
    ({item}: {item: PageSummary}) => (
      <PageRow page={item} onPress={setChosen} onOptions={setChosen} />
    ),
    [],
  );

  return (
    <View className="flex-1">
      <BackHeader title="Deleted pages" />
      <ReadState query={query}>
        {pages =>
          pages.length > 0 ? (
            <FlatList
              windowSize={LIST_WINDOW}
              data={pages}
              renderItem={renderRow}
              contentContainerClassName="p-4"
              ListFooterComponent={<View style={{height: bottom}} />}
            />
          ) : (
            <EmptyState
              icon="delete-restore"
              title="No deleted pages"
              message="A page that you delete stays here until you restore it or delete it for good."
            />
          )
        }
      </ReadState>
      {chosen && (
        <MenuModal
          title={chosen.label}
          onClose={() => setChosen(undefined)}
          actions={[
            {
              label: 'Restore',
              icon: 'restore',
              isDisabled: isReadOnly,
              onPress: () => dispatch(restoreDeletedPage(chosen)),
            },
            {
              label: 'Delete for good',
              icon: 'delete-forever-outline',
              isDestructive: true,
              isDisabled: isReadOnly,
              onPress: () => setDoomed(chosen),
            },
          ]}
        />
      )}
      {doomed && (
        <ConfirmModal
          title={`Delete “${doomed.label}” for good?`}
          message="Its text and its earlier versions can't be brought back."
          actionLabel="Delete"
          onConfirm={() => deleteForGood(doomed.id)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </View>
  );
};

export default DeletedPagesScreen;
