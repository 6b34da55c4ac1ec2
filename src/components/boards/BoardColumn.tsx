import {memo, useMemo, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useScroller} from '../../hooks/boards/useScroller';
import {useAddCardMutation} from '../../store/boardsApi';
import {cardTitleSchema} from '../../types/boards';
import type {CardSummary, Column} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import {LIST_WINDOW} from '../listWindow';
import NameModal from '../NameModal';
import OptionsButton from '../OptionsButton';
import Tappable from '../Tappable';
import Typography from '../Typography';
import CardTile from './CardTile';
import type {TileHandlers} from './CardTile';

interface BoardColumnProps extends TileHandlers {
  column: Column;
  width: number;
  today: string;
  heldId?: string;
  /** Absent in read-only mode. */
  onOptions?(columnId: string): void;
}

const BoardColumn = ({
  column,
  width,
  heldId,
  onOptions,
  ...tile
}: BoardColumnProps) => {
  const {id, name, cards} = column;
  const {geometry} = tile;
  const [addCard] = useAddCardMutation();
  const [isAdding, setIsAdding] = useState(false);
  const list = useRef<FlatList<CardSummary>>(null);
  const frameRef = useMemo(() => geometry.track(id), [geometry, id]);
  const scroller = useScroller(geometry, id, 'y', offset =>
    list.current?.scrollToOffset({offset, animated: false}),
  );

  const handleAdd = async (title: string) => {
    const outcome = await addCard({columnId: id, title});
    if (outcome.data) {
      scroller.followEnd();
    }
    return outcome;
  };

  return (
    <View
      role="group"
      aria-label={name}
      className="rounded-xl border border-line"
      style={{width}}>
      <View className="min-h-12 flex-row items-center gap-2 pl-5">
        <Typography
          role="heading"
          variant="label"
          numberOfLines={2}
          className="my-2 shrink">
          {name}
        </Typography>
        <Typography
          aria-label={countOf(cards.length, 'card')}
          variant="caption"
          tone="softInk"
          className="shrink-0 grow pr-2">
          {cards.length}
        </Typography>
        {onOptions && (
          <OptionsButton subject={name} onPress={() => onOptions(id)} />
        )}
      </View>
      <View ref={frameRef} collapsable={false} className="flex-1">
        <FlatList
          ref={list}
          data={cards}
          windowSize={LIST_WINDOW}
          renderItem={({item}) => (
            <CardTile
              card={item}
              columnName={name}
              isHeld={item.id === heldId}
              {...tile}
            />
          )}
          {...scroller.props}
        />
      </View>
      {onOptions && (
        <Tappable
          className="justify-center px-5 py-3"
          onPress={() => setIsAdding(true)}>
          <Typography variant="label" tone="accent">
            + Card
          </Typography>
        </Tappable>
      )}
      {isAdding && (
        <NameModal
          title="New card"
          fieldLabel="Title"
          actionLabel="Add"
          schema={cardTitleSchema}
          onSubmit={handleAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
};

export default memo(BoardColumn);
