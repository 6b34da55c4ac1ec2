import EmptyState from '../../components/EmptyState';
import TabHeader from '../../components/TabHeader';

const BoardsScreen = () => (
  <>
    <TabHeader title="Boards" />
    <EmptyState
      icon="view-column-outline"
      title="No boards yet"
      message="A board follows a project's cards from To Do to Done."
    />
  </>
);

export default BoardsScreen;
