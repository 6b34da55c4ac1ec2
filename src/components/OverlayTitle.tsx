import {useEffect, useRef} from 'react';
import type {ComponentProps} from 'react';
import type {Text} from 'react-native';
import {focusScreenReader} from '../native/announce';
import Typography from './Typography';

// A screen reader passes over what is still transparent or off the screen.
const ARRIVAL_MS = 350;

/** Takes a screen reader's focus, which would stay on the covered screen. */
const OverlayTitle = (props: ComponentProps<typeof Typography>) => {
  const title = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (title.current) {
        focusScreenReader(title.current);
      }
    }, ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Typography ref={title} accessible role="heading" {...props} />;
};

export default OverlayTitle;
