export const captureBackKey = (onPress: () => void) => {
  const handleKey = (event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.isComposing) {
      onPress();
    }
  };
  // react-native-web stops a text field's key events from bubbling.
  document.addEventListener('keydown', handleKey, true);
  return () => document.removeEventListener('keydown', handleKey, true);
};
