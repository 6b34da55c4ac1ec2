import type {TextInputProps} from 'react-native';
import {useIsReadOnly} from '../../hooks/useStore';
import TextField from '../TextField';
import Typography from '../Typography';

interface CardTextFieldProps extends TextInputProps {
  label: string;
  value: string;
}

/**
 * A field that grows with its text. In read-only mode it is plain text, as
 * Android can't copy from a locked field.
 */
const CardTextField = ({className = '', ...props}: CardTextFieldProps) =>
  useIsReadOnly() ? (
    <Typography
      selectable
      className="shrink grow rounded-lg bg-ground px-3 py-2.5">
      {props.value || 'None'}
    </Typography>
  ) : (
    <TextField
      multiline
      textAlignVertical="top"
      className={`web:[field-sizing:content] ${className}`}
      {...props}
    />
  );

export default CardTextField;
