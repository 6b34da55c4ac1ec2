import IconButton from './IconButton';

interface OptionsButtonProps {
  /** The name of the row that the menu is for. */
  subject: string;
  onPress(): void;
}

const OptionsButton = ({subject, onPress}: OptionsButtonProps) => (
  <IconButton
    icon="dots-vertical"
    label={`Options for ${subject}`}
    onPress={onPress}
  />
);

export default OptionsButton;
