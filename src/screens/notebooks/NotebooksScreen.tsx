import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import DeletedNotebooksRow from '../../components/notebooks/DeletedNotebooksRow';
import NotebookMenu from '../../components/notebooks/NotebookMenu';
import NotebookRow from '../../components/notebooks/NotebookRow';
import SearchField from '../../components/notebooks/SearchField';
import SearchResultList from '../../components/notebooks/SearchResultList';
import UnsavedNotice from '../../components/notebooks/UnsavedNotice';
import RecordsTab from '../../components/RecordsTab';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useStoreDispatch} from '../../hooks/useStore';
import {KeyboardAvoidingView} from '../../native/keyboard';
import {dropPageIfBlank} from '../../store/notebookEdits';
import {
  useCreateNotebookMutation,
  useNotebooksQuery,
} from '../../store/notebooksApi';
import {useAddQuickPageMutation} from '../../store/pagesApi';
import {COLOR_NAMES} from '../../types/colors';
import {notebookNameSchema} from '../../types/notebooks';

const styles = StyleSheet.create({fill: {flex: 1}});

const NotebooksScreen = () => {
  const navigation = useNavigation();
  const ifInFront = useIfInFront();
  const dispatch = useStoreDispatch();
  const query = useNotebooksQuery();
  const [create] = useCreateNotebookMutation();
  const [addQuickPage] = useAddQuickPageMutation();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const count = query.data?.length ?? 0;

  const handleOpen = useCallback(
    (notebookId: string) => {
      // A notebook made during a search must be in the list on the way back.
      setSearch('');
      navigation.navigate('Notebook', {notebookId});
    },
    [navigation],
  );

  const handleNewPage = useSingleFlight(async () => {
    const {data: pageId} = await addQuickPage();
    if (pageId) {
      setSearch('');
      const open = () =>
        navigation.navigate('PageEditor', {pageId, isQuick: true});
      if (!ifInFront(open)) {
        dispatch(dropPageIfBlank(pageId));
      }
    }
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <RecordsTab
        title="Notebooks"
        noun="notebook"
        query={query}
        empty={{
          icon: 'notebook-outline',
          message: 'A notebook keeps related pages together.',
        }}
        schema={notebookNameSchema}
        initialColor={COLOR_NAMES[count % COLOR_NAMES.length]}
        buttons={
          <IconButton
            icon="square-edit-outline"
            tone="accent"
            label="New page"
            onPress={handleNewPage}
          />
        }
        top={
          <>
            <UnsavedNotice />
            {count > 0 && <SearchField value={search} onChange={setSearch} />}
          </>
        }
        foot={<DeletedNotebooksRow />}
        replacement={typed !== '' && <SearchResultList typed={typed} />}
        Row={NotebookRow}
        renderMenu={(notebook, steps) => (
          <NotebookMenu notebook={notebook} {...steps} />
        )}
        onCreate={(name, color) => create({name, color})}
        onOpen={handleOpen}
      />
    </KeyboardAvoidingView>
  );
};

export default NotebooksScreen;
