import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ComponentProps} from 'react';
import ConfirmModal from './ConfirmModal';

/** What every form asks before it gives up what was typed. */
export const DiscardModal = (
  props: Omit<ComponentProps<typeof ConfirmModal>, 'title' | 'actionLabel'>,
) => (
  <ConfirmModal
    {...props}
    title="Discard what you typed?"
    actionLabel="Discard"
  />
);

interface LeaveGuardProps {
  /** A sentence for each piece of typing that isn't stored. False ones are left out. */
  losses: readonly (string | false)[];
  /** Resolves once whatever can still be saved has been. */
  onLeaving(): Promise<unknown>;
  onDiscard?(): void;
}

/** Holds its screen until the typing in it is saved, or the user gives it up. */
const LeaveGuard = ({losses, onLeaving, onDiscard}: LeaveGuardProps) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  const message = losses.filter(Boolean).join(' ');
  const isAtRisk = message !== '';

  usePreventRemove(isAtRisk, async ({data: {action}}) => {
    await onLeaving();
    setExit(action);
  });

  useEffect(() => {
    if (exit && !isAtRisk) {
      navigation.dispatch(exit);
    }
  }, [exit, isAtRisk, navigation]);

  return (
    exit &&
    isAtRisk && (
      <DiscardModal
        message={message}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(exit);
        }}
        onClose={() => setExit(undefined)}
      />
    )
  );
};

export default LeaveGuard;
