import {BackHandler} from 'react-native';

/** Takes Android's Back from the navigator until the result is called. */
export const captureBackKey = (onPress: () => void) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
};
