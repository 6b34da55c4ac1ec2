import {useCallback} from 'react';
import BackHeader from '../../components/BackHeader';
import EditorFrame from '../../components/editor/EditorFrame';
import RestoreBar from '../../components/editor/RestoreBar';
import {useEditor} from '../../hooks/editor/useEditor';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {restoreDeletedPage} from '../../store/notebookEdits';

const MISSING = {
  icon: 'file-question-outline',
  title: 'This page is gone',
  message: 'It has been deleted for good.',
} as const;

const DeletedPageScreen = ({navigation, route}: ScreenProps<'DeletedPage'>) => {
  const {pageId} = route.params;
  const dispatch = useStoreDispatch();
  const ifInFront = useIfInFront();
  const editor = useEditor();

  const handleShow = useCallback(
    () => editor.openReadOnly({pageId}),
    [editor, pageId],
  );

  const handleRestore = async () => {
    const {error} = await dispatch(restoreDeletedPage(pageId));
    if (!error) {
      ifInFront(navigation.goBack);
    }
  };

  return (
    <EditorFrame
      onShow={handleShow}
      missing={MISSING}
      foot={
        <RestoreBar
          note="It goes back to its place in the notebook."
          label="Restore"
          onRestore={handleRestore}
        />
      }>
      <BackHeader title="Deleted page" />
    </EditorFrame>
  );
};

export default DeletedPageScreen;
