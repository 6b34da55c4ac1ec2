import {useEditor} from '../../hooks/editor/useEditor';
import {useFormatWhen} from '../../hooks/useFormatWhen';
import {useVersionsQuery} from '../../store/pagesApi';
import {countOf} from '../../utils/countOf';
import MenuModal from '../MenuModal';
import SheetModal from '../SheetModal';
import Typography from '../Typography';

const TITLE = 'Earlier versions';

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
  const {data: versions, error} = useVersionsQuery(pageId);

  if (error || versions?.length === 0) {
    return (
      <SheetModal title={TITLE} onClose={onClose}>
        <Typography tone="softInk" className="px-5 py-4">
          {error?.message ??
            'None yet. A version is kept each time you come back to change this page, and before much of it is removed.'}
        </Typography>
      </SheetModal>
    );
  }
  return (
    versions && (
      <MenuModal
        title={TITLE}
        onClose={onClose}
        actions={versions.map(({id, createdAt, wordCount}) => ({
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
