import {memo} from 'react';
import {useIsPageUnsaved} from '../../hooks/editor/useDrafts';
import {useFormatWhen} from '../../hooks/useToday';
import type {PageSummary} from '../../types/notebooks';
import ListRow from '../ListRow';
import OptionsButton from '../OptionsButton';
import Typography from '../Typography';

const HOLD_TO_DRAG_MS = 300;

interface PageRowProps {
  page: PageSummary;
  isLifted?: boolean;
  onPress(page: PageSummary): void;
  onOptions?(page: PageSummary): void;
  onDrag?(): void;
}

const PageRow = ({
  page,
  isLifted,
  onPress,
  onOptions,
  onDrag,
}: PageRowProps) => {
  const formatWhen = useFormatWhen();
  const {label, preview, updatedAt, deletedAt} = page;
  const isUnsaved = useIsPageUnsaved(page.id);
  return (
    <ListRow
      isCompact
      title={label}
      isLifted={isLifted}
      trailing={
        onOptions && (
          <OptionsButton subject={label} onPress={() => onOptions(page)} />
        )
      }
      delayLongPress={HOLD_TO_DRAG_MS}
      onPress={() => onPress(page)}
      onLongPress={onDrag}>
      <Typography variant="caption" tone="softInk" numberOfLines={1}>
        {isUnsaved && (
          <Typography variant="caption" tone="danger">
            Not saved ·{' '}
          </Typography>
        )}
        {deletedAt
          ? `Deleted · ${formatWhen(deletedAt)}`
          : formatWhen(updatedAt)}
        {!!preview && ` · ${preview}`}
      </Typography>
    </ListRow>
  );
};

export default memo(PageRow);
