import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import NotebookHeader from '../../components/notebooks/NotebookHeader';
import SearchField from '../../components/notebooks/SearchField';
import SearchResultList from '../../components/notebooks/SearchResultList';
import {KeyboardAvoidingView} from '../../native/keyboard';
import type {ScreenProps} from '../../navigation/routes';

const styles = StyleSheet.create({fill: {flex: 1}});

const NotebookSearchScreen = ({route}: ScreenProps<'NotebookSearch'>) => {
  const {notebookId} = route.params;
  const {bottom} = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const typed = search.trim();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {marginBottom: bottom}]}>
      <NotebookHeader notebookId={notebookId} />
      <SearchField autoFocus value={search} onChange={setSearch} />
      {typed !== '' && (
        <SearchResultList typed={typed} notebookId={notebookId} />
      )}
    </KeyboardAvoidingView>
  );
};

export default NotebookSearchScreen;
