import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import {describeAccess} from '../../components/settings/describeAccess';
import PlanChooser from '../../components/settings/PlanChooser';
import Typography from '../../components/Typography';
import {useStoreSelector} from '../../hooks/useStore';
import {useLocalClock} from '../../hooks/useToday';
import {
  usePlansQuery,
  useRestorePurchasesMutation,
} from '../../store/settingsApi';

const SubscriptionScreen = () => {
  useLocalClock();
  const {bottom} = useSafeAreaInsets();
  const {icon, summary, explanation} = describeAccess(
    useStoreSelector(state => state.access),
  );
  const plans = usePlansQuery();
  const [restore, {isLoading: isRestoring}] = useRestorePurchasesMutation();
  const hasNoPlans = !plans.isFetching && !plans.data?.length;

  return (
    <>
      <BackHeader title="Subscription" />
      <ScrollView>
        <View className="gap-3 p-4" style={{marginBottom: bottom}}>
          <View className="items-center gap-1 pb-3 pt-2">
            <Icon name={icon} size={48} tone="accent" />
            <Typography variant="heading" className="text-center">
              {summary}
            </Typography>
            <Typography tone="softInk" className="text-center">
              {explanation}
            </Typography>
          </View>
          {plans.data?.length ? (
            <PlanChooser plans={plans.data} />
          ) : (
            <Typography tone="softInk" className="py-4 text-center">
              {hasNoPlans
                ? "Couldn't get the plans from the store."
                : 'Getting the plans…'}
            </Typography>
          )}
          {hasNoPlans && <Button label="Retry" onPress={plans.refetch} />}
          <Button
            kind="plain"
            label={isRestoring ? 'Restoring…' : 'Restore'}
            disabled={isRestoring}
            onPress={() => restore()}
          />
          <Typography variant="caption" tone="softInk" className="text-center">
            Your data is kept whether or not you subscribe. You can always read
            and export it.
          </Typography>
          <Typography variant="caption" tone="softInk" className="text-center">
            In this version, subscribing is only recorded on this device. You
            won't be charged.
          </Typography>
        </View>
      </ScrollView>
    </>
  );
};

export default SubscriptionScreen;
