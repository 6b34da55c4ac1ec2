import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStoreSelector} from '../hooks/useStore';
import {KeyboardAvoidingView} from '../native/keyboard';
import ToastBar from './ToastBar';

interface ToastHostProps {
  /** Keeps toasts off the buttons of an open dialog or menu. */
  isAtTop: boolean;
}

const ToastHost = ({isAtTop}: ToastHostProps) => {
  const toasts = useStoreSelector(state => state.toasts);
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      {/* The foot's padding clears the tab bar and the editor's toolbar. */}
      <View
        pointerEvents="box-none"
        className={`flex-1 gap-2 px-4 pb-[72px] pt-2 ${isAtTop ? 'justify-start' : 'justify-end'}`}
        style={{marginTop: top, marginBottom: bottom}}>
        {toasts.map(toast => (
          <ToastBar key={toast.id} toast={toast} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
};

export default ToastHost;
