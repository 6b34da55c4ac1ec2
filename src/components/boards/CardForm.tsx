import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSavedText} from '../../hooks/boards/useSavedText';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import FormScrollView from '../../native/FormScrollView';
import {
  useDeleteCardMutation,
  useSetCardDescriptionMutation,
  useSetCardTitleMutation,
} from '../../store/boardsApi';
import {cardTitleSchema, descriptionSchema} from '../../types/boards';
import type {Card} from '../../types/boards';
import ConfirmModal from '../ConfirmModal';
import Tappable from '../Tappable';
import TextField from '../TextField';
import Typography from '../Typography';
import CommentThread from './CommentThread';
import DueDateField from './DueDateField';
import FormSection from './FormSection';
import TagsField from './TagsField';

// The fields lock with access, so whatever they hold was typed before it lapsed.
const ALREADY_TYPED = {isAllowedReadOnly: true};
// Room under the caret for a field's message or button.
const ABOVE_KEYBOARD = 72;

interface CardFormProps {
  card: Card;
}

const CardForm = ({card}: CardFormProps) => {
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const [setTitle] = useSetCardTitleMutation();
  const [setDescription] = useSetCardDescriptionMutation();
  const [remove] = useDeleteCardMutation();
  const title = useSavedText(card.title, cardTitleSchema, text =>
    setTitle([card.id, text, ALREADY_TYPED]),
  );
  const description = useSavedText(card.description, descriptionSchema, text =>
    setDescription([card.id, text, ALREADY_TYPED]),
  );
  const [comment, setComment] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const [exit, setExit] = useState<{
    action: NavigationAction;
    unsaved: string[];
  }>();
  const hasComment = comment.trim() !== '';

  usePreventRemove(
    !isDeleted && (!title.isSaved || !description.isSaved || hasComment),
    async ({data: {action}}) => {
      const [isTitleSaved, isDescriptionSaved] = await Promise.all([
        title.flush(),
        description.flush(),
      ]);
      const unsaved = [
        ...(isTitleSaved ? [] : ["The title isn't saved."]),
        ...(isDescriptionSaved ? [] : ["The description isn't saved."]),
        ...(hasComment ? ["Your comment hasn't been added."] : []),
      ];
      if (unsaved.length > 0) {
        setExit({action, unsaved});
      } else {
        navigation.dispatch(action);
      }
    },
  );

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const discardTyping = () => {
    title.discard();
    description.discard();
  };
  const handleDelete = async () => {
    const outcome = await remove([card.id]);
    if (!outcome.error) {
      discardTyping();
      setIsDeleted(true);
    }
    return outcome;
  };

  return (
    <FormScrollView
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled">
      <View className="gap-5 p-4" style={{marginBottom: bottom}}>
        <FormSection label="Title" problem={title.problem}>
          <TextField
            label="Title"
            value={title.text}
            readOnly={isReadOnly}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            textAlignVertical="top"
            onChangeText={text => title.change(text.replace(/\r?\n/g, ' '))}
          />
        </FormSection>
        <FormSection label="Description" problem={description.problem}>
          <TextField
            label="Description"
            value={description.text}
            readOnly={isReadOnly}
            multiline
            textAlignVertical="top"
            className="min-h-32"
            onChangeText={description.change}
          />
        </FormSection>
        <DueDateField card={card} />
        <TagsField card={card} />
        <CommentThread card={card} draft={comment} onDraftChange={setComment} />
        {!isReadOnly && (
          <Tappable
            className="items-center justify-center rounded-lg border border-line"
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
      {exit && (
        <ConfirmModal
          title="Discard what you typed?"
          message={exit.unsaved.join(' ')}
          actionLabel="Discard"
          onConfirm={() => {
            discardTyping();
            navigation.dispatch(exit.action);
          }}
          onClose={() => setExit(undefined)}
        />
      )}
    </FormScrollView>
  );
};

export default CardForm;
