import EmptyState from '../../components/EmptyState';
import TabHeader from '../../components/TabHeader';

const ListsScreen = () => (
  <>
    <TabHeader title="Lists" />
    <EmptyState
      icon="checkbox-marked-circle-outline"
      title="No lists yet"
      message="A list keeps to-dos, shopping or habits, and shows how much is done."
    />
  </>
);

export default ListsScreen;
