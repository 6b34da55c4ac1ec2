import type {TextInputProps} from 'react-native';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import TextField from '../TextField';
import Typography from '../Typography';

interface CardTextFieldProps extends TextInputProps {
  label: string;
  value: string;
}

/** A field that grows with its text. Android can't copy from a locked one, so that is plain text. */
const CardTextField = ({className = '', ...props}: CardTextFieldProps) =>
  useIsReadOnly() ? (
    <Typography selectable className="shrink grow">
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
