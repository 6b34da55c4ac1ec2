import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import BoardColumns from '../../components/boards/BoardColumns';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ReadState from '../../components/ReadState';
import {useIsReadOnly} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {useBoardQuery} from '../../store/boardsApi';

const BoardScreen = ({route}: ScreenProps<'Board'>) => {
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const query = useBoardQuery(route.params.boardId);
  return (
    <View className="flex-1" style={{paddingBottom: bottom}}>
      <BackHeader title={query.data?.name} />
      {isReadOnly && <ReadOnlyBanner />}
      <ReadState query={query}>
        {board => board && <BoardColumns key={board.id} board={board} />}
      </ReadState>
    </View>
  );
};

export default BoardScreen;
