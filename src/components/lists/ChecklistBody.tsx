import {useCallback, useMemo, useRef} from 'react';
import {FlatList, View} from 'react-native';
import type {ListRenderItemInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useStoreDispatch} from '../../hooks/useStore';
import {dismissKeyboard} from '../../native/keyboard';
import {addChecklistItem} from '../../store/checklistEdits';
import type {ChecklistItem} from '../../types/checklists';
import {percentOf, progressOf} from '../../utils/progress';
import EmptyState from '../EmptyState';
import {LIST_WINDOW} from '../listWindow';
import Typography from '../Typography';
import AddItemField from './AddItemField';
import ItemRow from './ItemRow';
import ProgressRing from './ProgressRing';

// Lets the last item scroll clear of a toast.
const FOOT = 128;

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
  const openThenDone = useMemo(
    () => [
      ...items.filter(item => !item.done),
      ...items.filter(item => item.done),
    ],
    [items],
  );

  const handleAdd = (text: string) => {
    list.current?.scrollToOffset({offset: 0, animated: false});
    return dispatch(addChecklistItem(checklistId, text));
  };

  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<ChecklistItem>) => (
      <ItemRow item={item} isReadOnly={isReadOnly} />
    ),
    [isReadOnly],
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
              : 'Tap an item to tick it off. Swipe it left to delete it.'
          }
        />
      ) : (
        <FlatList
          ref={list}
          data={openThenDone}
          renderItem={renderRow}
          initialNumToRender={15}
          windowSize={LIST_WINDOW}
          keyboardShouldPersistTaps="handled"
          // Return and taps both keep the keyboard, and an iPhone has no key to close it.
          onScrollBeginDrag={dismissKeyboard}
          contentContainerStyle={{paddingBottom: FOOT + bottom}}
        />
      )}
    </>
  );
};

export default ChecklistBody;
