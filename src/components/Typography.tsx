import type {Ref} from 'react';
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

/** How far the phone's text size may enlarge a variant. Large type grows less. */
export const LARGEST_SCALES: Record<keyof typeof VARIANTS, number> = {
  title: 1.5,
  heading: 1.6,
  name: 1.8,
  label: 2,
  body: 2,
  caption: 2,
  tab: 1.1,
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
  ref?: Ref<Text>;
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
    maxFontSizeMultiplier={LARGEST_SCALES[variant]}
    {...props}
  />
);

export default Typography;
