import {useState} from 'react';
import {View} from 'react-native';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useIsReadOnly} from '../../hooks/useStore';
import {announce} from '../../native/announce';
import {
  useSaveTimerSettingsMutation,
  useTimerSettingsQuery,
} from '../../store/focusApi';
import {timerSettingsSchema} from '../../types/focus';
import type {TimerSettings} from '../../types/focus';
import Button from '../Button';
import {DiscardModal} from '../LeaveGuard';
import Overlay from '../Overlay';
import {Sheet} from '../SheetModal';
import Typography from '../Typography';
import ChimeSwitch from './ChimeSwitch';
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
  const [isAsking, setIsAsking] = useState(false);
  const values = {...settings, ...edits};
  const checked = timerSettingsSchema.safeParse(values);

  const isEdited = (Object.keys(edits) as (keyof Edits)[]).some(
    name => String(edits[name]) !== String(settings[name]),
  );

  const handleEdit = (edit: Edits) =>
    setEdits(earlier => ({...earlier, ...edit}));

  const handleSave = useSingleFlight(async () => {
    if (!checked.success) {
      setIsTried(true);
      announce(checked.error.issues[0].message);
    } else if (!(await save(checked.data)).error) {
      onClose();
    }
  });

  // A field that has just been cleared for retyping is not scolded yet.
  const problemWith = (name: keyof Edits) =>
    isTried || edits[name] !== ''
      ? checked.error?.issues.find(issue => issue.path[0] === name)?.message
      : undefined;

  if (isAsking) {
    return (
      <DiscardModal
        message="Your changes to the timer aren't saved."
        onConfirm={onClose}
        onClose={() => setIsAsking(false)}
      />
    );
  }
  return (
    <Sheet
      title="Timer settings"
      kind="form"
      onClose={isEdited ? () => setIsAsking(true) : onClose}>
      <View className="gap-3 px-5 py-3">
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
      </View>
    </Sheet>
  );
};

// The text lives inside the overlay, so a field is never a render behind it.
const TimerSettingsModal = ({
  onClose,
}: Pick<TimerSettingsFormProps, 'onClose'>) => {
  const {data: settings} = useTimerSettingsQuery();
  return settings ? (
    <Overlay>
      <TimerSettingsForm settings={settings} onClose={onClose} />
    </Overlay>
  ) : null;
};

export default TimerSettingsModal;
