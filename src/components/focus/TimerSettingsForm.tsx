import {useState} from 'react';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {announce} from '../../native/announce';
import {useSaveTimerSettingsMutation} from '../../store/focusApi';
import {timerSettingsSchema} from '../../types/focus';
import type {TimerSettings} from '../../types/focus';
import {hasFailed} from '../../utils/hasFailed';
import Button from '../Button';
import Typography from '../Typography';
import ChimeSwitch from './ChimeSwitch';
import FormSheet from './FormSheet';
import NumberField from './NumberField';

const FIELDS = [
  {name: 'focusMin', label: 'Focus', unit: 'minutes'},
  {name: 'shortBreakMin', label: 'Short break', unit: 'minutes'},
  {name: 'longBreakMin', label: 'Long break', unit: 'minutes'},
  {name: 'longBreakEvery', label: 'Long break every', unit: 'sessions'},
] as const;

type Edits = Partial<
  Record<(typeof FIELDS)[number]['name'], string> & {chimeOn: boolean}
>;

interface TimerSettingsFormProps {
  settings: TimerSettings;
  onClose(): void;
}

const TimerSettingsForm = ({settings, onClose}: TimerSettingsFormProps) => {
  const isReadOnly = useIsReadOnly();
  const [save] = useSaveTimerSettingsMutation();
  const [edits, setEdits] = useState<Edits>({});
  const [isTried, setIsTried] = useState(false);
  const values = {...settings, ...edits};
  const checked = timerSettingsSchema.safeParse(values);

  const handleEdit = (edit: Edits) =>
    setEdits(earlier => ({...earlier, ...edit}));

  const handleSave = useSingleFlight(async () => {
    if (!checked.success) {
      setIsTried(true);
      announce(checked.error.issues[0].message);
    } else if (!hasFailed(await save(checked.data))) {
      onClose();
    }
  });

  // A field that has just been cleared for retyping is not scolded yet.
  const problemWith = (name: keyof Edits) =>
    isTried || edits[name] !== ''
      ? checked.error?.issues.find(issue => issue.path[0] === name)?.message
      : undefined;

  return (
    <FormSheet
      title="Timer settings"
      isEdited={Object.keys(edits).length > 0}
      onClose={onClose}>
      {FIELDS.map(({name, ...field}) => (
        <NumberField
          key={name}
          {...field}
          value={String(values[name])}
          problem={problemWith(name)}
          isDisabled={isReadOnly}
          onChange={text => handleEdit({[name]: text})}
        />
      ))}
      <ChimeSwitch
        isOn={values.chimeOn}
        isDisabled={isReadOnly}
        onChange={chimeOn => handleEdit({chimeOn})}
      />
      <Typography variant="caption" tone="softInk">
        {isReadOnly
          ? 'Read-only. Subscribe to change these.'
          : 'New durations apply from the next phase.'}
      </Typography>
      {!isReadOnly && <Button label="Save" onPress={handleSave} />}
    </FormSheet>
  );
};

export default TimerSettingsForm;
