import {memo} from 'react';
import {useIsPageUnsaved} from '../../hooks/editor/useDrafts';
import {useFormatWhen} from '../../hooks/useFormatWhen';
import type {PageSummary} from '../../types/notebooks';
import ListRow from '../ListRow';
import Typography from '../Typography';
import OptionsButton from '../OptionsButton';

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
      {!!preview && (
        <Typography tone="softInk" numberOfLines={1}>
          {preview}
        </Typography>
      )}
      <Typography variant="caption" tone="softInk">
        {deletedAt
          ? `Deleted · ${formatWhen(deletedAt)}`
          : formatWhen(updatedAt)}
        {isUnsaved && ' · '}
        {isUnsaved && (
          <Typography variant="caption" tone="danger">
            Not saved
          </Typography>
        )}
      </Typography>
    </ListRow>
  );
};

export default memo(PageRow);
