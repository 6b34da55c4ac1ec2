import {useState} from 'react';
import {useMoveCardMutation} from '../../store/boardsApi';
import type {Card} from '../../types/boards';
import Icon from '../Icon';
import MenuModal from '../MenuModal';
import Tappable from '../Tappable';
import Typography from '../Typography';

const AT_THE_END = Number.MAX_SAFE_INTEGER;

interface ColumnPickerProps {
  card: Card;
}

/** The name of a card's column, which opens a menu that moves it to another. */
const ColumnPicker = ({card}: ColumnPickerProps) => {
  const [moveCard] = useMoveCardMutation();
  const [isOpen, setIsOpen] = useState(false);

  const handleChoose = (columnId: string) => {
    if (columnId !== card.columnId) {
      const place = {columnId, index: AT_THE_END};
      moveCard({boardId: card.boardId, cardId: card.id, place});
    }
  };

  return (
    <>
      <Tappable
        accessibilityHint="Moves the card to another column"
        className="shrink flex-row items-center gap-1 px-1"
        onPress={() => setIsOpen(true)}>
        <Typography variant="heading" numberOfLines={1} className="shrink">
          {card.columnName}
        </Typography>
        <Icon name="chevron-down" tone="accent" />
      </Tappable>
      {isOpen && (
        <MenuModal
          title="Move to column"
          actions={card.boardColumns.map(({id, name}) => ({
            label: name,
            icon: 'view-column-outline',
            isChosen: id === card.columnId,
            onPress: () => handleChoose(id),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ColumnPicker;
