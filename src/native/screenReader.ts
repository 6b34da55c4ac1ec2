import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

export const useIsScreenReaderOn = () => {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsOn,
    );
    return () => subscription.remove();
  }, []);
  return isOn;
};

/** A toggle button's state. Both phones say "selected", and "mixed" for a part. */
export const toggleState = (isPressed: boolean | 'mixed'): object =>
  isPressed === 'mixed'
    ? {'aria-checked': 'mixed'}
    : {'aria-selected': isPressed};
