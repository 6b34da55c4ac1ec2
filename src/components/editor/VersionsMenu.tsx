import {useEffect, useRef} from 'react';
import {useEditor, useEditorState} from '../../hooks/editor/useEditor';
import {useFormatWhen} from '../../hooks/useToday';
import {useVersionsQuery} from '../../store/pagesApi';
import {countOf} from '../../utils/countOf';
import MenuModal from '../MenuModal';

const NONE_YET =
  'None yet. A version is kept each time you come back to change this page, and before much of it is removed.';
const SOME_HELD = 'Newer versions are listed once there is room to save them.';

/** "120 words · 35 more than now". */
const describeLength = (words: number, wordsNow: number) => {
  const gap = Math.abs(words - wordsNow).toLocaleString('en-US');
  const difference =
    words === wordsNow
      ? 'as many as now'
      : `${gap} ${words > wordsNow ? 'more' : 'fewer'} than now`;
  return `${countOf(words, 'word')} · ${difference}`;
};

interface VersionsMenuProps {
  pageId: string;
  onChoose(versionId: number): void;
  onClose(): void;
}

const VersionsMenu = ({pageId, onChoose, onClose}: VersionsMenuProps) => {
  const formatWhen = useFormatWhen();
  const wordsNow = useEditor().countWords();
  const isUnsaved = useEditorState(({status}) => status === 'unsaved');
  const {data: versions, error, refetch} = useVersionsQuery(pageId);

  // Versions that were held in memory are listed as soon as they are written.
  const wasUnsaved = useRef(isUnsaved);
  useEffect(() => {
    if (wasUnsaved.current && !isUnsaved) {
      refetch();
    }
    wasUnsaved.current = isUnsaved;
  }, [isUnsaved, refetch]);

  const emptyNote = versions?.length === 0 ? NONE_YET : undefined;
  return (
    (versions || error) && (
      <MenuModal
        title="Earlier versions"
        note={error?.message ?? (isUnsaved ? SOME_HELD : emptyNote)}
        onClose={onClose}
        actions={(versions ?? []).map(({id, createdAt, wordCount}) => ({
          label: formatWhen(createdAt),
          detail: describeLength(wordCount, wordsNow),
          icon: 'history',
          onPress: () => onChoose(id),
        }))}
      />
    )
  );
};

export default VersionsMenu;
