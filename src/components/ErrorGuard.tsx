import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStoreDispatch} from '../hooks/useStore';
import {useTransfer} from '../hooks/useTransfer';
import {readAllAgain} from '../store/api';
import {reportError} from '../utils/reportError';
import BackHeader from './BackHeader';
import Button from './Button';
import EmptyState from './EmptyState';
import {OverlayHost} from './Overlay';
import TransferModal from './settings/TransferModal';

interface ErrorNoticeProps {
  onRetry(): void;
}

const ErrorNotice = ({onRetry}: ErrorNoticeProps) => {
  const {top, bottom} = useSafeAreaInsets();
  const {startExport, dialogs} = useTransfer();
  return (
    <View className="flex-1" style={{paddingTop: top, paddingBottom: bottom}}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen couldn't be shown. Nothing has been deleted, and what you wrote on your pages keeps saving."
        action={{label: 'Try again', onPress: onRetry}}>
        <Button
          kind="plain"
          label="Export all data"
          className="mt-2"
          onPress={startExport}
        />
      </EmptyState>
      <TransferModal {...dialogs} />
    </View>
  );
};

/** What the notice needs round it, in place of what failed. */
const FRAMES = {
  app: (notice: ReactNode) => <OverlayHost>{notice}</OverlayHost>,
  tab: (notice: ReactNode) => notice,
  pushed: (notice: ReactNode) => (
    <>
      <BackHeader />
      {notice}
    </>
  ),
};

interface ErrorGuardProps {
  around: keyof typeof FRAMES;
  children: ReactNode;
}

/**
 * Shows a notice in place of children that throw while rendering. The store and
 * the drafts live above every guard, so unsaved text outlives the screen.
 */
const ErrorGuard = ({around, children}: ErrorGuardProps) => {
  const dispatch = useStoreDispatch();
  return (
    <ErrorBoundary
      // What was read may be what broke the screen, so it is read afresh.
      onReset={() => dispatch(readAllAgain())}
      onError={error => reportError('Showing a screen', error)}
      fallbackRender={({resetErrorBoundary}) =>
        FRAMES[around](<ErrorNotice onRetry={resetErrorBoundary} />)
      }>
      {children}
    </ErrorBoundary>
  );
};

export default ErrorGuard;
