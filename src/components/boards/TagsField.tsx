import {useState} from 'react';
import {View} from 'react-native';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useAddTagMutation} from '../../store/boardsApi';
import {tagNameSchema} from '../../types/boards';
import type {Card} from '../../types/boards';
import {COLOR_NAMES} from '../../types/colors';
import Icon from '../Icon';
import NameModal from '../NameModal';
import Tappable from '../Tappable';
import Typography from '../Typography';
import FormSection from './FormSection';
import TagChip from './TagChip';
import TagSheet from './TagSheet';

interface TagsFieldProps {
  card: Card;
}

const TagsField = ({card}: TagsFieldProps) => {
  const isReadOnly = useIsReadOnly();
  const [addTag] = useAddTagMutation();
  const [step, setStep] = useState<'choose' | 'create'>();
  const tags = card.boardTags.filter(({id}) => card.tagIds.includes(id));
  const names = tags.map(tag => tag.name).join(', ') || 'None';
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
        <Tappable
          aria-label={`Tags: ${names}`}
          onPress={() => setStep('choose')}>
          {value}
        </Tappable>
      )}
      {step === 'choose' && !isReadOnly && (
        <TagSheet
          card={card}
          onCreate={() => setStep('create')}
          onClose={handleClose}
        />
      )}
      {step === 'create' && (
        <NameModal
          title="New tag"
          actionLabel="Create"
          schema={tagNameSchema}
          initialColor={COLOR_NAMES[card.boardTags.length % COLOR_NAMES.length]}
          onSubmit={(name, color) => addTag([card.id, {name, color}])}
          onClose={handleClose}
        />
      )}
    </FormSection>
  );
};

export default TagsField;
