import {View} from 'react-native';
import {useSetCardTagMutation} from '../../store/boardsApi';
import type {Card, Tag} from '../../types/boards';
import Button from '../Button';
import Icon from '../Icon';
import OptionsButton from '../OptionsButton';
import SheetModal from '../SheetModal';
import Tappable from '../Tappable';
import Typography from '../Typography';
import TagChip from './TagChip';

interface TagSheetProps {
  card: Card;
  onCreate(): void;
  onOptions(tag: Tag): void;
  onClose(): void;
}

const TagSheet = ({card, onCreate, onOptions, onClose}: TagSheetProps) => {
  const [setCardTag] = useSetCardTagMutation();

  const renderTag = (tag: Tag) => {
    const isChosen = card.tagIds.includes(tag.id);
    return (
      <View key={tag.id} className="flex-row items-center pr-2">
        <Tappable
          role="checkbox"
          aria-checked={isChosen}
          className="flex-1 flex-row items-center gap-4 py-3 pl-5"
          onPress={() =>
            setCardTag({cardId: card.id, tagId: tag.id, isChosen: !isChosen})
          }
          onLongPress={() => onOptions(tag)}>
          <Icon
            name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isChosen ? 'accent' : 'softInk'}
          />
          <TagChip tag={tag} />
        </Tappable>
        <OptionsButton subject={tag.name} onPress={() => onOptions(tag)} />
      </View>
    );
  };

  return (
    <SheetModal
      title="Tags"
      kind="picker"
      controls={<Button label="New tag" kind="plain" onPress={onCreate} />}
      onClose={onClose}>
      {card.boardTags.map(renderTag)}
      {card.boardTags.length === 0 && (
        <Typography tone="softInk" className="px-5 py-3">
          This board has no tags yet. Choose New tag to make one.
        </Typography>
      )}
    </SheetModal>
  );
};

export default TagSheet;
