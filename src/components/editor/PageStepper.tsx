import {View} from 'react-native';
import {useNeighboursQuery} from '../../store/pagesApi';
import IconButton from '../IconButton';
import Typography from '../Typography';

interface PageStepperProps {
  pageId: string;
  onStep(pageId: string): void;
}

const PageStepper = ({pageId, onStep}: PageStepperProps) => {
  const {data} = useNeighboursQuery(pageId);
  if (!data || data.count < 2) {
    return null;
  }
  const {previousId, nextId, number, count} = data;
  return (
    <View className="flex-row items-center">
      <IconButton
        isRepeatable
        icon="chevron-left"
        label="Previous page"
        disabled={!previousId}
        onPress={() => previousId && onStep(previousId)}
      />
      <Typography variant="caption" tone="softInk" maxFontSizeMultiplier={1.3}>
        {`${number} of ${count}`}
      </Typography>
      <IconButton
        isRepeatable
        icon="chevron-right"
        label="Next page"
        disabled={!nextId}
        onPress={() => nextId && onStep(nextId)}
      />
    </View>
  );
};

export default PageStepper;
