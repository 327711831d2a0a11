import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {useColors, type ColorRole, type IconName} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const VARIANT_CLASSES = {
  primary: 'bg-primary',
  secondary: 'border border-link-edge bg-link-tint',
  danger: 'bg-negative-tint',
  inverse: 'bg-inverse',
  outline: 'border border-inverse',
  text: '',
};

const LABEL_COLORS = {
  primary: 'inverse',
  secondary: 'link',
  danger: 'negative',
  inverse: 'primary-dark',
  outline: 'inverse',
  text: 'link',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for a screen reader, where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement => {
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const sizeClassName = isCompact ? 'min-h-11 px-3' : 'min-h-12 px-4';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center rounded-card py-2 active:opacity-70 ${sizeClassName} ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-50' : ''} ${className}`}>
      {/* The spinner covers the label, so the button and its row keep their size. */}
      <View
        className={`shrink flex-row items-center gap-1.5 ${isBusy ? 'opacity-0' : 'opacity-100'}`}>
        {icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
        <AppText
          variant={isCompact ? 'label' : 'body'}
          color={color}
          isBold
          className="shrink text-center">
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View className="absolute">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </Pressable>
  );
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  isDisabled?: boolean;
  onPress(): void;
}

export const IconButton = ({
  icon,
  label,
  color = 'link',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={`h-11 w-11 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}>
    <Icon name={icon} color={color} />
  </Pressable>
);
