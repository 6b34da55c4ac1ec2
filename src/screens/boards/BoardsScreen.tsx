import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FlatList} from 'react-native';
import BoardMenu from '../../components/boards/BoardMenu';
import type {BoardDialog} from '../../components/boards/BoardMenu';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import NameModal from '../../components/NameModal';
import OptionsButton from '../../components/notebooks/OptionsButton';
import ReadState from '../../components/ReadState';
import TabHeader from '../../components/TabHeader';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useBoardsQuery, useCreateBoardMutation} from '../../store/boardsApi';
import {boardNameSchema} from '../../types/boards';
import type {BoardSummary} from '../../types/boards';
import {countOf} from '../../utils/countOf';
import {formatWhen} from '../../utils/formatWhen';

const BoardsScreen = () => {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const query = useBoardsQuery();
  const [create] = useCreateBoardMutation();
  const [isCreating, setIsCreating] = useState(false);
  const [dialog, setDialog] = useState<BoardDialog>();

  const handleNew = () => setIsCreating(true);
  const handleCreate = async (name: string) => {
    const outcome = await create([name]);
    if (outcome.data) {
      navigation.navigate('Board', {boardId: outcome.data});
    }
    return outcome;
  };

  const renderRow = ({item: board}: {item: BoardSummary}) => {
    const handleOptions = isReadOnly
      ? undefined
      : () => setDialog({board, step: 'menu'});
    return (
      <ListRow
        title={board.name}
        facts={[countOf(board.cardCount, 'card'), formatWhen(board.updatedAt)]}
        icon="view-column-outline"
        trailing={
          handleOptions && (
            <OptionsButton subject={board.name} onPress={handleOptions} />
          )
        }
        onPress={() => navigation.navigate('Board', {boardId: board.id})}
        onLongPress={handleOptions}
      />
    );
  };

  return (
    <>
      <TabHeader
        title="Boards"
        add={{label: 'New board', onPress: handleNew}}
      />
      <ReadState query={query}>
        {boards =>
          boards.length > 0 ? (
            <FlatList
              data={boards}
              contentContainerClassName="p-4"
              renderItem={renderRow}
            />
          ) : (
            <EmptyState
              icon="view-column-outline"
              title="No boards yet"
              message="A board follows a project's cards from To Do to Done."
              action={
                isReadOnly ? undefined : {label: 'Create', onPress: handleNew}
              }
            />
          )
        }
      </ReadState>
      {isCreating && (
        <NameModal
          title="New board"
          actionLabel="Create"
          schema={boardNameSchema}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
      {dialog && <BoardMenu dialog={dialog} onChange={setDialog} />}
    </>
  );
};

export default BoardsScreen;
