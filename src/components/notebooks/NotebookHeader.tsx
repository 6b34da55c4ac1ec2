import type {ReactNode} from 'react';
import {View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import {useNotebookQuery} from '../../store/notebooksApi';
import BackHeader from '../BackHeader';
import Icon from '../Icon';

interface NotebookHeaderProps {
  notebookId: string;
  /** Controls at the right. */
  children?: ReactNode;
}

/** A notebook's name, after the coloured icon that its row has. */
const NotebookHeader = ({notebookId, children}: NotebookHeaderProps) => {
  const {data: notebook} = useNotebookQuery(notebookId);
  const {swatches} = usePalette().palette;
  const mark = notebook && (
    <View
      className="mr-1 h-7 w-7 items-center justify-center rounded-full"
      style={{backgroundColor: swatches[notebook.color].tint}}>
      <Icon
        name="notebook-outline"
        size={16}
        color={swatches[notebook.color].ink}
      />
    </View>
  );
  return (
    <BackHeader title={notebook?.name} leading={mark}>
      {children}
    </BackHeader>
  );
};

export default NotebookHeader;
