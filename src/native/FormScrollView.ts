/** A ScrollView that keeps the caret of the field in use above the keyboard. */
export {KeyboardAwareScrollView as default} from 'react-native-keyboard-controller';
