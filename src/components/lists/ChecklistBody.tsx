import {useCallback, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import type {ListRenderItemInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRestingOrder} from '../../hooks/lists/useRestingOrder';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {dismissKeyboard} from '../../native/keyboard';
import {addChecklistItems, editItem} from '../../store/checklistEdits';
import {itemTextSchema} from '../../types/checklists';
import type {ChecklistItem} from '../../types/checklists';
import {percentOf, progressOf} from '../../utils/progress';
import EmptyState from '../EmptyState';
import {LIST_WINDOW} from '../listWindow';
import NameModal from '../NameModal';
import Typography from '../Typography';
import AddItemField from './AddItemField';
import ItemRow from './ItemRow';
import ProgressRing from './ProgressRing';

// Lets the last item scroll clear of two toasts.
const FOOT = 184;

interface ChecklistBodyProps {
  checklistId: string;
  items: ChecklistItem[];
}

const ChecklistBody = ({checklistId, items}: ChecklistBodyProps) => {
  const dispatch = useStoreDispatch();
  const isReadOnly = useIsReadOnly();
  const {bottom} = useSafeAreaInsets();
  const list = useRef<FlatList<ChecklistItem>>(null);
  const progress = progressOf(items);
  const {ordered, rest} = useRestingOrder(items);
  const [edited, setEdited] = useState<ChecklistItem>();

  const handleAdd = async (texts: string[]) => {
    list.current?.scrollToOffset({offset: 0, animated: false});
    return !(await dispatch(addChecklistItems(checklistId, texts))).error;
  };

  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<ChecklistItem>) => (
      <ItemRow
        item={item}
        isReadOnly={isReadOnly}
        onToggle={rest}
        onEdit={setEdited}
      />
    ),
    [isReadOnly, rest],
  );

  return (
    <>
      <View className="border-b border-line bg-surface">
        <View className="flex-row items-center gap-4 px-4 py-3">
          <ProgressRing percent={percentOf(progress)} />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
            <Typography variant="name">
              {`${progress.done}/${progress.total}`}
            </Typography>
            <Typography tone="softInk">done</Typography>
          </View>
        </View>
        <AddItemField onAdd={handleAdd} />
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="format-list-checks"
          title="Add your first item"
          message={
            isReadOnly
              ? 'Subscribe to add items to this list.'
              : 'Tap an item to tick it off, hold it to edit it, or swipe it left to delete it.'
          }
        />
      ) : (
        <FlatList
          ref={list}
          data={ordered}
          renderItem={renderRow}
          initialNumToRender={15}
          windowSize={LIST_WINDOW}
          keyboardShouldPersistTaps="handled"
          // Return and taps both keep the keyboard, and an iPhone has no key to close it.
          onScrollBeginDrag={dismissKeyboard}
          contentContainerStyle={{paddingBottom: FOOT + bottom}}
        />
      )}
      {edited && (
        <NameModal
          title="Edit item"
          fieldLabel="Item"
          actionLabel="Save"
          schema={itemTextSchema}
          initialName={edited.text}
          onSubmit={text => dispatch(editItem(edited.id, text))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};

export default ChecklistBody;
