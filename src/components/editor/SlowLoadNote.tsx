import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Typography from '../Typography';

const PATIENCE_MS = 700;

/** A page that is slow to open must not look as if its text were gone. */
const SlowLoadNote = () => {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isDue && (
      <View
        pointerEvents="none"
        className="absolute inset-0 items-center justify-center bg-surface">
        <Typography tone="softInk">Opening the page…</Typography>
      </View>
    )
  );
};

export default SlowLoadNote;
