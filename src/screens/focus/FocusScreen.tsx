import EmptyState from '../../components/EmptyState';
import TabHeader from '../../components/TabHeader';

const FocusScreen = () => (
  <>
    <TabHeader title="Focus" />
    <EmptyState
      icon="timer-outline"
      title="No focus sessions yet"
      message="A session is a timed block of work, followed by a short break."
    />
  </>
);

export default FocusScreen;
