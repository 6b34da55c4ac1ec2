import {useFormatWhen} from '../../hooks/useFormatWhen';
import {useVersionsQuery} from '../../store/pagesApi';
import MenuModal from '../MenuModal';
import SheetModal from '../SheetModal';
import Typography from '../Typography';

const TITLE = 'Earlier versions';

interface VersionsMenuProps {
  pageId: string;
  onChoose(versionId: number): void;
  onClose(): void;
}

const VersionsMenu = ({pageId, onChoose, onClose}: VersionsMenuProps) => {
  const formatWhen = useFormatWhen();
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
        actions={versions.map(({id, createdAt, title, preview}) => ({
          label: formatWhen(createdAt),
          detail: preview || title,
          icon: 'history',
          onPress: () => onChoose(id),
        }))}
      />
    )
  );
};

export default VersionsMenu;
