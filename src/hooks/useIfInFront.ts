import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/**
 * For navigating after a write. The user may have left meanwhile, and the step
 * would then close or cover some other screen. Gives whether `go` was run.
 */
export const useIfInFront = () => {
  const navigation = useNavigation();
  return useCallback(
    (go: () => void) => {
      const isInFront = navigation.isFocused();
      if (isInFront) {
        go();
      }
      return isInFront;
    },
    [navigation],
  );
};
