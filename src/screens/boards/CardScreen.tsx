import {useEffect} from 'react';
import {View} from 'react-native';
import BackHeader from '../../components/BackHeader';
import CardForm from '../../components/boards/CardForm';
import ReadState from '../../components/ReadState';
import type {ScreenProps} from '../../navigation/routes';
import {useCardQuery} from '../../store/boardsApi';

const CardScreen = ({navigation, route}: ScreenProps<'Card'>) => {
  const query = useCardQuery(route.params.cardId);
  const card = query.data;

  // Deleting the card unmounts its form, so it is the screen that leaves.
  useEffect(() => {
    if (card === null) {
      navigation.goBack();
    }
  }, [card, navigation]);

  // Once the form is up it stays through a failed read, as it may hold typed text.
  return (
    <View className="flex-1 bg-surface">
      <BackHeader title={card?.columnName} />
      {card ? (
        <CardForm key={card.id} card={card} />
      ) : (
        <ReadState query={query}>{() => null}</ReadState>
      )}
    </View>
  );
};

export default CardScreen;
