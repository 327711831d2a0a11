import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import type {TextColor} from '../theme/theme';

const VARIANT_CLASSES = {
  balance: 'text-balance',
  headline: 'text-xl',
  heading: 'text-lg',
  body: 'text-base',
  label: 'text-sm',
  subtitle: 'text-subtitle',
  caption: 'text-xs',
};

const COLOR_CLASSES: Record<TextColor, string> = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  inverse: 'text-inverse',
  link: 'text-link',
  positive: 'text-positive',
  negative: 'text-negative',
  warning: 'text-warning',
  'primary-dark': 'text-primary-dark',
  'accent-foreground': 'text-accent-foreground',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  isBold?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'foreground',
  isBold = false,
  className = '',
  ...textProps
}: Props): ReactElement => {
  const isLarge = variant === 'balance' || variant === 'headline';
  const weightClassName =
    isBold || isLarge || variant === 'heading' ? 'font-bold' : 'font-normal';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.25 : 2}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${weightClassName} ${className}`}
      {...textProps}
    />
  );
};

/** Explanatory text under a title or a field. */
export const HintText = (props: TextProps): ReactElement => (
  <AppText variant="label" color="secondary" {...props} />
);
