import {memo, useRef} from 'react';
import {Pressable} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import {useStoreDispatch} from '../../hooks/useStore';
import {tapLightly} from '../../native/haptics';
import {rowActions} from '../../native/rowActions';
import {deleteItemWithUndo, toggleItem} from '../../store/checklistEdits';
import type {ChecklistItem} from '../../types/checklists';
import Icon from '../Icon';
import {useAdmitTap} from '../TapShield';
import Typography from '../Typography';
import SwipeToDelete from './SwipeToDelete';

interface ItemRowProps {
  item: ChecklistItem;
  isReadOnly: boolean;
  /** Called as it is ticked or unticked. */
  onToggle(item: ChecklistItem): void;
  onEdit(item: ChecklistItem): void;
}

const ItemRow = ({item, isReadOnly, onToggle, onEdit}: ItemRowProps) => {
  const {text, done} = item;
  const dispatch = useStoreDispatch();
  const admitTap = useAdmitTap();
  // A mouse still clicks at the end of its swipe.
  const isSwiped = useRef(false);

  const handleDelete = async () =>
    !(await dispatch(deleteItemWithUndo(item))).error;
  const handleEdit = () => onEdit(item);
  const handlePress = (event: GestureResponderEvent) => {
    if (!isSwiped.current && admitTap(event)) {
      onToggle(item);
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
        onLongPress={() => !isSwiped.current && handleEdit()}
        {...(!isReadOnly &&
          rowActions({edit: handleEdit, delete: handleDelete}))}>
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
