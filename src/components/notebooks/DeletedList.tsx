import type {ComponentProps} from 'react';
import {FlatList, View} from 'react-native';
import type {ListRenderItem} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '../EmptyState';
import {LIST_WINDOW} from '../listWindow';
import ReadState from '../ReadState';

interface DeletedListProps<Item> {
  noun: 'page' | 'notebook';
  query: ComponentProps<typeof ReadState<Item[]>>['query'];
  renderRow: ListRenderItem<Item>;
}

const DeletedList = <Item,>({
  noun,
  query,
  renderRow,
}: DeletedListProps<Item>) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <ReadState query={query}>
      {items =>
        items.length > 0 ? (
          <FlatList
            windowSize={LIST_WINDOW}
            data={items}
            renderItem={renderRow}
            contentContainerClassName="p-4"
            ListFooterComponent={<View style={{height: bottom}} />}
          />
        ) : (
          <EmptyState
            icon="delete-restore"
            title={`No deleted ${noun}s`}
            message={`A ${noun} that you delete stays here until you restore it or delete it for good.`}
          />
        )
      }
    </ReadState>
  );
};

export default DeletedList;
