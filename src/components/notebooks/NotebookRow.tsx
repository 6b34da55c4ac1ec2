import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {Notebook} from '../../types/notebooks';
import {countOf} from '../../utils/countOf';
import ListRow from '../ListRow';
import OptionsButton from '../OptionsButton';

interface NotebookRowProps {
  notebook: Notebook;
  /** Absent in read-only mode. */
  onOptions?(notebook: Notebook): void;
}

const NotebookRow = ({notebook, onOptions}: NotebookRowProps) => {
  const navigation = useNavigation();
  const handleOptions = onOptions && (() => onOptions(notebook));
  return (
    <ListRow
      title={notebook.name}
      facts={[countOf(notebook.pageCount, 'page')]}
      icon="notebook-outline"
      color={notebook.color}
      trailing={
        handleOptions && (
          <OptionsButton subject={notebook.name} onPress={handleOptions} />
        )
      }
      onPress={() => navigation.navigate('Notebook', {notebookId: notebook.id})}
      onLongPress={handleOptions}
    />
  );
};

export default memo(NotebookRow);
