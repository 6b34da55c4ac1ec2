import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {BoardGeometry} from '../../hooks/boards/BoardGeometry';
import {useCardDrag} from '../../hooks/boards/useCardDrag';
import {useCardSteps} from '../../hooks/boards/useCardSteps';
import {useKeepInView} from '../../hooks/boards/useKeepInView';
import {useScroller} from '../../hooks/boards/useScroller';
import {useIsReadOnly} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {
  useAddColumnMutation,
  useMoveColumnMutation,
  useMoveCardMutation,
} from '../../store/boardsApi';
import {MAX_COLUMNS, columnNameSchema} from '../../types/boards';
import type {Board, CardPlace} from '../../types/boards';
import NameModal from '../NameModal';
import type {MenuStep} from '../RecordMenu';
import Tappable from '../Tappable';
import Typography from '../Typography';
import BoardColumn from './BoardColumn';
import ColumnMenu from './ColumnMenu';
import DragLayer from './DragLayer';

const WIDEST_COLUMN = 280;
// Leaves room for part of the next column, or for "+ Column" and the gaps around it.
const BESIDE_COLUMN = 100;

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
  const [moveColumn] = useMoveColumnMutation();
  const [moveCard] = useMoveCardMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const [step, setStep] = useState<MenuStep>();
  const chosen = columns.find(({id}) => id === chosenId);
  const strip = useRef<ScrollView>(null);
  const [geometry] = useState(() => new BoardGeometry());
  const frameRef = useMemo(() => geometry.track(boardId), [geometry, boardId]);
  const scroller = useScroller(geometry, boardId, 'x', x =>
    strip.current?.scrollTo({x, animated: false}),
  );

  const keepInView = useKeepInView(board, geometry);

  const handleMove = useCallback(
    (cardId: string, place: CardPlace) => {
      keepInView(cardId);
      return moveCard({boardId, cardId, place});
    },
    [boardId, keepInView, moveCard],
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
  const handleStep = useCardSteps(columns, handleMove);
  const handleOptions = useCallback((columnId: string) => {
    setChosenId(columnId);
    setStep('menu');
  }, []);
  const handleAdd = async (name: string) => {
    const outcome = await addColumn({boardId, name});
    if (outcome.data) {
      scroller.followEnd();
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
                <Tappable
                  className="w-16 items-center justify-center self-start rounded-xl border border-line py-4"
                  onPress={() => setIsAdding(true)}>
                  <Typography
                    variant="tab"
                    tone="accent"
                    className="text-center">
                    + Column
                  </Typography>
                </Tappable>
              ) : (
                <Typography variant="tab" tone="softInk" className="w-16 pt-3">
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
      {chosen && step && (
        <ColumnMenu
          column={chosen}
          columns={columns}
          step={step}
          onStep={setStep}
          onMove={index => {
            keepInView(chosen.id);
            moveColumn({id: chosen.id, index});
          }}
        />
      )}
    </View>
  );
};

export default BoardColumns;
