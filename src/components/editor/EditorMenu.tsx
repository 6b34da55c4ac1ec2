import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {normaliseLines} from '../../../common/pageLines';
import {linesToText} from '../../../common/pageText';
import {
  useEditor,
  useEditorMessage,
  useEditorState,
} from '../../hooks/editor/useEditor';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {readClipboardText, writeClipboardText} from '../../native/clipboard';
import {showToast} from '../../store/toastsSlice';
import {countOf} from '../../utils/countOf';
import {reportError} from '../../utils/reportError';
import IconButton from '../IconButton';
import MenuModal from '../MenuModal';
import {usePageActions} from '../notebooks/usePageActions';
import SharePageMenu from '../sharing/SharePageMenu';
import OutlineSheet from './OutlineSheet';
import VersionsMenu from './VersionsMenu';

type Sheet = 'actions' | 'outline' | 'versions' | 'share';

interface EditorMenuProps {
  pageId: string;
  onFind(): void;
  onOpenNew(pageId: string): void;
}

/** The page's one menu, the button that opens it and the sheets that it leads to. */
const EditorMenu = ({pageId, onFind, onOpenNew}: EditorMenuProps) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const ifInFront = useIfInFront();
  const editor = useEditor();
  const isReadOnly = useIsReadOnly();
  const isReady = useEditorState(({phase}) => phase === 'ready');
  const [sheet, setSheet] = useState<Sheet>();
  const [wordCount, setWordCount] = useState<number>();
  const pageActions = usePageActions({
    // Its reads wait, so that the page's text comes first.
    pageId: useDeferredValue(isReady) ? pageId : null,
    onOpenNew: newId => ifInFront(() => onOpenNew(newId)),
    onDeleted: () => ifInFront(navigation.goBack),
  });
  const handleClose = () => setSheet(undefined);
  const tell = (message: string) => dispatch(showToast({message}));

  useEditorMessage('wordCount', ({count}) => setWordCount(count));

  const handleOpen = async () => {
    editor.blur();
    editor.send({type: 'askWordCount'});
    // A copy, a shared file and the versions then include the last key pressed.
    await editor.flush();
    setSheet('actions');
  };

  const handleCopy = async () => {
    const text = linesToText(normaliseLines(editor.readLines()));
    try {
      await writeClipboardText(
        [editor.readTitle(), text].filter(Boolean).join('\n\n'),
      );
      tell('Page copied.');
    } catch (error) {
      reportError('Copying a page', error);
      tell("Couldn't copy. Allow the clipboard and try again.");
    }
  };

  const handlePaste = async () => {
    try {
      const text = await readClipboardText();
      if (text) {
        editor.focus();
        editor.send({type: 'pasteText', text});
      } else {
        tell('There is no text on the clipboard.');
      }
    } catch (error) {
      reportError('Reading the clipboard', error);
      tell("Couldn't paste. Allow the clipboard and try again.");
    }
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Page menu"
        disabled={!isReady}
        onPress={handleOpen}
      />
      {sheet === 'actions' && (
        <MenuModal
          title={wordCount === undefined ? 'Page' : countOf(wordCount, 'word')}
          onClose={handleClose}
          actions={[
            [
              {label: 'Find in page', icon: 'magnify', onPress: onFind},
              {
                label: 'Outline',
                icon: 'table-of-contents',
                onPress: () => setSheet('outline'),
              },
              {
                label: 'Earlier versions',
                icon: 'history',
                onPress: () => setSheet('versions'),
              },
            ],
            [
              {
                label: 'Share page',
                icon: 'share-variant-outline',
                onPress: () => setSheet('share'),
              },
              {
                label: 'Copy page as text',
                icon: 'content-copy',
                onPress: handleCopy,
              },
              !isReadOnly && {
                label: 'Paste as plain text',
                icon: 'content-paste',
                onPress: handlePaste,
              },
            ],
            pageActions.actions,
          ]}
        />
      )}
      {sheet === 'outline' && <OutlineSheet onClose={handleClose} />}
      {sheet === 'versions' && (
        <VersionsMenu
          pageId={pageId}
          onChoose={versionId =>
            navigation.navigate('PageVersion', {pageId, versionId})
          }
          onClose={handleClose}
        />
      )}
      {sheet === 'share' && (
        <SharePageMenu
          title={editor.readTitle()}
          lines={editor.readLines()}
          onClose={handleClose}
        />
      )}
      {pageActions.dialog}
    </>
  );
};

export default EditorMenu;
