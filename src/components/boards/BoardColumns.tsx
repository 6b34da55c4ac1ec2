import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {BoardGeometry, Scroller} from '../../hooks/boards/BoardGeometry';
import {useCardDrag} from '../../hooks/boards/useCardDrag';
import {useToday} from '../../hooks/boards/useToday';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {announce} from '../../native/announce';
import {useAddColumnMutation, useMoveCardMutation} from '../../store/boardsApi';
import {MAX_COLUMNS, columnNameSchema} from '../../types/boards';
import type {Board, CardPlace} from '../../types/boards';
import {stepCard} from '../../utils/cardSteps';
import type {CardStep} from '../../utils/cardSteps';
import {hasFailed} from '../../utils/hasFailed';
import NameModal from '../NameModal';
import Typography from '../Typography';
import AddButton from './AddButton';
import BoardColumn from './BoardColumn';
import ColumnMenu from './ColumnMenu';
import type {ColumnDialog} from './ColumnMenu';
import DragLayer from './DragLayer';

const WIDEST_COLUMN = 280;
// Leaves the next column showing on the narrowest phone.
const BESIDE_COLUMN = 80;

interface BoardColumnsProps {
  board: Board;
}

const BoardColumns = ({board}: BoardColumnsProps) => {
  const {id: boardId, columns} = board;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const today = useToday();
  const width = Math.min(
    WIDEST_COLUMN,
    useWindowDimensions().width - BESIDE_COLUMN,
  );
  const [addColumn] = useAddColumnMutation();
  const [moveCard] = useMoveCardMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [dialog, setDialog] = useState<ColumnDialog>();
  const strip = useRef<ScrollView>(null);
  const [scroller] = useState(
    () => new Scroller('x', x => strip.current?.scrollTo({x, animated: false})),
  );
  const [geometry] = useState(() => new BoardGeometry());
  const frameRef = useMemo(() => geometry.track(boardId), [geometry, boardId]);

  // Read through a ref, so that a move gives no tile a new handler.
  const latestColumns = useRef(columns);
  useEffect(() => {
    latestColumns.current = columns;
    geometry.scrollers.set(boardId, scroller);
  });

  const handleMove = useCallback(
    (cardId: string, place: CardPlace) => moveCard({boardId, cardId, place}),
    [boardId, moveCard],
  );
  const {gesture, held, finger, marker, isJustDropped} = useCardDrag(
    board,
    geometry,
    !isReadOnly,
    handleMove,
  );

  const handleOpen = useCallback(
    (cardId: string) => {
      if (!isJustDropped()) {
        navigation.navigate('Card', {cardId});
      }
    },
    [isJustDropped, navigation],
  );
  const handleStep = useCallback(
    async (cardId: string, step: CardStep) => {
      const to = stepCard(latestColumns.current, cardId, step);
      if (!to) {
        announce("The card can't move further that way.");
      } else if (
        !hasFailed(
          await handleMove(cardId, {columnId: to.column.id, index: to.index}),
        )
      ) {
        announce(`Moved to ${to.column.name}, position ${to.index + 1}`);
      }
    },
    [handleMove],
  );
  const handleOptions = useCallback(
    (columnId: string) => setDialog({columnId, step: 'menu'}),
    [],
  );
  const handleAdd = async (name: string) => {
    const outcome = await addColumn([boardId, name]);
    if (outcome.data) {
      scroller.showAddition();
    }
    return outcome;
  };

  return (
    <View ref={frameRef} collapsable={false} className="flex-1">
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} className="flex-1">
          <ScrollView
            ref={strip}
            horizontal
            contentContainerClassName="gap-3 p-4"
            {...scroller.props}>
            {columns.map(column => (
              <BoardColumn
                key={column.id}
                column={column}
                width={width}
                today={today}
                geometry={geometry}
                heldId={
                  held?.column.id === column.id ? held.card.id : undefined
                }
                onOpen={handleOpen}
                onStep={isReadOnly ? undefined : handleStep}
                onOptions={isReadOnly ? undefined : handleOptions}
              />
            ))}
            {!isReadOnly &&
              (columns.length < MAX_COLUMNS ? (
                <AddButton
                  noun="Column"
                  className="self-start rounded-xl border border-line py-3"
                  onPress={() => setIsAdding(true)}
                />
              ) : (
                <Typography
                  variant="caption"
                  tone="softInk"
                  className="w-28 pt-3">
                  A board holds up to {MAX_COLUMNS} columns.
                </Typography>
              ))}
          </ScrollView>
        </View>
      </GestureDetector>
      {held && (
        <DragLayer held={held} today={today} finger={finger} marker={marker} />
      )}
      {isAdding && (
        <NameModal
          title="New column"
          actionLabel="Add"
          schema={columnNameSchema}
          onSubmit={handleAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
      {dialog && (
        <ColumnMenu dialog={dialog} columns={columns} onChange={setDialog} />
      )}
    </View>
  );
};

export default BoardColumns;
