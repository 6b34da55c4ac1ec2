import {View} from 'react-native';
import {SHADOWS} from '../theme/shadows';
import Backdrop from './Backdrop';
import Button from './Button';
import Overlay from './Overlay';
import OverlayTitle from './OverlayTitle';

interface ProgressModalProps {
  title: string;
  /** The share of the work that is done, from 0 to 1. */
  fraction: number;
  /** Leave it out while the work can't be stopped. */
  onCancel?(): void;
}

const ProgressModal = ({title, fraction, onCancel}: ProgressModalProps) => {
  const percent = Math.round(100 * fraction);
  return (
    <Overlay>
      <Backdrop onClose={() => onCancel?.()}>
        <View className="flex-1 justify-center p-4">
          <View
            role="dialog"
            aria-label={title}
            className="w-full max-w-md gap-4 self-center rounded-xl bg-surface p-6"
            style={SHADOWS.raised}>
            <OverlayTitle variant="heading">{title}</OverlayTitle>
            <View
              accessible
              role="progressbar"
              aria-label={title}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="h-2 overflow-hidden rounded-full bg-line">
              <View className="h-2 bg-accent" style={{width: `${percent}%`}} />
            </View>
            {onCancel && (
              <Button
                label="Cancel"
                kind="quiet"
                className="self-end"
                onPress={() => onCancel()}
              />
            )}
          </View>
        </View>
      </Backdrop>
    </Overlay>
  );
};

export default ProgressModal;
