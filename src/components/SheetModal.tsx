import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {dismissKeyboard} from '../native/keyboard';
import Backdrop from './Backdrop';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Typography from './Typography';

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
      <Backdrop title={title} onClose={handleClose} onPress={handleClose}>
        <View
          role="dialog"
          aria-label={title}
          className="mt-auto max-h-[85%] rounded-t-[20px] bg-surface"
          style={{paddingBottom: bottom}}>
          <View className="flex-row items-center border-b border-line py-2 pl-5 pr-2">
            <Typography
              role="heading"
              variant="name"
              numberOfLines={1}
              className="flex-1">
              {title}
            </Typography>
            <IconButton icon="close" label="Close" onPress={handleClose} />
          </View>
          <ScrollView className="grow-0" contentContainerClassName="py-2">
            {children}
          </ScrollView>
        </View>
      </Backdrop>
    </Overlay>
  );
};

export default SheetModal;
