import type {ReactElement, ReactNode} from 'react';
import {Pressable, Switch, View} from 'react-native';
import {type TextColor, useColors} from '../theme/theme';
import {useIsNarrow} from '../theme/useIsNarrow';
import {AppText, HintText} from './AppText';
import {Icon} from './Icon';

interface Props {
  title: string;
  subtitle?: string | null;
  subtitleColor?: TextColor;
  /** An icon or an avatar. A narrow layout omits it, unless `isLeadingRequired`. */
  leading?: ReactNode;
  isLeadingRequired?: boolean;
  /** Shown on the right, inside the pressable area. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A control on the right, outside the pressable area. */
  control?: ReactNode;
  onPress?(): void;
}

export const ListRow = ({
  title,
  subtitle,
  subtitleColor = 'secondary',
  leading,
  isLeadingRequired = false,
  trailing,
  control,
  onPress,
}: Props): ReactElement => {
  const isNarrow = useIsNarrow();
  // In a narrow layout, a wide `trailing` wraps below the text.
  const contentClassName = `min-h-14 flex-1 flex-row items-center gap-x-3 py-2 ${isNarrow ? 'flex-wrap content-center justify-end' : ''}`;
  const content = (
    <>
      {(isLeadingRequired || !isNarrow) && leading}
      <View className={`flex-1 ${isNarrow ? 'min-w-[60%]' : ''}`}>
        <AppText>{title}</AppText>
        {subtitle ? (
          <AppText variant="subtitle" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && !control && <Icon name="chevron-right" />)}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${contentClassName} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {control}
    </View>
  );
};

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a large target and one label. */
export const SwitchRow = ({
  value,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement => {
  const colors = useColors();
  const indicator = (
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={value}
        trackColor={{false: colors.field, true: colors.primary}}
        thumbColor={colors.inverse}
      />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="active:opacity-60">
      <ListRow {...rowProps} trailing={indicator} />
    </Pressable>
  );
};

export const DetailRow = ({
  label,
  value,
  isBold = false,
}: {
  label: string;
  value: string;
  isBold?: boolean;
}): ReactElement => (
  <View accessible className="flex-row justify-between gap-4">
    <HintText className="min-w-16 flex-1">{label}</HintText>
    <AppText
      variant={isBold ? 'body' : 'label'}
      isBold={isBold}
      className="shrink text-right">
      {value}
    </AppText>
  </View>
);
