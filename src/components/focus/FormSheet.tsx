import BottomSheet from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAvoidingView} from '../../native/keyboard';
import Backdrop from '../Backdrop';
import SheetHeader from '../SheetHeader';

// The library's sheet is clear and fills the screen, and the panel is laid out
// inside it. A sheet that is resized for the keyboard can stay behind it.
const SNAP_POINTS = ['100%'];

interface FormSheetProps {
  title: string;
  /** A tap outside then does nothing, so that a slip can't lose the edits. */
  isEdited: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet as tall as its fields, which stays above the keyboard and scrolls. */
const FormSheet = ({title, isEdited, onClose, children}: FormSheetProps) => {
  const {top, bottom} = useSafeAreaInsets();
  const handleClose = () => onClose();

  return (
    <Backdrop onClose={handleClose}>
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        // Adds no spare height below, which a browser would scroll into view.
        overDragResistanceFactor={0}
        // The library's own parts announce themselves as sliders.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}>
        <KeyboardAvoidingView behavior="padding" style={styles.room}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="grow"
            style={{height: top + 16}}
            onPress={isEdited ? undefined : handleClose}
          />
          <View
            role="dialog"
            aria-label={title}
            className="shrink rounded-t-[20px] bg-surface">
            <SheetHeader title={title} onClose={onClose} />
            <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
              <View className="gap-3 p-5" style={{marginBottom: bottom}}>
                {children}
              </View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </BottomSheet>
    </Backdrop>
  );
};

const styles = StyleSheet.create({room: {flex: 1}});

export default FormSheet;
