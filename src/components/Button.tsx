import Tappable from './Tappable';
import type {TappableProps} from './Tappable';
import Typography from './Typography';

const KINDS = {
  filled: {fill: 'bg-accent', tone: 'surface'},
  danger: {fill: 'bg-danger', tone: 'surface'},
  quiet: {fill: 'bg-ground', tone: 'softInk'},
  plain: {fill: '', tone: 'accent'},
} as const;

interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
}

const Button = ({
  label,
  kind = 'filled',
  className = '',
  ...props
}: ButtonProps) => (
  <Tappable
    className={`items-center justify-center rounded-lg px-5 py-2 ${KINDS[kind].fill} ${className}`}
    {...props}>
    <Typography variant="label" tone={KINDS[kind].tone}>
      {label}
    </Typography>
  </Tappable>
);

export default Button;
