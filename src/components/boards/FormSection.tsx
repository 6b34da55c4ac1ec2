import type {ReactNode} from 'react';
import {View} from 'react-native';
import Typography from '../Typography';

interface FormSectionProps {
  label: string;
  problem?: string;
  children: ReactNode;
}

const FormSection = ({label, problem, children}: FormSectionProps) => (
  <View className="gap-1.5">
    <Typography variant="caption" tone="softInk">
      {label}
    </Typography>
    {children}
    {!!problem && (
      <Typography role="alert" variant="caption" tone="danger">
        {problem}
      </Typography>
    )}
  </View>
);

export default FormSection;
