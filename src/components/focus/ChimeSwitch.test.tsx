import {render, screen} from '@testing-library/react-native';
import ChimeSwitch from './ChimeSwitch';

test("the switch is named by the one prop that a phone's switch reads", () => {
  render(<ChimeSwitch isOn isDisabled={false} onChange={() => {}} />);
  expect(screen.getByLabelText('Chime')).toHaveProp(
    'accessibilityLabel',
    'Chime',
  );
});
