import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSingleFlight} from '../hooks/useSingleFlight';
import {KeyboardAvoidingView} from '../native/keyboard';
import {SHADOWS} from '../theme/shadows';
import Backdrop from './Backdrop';
import Button from './Button';
import OverlayTitle from './OverlayTitle';
import Typography from './Typography';

interface DialogFrameProps {
  title: string;
  actionLabel: string;
  isDestructive?: boolean;
  /** Its field takes the focus, so the title is only spoken. */
  hasField?: boolean;
  /** False for a notice, which has only its action. */
  hasCancel?: boolean;
  onAction(): unknown;
  onClose(): void;
  children: ReactNode;
}

/** A tap outside does nothing, so that a slip can't lose what was typed. */
const DialogFrame = ({
  title,
  actionLabel,
  isDestructive,
  hasField,
  hasCancel = true,
  onAction,
  onClose,
  children,
}: DialogFrameProps) => {
  const {top, bottom} = useSafeAreaInsets();
  const handleAction = useSingleFlight(onAction);
  const Title = hasField ? Typography : OverlayTitle;
  return (
    <Backdrop title={hasField ? title : undefined} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          className="flex-1 justify-center p-4"
          style={{marginTop: top, marginBottom: bottom}}>
          <View
            role="dialog"
            aria-label={title}
            className="w-full max-w-md shrink self-center rounded-xl bg-surface"
            style={SHADOWS.raised}>
            <ScrollView
              className="grow-0"
              contentContainerClassName="gap-3 px-6 pb-1 pt-6"
              keyboardShouldPersistTaps="always">
              <Title role="heading" variant="heading">
                {title}
              </Title>
              {children}
            </ScrollView>
            <View className="flex-row flex-wrap justify-end gap-3 px-6 pb-6 pt-4">
              {hasCancel && (
                <Button label="Cancel" kind="quiet" onPress={() => onClose()} />
              )}
              <Button
                label={actionLabel}
                kind={isDestructive ? 'danger' : 'filled'}
                onPress={handleAction}
              />
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
};

export default DialogFrame;
