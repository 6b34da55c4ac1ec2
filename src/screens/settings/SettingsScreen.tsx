import {useNavigation} from '@react-navigation/native';
import {ScrollView} from 'react-native';
import {version} from '../../../package.json';
import DataRows from '../../components/settings/DataRows';
import {describeAccess} from '../../components/settings/describeAccess';
import GroupedRow from '../../components/settings/GroupedRow';
import RowGroup from '../../components/settings/RowGroup';
import ThemePicker from '../../components/settings/ThemePicker';
import TimerDefaultsRow from '../../components/settings/TimerDefaultsRow';
import TabHeader from '../../components/TabHeader';
import {useStoreSelector} from '../../hooks/useStore';
import {useRestorePurchasesMutation} from '../../store/settingsApi';

const SettingsScreen = () => {
  const navigation = useNavigation();
  const access = useStoreSelector(state => state.access);
  const [restore, {isLoading: isRestoring}] = useRestorePurchasesMutation();

  return (
    <>
      <TabHeader title="Settings" />
      <ScrollView contentContainerClassName="pb-6">
        <RowGroup title="Theme">
          <ThemePicker />
        </RowGroup>
        <RowGroup title="Timer">
          <TimerDefaultsRow />
        </RowGroup>
        <RowGroup title="Access">
          <GroupedRow
            icon="star-outline"
            title="Subscription"
            detail={describeAccess(access).summary}
            onPress={() => navigation.navigate('Subscription')}
          />
          <GroupedRow
            icon="restore"
            title="Restore purchases"
            detail={isRestoring ? 'Asking the store…' : undefined}
            onPress={restore}
          />
        </RowGroup>
        <RowGroup title="Data">
          <DataRows />
        </RowGroup>
        <RowGroup title="About">
          <GroupedRow
            icon="information-outline"
            title="Kanban Task Focus"
            detail={`Version ${version}`}
          />
          <GroupedRow
            icon="shield-check-outline"
            title="Your content stays on this device"
            detail="The developer can't see it, and cloud backups and phone transfers leave it out. Export it to keep a copy, or to move it to a new phone."
          />
        </RowGroup>
      </ScrollView>
    </>
  );
};

export default SettingsScreen;
