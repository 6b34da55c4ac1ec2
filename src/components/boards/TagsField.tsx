import {useState} from 'react';
import {View} from 'react-native';
import {useIsReadOnly} from '../../hooks/useStore';
import {
  useAddTagMutation,
  useDeleteTagMutation,
  useEditTagMutation,
} from '../../store/boardsApi';
import {tagNameSchema} from '../../types/boards';
import type {Card, Tag} from '../../types/boards';
import {COLOR_NAMES} from '../../types/colors';
import ConfirmModal from '../ConfirmModal';
import Icon from '../Icon';
import MenuModal from '../MenuModal';
import NameModal from '../NameModal';
import Tappable from '../Tappable';
import Typography from '../Typography';
import FormSection from './FormSection';
import TagChip from './TagChip';
import TagSheet from './TagSheet';

/** Which sheet or dialog is open. Only one is at a time. */
type Step =
  {name: 'choose' | 'create'} | {name: 'menu' | 'edit' | 'delete'; tag: Tag};

interface TagsFieldProps {
  card: Card;
}

const TagsField = ({card}: TagsFieldProps) => {
  const isReadOnly = useIsReadOnly();
  const [addTag] = useAddTagMutation();
  const [editTag] = useEditTagMutation();
  const [deleteTag] = useDeleteTagMutation();
  const [step, setStep] = useState<Step>();
  const tags = card.boardTags.filter(({id}) => card.tagIds.includes(id));
  const names = tags.map(tag => tag.name).join(', ') || 'None';
  const handleChoose = () => setStep({name: 'choose'});
  const handleClose = () => setStep(undefined);

  const value = (
    <View className="min-h-11 flex-row flex-wrap items-center gap-2 rounded-lg bg-ground px-3 py-2">
      <Icon name="tag-outline" size={20} />
      {tags.map(tag => (
        <TagChip key={tag.id} tag={tag} />
      ))}
      {tags.length === 0 && <Typography>None</Typography>}
    </View>
  );

  return (
    <FormSection label="Tags">
      {isReadOnly ? (
        value
      ) : (
        <Tappable aria-label={`Tags: ${names}`} onPress={handleChoose}>
          {value}
        </Tappable>
      )}
      {step?.name === 'choose' && !isReadOnly && (
        <TagSheet
          card={card}
          onCreate={() => setStep({name: 'create'})}
          onOptions={tag => setStep({name: 'menu', tag})}
          onClose={handleClose}
        />
      )}
      {step?.name === 'create' && (
        <NameModal
          title="New tag"
          actionLabel="Create"
          schema={tagNameSchema}
          initialColor={COLOR_NAMES[card.boardTags.length % COLOR_NAMES.length]}
          onSubmit={(name, color) => addTag({cardId: card.id, name, color})}
          onClose={handleClose}
        />
      )}
      {step?.name === 'menu' && (
        <MenuModal
          title={step.tag.name}
          actions={[
            {
              label: 'Rename or recolour',
              icon: 'pencil-outline',
              onPress: () => setStep({...step, name: 'edit'}),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setStep({...step, name: 'delete'}),
            },
          ]}
          onClose={handleChoose}
        />
      )}
      {step?.name === 'edit' && (
        <NameModal
          title="Edit tag"
          actionLabel="Save"
          schema={tagNameSchema}
          initialName={step.tag.name}
          initialColor={step.tag.color}
          onSubmit={(name, color) => editTag({id: step.tag.id, name, color})}
          onClose={handleChoose}
        />
      )}
      {step?.name === 'delete' && (
        <ConfirmModal
          title={`Delete “${step.tag.name}”?`}
          message="It comes off every card of this board. This can't be undone."
          actionLabel="Delete"
          onConfirm={() => deleteTag(step.tag.id)}
          onClose={handleChoose}
        />
      )}
    </FormSection>
  );
};

export default TagsField;
