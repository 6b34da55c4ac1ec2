import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {FlatList} from 'react-native';
import BoardMenu from '../../components/boards/BoardMenu';
import type {BoardDialog} from '../../components/boards/BoardMenu';
import BoardRow from '../../components/boards/BoardRow';
import EmptyState from '../../components/EmptyState';
import {LIST_WINDOW} from '../../components/listWindow';
import NameModal from '../../components/NameModal';
import ReadState from '../../components/ReadState';
import TabHeader from '../../components/TabHeader';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useBoardsQuery, useCreateBoardMutation} from '../../store/boardsApi';
import {boardNameSchema} from '../../types/boards';
import type {BoardSummary} from '../../types/boards';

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

  const handleOptions = useCallback(
    (board: BoardSummary) => setDialog({board, step: 'menu'}),
    [],
  );
  const renderRow = ({item}: {item: BoardSummary}) => (
    <BoardRow board={item} onOptions={isReadOnly ? undefined : handleOptions} />
  );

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
              windowSize={LIST_WINDOW}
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
