import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {htmlToText} from '../../../common/inlineHtml';
import {normaliseLines} from '../../../common/pageLines';
import {linesToText} from '../../../common/pageText';
import type {EditorRemote} from '../../hooks/editor/useEditorRemote';
import {useSessionField} from '../../hooks/editor/useEditorSession';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useStoreDispatch} from '../../hooks/useStore';
import {readClipboardText, writeClipboardText} from '../../native/clipboard';
import type {EditorSession} from '../../services/editor/EditorSession';
import {showToast} from '../../store/toastsSlice';
import {countWords} from '../../utils/countWords';
import IconButton from '../IconButton';
import MenuModal from '../MenuModal';
import VersionsMenu from './VersionsMenu';

const describeLength = (session: EditorSession) => {
  const words = session
    .readLines()
    .reduce((sum, line) => sum + countWords(htmlToText(line.html)), 0);
  return words === 1 ? '1 word' : `${words.toLocaleString('en-US')} words`;
};

const readPageAsText = (session: EditorSession) =>
  [
    session.getSnapshot().title.trim(),
    linesToText(normaliseLines(session.readLines())),
  ]
    .filter(Boolean)
    .join('\n\n');

interface EditorMenuProps {
  session: EditorSession;
  remote: EditorRemote;
  onFind(): void;
}

/** The page's one menu, and the button that opens it. */
const EditorMenu = ({session, remote, onFind}: EditorMenuProps) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const isReady = useSessionField(session, 'phase') === 'ready';
  const pageId = useSessionField(session, 'pageId');
  const [shown, setShown] = useState<'actions' | 'versions'>();
  const handleClose = () => setShown(undefined);
  const tell = (message: string) => dispatch(showToast({message}));

  const handleOpen = async () => {
    remote.send({type: 'blur'});
    // The count, a copy and the versions then include the last key pressed.
    await session.leave();
    setShown('actions');
  };

  const handleCopy = () =>
    writeClipboardText(readPageAsText(session)).then(
      () => tell('Page copied.'),
      () => tell("Couldn't copy. Allow the clipboard and try again."),
    );

  const handlePaste = async () => {
    const text = await readClipboardText().catch(() => null);
    if (text) {
      remote.focusText();
      remote.send({type: 'pasteText', text});
    } else {
      tell(
        text === null
          ? "Couldn't paste. Allow the clipboard and try again."
          : 'There is no text on the clipboard.',
      );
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
      {shown === 'actions' && (
        <MenuModal
          title={describeLength(session)}
          onClose={handleClose}
          actions={[
            {label: 'Find in page', icon: 'magnify', onPress: onFind},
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
            {
              label: 'Earlier versions',
              icon: 'history',
              onPress: () => setShown('versions'),
            },
          ]}
        />
      )}
      {shown === 'versions' && pageId && (
        <VersionsMenu
          pageId={pageId}
          onChoose={versionId =>
            navigation.navigate('PageVersion', {pageId, versionId})
          }
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default EditorMenu;
