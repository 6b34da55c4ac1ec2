import {useState} from 'react';
import {View} from 'react-native';
import type {ZodType} from 'zod';
import {useSingleFlight} from '../hooks/useSingleFlight';
import {announce} from '../native/announce';
import type {Outcome} from '../store/api';
import {COLOR_NAMES} from '../types/colors';
import type {ColorName} from '../types/colors';
import ColorPicker from './ColorPicker';
import DialogFrame from './DialogFrame';
import Overlay from './Overlay';
import TextField from './TextField';
import Typography from './Typography';

interface NameModalProps {
  title: string;
  actionLabel: string;
  /** The same schema that the service checks the name with. */
  schema: ZodType<string>;
  fieldLabel?: string;
  initialName?: string;
  /** Shows the colour picker. */
  initialColor?: ColorName;
  /** Return the mutation's promise: the dialog and its text stay if it fails. */
  onSubmit(name: string, color: ColorName): Promise<Outcome>;
  onClose(): void;
}

const NameForm = ({
  schema,
  fieldLabel = 'Name',
  initialName = '',
  initialColor,
  onSubmit,
  ...frame
}: NameModalProps) => {
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(initialColor ?? COLOR_NAMES[0]);
  const [isTried, setIsTried] = useState(false);
  const checked = schema.safeParse(name);
  const problem = checked.error?.issues[0].message;

  const handleSubmit = useSingleFlight(async () => {
    if (!checked.success) {
      setIsTried(true);
      announce(problem ?? '');
    } else if (!(await onSubmit(checked.data, color)).error) {
      frame.onClose();
    }
  });

  return (
    <DialogFrame {...frame} hasField onAction={handleSubmit}>
      <View className="gap-1.5">
        <Typography aria-hidden variant="caption" tone="softInk">
          {fieldLabel}
        </Typography>
        <TextField
          label={fieldLabel}
          value={name}
          autoFocus
          selectTextOnFocus={name !== '' && name === initialName}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={setName}
          onSubmitEditing={handleSubmit}
        />
        {!!problem && (isTried || name.trim() !== '') && (
          <Typography role="alert" variant="caption" tone="danger">
            {problem}
          </Typography>
        )}
      </View>
      {initialColor && <ColorPicker value={color} onChange={setColor} />}
    </DialogFrame>
  );
};

// The text lives inside the overlay, so the field is never a render behind it.
const NameModal = (props: NameModalProps) => (
  <Overlay>
    <NameForm {...props} />
  </Overlay>
);

export default NameModal;
