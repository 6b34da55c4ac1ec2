import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import EmptyState from '../../components/EmptyState';
import {LIST_WINDOW} from '../../components/listWindow';
import NameModal from '../../components/NameModal';
import NotebookMenu from '../../components/notebooks/NotebookMenu';
import type {NotebookDialog} from '../../components/notebooks/NotebookMenu';
import NotebookRow from '../../components/notebooks/NotebookRow';
import SearchField from '../../components/notebooks/SearchField';
import SearchResultList from '../../components/notebooks/SearchResultList';
import ReadState from '../../components/ReadState';
import TabHeader from '../../components/TabHeader';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {KeyboardAvoidingView} from '../../native/keyboard';
import {
  useCreateNotebookMutation,
  useNotebooksQuery,
} from '../../store/notebooksApi';
import {COLOR_NAMES} from '../../types/colors';
import type {ColorName} from '../../types/colors';
import {notebookNameSchema} from '../../types/notebooks';
import type {Notebook} from '../../types/notebooks';

const styles = StyleSheet.create({fill: {flex: 1}});

const NotebooksScreen = () => {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const query = useNotebooksQuery();
  const [create] = useCreateNotebookMutation();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [dialog, setDialog] = useState<NotebookDialog>();
  const count = query.data?.length ?? 0;

  const handleNew = () => setIsCreating(true);
  const handleOptions = useCallback(
    (notebook: Notebook) => setDialog({notebook, step: 'menu'}),
    [],
  );
  const handleCreate = async (name: string, color: ColorName) => {
    const outcome = await create({name, color});
    if (outcome.data) {
      setSearch('');
      navigation.navigate('Notebook', {notebookId: outcome.data});
    }
    return outcome;
  };

  const renderNotebooks = (notebooks: Notebook[]) =>
    notebooks.length === 0 ? (
      <EmptyState
        icon="notebook-outline"
        title="No notebooks yet"
        message="A notebook keeps related pages together."
        action={isReadOnly ? undefined : {label: 'Create', onPress: handleNew}}
      />
    ) : (
      <FlatList
        data={notebooks}
        windowSize={LIST_WINDOW}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 py-3"
        renderItem={({item}) => (
          <NotebookRow
            notebook={item}
            onOptions={isReadOnly ? undefined : handleOptions}
          />
        )}
      />
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <TabHeader
        title="Notebooks"
        add={{label: 'New notebook', onPress: handleNew}}
      />
      {count > 0 && <SearchField value={search} onChange={setSearch} />}
      {search.trim() ? (
        <SearchResultList typed={search.trim()} />
      ) : (
        <ReadState query={query}>{renderNotebooks}</ReadState>
      )}
      {isCreating && (
        <NameModal
          title="New notebook"
          actionLabel="Create"
          schema={notebookNameSchema}
          initialColor={COLOR_NAMES[count % COLOR_NAMES.length]}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
      {dialog && <NotebookMenu dialog={dialog} onChange={setDialog} />}
    </KeyboardAvoidingView>
  );
};

export default NotebooksScreen;
