import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import Button from './Button';
import Icon from './Icon';
import type {IconName} from './Icon';
import Typography from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress(): void};
  /** Shown under the action. */
  children?: ReactNode;
}

const EmptyState = ({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps) => (
  <ScrollView
    contentContainerClassName="grow items-center justify-center p-8"
    keyboardShouldPersistTaps="handled">
    <Icon name={icon} size={64} />
    <Typography role="heading" variant="heading" className="mt-4 text-center">
      {title}
    </Typography>
    <Typography tone="softInk" className="mt-2 text-center">
      {message}
    </Typography>
    {action && (
      <Button
        label={action.label}
        className="mt-6"
        onPress={() => action.onPress()}
      />
    )}
    {children}
  </ScrollView>
);

export default EmptyState;
