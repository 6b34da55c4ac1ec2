import {useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import {useEditorState} from '../../hooks/editor/useEditor';
import {useNeighboursQuery} from '../../store/pagesApi';
import IconButton from '../IconButton';
import Typography from '../Typography';

interface PageStepperProps {
  pageId: string;
  onStep(pageId: string): void;
}

const PageStepper = ({pageId, onStep}: PageStepperProps) => {
  // The first read waits, so that the page's text comes first.
  const isLoading = useDeferredValue(
    useEditorState(({phase}) => phase === 'idle' || phase === 'loading'),
  );
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!isLoading && !hasLoaded) {
    setHasLoaded(true);
  }
  const {data} = useNeighboursQuery(pageId, {skip: !hasLoaded});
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
