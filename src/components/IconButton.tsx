import type {Role} from '../theme/palettes';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';
import type {TappableProps} from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Role;
}

const IconButton = ({
  icon,
  label,
  tone,
  className = '',
  ...props
}: IconButtonProps) => (
  <Tappable
    aria-label={label}
    className={`items-center justify-center rounded-lg ${className}`}
    {...props}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);

export default IconButton;
