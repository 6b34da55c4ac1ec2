import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAvoidingView, dismissKeyboard} from '../native/keyboard';
import Backdrop, {OutsideArea} from './Backdrop';
import IconButton from './IconButton';
import Overlay from './Overlay';
import OverlayTitle from './OverlayTitle';

// A form's sheet is clear and fills the screen, and the panel is laid out inside
// it. A sheet that is resized for the keyboard can stay behind it.
const SNAP_POINTS = {form: ['100%'], picker: ['55%']};
const REOPEN_AFTER_MS = [500, 1500];

const styles = StyleSheet.create({room: {flex: 1}, content: {flexGrow: 0}});

interface SlideProps {
  kind: keyof typeof SNAP_POINTS;
  onClose(): void;
  children: ReactNode;
}

const Slide = ({kind, onClose, children}: SlideProps) => {
  const sheet = useRef<BottomSheet>(null);
  const [hasOpened, setHasOpened] = useState(false);

  // On a busy Android phone the library may never start its opening slide, though
  // it still obeys snapToIndex: github.com/gorhom/react-native-bottom-sheet/issues/2721
  useEffect(() => {
    if (!hasOpened) {
      const timers = REOPEN_AFTER_MS.map(ms =>
        setTimeout(() => sheet.current?.snapToIndex(0), ms),
      );
      return () => timers.forEach(clearTimeout);
    }
  }, [hasOpened]);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={SNAP_POINTS[kind]}
      enableDynamicSizing={false}
      enableContentPanningGesture={kind === 'picker'}
      enablePanDownToClose={kind === 'picker'}
      enableOverDrag={false}
      // Adds no spare height below, which a browser would scroll into view.
      overDragResistanceFactor={0}
      // The library's own parts announce themselves as sliders.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      onChange={() => setHasOpened(true)}
      onClose={onClose}>
      {children}
    </BottomSheet>
  );
};

interface SheetProps {
  title: string;
  /** Controls in the title's row, before Close. */
  controls?: ReactNode;
  /** A menu just appears. A form slides in. A picker slides in to a fixed height, and can be dragged away. */
  kind?: 'menu' | 'form' | 'picker';
  /** The children are a list that scrolls by itself. */
  hasOwnList?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A panel at the foot of the screen. A form's stays above the keyboard. */
export const Sheet = ({
  title,
  controls,
  kind = 'menu',
  hasOwnList,
  onClose,
  children,
}: SheetProps) => {
  const {top, bottom} = useSafeAreaInsets();
  const leastRoomAbove = kind === 'form' ? top + 16 : '15%';
  const handleClose = () => onClose();

  useEffect(dismissKeyboard, []);

  const panel = (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={kind === 'form'}
      style={styles.room}>
      {kind !== 'picker' && (
        <OutsideArea
          className="grow"
          style={{height: leastRoomAbove}}
          onPress={handleClose}
        />
      )}
      <View
        role="dialog"
        aria-label={title}
        className={`rounded-t-[20px] bg-surface ${kind === 'picker' ? 'flex-1' : 'shrink'}`}
        style={{paddingBottom: bottom}}>
        <View className="flex-row items-center border-b border-line py-2 pl-5 pr-2">
          <OverlayTitle variant="name" numberOfLines={1} className="flex-1">
            {title}
          </OverlayTitle>
          {controls}
          <IconButton icon="close" label="Close" onPress={handleClose} />
        </View>
        {hasOwnList ? (
          children
        ) : (
          // gesture-handler's, so that scrolling doesn't drag a picker away.
          <ScrollView
            style={styles.content}
            keyboardShouldPersistTaps="handled">
            <View className="py-2">{children}</View>
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );

  return (
    <Backdrop onClose={handleClose} onPress={handleClose}>
      {kind === 'menu' ? (
        panel
      ) : (
        <Slide kind={kind} onClose={handleClose}>
          {panel}
        </Slide>
      )}
    </Backdrop>
  );
};

/** A Sheet over the whole app. */
const SheetModal = (props: SheetProps) => (
  <Overlay>
    <Sheet {...props} />
  </Overlay>
);

export default SheetModal;
