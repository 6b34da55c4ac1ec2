import {Keyboard} from 'react-native';

// A browser shrinks the page for its keyboard, so there is nothing to avoid.
export {Fragment as KeyboardProvider} from 'react';
export {KeyboardAvoidingView} from 'react-native';

export const dismissKeyboard = () => Keyboard.dismiss();
