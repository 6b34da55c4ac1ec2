import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {usePalette} from '../../hooks/usePalette';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {announce} from '../../native/announce';
import {KeyboardAvoidingView} from '../../native/keyboard';
import {useSaveTimerSettingsMutation} from '../../store/focusApi';
import {timerSettingsSchema} from '../../types/focus';
import type {TimerSettings} from '../../types/focus';
import {hasFailed} from '../../utils/hasFailed';
import Backdrop from '../Backdrop';
import Button from '../Button';
import IconButton from '../IconButton';
import Typography from '../Typography';
import ChimeSwitch from './ChimeSwitch';
import NumberField from './NumberField';

const TITLE = 'Timer settings';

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
  const {palette} = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const [save] = useSaveTimerSettingsMutation();
  const [edits, setEdits] = useState<Edits>({});
  const [isTried, setIsTried] = useState(false);
  const values = {...settings, ...edits};
  const checked = timerSettingsSchema.safeParse(values);
  const isEdited = Object.keys(edits).length > 0;
  const handleClose = () => onClose();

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
    <Backdrop
      title={TITLE}
      onClose={handleClose}
      onPress={isEdited ? undefined : handleClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <View style={[styles.room, {marginTop: top + 16}]}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            enableContentPanningGesture={false}>
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              style={[styles.sheet, {backgroundColor: palette.surface}]}>
              <View
                role="dialog"
                aria-label={TITLE}
                style={{paddingBottom: bottom}}>
                <View className="flex-row items-center border-b border-line py-2 pl-5 pr-2">
                  <Typography role="heading" variant="name" className="flex-1">
                    {TITLE}
                  </Typography>
                  <IconButton
                    icon="close"
                    label="Close"
                    onPress={handleClose}
                  />
                </View>
                <View className="gap-3 p-5">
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
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  room: {flex: 1, pointerEvents: 'box-none'},
  sheet: {borderTopLeftRadius: 20, borderTopRightRadius: 20},
});

export default TimerSettingsForm;
