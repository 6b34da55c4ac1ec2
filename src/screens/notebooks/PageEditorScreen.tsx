import {useCallback, useEffect, useRef, useState} from 'react';
import BackHeader from '../../components/BackHeader';
import EditorFrame from '../../components/editor/EditorFrame';
import EditorMenu from '../../components/editor/EditorMenu';
import FindBar from '../../components/editor/FindBar';
import type {FindRequest} from '../../components/editor/FindBar';
import PageStepper from '../../components/editor/PageStepper';
import SaveStatusLabel from '../../components/editor/SaveStatusLabel';
import Toolbar from '../../components/editor/Toolbar';
import Typography from '../../components/Typography';
import {useEditor} from '../../hooks/editor/useEditor';
import {useEditorNotices} from '../../hooks/editor/useEditorNotices';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {dropPageIfBlank} from '../../store/notebookEdits';

const MISSING = {
  icon: 'file-question-outline',
  title: 'This page is gone',
  message: "Go back to see the notebook's pages.",
} as const;

type PageEditorScreenProps = ScreenProps<'PageEditor'>;

/** Holds every way out of the screen until the editor has confirmed its last change. */
const useFlushBeforeLeaving = (
  navigation: PageEditorScreenProps['navigation'],
) => {
  const editor = useEditor();
  useEffect(() => {
    let isWaiting = false;
    const stopHolding = navigation.addListener('beforeRemove', async event => {
      event.preventDefault();
      // A second Back during the wait would close the screen underneath as well.
      if (!isWaiting) {
        isWaiting = true;
        editor.blur();
        await editor.flush();
        stopHolding();
        navigation.dispatch(event.data.action);
      }
    });
    return stopHolding;
  }, [editor, navigation]);
};

const PageEditorScreen = ({navigation, route}: PageEditorScreenProps) => {
  const {params} = route;
  const {pageId} = params;
  const dispatch = useStoreDispatch();
  const editor = useEditor();
  const isReadOnly = useIsReadOnly();
  const [findRequest, setFindRequest] = useState<FindRequest | null>(
    params.find ? {query: params.find} : null,
  );

  useFlushBeforeLeaving(navigation);
  useEditorNotices(pageId);

  useEffect(
    () => () => {
      dispatch(dropPageIfBlank(pageId));
    },
    [dispatch, pageId],
  );

  // The place and the caret are for the first showing, not for a return from a version.
  const shownParams = useRef<typeof params>(undefined);
  const handleShow = useCallback(() => {
    const isReturn = shownParams.current === params;
    shownParams.current = params;
    editor.open(params.pageId, isReturn ? undefined : params.place);
    if (isReturn || params.isNew || params.isQuick) {
      setFindRequest(null);
    }
    if (!isReturn && (params.isNew || params.isQuick)) {
      editor.focus(params.isNew ? 'title' : 'text');
    }
  }, [editor, params]);

  const handleStep = (nextId: string) => {
    editor.blur();
    navigation.replaceParams({pageId: nextId});
  };

  return (
    <EditorFrame
      onShow={handleShow}
      missing={MISSING}
      foot={
        isReadOnly ? (
          <Typography
            variant="caption"
            tone="softInk"
            className="border-t border-line px-5 py-3 text-center">
            Read-only. You can still select and copy.
          </Typography>
        ) : (
          <Toolbar />
        )
      }>
      <BackHeader>
        <SaveStatusLabel />
        <PageStepper pageId={pageId} onStep={handleStep} />
        <EditorMenu
          pageId={pageId}
          onFind={() => setFindRequest({})}
          onOpenNew={newId =>
            navigation.replaceParams({pageId: newId, isNew: true})
          }
        />
      </BackHeader>
      {findRequest && (
        <FindBar request={findRequest} onClose={() => setFindRequest(null)} />
      )}
    </EditorFrame>
  );
};

export default PageEditorScreen;
