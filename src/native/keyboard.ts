import {KeyboardController} from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Unlike React Native's own, this also closes a web view's keyboard. */
export const dismissKeyboard = () => {
  KeyboardController.dismiss();
};
