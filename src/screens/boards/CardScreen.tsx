import {useEffect} from 'react';
import {View} from 'react-native';
import BackHeader from '../../components/BackHeader';
import CardForm from '../../components/boards/CardForm';
import ColumnPicker from '../../components/boards/ColumnPicker';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ReadState from '../../components/ReadState';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useIsReadOnly} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {useCardQuery} from '../../store/boardsApi';

const CardScreen = ({navigation, route}: ScreenProps<'Card'>) => {
  const isReadOnly = useIsReadOnly();
  const ifInFront = useIfInFront();
  const query = useCardQuery(route.params.cardId);
  const card = query.data;

  // Deleting the card unmounts its form, so it is the screen that leaves.
  useEffect(() => {
    if (card === null) {
      ifInFront(navigation.goBack);
    }
  }, [card, ifInFront, navigation]);

  // Once the form is up it stays through a failed read, as it may hold typed text.
  return (
    <View className="flex-1 bg-surface">
      {isReadOnly ? (
        <>
          <BackHeader title={card?.columnName} />
          <ReadOnlyBanner />
        </>
      ) : (
        <BackHeader leading={card && <ColumnPicker card={card} />} />
      )}
      {card ? (
        <CardForm key={card.id} card={card} />
      ) : (
        <ReadState query={query}>{() => null}</ReadState>
      )}
    </View>
  );
};

export default CardScreen;
