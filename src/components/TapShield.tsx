import {createContext, useContext, useEffect, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import {KEEPS_FOCUS} from '../native/browserProps';

// A tap often changes what lies under the finger: a menu closes, a screen opens,
// Start becomes Pause. So each tap leaves an unseen patch on its spot for a
// moment, and the second half of a double tap lands on that, not on a button,
// field or page beneath. The rest of the screen takes taps as usual.

const SHIELD_MS = 400;
// Less than half of the smallest control, so a tap on its neighbour still counts.
const REACH = 20;

interface Spot {
  x: number;
  y: number;
}

/** Whether a press should act. One that should raises the shield. */
type AdmitTap = (event?: GestureResponderEvent) => boolean;

const AdmitTapContext = createContext<AdmitTap>(() => true);

export const useAdmitTap = () => useContext(AdmitTapContext);

interface TapShieldProps {
  children: ReactNode;
}

const TapShield = ({children}: TapShieldProps) => {
  const [spot, setSpot] = useState<Spot>();
  // A busy phone may deliver the second tap before it has drawn the patch.
  const latest = useRef<Spot>(undefined);

  const [admitTap] = useState((): AdmitTap => event => {
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    // A press by key or screen reader has no spot.
    if (!x || !y) {
      return true;
    }
    const last = latest.current;
    if (last && Math.abs(x - last.x) < REACH && Math.abs(y - last.y) < REACH) {
      return false;
    }
    latest.current = {x, y};
    setSpot(latest.current);
    return true;
  });

  useEffect(() => {
    if (spot) {
      const timer = setTimeout(() => {
        latest.current = undefined;
        setSpot(undefined);
      }, SHIELD_MS);
      return () => clearTimeout(timer);
    }
  }, [spot]);

  return (
    <AdmitTapContext.Provider value={admitTap}>
      {children}
      {spot && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="absolute web:fixed"
          style={{
            left: spot.x - REACH,
            top: spot.y - REACH,
            width: 2 * REACH,
            height: 2 * REACH,
          }}
          {...KEEPS_FOCUS}
        />
      )}
    </AdmitTapContext.Provider>
  );
};

export default TapShield;
