import type {KeyboardEvent, MouseEvent} from 'react';

export const KEEPS_FOCUS: object = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

// react-native-web's measureLayout subtracts the scroll of each offset parent,
// which a phone's does not. This keeps the list from being one.
export const MEASURES_FROM_CONTENT: object = {
  style: {position: 'static', transform: 'none'},
};

export const submitsOnReturn = (onSubmit: () => void): object => ({
  onKeyPress: (event: KeyboardEvent) => {
    if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
      event.preventDefault();
      onSubmit();
    }
  },
});

export const thumbColored = (thumbColor: string): object => ({
  thumbColor,
  activeThumbColor: thumbColor,
});
