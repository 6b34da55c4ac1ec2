import {View} from 'react-native';
import {SHADOWS} from '../../theme/shadows';
import type {CardSummary} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import {formatDueDate, isFlaggedOverdue} from '../../utils/dueDates';
import Icon from '../Icon';
import Typography from '../Typography';
import TagChip from './TagChip';

export interface CardFaceProps {
  card: CardSummary;
  columnName: string;
  today: string;
  isLifted?: boolean;
}

/** What a screen reader says for a tile, as colour and icons tell it nothing. */
export const describeCard = ({card, columnName, today}: CardFaceProps) =>
  [
    card.title,
    card.dueDate &&
      `${isFlaggedOverdue(card.dueDate, today, columnName) ? 'overdue' : 'due'} ${formatDueDate(card.dueDate, today)}`,
    ...card.tags.map(tag => tag.name),
    card.commentCount > 0 && countOf(card.commentCount, 'comment'),
  ]
    .filter(Boolean)
    .join(', ');

const CardFace = ({card, columnName, today, isLifted}: CardFaceProps) => {
  const {title, dueDate, tags, commentCount} = card;
  const dueTone =
    dueDate && isFlaggedOverdue(dueDate, today, columnName)
      ? 'danger'
      : 'softInk';
  return (
    <View
      className={`gap-2 rounded-xl bg-surface p-3 ${isLifted ? 'border border-accent' : ''}`}
      style={isLifted ? SHADOWS.raised : SHADOWS.resting}>
      <Typography>{title}</Typography>
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map(tag => (
            <TagChip key={tag.id} tag={tag} />
          ))}
        </View>
      )}
      {(!!dueDate || commentCount > 0) && (
        <View className="flex-row flex-wrap gap-x-4">
          {!!dueDate && (
            <View className="max-w-full flex-row items-center gap-1">
              <Icon name="calendar-blank-outline" size={16} tone={dueTone} />
              <Typography variant="caption" tone={dueTone} className="shrink">
                {formatDueDate(dueDate, today)}
              </Typography>
            </View>
          )}
          {commentCount > 0 && (
            <View className="flex-row items-center gap-1">
              <Icon name="comment-outline" size={16} />
              <Typography variant="caption" tone="softInk">
                {commentCount}
              </Typography>
            </View>
          )}
        </View>
      )}
    </View>
  );
};

export default CardFace;
