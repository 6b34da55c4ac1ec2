import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {dismissKeyboard} from '../native/keyboard';
import Backdrop from './Backdrop';
import Overlay from './Overlay';
import SheetHeader from './SheetHeader';

interface SheetModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A short panel at the foot of the screen. Its children scroll. */
const SheetModal = ({title, onClose, children}: SheetModalProps) => {
  const {bottom} = useSafeAreaInsets();
  const handleClose = () => onClose();

  useEffect(dismissKeyboard, []);

  return (
    <Overlay>
      <Backdrop onClose={handleClose} onPress={handleClose}>
        <View
          role="dialog"
          aria-label={title}
          className="mt-auto max-h-[85%] rounded-t-[20px] bg-surface"
          style={{paddingBottom: bottom}}>
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView className="grow-0" contentContainerClassName="py-2">
            {children}
          </ScrollView>
        </View>
      </Backdrop>
    </Overlay>
  );
};

export default SheetModal;
