import {useState} from 'react';
import {View} from 'react-native';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useIsReadOnly} from '../../hooks/useStore';
import {useFormatWhen} from '../../hooks/useToday';
import {rowActions} from '../../native/rowActions';
import {useDeleteCommentMutation} from '../../store/boardsApi';
import {commentSchema} from '../../types/boards';
import type {Card, Comment} from '../../types/boards';
import ConfirmModal from '../ConfirmModal';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import Typography from '../Typography';
import CardTextField from './CardTextField';
import FormSection from './FormSection';

interface CommentThreadProps {
  card: Card;
  draft: string;
  onDraftChange(draft: string): void;
  onAdd(): Promise<void>;
}

const CommentThread = ({
  card,
  draft,
  onDraftChange,
  onAdd,
}: CommentThreadProps) => {
  const formatWhen = useFormatWhen();
  const isReadOnly = useIsReadOnly();
  const [remove] = useDeleteCommentMutation();
  const [toDelete, setToDelete] = useState<Comment>();
  const checked = commentSchema.safeParse(draft);
  const handleAdd = useSingleFlight(onAdd);

  const renderComment = (comment: Comment) => {
    const content = (
      <View key={comment.id} className="border-b border-line py-2">
        <Typography selectable={isReadOnly}>{comment.body}</Typography>
        <Typography variant="caption" tone="softInk">
          {formatWhen(comment.createdAt)}
        </Typography>
      </View>
    );
    const handleDelete = () => setToDelete(comment);
    return isReadOnly ? (
      content
    ) : (
      <Tappable
        key={comment.id}
        onLongPress={handleDelete}
        {...rowActions({delete: handleDelete})}>
        {content}
      </Tappable>
    );
  };

  return (
    <FormSection
      label="Comments"
      problem={draft.trim() && checked.error?.issues[0].message}>
      {card.comments.map(renderComment)}
      {isReadOnly && card.comments.length === 0 && (
        <Typography>None</Typography>
      )}
      {(!isReadOnly || draft !== '') && (
        <View className="flex-row items-end gap-1">
          <CardTextField
            label="Comment"
            placeholder="Add a comment"
            value={draft}
            className="max-h-40 min-w-0 flex-1"
            onChangeText={onDraftChange}
          />
          <IconButton
            icon="send"
            tone="accent"
            label="Add comment"
            disabled={isReadOnly || !checked.success}
            onPress={handleAdd}
          />
        </View>
      )}
      {toDelete && (
        <ConfirmModal
          title="Delete this comment?"
          message={toDelete.body}
          actionLabel="Delete"
          onConfirm={() => remove({cardId: card.id, id: toDelete.id})}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </FormSection>
  );
};

export default CommentThread;
