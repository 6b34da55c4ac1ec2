import {useCallback} from 'react';
import BackHeader from '../../components/BackHeader';
import EditorFrame from '../../components/editor/EditorFrame';
import RestoreBar from '../../components/editor/RestoreBar';
import {useEditor} from '../../hooks/editor/useEditor';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useStoreDispatch} from '../../hooks/useStore';
import {useFormatWhen} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/routes';
import {
  useRestoreVersionMutation,
  useVersionsQuery,
} from '../../store/pagesApi';
import {dismissNotices, showToast} from '../../store/toastsSlice';

const MISSING = {
  icon: 'history',
  title: 'This version is gone',
  message: 'Newer ones have taken its place. Go back to choose another.',
} as const;

const describeRestored = (outcome: {
  isTitleChanged: boolean;
  title: string;
}) => {
  if (!outcome.isTitleChanged) {
    return 'Version restored.';
  }
  return outcome.title
    ? `Version restored. The title is now “${outcome.title}”.`
    : 'Version restored. The page now has no title.';
};

const PageVersionScreen = ({navigation, route}: ScreenProps<'PageVersion'>) => {
  const {pageId, versionId} = route.params;
  const dispatch = useStoreDispatch();
  const ifInFront = useIfInFront();
  const editor = useEditor();
  const formatWhen = useFormatWhen();
  const listed = useVersionsQuery(pageId).data?.find(
    ({id}) => id === versionId,
  );
  const [restore] = useRestoreVersionMutation();

  const handleShow = useCallback(
    () => editor.openReadOnly({pageId, versionId}),
    [editor, pageId, versionId],
  );

  const handleRestore = async () => {
    dispatch(dismissNotices());
    const {data: outcome} = await restore({pageId, versionId});
    if (outcome) {
      dispatch(showToast({message: describeRestored(outcome)}));
      ifInFront(navigation.goBack);
    }
  };

  return (
    <EditorFrame
      onShow={handleShow}
      missing={MISSING}
      foot={
        <RestoreBar
          note="The page as it is now will be kept as a version."
          label="Restore this version"
          onRestore={handleRestore}
        />
      }>
      <BackHeader title={listed && formatWhen(listed.createdAt)} />
    </EditorFrame>
  );
};

export default PageVersionScreen;
