import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimePickerAndroid} from '../../test/fakes/datePicker';
import DatePicker from './DatePicker';

test('only Android opens a dialog, and one that fails counts as closed', () => {
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  DateTimePickerAndroid.open.mockImplementation(({onError}) =>
    onError?.(new Error('E_NO_ACTIVITY')),
  );
  render(
    <DatePicker value="2027-03-05" isDark={false} {...{onChange, onClose}} />,
  );
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(onChange).not.toHaveBeenCalled();
});
