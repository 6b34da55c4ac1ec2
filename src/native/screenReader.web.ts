// A browser doesn't tell, and react-native-web always answers yes.
export const useIsScreenReaderOn = () => false;

export const toggleState = (isPressed: boolean | 'mixed'): object => ({
  'aria-pressed': isPressed,
});
