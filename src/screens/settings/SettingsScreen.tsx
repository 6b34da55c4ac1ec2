import EmptyState from '../../components/EmptyState';
import TabHeader from '../../components/TabHeader';

const SettingsScreen = () => (
  <>
    <TabHeader title="Settings" />
    <EmptyState
      icon="cog-outline"
      title="Nothing to set up"
      message="The app needs no account, and what you write stays on this device."
    />
  </>
);

export default SettingsScreen;
