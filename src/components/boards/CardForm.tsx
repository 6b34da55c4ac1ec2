import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSavedText} from '../../hooks/boards/useSavedText';
import {useIsReadOnly} from '../../hooks/useStore';
import {submitsOnReturn} from '../../native/browserProps';
import FormScrollView from '../../native/FormScrollView';
import {
  useAddCommentMutation,
  useDeleteCardMutation,
  useSetCardDescriptionMutation,
  useSetCardTitleMutation,
} from '../../store/boardsApi';
import {cardTitleSchema, descriptionSchema} from '../../types/boards';
import type {Card} from '../../types/boards';
import {onOneLine} from '../../utils/textRules';
import ConfirmModal from '../ConfirmModal';
import LeaveGuard from '../LeaveGuard';
import Tappable from '../Tappable';
import Typography from '../Typography';
import CardTextField from './CardTextField';
import CommentThread from './CommentThread';
import DueDateField from './DueDateField';
import FormSection from './FormSection';
import TagsField from './TagsField';

// Room under the caret for a field's message or button.
const ABOVE_KEYBOARD = 72;

interface CardFormProps {
  card: Card;
}

const CardForm = ({card}: CardFormProps) => {
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const [setTitle] = useSetCardTitleMutation();
  const [setDescription] = useSetCardDescriptionMutation();
  const [addComment] = useAddCommentMutation();
  const [remove] = useDeleteCardMutation();
  const title = useSavedText(card.title, cardTitleSchema, text =>
    setTitle({id: card.id, text}),
  );
  const description = useSavedText(card.description, descriptionSchema, text =>
    setDescription({id: card.id, text}),
  );
  const [comment, setComment] = useState('');
  const lastComment = useRef(Promise.resolve());
  const [isDeleting, setIsDeleting] = useState(false);

  const handleAddComment = () => {
    lastComment.current = addComment({cardId: card.id, body: comment}).then(
      ({error}) => {
        if (!error) {
          // Keeps whatever was typed while the write was under way.
          setComment(now =>
            now.startsWith(comment) ? now.slice(comment.length) : now,
          );
        }
      },
    );
    return lastComment.current;
  };
  const discardTyping = () => {
    title.discard();
    description.discard();
  };
  const handleDelete = async () => {
    const outcome = await remove(card.id);
    if (!outcome.error) {
      discardTyping();
    }
    return outcome;
  };

  return (
    <FormScrollView
      // With no control left in it, a keyboard could not scroll the form.
      tabIndex={isReadOnly ? 0 : undefined}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled">
      <View className="gap-5 p-4" style={{marginBottom: bottom}}>
        <FormSection label="Title" problem={title.problem}>
          <CardTextField
            label="Title"
            {...title.field}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            onChangeText={text => title.field.onChangeText(onOneLine(text))}
            {...submitsOnReturn(title.field.onBlur)}
          />
        </FormSection>
        <FormSection label="Description" problem={description.problem}>
          <CardTextField
            label="Description"
            {...description.field}
            className="min-h-32"
          />
        </FormSection>
        <DueDateField card={card} />
        <TagsField card={card} />
        <CommentThread
          card={card}
          draft={comment}
          onDraftChange={setComment}
          onAdd={handleAddComment}
        />
        {!isReadOnly && (
          <Tappable
            className="items-center justify-center rounded-lg border border-line py-2"
            onPress={() => setIsDeleting(true)}>
            <Typography variant="label" tone="danger">
              Delete card
            </Typography>
          </Tappable>
        )}
      </View>
      {isDeleting && (
        <ConfirmModal
          title={`Delete “${card.title}”?`}
          message="Its description and comments go with it. This can't be undone."
          actionLabel="Delete"
          onConfirm={handleDelete}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <LeaveGuard
        losses={[
          !title.isSaved && "The title isn't saved.",
          !description.isSaved && "The description isn't saved.",
          comment.trim() !== '' && "Your comment hasn't been added.",
        ]}
        onLeaving={() =>
          Promise.all([title.flush(), description.flush(), lastComment.current])
        }
        onDiscard={discardTyping}
      />
    </FormScrollView>
  );
};

export default CardForm;
