import {View} from 'react-native';
import {useEditorState} from '../../hooks/editor/useEditor';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useIsReadOnly} from '../../hooks/useStore';
import Button from '../Button';
import Typography from '../Typography';

interface RestoreBarProps {
  /** What restoring will do. */
  note: string;
  label: string;
  onRestore(): Promise<unknown>;
}

/** The foot of an earlier version or a deleted page. */
const RestoreBar = ({note, label, onRestore}: RestoreBarProps) => {
  const isReadOnly = useIsReadOnly();
  const isReady = useEditorState(({phase}) => phase === 'ready');
  const handleRestore = useSingleFlight(onRestore);

  return (
    <View className="gap-2 border-t border-line px-5 py-3">
      <Typography variant="caption" tone="softInk" className="text-center">
        {isReadOnly ? 'Read-only. You can still select and copy.' : note}
      </Typography>
      {!isReadOnly && (
        <Button label={label} disabled={!isReady} onPress={handleRestore} />
      )}
    </View>
  );
};

export default RestoreBar;
