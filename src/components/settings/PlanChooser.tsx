import {useState} from 'react';
import {View} from 'react-native';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useStoreSelector} from '../../hooks/useStore';
import type {Plan} from '../../services/settings/BillingService';
import {useSubscribeMutation} from '../../store/settingsApi';
import Button from '../Button';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';

interface PlanChooserProps {
  plans: readonly Plan[];
}

const PlanChooser = ({plans}: PlanChooserProps) => {
  const access = useStoreSelector(state => state.access);
  const [pickedId, setPickedId] = useState(plans[0]?.productId);
  const [subscribe, {isLoading}] = useSubscribeMutation();
  const handleSubscribe = useSingleFlight(() => subscribe(pickedId));
  const isSubscribed = access.status === 'active';
  const chosenId = isSubscribed ? access.productId : pickedId;

  return (
    <>
      <View role="radiogroup" aria-label="Plan" className="gap-3">
        {plans.map(({productId, name, price, period}) => {
          const isChosen = productId === chosenId;
          return (
            <Tappable
              key={productId}
              role="radio"
              aria-checked={isChosen}
              disabled={(isSubscribed || isLoading) && !isChosen}
              className={`flex-row items-center gap-4 rounded-xl border bg-surface p-4 ${isChosen ? 'border-accent' : 'border-line'}`}
              onPress={() => setPickedId(productId)}>
              <Icon
                name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                tone={isChosen ? 'accent' : 'softInk'}
              />
              <View className="flex-1">
                <Typography variant="name">{name}</Typography>
                <Typography variant="caption" tone="softInk">
                  {`${price} a ${period}${isSubscribed && isChosen ? ' · Your plan' : ''}`}
                </Typography>
              </View>
            </Tappable>
          );
        })}
      </View>
      {!isSubscribed && (
        <Button
          label={isLoading ? 'Subscribing…' : 'Subscribe'}
          disabled={isLoading}
          onPress={handleSubscribe}
        />
      )}
    </>
  );
};

export default PlanChooser;
