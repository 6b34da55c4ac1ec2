import {View} from 'react-native';
import BackHeader from '../../components/BackHeader';
import CardForm from '../../components/boards/CardForm';
import ReadState from '../../components/ReadState';
import type {ScreenProps} from '../../navigation/routes';
import {useCardQuery} from '../../store/boardsApi';

const CardScreen = ({route}: ScreenProps<'Card'>) => {
  const query = useCardQuery(route.params.cardId);
  const card = query.data;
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
