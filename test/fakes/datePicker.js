import {View} from 'react-native';

/** A test answers Android's dialog through the options that `open` was given. */
export const DateTimePickerAndroid = {open: jest.fn()};

const DateTimePicker = props => <View testID="calendar" {...props} />;

export default DateTimePicker;
