import {memo, useRef} from 'react';
import {Pressable} from 'react-native';
import {useStoreDispatch} from '../../hooks/useStore';
import {deleteAction} from '../../native/deleteAction';
import {tapLightly} from '../../native/haptics';
import {deleteItemWithUndo, toggleItem} from '../../store/checklistEdits';
import type {ChecklistItem} from '../../types/checklists';
import Icon from '../Icon';
import Typography from '../Typography';
import SwipeToDelete from './SwipeToDelete';

interface ItemRowProps {
  item: ChecklistItem;
  isReadOnly: boolean;
}

const ItemRow = ({item, isReadOnly}: ItemRowProps) => {
  const {id, text, done} = item;
  const dispatch = useStoreDispatch();
  // A mouse still clicks at the end of its swipe.
  const isSwiped = useRef(false);

  const handleDelete = () => dispatch(deleteItemWithUndo(id));
  const handlePress = () => {
    if (!isSwiped.current) {
      tapLightly();
      dispatch(toggleItem(item));
    }
    isSwiped.current = false;
  };

  return (
    <SwipeToDelete
      isEnabled={!isReadOnly}
      onSwiping={isSwiping => {
        isSwiped.current = isSwiping;
      }}
      onDelete={handleDelete}>
      {/* Not a Tappable, which would fade the text in read-only mode. */}
      <Pressable
        role="checkbox"
        aria-label={text}
        aria-checked={done}
        disabled={isReadOnly}
        className={`flex-row gap-3 border-b border-line bg-surface px-4 py-3.5 ${isReadOnly ? '' : 'active:opacity-60'}`}
        onPress={handlePress}
        {...(!isReadOnly && deleteAction(handleDelete))}>
        <Icon
          name={done ? 'check-circle' : 'checkbox-blank-circle-outline'}
          tone={done ? 'accent' : 'softInk'}
        />
        <Typography
          tone={done ? 'softInk' : 'ink'}
          className={`flex-1 pt-px ${done ? 'line-through' : 'no-underline'}`}>
          {text}
        </Typography>
      </Pressable>
    </SwipeToDelete>
  );
};

export default memo(ItemRow);
