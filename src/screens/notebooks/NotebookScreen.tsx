import {useState} from 'react';
import {View} from 'react-native';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import NotebookHeader from '../../components/notebooks/NotebookHeader';
import NotebookMenu from '../../components/notebooks/NotebookMenu';
import PageList from '../../components/notebooks/PageList';
import ReadState from '../../components/ReadState';
import type {MenuStep} from '../../components/RecordMenu';
import {useNotebookFiles} from '../../components/sharing/useNotebookFiles';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useIsReadOnly} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {useNotebookQuery} from '../../store/notebooksApi';
import {useAddPageMutation, usePagesQuery} from '../../store/pagesApi';

const NotebookScreen = ({navigation, route}: ScreenProps<'Notebook'>) => {
  const {notebookId} = route.params;
  const isReadOnly = useIsReadOnly();
  const ifInFront = useIfInFront();
  const {data: notebook} = useNotebookQuery(notebookId);
  const query = usePagesQuery(notebookId);
  const [addPage] = useAddPageMutation();
  const files = useNotebookFiles(notebookId);
  const [step, setStep] = useState<MenuStep>();

  const handleAdd = useSingleFlight(async () => {
    // The second tap of a double tap can land while the editor slides in.
    if (navigation.isFocused()) {
      const {data: pageId} = await addPage(notebookId);
      if (pageId) {
        ifInFront(() =>
          navigation.navigate('PageEditor', {pageId, isNew: true}),
        );
      }
    }
  });

  return (
    <View className="flex-1">
      <NotebookHeader notebookId={notebookId}>
        {!!query.data?.length && (
          <IconButton
            icon="magnify"
            label="Search this notebook"
            onPress={() => navigation.navigate('NotebookSearch', {notebookId})}
          />
        )}
        {!isReadOnly && (
          <IconButton
            icon="plus"
            tone="accent"
            label="Add page"
            onPress={handleAdd}
          />
        )}
        <IconButton
          icon="dots-vertical"
          label="Notebook menu"
          onPress={() => setStep('menu')}
        />
      </NotebookHeader>
      <ReadState query={query}>
        {pages =>
          pages.length > 0 ? (
            <PageList pages={pages} />
          ) : (
            <EmptyState
              icon="file-document-outline"
              title="No pages yet"
              message="Pages save themselves as you write."
              action={
                isReadOnly
                  ? undefined
                  : {label: 'Start writing', onPress: handleAdd}
              }
            />
          )
        }
      </ReadState>
      {notebook && step && (
        <NotebookMenu
          notebook={notebook}
          step={step}
          fileActions={files.actions}
          onStep={setStep}
          onDeleted={() => ifInFront(navigation.goBack)}
        />
      )}
      {files.dialogs}
    </View>
  );
};

export default NotebookScreen;
