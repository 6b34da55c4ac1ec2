import {Text} from 'react-native';
import type {TextProps} from 'react-native';

const VARIANTS = {
  title: 'font-bold text-[24px] leading-[32px]',
  heading: 'font-semibold text-[20px] leading-[26px]',
  name: 'font-semibold text-[18px] leading-[24px]',
  label: 'font-semibold text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[22px]',
  caption: 'font-regular text-[14px] leading-[20px]',
  tab: 'font-semibold text-[12px] leading-[16px]',
};

const TONES = {
  ink: 'text-ink',
  softInk: 'text-soft-ink',
  accent: 'text-accent',
  danger: 'text-danger',
  surface: 'text-surface',
};

export type Tone = keyof typeof TONES;

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

const Typography = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TypographyProps) => (
  <Text
    // Without min-w-0, a browser lets one long word push its row off screen.
    className={`min-w-0 ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    {...props}
  />
);

export default Typography;
