import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {BoardGeometry} from '../../hooks/boards/BoardGeometry';
import {CARD_STEPS} from '../../utils/cardSteps';
import type {CardStep} from '../../utils/cardSteps';
import Tappable from '../Tappable';
import CardFace, {describeCard} from './CardFace';
import type {CardFaceProps} from './CardFace';

export interface TileHandlers {
  geometry: BoardGeometry;
  onOpen(cardId: string): void;
  /** Absent in read-only mode. */
  onStep?(cardId: string, step: CardStep): void;
}

interface CardTileProps extends CardFaceProps, TileHandlers {
  isHeld: boolean;
}

const CardTile = ({
  geometry,
  isHeld,
  onOpen,
  onStep,
  ...face
}: CardTileProps) => {
  const {id} = face.card;
  const ref = useMemo(() => geometry.track(id), [geometry, id]);
  return (
    <View
      ref={ref}
      collapsable={false}
      className={`px-2 py-1 ${isHeld ? 'opacity-30' : 'opacity-100'}`}>
      <Tappable
        aria-label={describeCard(face)}
        accessibilityActions={onStep && CARD_STEPS}
        onAccessibilityAction={({nativeEvent}) =>
          onStep?.(id, nativeEvent.actionName as CardStep)
        }
        onPress={() => onOpen(id)}>
        <CardFace {...face} />
      </Tappable>
    </View>
  );
};

// A move or a fresh read makes new objects of cards that have not changed.
export default memo(
  CardTile,
  ({card: before, ...was}, {card: after, ...is}) =>
    shallowEqual(was, is) && JSON.stringify(before) === JSON.stringify(after),
);
