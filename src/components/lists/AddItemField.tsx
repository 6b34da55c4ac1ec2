import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useIsReadOnly} from '../../hooks/useStore';
import {announce} from '../../native/announce';
import {KEEPS_FOCUS, submitsOnReturn} from '../../native/browserProps';
import {itemTextsSchema} from '../../types/checklists';
import {itemLinesOf} from '../../utils/itemLines';
import Button from '../Button';
import IconButton from '../IconButton';
import LeaveGuard from '../LeaveGuard';
import TextField from '../TextField';
import Typography from '../Typography';

interface AddItemFieldProps {
  /** Resolves with whether the items were saved. */
  onAdd(texts: string[]): Promise<boolean>;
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
  const lines = itemLinesOf(text);
  const waiting = lines.length + unsaved.length + savingCount;
  const problem = itemTextsSchema.safeParse(lines).error?.issues[0].message;

  const show = (typed: string) => {
    latest.current = typed;
    setText(typed);
    setIsTried(false);
  };

  const keep = (items: string[]) => {
    if (latest.current === '') {
      show(items.join('\n'));
    } else {
      setUnsaved(earlier => [...earlier, ...items]);
    }
  };

  const save = (items: string[]) => {
    setSavingCount(count => count + items.length);
    lastSave.current = onAdd(items).then(isSaved => {
      if (!isSaved) {
        keep(items);
      }
      setSavingCount(count => count - items.length);
    });
  };

  const handleSubmit = () => {
    const checked = itemTextsSchema.safeParse(itemLinesOf(latest.current));
    if (checked.success) {
      show('');
      save(checked.data);
    } else if (latest.current !== '') {
      setIsTried(true);
      announce(checked.error.issues[0].message);
    }
  };

  const handleChange = (typed: string) => {
    // Return submits, so only a paste brings a second line.
    const isPastedList = lines.length < 2 && itemLinesOf(typed).length > 1;
    show(typed);
    if (isPastedList) {
      handleSubmit();
    }
  };

  const handleRetry = () => {
    setUnsaved([]);
    save(unsaved);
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
          // A one-line field would turn pasted line breaks into spaces.
          multiline
          className="max-h-28 min-w-0 flex-1 web:[field-sizing:content]"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={handleChange}
          {...submitsOnReturn(handleSubmit)}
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
