import type {PressableProps} from 'react-native';
import Tappable from '../Tappable';
import Typography from '../Typography';

interface AddButtonProps extends PressableProps {
  noun: string;
}

const AddButton = ({noun, className = '', ...props}: AddButtonProps) => (
  <Tappable className={`justify-center px-5 ${className}`} {...props}>
    <Typography variant="label" tone="accent">
      + {noun}
    </Typography>
  </Tappable>
);

export default AddButton;
