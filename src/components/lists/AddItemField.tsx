import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {announce} from '../../native/announce';
import {KEEPS_FOCUS} from '../../native/browserProps';
import {itemTextSchema} from '../../types/checklists';
import Button from '../Button';
import IconButton from '../IconButton';
import LeaveGuard from '../LeaveGuard';
import TextField from '../TextField';
import Typography from '../Typography';

interface AddItemFieldProps {
  /** Resolves with whether the item was saved. */
  onAdd(text: string): Promise<boolean>;
}

const AddItemField = ({onAdd}: AddItemFieldProps) => {
  const isReadOnly = useIsReadOnly();
  const [text, setText] = useState('');
  const [isTried, setIsTried] = useState(false);
  // Items that failed to save once the field had moved on to the next.
  const [unsaved, setUnsaved] = useState<string[]>([]);
  const [savingCount, setSavingCount] = useState(0);
  // Writes take turns, so the last to start is the last to end.
  const lastSave = useRef<Promise<void>>(Promise.resolve());
  // Ahead of `text` until the next render, so a second submit finds it empty.
  const latest = useRef('');
  const waiting = (text.trim() ? 1 : 0) + unsaved.length + savingCount;
  const problem = itemTextSchema.safeParse(text).error?.issues[0].message;

  const handleChange = (typed: string) => {
    latest.current = typed;
    setText(typed);
    setIsTried(false);
  };

  const keep = (item: string) => {
    if (latest.current === '') {
      handleChange(item);
    } else {
      setUnsaved(items => [...items, item]);
    }
  };

  const save = (item: string) => {
    setSavingCount(count => count + 1);
    lastSave.current = onAdd(item).then(isSaved => {
      if (!isSaved) {
        keep(item);
      }
      setSavingCount(count => count - 1);
    });
  };

  const handleSubmit = () => {
    const checked = itemTextSchema.safeParse(latest.current);
    if (checked.success) {
      handleChange('');
      save(checked.data);
    } else if (latest.current !== '') {
      setIsTried(true);
      announce(checked.error.issues[0].message);
    }
  };

  const handleRetry = () => {
    setUnsaved([]);
    unsaved.forEach(save);
  };

  // What was typed before access lapsed stays, to be added once it returns.
  if (isReadOnly && waiting === 0) {
    return null;
  }
  return (
    <View className="gap-1.5 pb-3 pl-4 pr-1.5">
      <View className="flex-row items-center gap-1">
        <TextField
          label="Add item"
          placeholder="Add item"
          value={text}
          readOnly={isReadOnly}
          className="min-w-0 flex-1"
          returnKeyType="next"
          submitBehavior="submit"
          // react-native-web knows only this older name for the line above.
          blurOnSubmit={false}
          onChangeText={handleChange}
          onSubmitEditing={handleSubmit}
        />
        <IconButton
          icon="plus"
          tone="accent"
          label="Add"
          disabled={isReadOnly}
          onPress={handleSubmit}
          {...KEEPS_FOCUS}
        />
      </View>
      {!!problem && (isTried || text.trim() !== '') && (
        <Typography role="alert" variant="caption" tone="danger">
          {problem}
        </Typography>
      )}
      {unsaved.length > 0 && (
        <View className="flex-row items-center">
          <Typography
            variant="caption"
            tone="danger"
            numberOfLines={3}
            className="flex-1">
            {`Not saved: ${unsaved.join(', ')}`}
          </Typography>
          <Button
            label="Retry"
            kind="plain"
            disabled={isReadOnly}
            onPress={handleRetry}
          />
        </View>
      )}
      <LeaveGuard
        losses={[
          waiting === 1 && "Your item hasn't been added.",
          waiting > 1 && `${waiting} items haven't been added.`,
        ]}
        onLeaving={() => lastSave.current}
      />
    </View>
  );
};

export default AddItemField;
