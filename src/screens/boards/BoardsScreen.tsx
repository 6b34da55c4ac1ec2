import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import BoardMenu from '../../components/boards/BoardMenu';
import BoardRow from '../../components/boards/BoardRow';
import RecordsTab from '../../components/RecordsTab';
import {useBoardsQuery, useCreateBoardMutation} from '../../store/boardsApi';
import {boardNameSchema} from '../../types/boards';

const BoardsScreen = () => {
  const navigation = useNavigation();
  const query = useBoardsQuery();
  const [create] = useCreateBoardMutation();
  const handleOpen = useCallback(
    (boardId: string) => navigation.navigate('Board', {boardId}),
    [navigation],
  );
  return (
    <RecordsTab
      title="Boards"
      noun="board"
      query={query}
      empty={{
        icon: 'view-column-outline',
        message: "A board follows a project's cards from To Do to Done.",
      }}
      schema={boardNameSchema}
      Row={BoardRow}
      renderMenu={(board, steps) => <BoardMenu board={board} {...steps} />}
      onCreate={name => create(name)}
      onOpen={handleOpen}
    />
  );
};

export default BoardsScreen;
